import type { z } from "zod";

/** Plain wording for the faults that a schema gives no message of its own. */
export const plainWording: z.core.$ZodErrorMap = (issue) => {
    if (issue.input === undefined || issue.input === null) return "This is needed";
    switch (issue.code) {
        case "invalid_value":
            return `Choose one of: ${issue.values.join(", ")}`;
        case "invalid_type":
            return `Give ${KINDS[issue.expected] ?? "another kind of value"}`;
        case "too_big":
            return `Give at most ${issue.maximum}`;
        case "too_small":
            return `Give at least ${issue.minimum}`;
        case "unrecognized_keys":
            return "There is a field that doesn't belong here";
        default:
            return "This isn't valid";
    }
};

const KINDS: Record<string, string> = {
    string: "text",
    number: "a number",
    int: "a whole number",
    boolean: "true or false",
    array: "a list",
    object: "a set of named fields",
};

const MOST_FIELDS = 100;

/** The first message for each field, by its dotted path. The whole value's path is empty. */
export function fieldProblems(issues: readonly z.core.$ZodIssue[]): Record<string, string> {
    const fields: Record<string, string> = {};
    for (const issue of issues.slice(0, MOST_FIELDS))
        fields[issue.path.join(".")] ??= issue.message;
    return fields;
}
