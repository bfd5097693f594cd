import type { Area } from "../http/call";
import { exportRoutes } from "./exports";
import { historyRoutes } from "./history";
import { homeRoutes } from "./home";
import { loanListRoutes } from "./loans";
import { newDay } from "./newDay";
import { pipelineRoutes } from "./pipeline";
import { teamRoute } from "./team";
import { termsRoute } from "./terms";

/** Replies that join areas. */
export const views: Area = {
    jobs: [newDay],
    routes(api) {
        loanListRoutes(api);
        homeRoutes(api);
        teamRoute(api);
        pipelineRoutes(api);
        termsRoute(api);
        historyRoutes(api);
        exportRoutes(api);
    },
};
