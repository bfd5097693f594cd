import { SECOND } from "@mortgage/core/time/days";
import { TOTP } from "otpauth";
import type { Person } from "../src/demo/caller";
import type { Services } from "../src/platform/services";

type Server = { services: Services };

/** What an authenticator app with this key shows, `offset` milliseconds from the server's time. */
export function appCode({ services }: Server, key: string, offset = 0): string {
    return new TOTP({ secret: key }).generate({ timestamp: Date.parse(services.now(offset)) });
}

/** A code that follows the one which set the app up, with no wait. */
export function nextAppCode(server: Server, key: string): string {
    return appCode(server, key, 30 * SECOND);
}

export async function startAppSetup(officer: Person) {
    await officer.call("POST /me/second-step/enrolment");
    return (await officer.call("GET /me/second-step")).enrolment!;
}

export async function setUpApp(server: Server, officer: Person) {
    const enrolment = await startAppSetup(officer);
    await officer.call("PUT /me/second-step", { body: { code: appCode(server, enrolment.key) } });
    return enrolment;
}
