/** From 0 to 1, whatever it is given. */
export function clampShare(fraction: number): number {
    return Math.min(Math.max(fraction || 0, 0), 1);
}

export interface Segment {
    start: number;
    length: number;
}

/** Lays values end to end along `whole`, with a gap after each if more than one shows. */
export function segmentsOf(values: readonly number[], whole: number, gap: number): Segment[] {
    const sizes = values.map((value) => Math.max(value || 0, 0));
    const total = sizes.reduce((sum, size) => sum + size, 0);
    const between = sizes.filter(Boolean).length > 1 ? gap : 0;
    let next = 0;
    return sizes.map((size) => {
        const start = next;
        const span = total && (size / total) * whole;
        next += span;
        return { start, length: Math.max(span - between, Math.min(span, 1)) };
    });
}
