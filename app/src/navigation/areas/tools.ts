import type { Area } from "../area";

export type ToolsScreens = {
    Tools: undefined;
    Affordability: { clientName?: string } | undefined;
    RateSheet: undefined;
};

export const toolsArea: Area<ToolsScreens> = {};
