import type { Area } from "../http/call";
import { inviteRoutes } from "./invites";
import { partnershipRoutes } from "./partnerships";

export const partnersArea: Area = {
    routes(api) {
        inviteRoutes(api);
        partnershipRoutes(api);
    },
};
