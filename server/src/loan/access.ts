import { hasRight, type Right } from "@mortgage/core/loan/rights";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import type { SelectQueryBuilder } from "kysely";
import type { Ctx, UserTx } from "../http/call";
import type { Tables } from "../platform/database/types";
import { conflict, forbidden, notFound } from "../platform/errors";
import { isBeingAdded, loadLoan, type LoanRecord } from "./store";

/** The loans that a user follows, for lists. `canFollow` is the policy's answer, kept by `refreshCopies`. */
export function followedBy({ db, user }: Ctx): SelectQueryBuilder<Tables, "loanMembers", object> {
    return db.selectFrom("loanMembers").where("userId", "=", user.id).where("canFollow", "=", 1);
}

/**
 * The one way to a loan. Whoever cannot follow it gets 404; whoever can, but lacks the right, 403.
 * In a transaction the loan stays locked: read the rows under it after this call, not before.
 */
export async function openLoan(
    ctx: Ctx,
    loanId: string,
    right: Right,
    what = "loan",
): Promise<LoanRecord> {
    const loan = await loadLoan(ctx, loanId);
    if (!loan || !hasRight(ctx.user.id, loan, right)) {
        throw loan && hasRight(ctx.user.id, loan, "follow") ? forbidden() : notFound(what);
    }
    ctx.opened.loanId = loan.id;
    return loan;
}

/** For the part of a change that a processor may not make. */
export function checkDecides({ user }: Ctx, loan: LoanRecord): void {
    if (!hasRight(user.id, loan, "decide")) throw forbidden("Only a loan officer can do that.");
}

/** As `openLoan`, for a change. Nothing changes on a finished loan. */
export async function openLoanToChange(
    tx: UserTx,
    loanId: string,
    right: Right,
    what?: string,
): Promise<LoanRecord> {
    const loan = await openLoan(tx, loanId, right, what);
    if (isFinal(loan.status)) {
        throw conflict(
            "loan_finished",
            `This loan is ${STATUS_NAMES[loan.status].toLowerCase()}, so it can't be changed.`,
        );
    }
    if ((right === "own" || right === "finances") && isBeingAdded(tx.user.id, loan))
        throw conflict("not_accepted", "You can do that once your part has been accepted.");
    return loan;
}
