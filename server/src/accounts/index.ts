import { HOUR } from "@mortgage/core/time/days";
import type { Area } from "../http/call";
import { profileRoutes } from "../workflows/profile";
import { signInRoutes } from "../workflows/signIn";

export const accountsArea: Area = {
    routes(api) {
        signInRoutes(api);
        profileRoutes(api);
    },
    jobs: [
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
