import type { Tables } from "./database/types";

/**
 * A sealed value opens only in its place, which is its row's id. These tables have other keys: a
 * place is the row's `by` columns between `before` and `after`, joined by slashes.
 */
const PLACES = {
    applicationSteps: { before: "application", by: ["loanId", "step"] },
    closings: { before: "closing", by: ["loanId"] },
    denials: { before: "denial", by: ["loanId"] },
    replies: { by: ["key"] },
    scenarios: { before: "scenario", by: ["ownerId", "id"] },
    submissions: { before: "application", by: ["loanId"], after: "signed" },
    verifiedFigures: { before: "application", by: ["loanId"], after: "verified" },
} as const satisfies { [Table in keyof Tables]?: Place<keyof Tables[Table]> };

interface Place<Column = string> {
    before?: string;
    by: readonly Column[];
    after?: string;
}

type Listed = keyof typeof PLACES;
type KeyColumn<Table> = Table extends Listed ? (typeof PLACES)[Table]["by"][number] : string;

function placeRule(table: string): Place {
    return PLACES[table as Listed] ?? { by: ["id"] };
}

/** The columns that tell a sealed table's rows apart. */
export function keyColumnsOf(table: string): readonly string[] {
    return placeRule(table).by;
}

export function placeIn<Table extends string>(
    table: Table,
    row: Record<KeyColumn<Table>, string | number>,
): string {
    const { before, by, after } = placeRule(table);
    const key = by.map((column) => row[column as KeyColumn<Table>]);
    return [before, ...key, after].filter((part) => part !== undefined).join("/");
}
