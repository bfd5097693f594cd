/** A word and its box, in thousandths of the upright page's width, from its top left corner. */
export interface Word {
    text: string;
    left: number;
    top: number;
    right: number;
    bottom: number;
    /** From 0 to 1. A PDF's own text has 1. */
    confidence: number;
}

/** What stands on one page, however it was read. */
export interface PageText {
    /** A `skipped` page was past the limits of reading, and may hold anything. */
    source: "text" | "ocr" | "skipped";
    /** In the same unit as the words. */
    height: number;
    words: Word[];
}

export function heightOf({ top, bottom }: Pick<Word, "top" | "bottom">): number {
    return bottom - top;
}

export function middleOf({ top, bottom }: Pick<Word, "top" | "bottom">): number {
    return (top + bottom) / 2;
}
