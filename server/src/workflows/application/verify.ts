import { isDeepStrictEqual } from "node:util";
import { verifyingUndoesApproval } from "@mortgage/core/loan/qualifying/atLimits";
import { loadLenderSetting, readOwnCosts } from "../../application/qualifying";
import { currentApplication, readVerified, writeVerified } from "../../application/store";
import type { Api } from "../../http/call";
import { lapseLimits, loadLimits } from "../../letters/limits";
import { openLoan, openLoanToChange } from "../../loan/access";
import { lastVersionOf, recordEvent } from "../../loan/events";
import { type LoanRecord, namedBorrower } from "../../loan/store";
import { conflict } from "../../platform/errors";
import type { Services } from "../../platform/services";

function revisionOf(services: Services, loan: LoanRecord): Promise<number> {
    return lastVersionOf(services, loan, ["verified", "amended"]);
}

export function verifyRoutes(api: Api): void {
    api.on("GET /loans/:id/verified", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "manage");
        // First, so that a change in between makes the next save a conflict.
        const revision = await revisionOf(ctx, loan);
        const own = await readOwnCosts(ctx, loan.id);
        return { revision, own, verified: await readVerified(ctx, loan.id) };
    });

    // Its reply is kept for an Idempotency-Key, so it holds no figure.
    api.on("PUT /loans/:id/verified", async (tx, { params, body: { verified, baseRevision } }) => {
        const loan = await openLoanToChange(tx, params.id, "manage");
        if (baseRevision !== undefined && baseRevision !== (await revisionOf(tx, loan)))
            throw conflict(
                "changed",
                "The figures or the application have changed since you opened them.",
            );
        const application = await currentApplication(tx, loan);
        if (verified.scores?.coBorrower?.length)
            namedBorrower(loan, "coBorrower", "verified.scores.coBorrower");
        const { verified: before, ...setting } = await loadLenderSetting(tx, loan.id, application);
        if (!isDeepStrictEqual(before, verified)) {
            await writeVerified(tx, loan.id, verified);
            await recordEvent(tx, loan, "verified", {});
            const limits = await loadLimits(tx, loan);
            if (verifyingUndoesApproval(application, { ...setting, verified }, before, limits))
                await lapseLimits(tx, loan);
        }
        return { revision: await revisionOf(tx, loan), limitsLapsed: loan.limitsLapsed === 1 };
    });
}
