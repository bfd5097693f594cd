import type { Page } from "@mortgage/core/api/fields";
import type { Milestone } from "@mortgage/core/api/milestones";
import { request } from "@/data/api/client";
import { createOnce } from "@/data/api/createOnce";

type Fields = Pick<Milestone, "name" | "order">;

export function milestoneAdder(id: string): (fields: Fields) => Promise<Page<Milestone>> {
    return createOnce({
        create: (body: Fields, idempotencyKey) =>
            request("POST /loans/:id/milestones", { params: { id }, body, idempotencyKey }),
        correct({ items }, body) {
            // Ids sort by age, so the last is the one that was added.
            const milestoneId = items
                .map((each) => each.id)
                .sort()
                .pop()!;
            return request("PATCH /loans/:id/milestones/:milestoneId", {
                params: { id, milestoneId },
                body,
            });
        },
    });
}
