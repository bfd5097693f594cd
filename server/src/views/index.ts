import type { Area } from "../http/call";
import { clientRoutes } from "./clients";
import { exportRoutes } from "./exports";
import { historyRoutes } from "./history";
import { homeRoutes } from "./home";
import { leadsRoute } from "./leads";
import { loanListRoutes } from "./loans";
import { newDay } from "./newDay";
import { pipelineRoutes } from "./pipeline";
import { teamRoute } from "./team";
import { reviewQueueRoute } from "./reviewQueue";
import { termsRoute } from "./terms";

/** Replies that join areas. */
export const views: Area = {
    jobs: [newDay],
    routes(api) {
        loanListRoutes(api);
        clientRoutes(api);
        homeRoutes(api);
        teamRoute(api);
        pipelineRoutes(api);
        reviewQueueRoute(api);
        leadsRoute(api);
        termsRoute(api);
        historyRoutes(api);
        exportRoutes(api);
    },
};
