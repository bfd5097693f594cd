import type { ContractScreens } from "../params";
import type { Area } from "./screenEntry";

export const contractArea: Area<ContractScreens> = {
    Contract: {
        path: "loans/:loanId/contract",
        load: () => import("@/features/contract/screens/ContractScreen"),
    },
    ContractForm: {
        path: "loans/:loanId/contract/edit",
        load: () => import("@/features/contract/screens/ContractFormScreen"),
    },
};
