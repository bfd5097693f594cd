import type { Area } from "../area";

export type ApplicationScreens = {
    Application: { loanId?: string; step?: number } | undefined;
    Receipt: { loanId: string };
    ApplicationCopy: { loanId: string };
    Amend: { loanId: string; step: number };
};

export const applicationArea: Area<ApplicationScreens> = {
    Application: {
        path: "application",
        roles: ["borrower"],
        parse: { step: Number },
        load: () => import("@/screens/application/WizardScreen"),
    },
    Receipt: {
        path: "loans/:loanId/receipt",
        roles: ["borrower"],
        load: () => import("@/screens/application/ReceiptScreen"),
    },
    ApplicationCopy: {
        path: "loans/:loanId/application",
        roles: ["borrower", "officer"],
        load: () => import("@/screens/application/CopyScreen"),
    },
    Amend: {
        path: "loans/:loanId/amend/:step",
        roles: ["officer"],
        parse: { step: Number },
        load: () => import("@/screens/application/AmendScreen"),
    },
};
