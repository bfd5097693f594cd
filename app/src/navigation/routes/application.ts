import type { ApplicationScreens } from "../params";
import type { Area } from "./screenEntry";

export const applicationArea: Area<ApplicationScreens> = {
    Application: {
        path: "application",
        roles: ["borrower"],
        parse: { step: Number },
        load: async () => ({ default: (await import("@/features/application")).Wizard }),
    },
    Receipt: {
        path: "loans/:loanId/receipt",
        roles: ["borrower"],
        load: async () => ({ default: (await import("@/features/application")).Receipt }),
    },
    ApplicationCopy: {
        path: "loans/:loanId/application",
        roles: ["borrower", "officer"],
        load: async () => ({ default: (await import("@/features/application")).Copy }),
    },
    Standing: {
        path: "loans/:loanId/standing",
        roles: ["borrower"],
        load: async () => ({ default: (await import("@/features/application")).Standing }),
    },
    Amend: {
        path: "loans/:loanId/amend/:step",
        roles: ["officer"],
        parse: { step: Number },
        load: async () => ({ default: (await import("@/features/application")).Amend }),
    },
};
