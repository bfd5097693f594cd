import type { PipelineView } from "@mortgage/core/loan/needs";
import type { Area } from "../area";

export type LoanScreens = {
    Loan: undefined;
    Pipeline: { view?: PipelineView } | undefined;
    LoanHome: { loanId: string };
    LoanDetail: { loanId: string };
    Milestones: { loanId: string };
    LoanHistory: { loanId: string };
    DenyLoan: { loanId: string };
    DenialNotice: { loanId: string };
    PastLoans: undefined;
};

export const loanArea: Area<LoanScreens> = {
    Loan: { path: "loan", roles: ["borrower"], load: () => import("@/screens/loan/LoanScreen") },
    Pipeline: {
        path: "pipeline",
        roles: ["officer"],
        load: () => import("@/screens/pipeline/PipelineScreen"),
    },
    LoanHome: {
        path: "loans/:loanId",
        roles: ["borrower", "agent"],
        load: () => import("@/screens/loan/LoanHomeScreen"),
    },
    LoanDetail: {
        path: "loans/:loanId",
        roles: ["officer"],
        load: () => import("@/screens/pipeline/LoanDetailScreen"),
    },
    Milestones: {
        path: "loans/:loanId/milestones",
        load: () => import("@/screens/loan/MilestonesScreen"),
    },
    LoanHistory: {
        path: "loans/:loanId/history",
        roles: ["borrower", "officer"],
        load: () => import("@/screens/loan/HistoryScreen"),
    },
    DenyLoan: {
        path: "loans/:loanId/deny",
        roles: ["officer"],
        load: () => import("@/screens/pipeline/DenyScreen"),
    },
    DenialNotice: {
        path: "loans/:loanId/notice",
        roles: ["borrower", "officer"],
        load: () => import("@/screens/loan/DenialNoticeScreen"),
    },
    PastLoans: {
        path: "loans",
        roles: ["borrower"],
        load: () => import("@/screens/loan/PastLoansScreen"),
    },
};
