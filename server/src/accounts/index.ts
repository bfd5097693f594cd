import { HOUR } from "@mortgage/core/time/days";
import type { Area } from "../http/call";
import { noticeRoutes } from "./notices";
import { suggestedOfficer } from "./officers";
import { profileRoutes } from "./profile";
import { secondStepRoutes } from "./secondStep/routes";

export const accountsArea: Area = {
    routes(api) {
        profileRoutes(api);
        secondStepRoutes(api);
        noticeRoutes(api);
    },
    jobs: [
        suggestedOfficer,
        {
            name: "forget expired sign-ins",
            every: HOUR,
            async run({ db, now }) {
                for (const table of ["sessions", "signInCodes", "enrolments"] as const)
                    await db.deleteFrom(table).where("expiresAt", "<", now()).execute();
            },
        },
    ],
};
