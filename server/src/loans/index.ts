import { openLoan, openLoanToChange, visibleTo } from "../access";
import type { Area } from "../http/call";
import { setLetterLimits } from "../letters/limits";
import { mapPage, newestFirst } from "../platform/database/paging";
import { moveLoan } from "./moves";
import { startDraft } from "./start";
import { presentLoan } from "./store";

export const loansArea: Area = {
    routes(api) {
        api.on("POST /loans", async (tx) => presentLoan(await startDraft(tx)));

        api.on("GET /loans", async ({ db, user }, { query }) => {
            const loans = db.selectFrom("loans").selectAll().where(visibleTo(user));
            return mapPage(await newestFirst(loans, "id", query.cursor), presentLoan);
        });

        api.on("GET /loans/:id", async (ctx, { params }) =>
            presentLoan(await openLoan(ctx, params.id, "follow")),
        );

        api.on("PATCH /loans/:id", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const { status = loan.status, reasons, ...limits } = body;
            await setLetterLimits(tx, loan, limits);
            if (status !== loan.status) await moveLoan(tx, loan, status, reasons);
            return presentLoan(loan);
        });
    },
};
