import { hasRight } from "@mortgage/core/loan/rights";
import type { Ctx } from "../http/call";
import type { Tables } from "../platform/database/types";
import { holderOf, type LoanRecord } from "./store";

type Sent = Pick<Tables["documents"], "notice" | "sentTo" | "uploaderId" | "loanVersion">;

/** Any file from a former co-borrower's time may hold their SSN, which they never shared with the next. */
export function isBeforeTheirTime({ user }: Ctx, loan: LoanRecord, row: Sent): boolean {
    const isSentToAll = row.notice !== null && row.sentTo !== "coBorrower";
    if (isSentToAll || row.uploaderId === user.id || user.id !== holderOf(loan, "coBorrower"))
        return false;
    return row.loanVersion < loan.formerTimeEnd;
}

/** A rejection's note may repeat what was read from the file. */
export function mayKnowContent(ctx: Ctx, loan: LoanRecord, row: Sent): boolean {
    return hasRight(ctx.user.id, loan, "finances") && !isBeforeTheirTime(ctx, loan, row);
}
