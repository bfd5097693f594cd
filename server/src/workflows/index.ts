import type { Area } from "../http/call";
import { amendRoute } from "./application/amend";
import { addedPartRoutes } from "./coBorrower/addedPart";
import { invitingRoutes } from "./coBorrower/invite";
import { joiningRoutes } from "./coBorrower/join";
import { removalRoute } from "./coBorrower/removal";
import { contractChangeRoutes } from "./contract";
import { deletionRoutes } from "./deletion";
import { handoverRoutes } from "./handover";
import { redeemRoutes } from "./people/invites";
import { nudgeRoute } from "./people/leads";
import { leavingRoutes } from "./application/leaving";
import { loanRoutes } from "./loans";
import { profileChangeRoute } from "./people/profile";
import { sharingRoutes } from "./people/sharing";
import { signInRoutes } from "./people/signIn";
import { submitRoute } from "./application/submit";
import { undoVerdictRoute } from "./undoVerdict";
import { staffRoutes } from "./team/staff";
import { teammateDays, teammateRoutes } from "./team/teammates";
import { verifyRoutes } from "./application/verify";

/** Changes that span areas. */
export const workflows: Area = {
    jobs: [teammateDays],
    routes(api) {
        signInRoutes(api);
        profileChangeRoute(api);
        redeemRoutes(api);
        invitingRoutes(api);
        joiningRoutes(api);
        removalRoute(api);
        addedPartRoutes(api);
        loanRoutes(api);
        submitRoute(api);
        amendRoute(api);
        contractChangeRoutes(api);
        verifyRoutes(api);
        undoVerdictRoute(api);
        nudgeRoute(api);
        sharingRoutes(api);
        leavingRoutes(api);
        handoverRoutes(api);
        staffRoutes(api);
        teammateRoutes(api);
        deletionRoutes(api);
    },
};
