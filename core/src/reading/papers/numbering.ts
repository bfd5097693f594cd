import { joined, matchesIn, type Sheet } from "./sheet";

export interface PageNumber {
    page: number;
    of: number;
}

/** OCR reads "Page 1 of 5" as "Page 10f5", "Page 10of5", "Page 1 0of5" and "Page l of 5". */
const NUMBERED =
    /(?<!\b(?:on|see|to|from|at|in) )\b(?:page|pg\.?|p[aá]gina):? ?([\dIl|]{1,3}?)(?: 0(?=o))? ?(?:[o0][ft]|de|\/) ?(\d{1,3})(?![\d/]|[.,]\d)/gi;
const BARE = /^(\d{1,2}) of (\d{1,2})$/gi;
/** The share of a page's height that its header or footer takes. */
const MARGIN = 0.1;
const LEAST_CONFIDENCE = 0.3;

/** The page's own number. Where a part of it is numbered apart, that of the whole. */
export function numberOn({ rows, height }: Sheet): PageNumber | null {
    const numbers = rows.flatMap((cells) => {
        const line = joined(cells, 60);
        // A fax counts its cover sheet.
        if (/\bfax\b/i.test(line.text)) return [];
        const isAtEdge = line.top < height * MARGIN || line.bottom > height * (1 - MARGIN);
        const bare = isAtEdge ? cells.flatMap((cell) => matchesIn(cell, BARE)) : [];
        return [...matchesIn(line, NUMBERED), ...bare].flatMap(({ parts, words }) => {
            const [read, of] = [Number(parts[1].replace(/\D/g, "1")), Number(parts[2])];
            const page = read > of && read % 10 === 0 ? read / 10 : read;
            const isRead = words.some(({ confidence }) => confidence >= LEAST_CONFIDENCE);
            return isRead && page >= 1 && page <= of ? { page, of } : [];
        });
    });
    const [first = null, second] = numbers.sort((a, b) => b.of - a.of);
    return second?.of === first?.of && second?.page !== first?.page ? null : first;
}
