import { HOUR } from "@mortgage/core/time/days";
import type { Area } from "../http/call";
import { noticeRoutes } from "./notices";
import { suggestedOfficer } from "./officers";
import { profileRoutes } from "./profile";

export const accountsArea: Area = {
    routes(api) {
        profileRoutes(api);
        noticeRoutes(api);
    },
    jobs: [
        suggestedOfficer,
        {
            name: "forget expired sign-ins",
            every: HOUR,
            async run({ db, now }) {
                await db.deleteFrom("sessions").where("expiresAt", "<", now()).execute();
                await db.deleteFrom("signInCodes").where("expiresAt", "<", now()).execute();
            },
        },
    ],
};
