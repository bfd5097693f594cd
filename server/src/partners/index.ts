import type { Area } from "../http/call";
import { clientRoutes } from "./clients";
import { inviteRoutes } from "./invites";
import { partnershipRoutes } from "./partnerships";
import { sharingRoutes } from "./sharing";

export const partnersArea: Area = {
    routes(api) {
        inviteRoutes(api);
        partnershipRoutes(api);
        clientRoutes(api);
        sharingRoutes(api);
    },
};
