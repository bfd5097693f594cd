import type { Sent } from "@mortgage/core/api/routes";
import { request } from "@/data/api/client";
import { createOnce } from "@/data/api/createOnce";

type Paper = Sent<"POST /loans/:id/disclosures", "body">;

/** A record starts a waiting period, so an earlier try that said something else is taken back. */
export function paperRecorder(id: string): (paper: Paper) => Promise<unknown> {
    const tries = new Map<string, Paper[]>();
    return createOnce({
        async create(body: Paper, idempotencyKey) {
            const tried = [...(tries.get(idempotencyKey) ?? []), body];
            tries.set(idempotencyKey, tried);
            const input = { params: { id }, body, idempotencyKey };
            return { ...(await request("POST /loans/:id/disclosures", input)), tried };
        },
        async correct(made, paper) {
            const { sendingId, tried } = made;
            const { items } = await request("GET /loans/:id/disclosures", { params: { id } });
            const copies = items.filter((each) => each.sendingId === sendingId);
            const recorded = tried.find(({ kind, by, sentOn, who }) =>
                copies.some(
                    (copy) =>
                        copy.kind === kind &&
                        copy.by === by &&
                        copy.sentOn === sentOn &&
                        copy.who === (who ?? copy.who),
                ),
            );
            if (JSON.stringify(recorded) === JSON.stringify(paper)) return made;
            if (recorded)
                await request("DELETE /loans/:id/disclosures/:sendingId", {
                    params: { id, sendingId },
                    query: { who: recorded.who },
                });
            return undefined;
        },
    });
}
