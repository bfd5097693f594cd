import type { Loan } from "@mortgage/core/api/loans";
import type { Who } from "@mortgage/core/loan/application/steps";
import { firstName } from "@/utils/names";

type Named = Pick<Loan, "borrowerName" | "coBorrowerName">;

/** A last name that the two share is given once. */
export function borrowerNames({ borrowerName, coBorrowerName }: Named): string {
    if (!coBorrowerName) return borrowerName;
    const lastName = /\s.+/.exec(borrowerName)?.[0];
    const isShared = lastName && coBorrowerName.endsWith(lastName);
    return `${isShared ? firstName(borrowerName) : borrowerName} & ${coBorrowerName}`;
}

export function nameOf(loan: Named, who: Who): string {
    return (who === "coBorrower" && loan.coBorrowerName) || loan.borrowerName;
}

/** Which borrower a user is, given that they are one. */
export function whoIs(loan: Loan, userId: string): Who {
    return loan.coBorrowerId === userId ? "coBorrower" : "borrower";
}

/** Whose consent the agent lacks, once both borrowers have a say. */
export function consentNeeded(loan: Loan, userId: string): string | undefined {
    if (!loan.coBorrowerId || !loan.agentId || loan.agentConsent) return undefined;
    const [first, second] = loan.consentMissing;
    if (second) return "Neither of you has agreed to share";
    return first === whoIs(loan, userId)
        ? "You have not agreed to share"
        : `${firstName(nameOf(loan, first))} has not agreed to share`;
}
