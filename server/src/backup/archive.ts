import { countOf } from "@mortgage/core/finance/money/format";
import { z } from "zod";

/** A backup is a zip of these. Tables are one JSON row a line, and files stay encrypted. */
export const ENTRIES = {
    manifest: "manifest.json",
    key: "data.key",
    table: (name: string): string => `tables/${name}.jsonl`,
    file: (key: string): string => `files/${key}`,
};

export const manifestSchema = z.object({
    format: z.literal(1),
    createdAt: z.string(),
    keyCheck: z.string(),
    migrations: z.array(z.string()),
    /** In an order in which each can be loaded after those that it refers to. */
    tables: z.array(z.string()),
    files: z.array(z.string().regex(/^[\w-]+$/)),
});
export type Manifest = z.infer<typeof manifestSchema>;

const MOST_NAMED = 20;

export function lostFiles(holder: string, keys: string[]): string {
    const more = keys.length > MOST_NAMED ? ` and ${keys.length - MOST_NAMED} more` : "";
    return `${holder} lacks ${countOf(keys.length, "file")} that the database names: ${keys.slice(0, MOST_NAMED).join(", ")}${more}.`;
}
