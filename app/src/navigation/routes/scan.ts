import type { ScanScreens } from "../params";
import type { Area } from "./screenEntry";

export const scanArea: Area<ScanScreens> = {
    Scan: {
        path: "loans/:loanId/scan",
        swipeBack: false,
        load: () => import("@/features/scan/screens/ScanScreen"),
    },
};
