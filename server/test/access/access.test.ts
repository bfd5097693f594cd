import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { expect, test } from "vitest";
import type { Person } from "../../src/demo/caller";
import { newTeam, serverForFile, type Team } from "../server";
import { newColleague, newProcessor, onAllLoans } from "../team";
import type { AccessCases } from "./cases";
import { ACCESS_TABLE } from "./table";
import { NO_PROCESSOR, THE_OFFICER_ALONE } from "./team";

const server = await serverForFile();

test("every route is in the table, and served", () => {
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(routes).sort());
    const unserved = Object.keys(routes).filter((key) => {
        const [method, url] = key.split(" ");
        return !server.app.hasRoute({ method, url });
    });
    expect(unserved).toEqual([]);
});

const CALLERS: Record<string, (team: Team) => Promise<Person> | Person | undefined> = {
    nobody: () => undefined,
    "another borrower": () => server.person("borrower"),
    "another agent": () => server.person("agent"),
    "another officer": () => server.person("officer"),
    borrower: (team) => team.borrower,
    agent: (team) => team.agent,
    officer: (team) => team.officer,
    teammate: async ({ officer }) => onAllLoans(officer, await newColleague(server)),
    processor: async ({ officer }) => onAllLoans(officer, await newProcessor(server)),
};

/** For a teammate and a processor. A write that a processor may make is not tried again as a teammate. */
function teamStatuses(key: RouteKey, officer: number): (number | undefined)[] {
    const isOnLoan = /^\w+ \/(loans\/:id|documents|letters)/.test(key);
    if (THE_OFFICER_ALONE[key]) return [THE_OFFICER_ALONE[key], THE_OFFICER_ALONE[key]];
    if (NO_PROCESSOR.includes(key)) return [isOnLoan ? officer : undefined, 403];
    if (!isOnLoan) return [];
    return [key.startsWith("GET") || officer >= 400 ? officer : undefined, officer];
}

/** A new team, and a valid call of the route in it. */
async function prepared(prepare: AccessCases[RouteKey]["prepare"], who: string) {
    const team = await newTeam(server);
    const caller = await CALLERS[who](team);
    let suitsAnyCaller = true;
    const input = await prepare?.({
        ...team,
        server,
        get caller() {
            suitsAnyCaller = false;
            return caller;
        },
    });
    return { team, caller, input, suitsAnyCaller };
}

// Refusals and reads change nothing, so refusals go first and a call is prepared anew only after a write.
test.each(Object.entries(ACCESS_TABLE))(
    "%s",
    async (key, { prepare, stranger, nobody = 401, ...own }) => {
        const strangers = Array.isArray(stranger) ? stranger : [stranger, stranger, stranger];
        const statuses = [
            nobody,
            ...strangers,
            own.borrower,
            own.agent,
            own.officer,
            ...teamStatuses(key as RouteKey, own.officer),
        ];
        const tries = Object.keys(CALLERS)
            .map((who, index) => ({ who, wanted: statuses[index] ?? 0 }))
            .filter(({ wanted }) => wanted)
            .sort((a, b) => b.wanted - a.wanted);
        let unused: Awaited<ReturnType<typeof prepared>> | undefined;
        for (const { who, wanted } of tries) {
            const call = unused ?? (await prepared(prepare, who));
            const caller = unused ? await CALLERS[who](call.team) : call.caller;
            const { statusCode, body } = await (caller ?? server.nobody).attempt(
                key as RouteKey,
                call.input as never,
            );
            expect.soft(statusCode, `${who}: ${body.slice(0, 200)}`).toBe(wanted);
            const wrote = statusCode < 400 && !key.startsWith("GET");
            unused = call.suitsAnyCaller && !wrote ? call : undefined;
        }
    },
);
