import type { Area } from "../area";

export type LoanScreens = {
    Loan: undefined;
    Pipeline: undefined;
    LoanHome: { loanId: string };
    LoanDetail: { loanId: string };
    Milestones: { loanId: string };
    PastLoans: undefined;
};

export const loanArea: Area<LoanScreens> = {};
