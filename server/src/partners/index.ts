import type { Area } from "../http/call";
import { clientRoutes } from "../workflows/linkClient";
import { inviteRoutes } from "./invites";
import { partnershipRoutes } from "./partnerships";
import { sharingRoutes } from "../workflows/sharing";

export const partnersArea: Area = {
    routes(api) {
        inviteRoutes(api);
        partnershipRoutes(api);
        clientRoutes(api);
        sharingRoutes(api);
    },
};
