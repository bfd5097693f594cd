import type { Condition, ConditionFields } from "@mortgage/core/api/conditions";
import { request } from "@/data/api/client";
import { createOnce } from "@/data/api/createOnce";

const FIELDS = ["title", "detail", "note", "personal", "who", "dueDate"] as const;

/**
 * Sends only what was changed, but words and who reads them go together: what was typed as hidden
 * from the agent is saved as hidden, and showing a condition shows only the words on the screen.
 */
export function editCondition(start: Condition, fields: ConditionFields): Promise<Condition> {
    const changed = FIELDS.filter((name) => (fields[name] || null) !== (start[name] || null));
    if (fields.personal && (changed.includes("title") || changed.includes("detail")))
        changed.push("personal");
    if (!fields.personal && start.personal) changed.push("title", "detail");
    return request("PATCH /loans/:id/conditions/:conditionId", {
        params: { id: start.loanId, conditionId: start.id },
        body: Object.fromEntries(changed.map((name) => [name, fields[name] ?? null])),
    });
}

export function conditionAdder(id: string): (fields: ConditionFields) => Promise<Condition> {
    return createOnce({
        create: (body: ConditionFields, idempotencyKey) =>
            request("POST /loans/:id/conditions", { params: { id }, body, idempotencyKey }),
        correct: editCondition,
    });
}
