import type { Contact, Lender } from "@mortgage/core/api/accounts";

import { shortName } from "@mortgage/core/loan/application/applicants";
import type { Setting, Verified } from "@mortgage/core/loan/qualifying/qualify";
import { loadLender } from "../../accounts/lender";
import { loadSetting } from "../../application/qualifying";
import { loadApplication, readVerified, type SubmittedApplication } from "../../application/store";
import type { Ctx } from "../../http/call";
import type { LoanRecord } from "../../loan/store";

/** All that an export says. */
export interface ExportedLoan extends SubmittedApplication {
    loanId: string;
    borrowerName: string;
    exportedAt: string;
    lender: Lender;
    officer: Contact;
    setting: Setting;
    /** Null in a copy as it was signed. */
    verified: Verified | null;
}

export async function loadExportedLoan(ctx: Ctx, loan: LoanRecord): Promise<ExportedLoan> {
    const submitted = await loadApplication(ctx, loan.id);
    return {
        ...submitted,
        loanId: loan.id,
        borrowerName: loan.borrowerName,
        exportedAt: ctx.now(),
        lender: await loadLender(ctx.db),
        officer: ctx.user,
        setting: await loadSetting(ctx, submitted.application),
        verified: await readVerified(ctx, loan.id),
    };
}

export function asSigned(loan: ExportedLoan): ExportedLoan {
    return {
        ...loan,
        borrowerName: shortName(loan.original.people.borrower),
        amendments: [],
        verified: null,
    };
}
