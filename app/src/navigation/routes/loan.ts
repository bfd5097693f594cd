import type { LoanScreens } from "../params";
import type { Area, ScreenEntry } from "./screenEntry";

const PIPELINE: ScreenEntry<LoanScreens["Pipeline"]> = {
    path: "pipeline",
    roles: ["officer"],
    load: () => import("@/features/pipeline/screens/PipelineScreen"),
};

export const loanArea: Area<LoanScreens> = {
    Loan: {
        path: "loan",
        roles: ["borrower"],
        load: () => import("@/features/loan/screens/LoanScreen"),
    },
    Pipeline: PIPELINE,
    LoanHome: {
        path: "loans/:loanId",
        roles: ["borrower", "agent"],
        load: () => import("@/features/loan/screens/LoanHomeScreen"),
    },
    LoanDetail: {
        path: "loans/:loanId",
        roles: ["officer"],
        beside: PIPELINE,
        load: () => import("@/features/pipeline/screens/LoanDetailScreen"),
    },
    Milestones: {
        path: "loans/:loanId/milestones",
        load: () => import("@/features/loan/screens/MilestonesScreen"),
    },
    LoanHistory: {
        path: "loans/:loanId/history",
        roles: ["borrower", "officer"],
        load: () => import("@/features/loan/screens/HistoryScreen"),
    },
    VerifiedFigures: {
        path: "loans/:loanId/verified",
        roles: ["officer"],
        load: () => import("@/features/pipeline/screens/VerifiedScreen"),
    },
    DenyLoan: {
        path: "loans/:loanId/deny",
        roles: ["officer"],
        licensed: true,
        load: () => import("@/features/pipeline/screens/DenyScreen"),
    },
    DenialNotice: {
        path: "loans/:loanId/notice",
        roles: ["borrower", "officer"],
        load: () => import("@/features/loan/screens/DenialNoticeScreen"),
    },
    Dates: {
        path: "loans/:loanId/dates",
        load: () => import("@/features/closing/screens/DatesScreen"),
    },
    ArrangeClosing: {
        path: "loans/:loanId/closing",
        roles: ["officer"],
        load: () => import("@/features/closing/screens/ArrangeClosingScreen"),
    },
    PastLoans: {
        path: "loans",
        roles: ["borrower"],
        load: () => import("@/features/loan/screens/PastLoansScreen"),
    },
};
