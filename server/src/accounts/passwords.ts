import { MINUTE } from "@mortgage/core/time/days";
import { hash, verify } from "@node-rs/argon2";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { newToken } from "../platform/ids";
import type { Services } from "../platform/services";

const WRONG_PASSWORDS: AttemptLimit = { name: "password", most: 10, window: 15 * MINUTE };

let decoy: Promise<string> | undefined;

/** Keyboards differ in how they write an accented letter, so passwords are normalised. */
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize("NFKC"));
}

/** Takes as long for an address with no account or no password as for any other. */
export async function passwordFits(
    services: Services,
    email: string,
    stored: string | null | undefined,
    password: string,
): Promise<boolean> {
    await countAttempt(services, WRONG_PASSWORDS, email);
    const fits = await verify(
        stored ?? (await (decoy ??= hash(newToken()))),
        password.normalize("NFKC"),
    );
    if (fits) await refundAttempt(services, WRONG_PASSWORDS, email);
    return fits;
}
