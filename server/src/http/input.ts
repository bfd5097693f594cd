import { fieldProblems, plainWording } from "@mortgage/core/api/problems";
import { capitalized } from "@mortgage/core/text/sentences";
import type { z } from "zod";
import { Refusal } from "../platform/errors";

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_NESTING = 16;

function checkShape(value: unknown, depth: number): void {
    if (typeof value === "string" && value.includes("\0")) {
        throw new Refusal(400, "invalid", "The request holds a character that can't be stored.");
    }
    if (typeof value !== "object" || value === null) return;
    if (depth > MAX_NESTING)
        throw new Refusal(400, "invalid", `The request nests deeper than ${MAX_NESTING} levels.`);
    for (const inner of Object.values(value)) checkShape(inner, depth + 1);
}

/** `downPayment` reads "Down payment". */
function labelOf(path: PropertyKey[]): string | undefined {
    const words = path
        .findLast((key) => typeof key === "string")
        ?.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
    return words && capitalized(words);
}

/** The value as the schema reads it, or a 400 that names each field at fault. */
export function validate<Schema extends z.ZodType>(
    schema: Schema,
    value: unknown,
): z.output<Schema> {
    checkShape(value, 1);
    const result = schema.safeParse(value, { error: plainWording });
    if (result.success) return result.data;
    const [{ path, message }] = result.error.issues;
    const label = labelOf(path);
    throw new Refusal(
        400,
        "invalid",
        label ? `${label}: ${message}` : message,
        fieldProblems(result.error.issues),
    );
}

/** An empty query value, as in `?minPrice=`, means that it was left out. */
export function withoutBlanks(query: unknown): object {
    return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ""));
}

/** Refuses with the first of a rule's messages, if it gave any. */
export function refuseProblems(problems: Record<string, string>): void {
    const [first] = Object.values(problems);
    if (first) throw new Refusal(400, "invalid", first, problems);
}
