import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { presentTimeline } from "./timeline";

export const closingArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/timeline", async (ctx, { params }) =>
            presentTimeline(ctx, await openLoan(ctx, params.id, "follow")),
        );
    },
};
