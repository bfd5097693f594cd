/** Runs `work` once the coming frame is on the screen. It returns a way to call it off. */
export function afterPaint(work: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
}
