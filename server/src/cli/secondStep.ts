import { email } from "@mortgage/core/api/fields";
import { accountMay } from "@mortgage/core/loan/rights";
import { z } from "zod";
import { resetSecondStep } from "../accounts/secondStep/enrolment";
import { userByEmail } from "../accounts/users";
import { validate } from "../http/input";
import { CommandError } from "../platform/errors";
import { transact } from "../platform/services";
import { settingsOfExistingData, withServices } from "./services";

export async function secondStepReset(options: unknown): Promise<void> {
    const address = validate(z.object({ email }), options).email;
    settingsOfExistingData();
    await withServices(async (services) => {
        const user = await userByEmail(services.db, address);
        if (!user || !accountMay(user, "lend") || user.removedAt)
            throw new CommandError(`Nobody on the staff has the address ${address}.`);
        console.log(
            (await transact(services, (tx) => resetSecondStep(tx, user)))
                ? `${user.name} is signed out everywhere. Their authenticator app and recovery codes no longer work, and they can sign in and set up a new one.`
                : `${user.name} has no authenticator app, so nothing was changed.`,
        );
    });
}
