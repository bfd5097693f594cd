import type { Program } from "@mortgage/core/loan/kinds";
import type { ToolsScreens } from "../params";
import type { Area } from "./screenEntry";

export const toolsArea: Area<ToolsScreens> = {
    Tools: {
        path: "tools",
        roles: ["borrower", "agent"],
        load: () => import("@/features/tools/screens/ToolsScreen"),
    },
    Payment: {
        path: "tools/payment",
        load: () => import("@/features/tools/screens/PaymentScreen"),
    },
    Refinance: {
        path: "tools/refinance",
        load: () => import("@/features/tools/screens/RefinanceScreen"),
    },
    Affordability: {
        path: "tools/affordability",
        parse: { price: Number },
        load: () => import("@/features/tools/afford/AffordabilityScreen"),
    },
    Compare: {
        path: "tools/compare",
        parse: {
            price: Number,
            fromApplication: (text) => text === "true",
            programs: (text) => text.split(",") as Program[],
        },
        load: () => import("@/features/tools/compare/CompareScreen"),
    },
    Schedule: {
        path: "tools/schedule",
        load: () => import("@/features/tools/compare/ScheduleScreen"),
    },
    RateSheet: {
        path: "rate-sheet",
        roles: ["officer"],
        licensed: true,
        load: () => import("@/features/tools/screens/RateSheetScreen"),
    },
};
