import type { CoBorrowerScreens } from "../params";
import type { Area } from "./screenEntry";

export const coBorrowerArea: Area<CoBorrowerScreens> = {
    CoBorrower: {
        path: "loans/:loanId/co-borrower",
        roles: ["borrower", "officer"],
        load: () => import("@/features/coBorrower/screens/CoBorrowerScreen"),
    },
    AddedPart: {
        path: "loans/:loanId/added-part",
        roles: ["borrower", "officer"],
        load: async () => ({ default: (await import("@/features/application")).AddedPart }),
    },
    Join: { path: "join/:loanId", load: () => import("@/features/coBorrower/screens/JoinScreen") },
};
