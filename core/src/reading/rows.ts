import { heightOf, middleOf, type PageText, type Word } from "./page";

/** Words that stand side by side, from left to right. */
export interface Row {
    text: string;
    words: Word[];
}

/** A page's rows from top to bottom, across all its columns. */
export function rowsOf({ words }: PageText): Row[] {
    const rows: Word[][] = [];
    for (const word of [...words].sort((one, other) => middleOf(one) - middleOf(other))) {
        const row = rows.at(-1);
        if (row && middleOf(word) - middleOf(row[0]) < heightOf(row[0]) / 2) row.push(word);
        else rows.push([word]);
    }
    return rows.map((row) => {
        row.sort((one, other) => one.left - other.left);
        return { text: row.map(({ text }) => text).join(" "), words: row };
    });
}
