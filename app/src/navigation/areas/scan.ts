import type { Area } from "../area";

export type ScanScreens = {
    Scan: { loanId: string; conditionId?: string };
};

export const scanArea: Area<ScanScreens> = {
    Scan: {
        path: "loans/:loanId/scan",
        roles: ["borrower", "agent"],
        load: () => import("@/screens/scan/ScanScreen"),
    },
};
