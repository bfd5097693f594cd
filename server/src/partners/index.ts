import type { Area } from "../http/call";
import { forgetUnusedScans, inviteLinkRoutes } from "./inviteLinks";
import { inviteRoutes } from "./invites";
import { partnershipRoutes } from "./partnerships";

export const partnersArea: Area = {
    routes(api) {
        inviteRoutes(api);
        inviteLinkRoutes(api);
        partnershipRoutes(api);
    },
    jobs: [forgetUnusedScans],
};
