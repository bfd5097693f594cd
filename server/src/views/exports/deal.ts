import type { Contact, Lender } from "@mortgage/core/api/accounts";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { shortName } from "@mortgage/core/loan/application/applicants";
import { loadLender } from "../../accounts/lender";
import { loadApplication, type SubmittedApplication } from "../../application/store";
import type { Ctx } from "../../http/call";
import type { LoanRecord } from "../../loan/store";
import { loadRateSheet } from "../../scenarios/rateSheet";

/** All that an export says. */
export interface Deal extends SubmittedApplication {
    loanId: string;
    borrowerName: string;
    exportedAt: string;
    lender: Lender;
    officer: Contact;
    rateSheet: RateSheet;
}

export async function loadDeal(ctx: Ctx, loan: LoanRecord): Promise<Deal> {
    return {
        ...(await loadApplication(ctx, loan.id)),
        loanId: loan.id,
        borrowerName: loan.borrowerName,
        exportedAt: ctx.now(),
        lender: await loadLender(ctx.db),
        officer: ctx.user,
        rateSheet: await loadRateSheet(ctx.db),
    };
}

export function asSigned(deal: Deal): Deal {
    return { ...deal, borrowerName: shortName(deal.original.people.borrower), amendments: [] };
}
