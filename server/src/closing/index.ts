import type { Area } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { closingAlerts } from "./alerts";
import { arrangeClosing, presentClosing } from "./appointment";
import { calendarFile } from "./calendar";
import { closingBlockers, closingCautions } from "./checks";
import { presentTimeline } from "./timeline";

export const closingArea: Area = {
    jobs: [closingAlerts],
    routes(api) {
        api.on("GET /loans/:id/timeline", async (ctx, { params, query }) =>
            presentTimeline(ctx, await openLoan(ctx, params.id, "follow"), query.closingDate),
        );

        api.on("GET /loans/:id/timeline/calendar", async (ctx, { params }) =>
            calendarFile(ctx, await openLoan(ctx, params.id, "follow")),
        );

        api.on("GET /loans/:id/closing", async (ctx, { params }) =>
            presentClosing(ctx, await openLoan(ctx, params.id, "follow")),
        );

        api.on("PUT /loans/:id/closing", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            await arrangeClosing(tx, loan, body);
            return presentClosing(tx, loan);
        });

        api.on("GET /loans/:id/closing/checks", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "manage");
            return {
                blockers: await closingBlockers(ctx, loan),
                cautions: await closingCautions(ctx, loan),
            };
        });
    },
};
