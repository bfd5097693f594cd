import type { Area } from "../area";

type Reopens = { scenarioId?: string };

export type ToolsScreens = {
    Tools: undefined;
    Payment: Reopens | undefined;
    Refinance: Reopens | undefined;
    Affordability: (Reopens & { clientName?: string; price?: number }) | undefined;
    Compare: (Reopens & { price?: number }) | undefined;
    /** `loan` is a comparison of one, as JSON. */
    Schedule: { loan: string };
    RateSheet: undefined;
};

export const toolsArea: Area<ToolsScreens> = {
    Tools: {
        path: "tools",
        roles: ["borrower", "agent"],
        load: () => import("@/screens/tools/ToolsScreen"),
    },
    Payment: { path: "tools/payment", load: () => import("@/screens/tools/PaymentScreen") },
    Refinance: { path: "tools/refinance", load: () => import("@/screens/tools/RefinanceScreen") },
    Affordability: {
        path: "tools/affordability",
        parse: { price: Number },
        load: () => import("@/screens/tools/afford/AffordabilityScreen"),
    },
    Compare: {
        path: "tools/compare",
        parse: { price: Number },
        load: () => import("@/screens/tools/compare/CompareScreen"),
    },
    Schedule: {
        path: "tools/schedule",
        load: () => import("@/screens/tools/compare/ScheduleScreen"),
    },
    RateSheet: {
        path: "rate-sheet",
        roles: ["officer"],
        load: () => import("@/screens/tools/RateSheetScreen"),
    },
};
