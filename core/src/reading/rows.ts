import type { PageText, Word } from "./page";

/** Words that stand side by side, from left to right. */
export interface Row {
    text: string;
    words: Word[];
}

function middle({ top, bottom }: Word): number {
    return (top + bottom) / 2;
}

/** A page's rows from top to bottom, across all its columns. */
export function rowsOf({ words }: PageText): Row[] {
    const rows: Word[][] = [];
    for (const word of [...words].sort((one, other) => middle(one) - middle(other))) {
        const row = rows.at(-1);
        if (row && middle(word) - middle(row[0]) < (row[0].bottom - row[0].top) / 2) row.push(word);
        else rows.push([word]);
    }
    return rows.map((row) => {
        row.sort((one, other) => one.left - other.left);
        return { text: row.map(({ text }) => text).join(" "), words: row };
    });
}
