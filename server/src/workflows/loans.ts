import { openLoan, openLoanToChange, visibleTo } from "../loan/access";
import type { Api, Area } from "../http/call";
import { setLetterLimits } from "../letters/limits";
import { mapPage, newestFirst } from "../platform/database/paging";
import { announce } from "../loans/announce";
import { markEstimateSent } from "../loan/clocks";
import { denialRoutes } from "../denials";
import { handoverRoutes } from "./handover";
import { historyRoutes } from "../views/history";
import { homeRoutes } from "../views/home";
import { leavingRoutes } from "./leaving";
import { moveLoan } from "./moves";
import { pipelineRoutes } from "../views/pipeline";
import { startDraft } from "./start";
import { presentLoan } from "../loan/store";

function loanRoutes(api: Api): void {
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

    api.on("POST /loans/:id/estimate-sent", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "manage");
        if (!loan.estimateSentAt) announce(tx, loan, "The Loan Estimate has been sent");
        await markEstimateSent(tx, loan);
        return presentLoan(loan);
    });
}

export const loansArea: Area = {
    routes(api) {
        loanRoutes(api);
        homeRoutes(api);
        pipelineRoutes(api);
        historyRoutes(api);
        leavingRoutes(api);
        handoverRoutes(api);
        denialRoutes(api);
    },
};
