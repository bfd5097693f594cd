import type { LoanContracts } from "@mortgage/core/api/contracts";
import { mayWithdraw } from "@mortgage/core/loan/letters";
import { hasRight, rightsOf } from "@mortgage/core/loan/rights";
import { lenderToday } from "../accounts/lender";
import { currentApplication } from "../application/store";
import type { Area, Ctx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { forbidden } from "../platform/errors";
import {
    contractsOf,
    recordOnContract,
    contractRevisionOf,
    settleContract,
    waitingOne,
} from "./store";

async function homeApplied(ctx: Ctx, loan: LoanRecord): Promise<LoanContracts["applied"]> {
    if (!loan.submittedAt || !hasRight(ctx.user.id, loan, "finances")) return null;
    const { property, assets } = await currentApplication(ctx, loan);
    if (!property.address) return null;
    const { earnestMoney, sellerCredit = null } = assets;
    return { address: property.address, earnestMoney: earnestMoney || null, sellerCredit };
}

export const contractsArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/contract", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            const contracts = await contractsOf(ctx, loan);
            return {
                ...contracts,
                revision: contractRevisionOf(contracts),
                today: await lenderToday(ctx),
                applied: await homeApplied(ctx, loan),
            };
        });

        api.on("POST /loans/:id/contract/decline", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "manage");
            const waiting = waitingOne(await contractsOf(tx, loan), body.offerId);
            const declined = await settleContract(tx, waiting, "declined", body.reason);
            await recordOnContract(tx, loan, "contractDeclined", declined);
            return declined;
        });

        api.on("POST /loans/:id/contract/withdraw", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "follow");
            const waiting = waitingOne(await contractsOf(tx, loan), body.offerId);
            const sender = { requestedById: waiting.proposedById };
            if (!mayWithdraw(tx.user.id, rightsOf(tx.user.id, loan), sender))
                throw forbidden("Only whoever sent it, or a borrower, can take it back.");
            const taken = await settleContract(tx, waiting, "taken_back", null);
            await recordOnContract(tx, loan, "contractTakenBack", taken);
            return taken;
        });
    },
};
