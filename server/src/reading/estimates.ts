import { estimateRoutes } from "@mortgage/core/api/estimates";
import { HOUR } from "@mortgage/core/time/days";
import { lane, whileWanted } from "../documents/media/lanes";
import { refuseFile } from "../documents/media/refusal";
import { receive } from "../documents/receive";
import type { Area } from "../http/call";
import { validate } from "../http/input";
import { type AttemptLimit, countAttempt } from "../platform/attempts";
import { readBytes, warmUpFor } from "./read";
import { sentDisclosureRoutes } from "./sentDisclosures";

export const ESTIMATES_READ: AttemptLimit = {
    name: "estimates",
    most: 60,
    window: HOUR,
    refusal: "Too many files were read.",
};

/** A photo is whole in memory during its turn. */
const inTurn = lane(4);

export const estimatesArea: Area = {
    routes(api) {
        sentDisclosureRoutes(api);
        // It never commits, so that no reply with these figures is kept for an Idempotency-Key.
        api.staged("POST /estimates/read", async (ctx, { request, reply }) => {
            const { id } = ctx.user;
            const wanted = whileWanted(reply);
            const { spool, name, fields } = await receive(request, () =>
                countAttempt(ctx, ESTIMATES_READ, id),
            );
            try {
                const { withPages } = validate(estimateRoutes["POST /estimates/read"].form, fields);
                warmUpFor(name);
                const read = await inTurn(id, () => readBytes(id, spool, wanted, "estimate"));
                if (!read) throw refuseFile("file_damaged");
                return withPages ? read : { ...read, pages: undefined };
            } finally {
                await spool.close();
            }
        });
    },
};
