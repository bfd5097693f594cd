/** One edit in a device's unbroken run of edits to a step. */
export interface Edit {
    series: string;
    number: number;
}

/**
 * How a save stands to the stored step. A device whose reply was lost still names the old revision,
 * but the step was last written by its own run of edits, so nobody else's work is at stake.
 * The revisions after `revision`, up to `latest`, changed only the other borrower's part.
 */
export function judgeSave(
    stored: { revision: number; latest?: number; edit?: Edit } | undefined,
    { baseRevision, edit }: { baseRevision?: number; edit?: Edit },
): "new" | "repeat" | "stale" {
    if (edit && edit.series === stored?.edit?.series) {
        return edit.number > stored.edit.number ? "new" : "repeat";
    }
    if (!stored || baseRevision === undefined) return "new";
    const { revision, latest = revision } = stored;
    return baseRevision >= revision && baseRevision <= latest ? "new" : "stale";
}
