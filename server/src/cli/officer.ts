import { email } from "@mortgage/core/api/fields";
import { newStaff } from "@mortgage/core/api/team";
import { countOf } from "@mortgage/core/finance/money/format";
import { staffTitle } from "@mortgage/core/loan/team";
import { z } from "zod";
import { storedLender } from "../accounts/lender";
import { addOfficer } from "../accounts/officers";
import { validate } from "../http/input";
import { finishTeamChanges } from "../workflows/team/changes";
import { removeOfficer } from "../workflows/team/staff";
import { transact } from "../platform/services";
import { withServices } from "./services";

export async function officerAdd(options: unknown): Promise<void> {
    const details = validate(newStaff, options);
    await withServices(async (services) => {
        // Someone whose removal was interrupted can come back only after it.
        await finishTeamChanges(services, { givesWay: true });
        const added = await transact(services, (tx) => addOfficer(tx, details));
        console.log(
            `${details.name} is now a ${staffTitle(added).toLowerCase()}, and signs in with a code sent to ${details.email}.`,
        );
        if (!(await storedLender(services.db))) {
            console.log(
                "The lender's details are not set yet. Letters and notices need them: add them in the app, under More.",
            );
        }
    });
}

export async function officerRemove(options: unknown): Promise<void> {
    const details = validate(z.object({ email, to: email.optional() }), options);
    await withServices(async (services) => {
        const { name, heirName, loans } = await transact(services, (tx) =>
            removeOfficer(tx, details.email, details.to),
        );
        console.log(`${name} is no longer on the staff, and is signed out everywhere.`);
        await finishTeamChanges(services, { givesWay: true });
        if (loans > 0) console.log(`${heirName} has taken over ${countOf(loans, "loan")}.`);
    });
}
