import type { Person } from "../src/demo/caller";
import type { TestServer } from "./server";

export function newProcessor(server: TestServer): Promise<Person> {
    return server.person("officer", { name: "Pat Okafor", nmls: null });
}

export function newColleague(server: TestServer): Promise<Person> {
    return server.person("officer", { name: "Robin Vale", nmls: "7700123" });
}

/** Gives the colleague back, now on all of the officer's loans. */
export async function onAllLoans(officer: Person, colleague: Person, body = {}): Promise<Person> {
    await officer.call("PUT /me/teammates/:userId", {
        params: { userId: colleague.user.id },
        body,
    });
    return colleague;
}
