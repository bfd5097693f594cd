import type { Area } from "../http/call";
import { amendRoute } from "./amend";
import { addedPartRoutes } from "./coBorrower/addedPart";
import { invitingRoutes } from "./coBorrower/invite";
import { joiningRoutes } from "./coBorrower/join";
import { removalRoute } from "./coBorrower/removal";
import { contractChangeRoutes } from "./contract";
import { deletionRoutes } from "./deletion";
import { handoverRoutes } from "./handover";
import { redeemRoutes } from "./invites";
import { nudgeRoute } from "./leads";
import { leavingRoutes } from "./leaving";
import { loanRoutes } from "./loans";
import { profileChangeRoute } from "./profile";
import { sharingRoutes } from "./sharing";
import { signInRoutes } from "./signIn";
import { submitRoute } from "./submit";
import { undoVerdictRoute } from "./undoVerdict";
import { staffRoutes } from "./team/staff";
import { teammateDays, teammateRoutes } from "./team/teammates";
import { verifyRoutes } from "./verify";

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
