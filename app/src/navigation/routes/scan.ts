import type { ScanScreens } from "../params";
import type { Area } from "./screenEntry";

export const scanArea: Area<ScanScreens> = {
    Scan: {
        path: "loans/:loanId/scan",
        roles: ["borrower", "agent"],
        load: () => import("@/features/scan/screens/ScanScreen"),
    },
};
