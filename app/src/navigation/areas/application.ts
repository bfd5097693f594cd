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
        load: async () => ({ default: (await import("@/screens/application")).Wizard }),
    },
    Receipt: {
        path: "loans/:loanId/receipt",
        roles: ["borrower"],
        load: async () => ({ default: (await import("@/screens/application")).Receipt }),
    },
    ApplicationCopy: {
        path: "loans/:loanId/application",
        roles: ["borrower", "officer"],
        load: async () => ({ default: (await import("@/screens/application")).Copy }),
    },
    Amend: {
        path: "loans/:loanId/amend/:step",
        roles: ["officer"],
        parse: { step: Number },
        load: async () => ({ default: (await import("@/screens/application")).Amend }),
    },
};
