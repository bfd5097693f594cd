import type { Area } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { closingAlerts } from "./alerts";
import { arrangeClosing, presentClosing } from "./appointment";
import { calendarFile } from "./calendar";
import { closingChecks } from "./checks";
import { presentTimeline } from "./timeline";

export const closingArea: Area = {
    jobs: [closingAlerts],
    routes(api) {
        api.on("GET /loans/:id/timeline", async (ctx, { params, query }) =>
            presentTimeline(ctx, await openLoan(ctx, params.id, "follow"), {
                tried: query.closingDate,
            }),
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

        api.on("GET /loans/:id/closing/checks", async (ctx, { params }) =>
            closingChecks(ctx, await openLoan(ctx, params.id, "manage")),
        );
    },
};
