import { email } from "@mortgage/core/api/fields";
import { z } from "zod";
import { resetSecondStep } from "../accounts/secondStep/enrolment";
import { validate } from "../http/input";
import { transact } from "../platform/services";
import { staffByEmail } from "../workflows/team/staff";
import { settingsOfExistingData, withServices } from "./services";

export async function secondStepReset(options: unknown): Promise<void> {
    const address = validate(z.object({ email }), options).email;
    settingsOfExistingData();
    await withServices(async (services) => {
        const outcome = await transact(services, async (tx) => {
            const user = await staffByEmail(tx, address);
            return (await resetSecondStep(tx, user))
                ? `${user.name} is signed out everywhere. Their authenticator app and recovery codes no longer work, and they can sign in and set up a new one.`
                : `${user.name} has no authenticator app, so nothing was changed.`;
        });
        console.log(outcome);
    });
}
