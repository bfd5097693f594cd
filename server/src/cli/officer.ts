import { email, nmlsId, personName, phone } from "@mortgage/core/api/fields";
import { z } from "zod";
import { addOfficer } from "../accounts/officers";
import { validate } from "../http/input";
import { transact } from "../platform/services";
import { withServices } from "./services";

export async function officerAdd(options: unknown): Promise<void> {
    const details = validate(
        z.object({ email, name: personName, nmls: nmlsId, phone: phone.optional() }),
        options,
    );
    await withServices(async (services) => {
        await transact(services, (tx) => addOfficer(tx, details));
        console.log(
            `${details.name} is now a loan officer, and signs in with a code sent to ${details.email}.`,
        );
    });
}
