import { formatDollars } from "../../finance/money/cents";

export interface Row {
    label: string;
    value: string;
}

export interface Group {
    title: string;
    rows: Row[];
}

export type Answer = string | false | undefined;

/** Unanswered rows are left out. */
export function group(title: string, answers: Record<string, Answer>): Group {
    const rows = Object.entries(answers).flatMap(([label, value]) =>
        value ? { label, value } : [],
    );
    return { title, rows };
}

export function money(value: number | string | undefined): Answer {
    return typeof value === "number" ? formatDollars(value) : value;
}

export function extra(value: number | string | undefined): Answer {
    return value !== 0 && money(value);
}

export function named<Key extends string>(table: Record<Key, string>, key?: Key | Key[]): string {
    return ([key ?? []].flat() as Key[]).map((each) => table[each]).join(", ");
}

export function yesNo(answer: unknown): Answer {
    return answer !== undefined && (answer ? "Yes" : "No");
}
