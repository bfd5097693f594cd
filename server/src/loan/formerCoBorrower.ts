import { hasRight } from "@mortgage/core/loan/rights";
import type { Ctx } from "../http/call";
import type { Tables } from "../platform/database/types";
import { holderOf, type LoanRecord } from "./store";

export type Sent = Pick<Tables["documents"], "asks" | "sentTo" | "uploaderId" | "loanVersion">;

/** Any file from a former co-borrower's time may hold their SSN, which they never shared with the next. */
export function isKeptFromCoBorrower(loan: LoanRecord, row: Sent): boolean {
    const isSentToThem = row.asks !== null && (row.sentTo ?? "coBorrower") === "coBorrower";
    if (isSentToThem || row.uploaderId === holderOf(loan, "coBorrower")) return false;
    return row.loanVersion < loan.formerTimeEnd;
}

export function isBeforeTheirTime({ user }: Ctx, loan: LoanRecord, row: Sent): boolean {
    return user.id === holderOf(loan, "coBorrower") && isKeptFromCoBorrower(loan, row);
}

/** A rejection's note may repeat what was read from the file. */
export function mayKnowContent(ctx: Ctx, loan: LoanRecord, row: Sent): boolean {
    return hasRight(ctx.user.id, loan, "finances") && !isBeforeTheirTime(ctx, loan, row);
}

export const EARLIER_FILE = "an earlier file";

/** In an event's data: what the co-borrower reads in place of its `name` and its `title`. */
export interface NeutralWords {
    neutralName?: string;
    neutralTitle?: string;
}

export function asToldToCoBorrower(data: NeutralWords): object {
    const { neutralName: name, neutralTitle: title } = data;
    return { ...data, ...(name && { name }), ...(title && { title }) };
}
