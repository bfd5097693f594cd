import type { PaperlessScreens } from "../params";
import type { Area } from "./screenEntry";

export const paperlessArea: Area<PaperlessScreens> = {
    Explanation: {
        path: "loans/:loanId/conditions/:conditionId/explanation",
        roles: ["borrower"],
        load: () => import("@/features/paperless/screens/ExplanationScreen"),
    },
};
