import type { SigningScreens } from "../params";
import type { Area } from "./screenEntry";

export const signingArea: Area<SigningScreens> = {
    Disclosures: {
        path: "loans/:loanId/disclosures",
        roles: ["borrower", "officer"],
        load: () => import("@/features/signing/screens/DisclosuresScreen"),
    },
    EConsent: {
        path: "loans/:loanId/e-consent",
        roles: ["borrower"],
        load: () => import("@/features/signing/screens/EConsentScreen"),
    },
    Waiver: {
        path: "loans/:loanId/waiver",
        roles: ["borrower", "officer"],
        load: () => import("@/features/signing/screens/WaiverScreen"),
    },
};
