// Records the demo, and a row of each table that it leaves empty, as `fixtures/NAME`.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync } from "node:zlib";
import type { RouteSpec } from "@mortgage/core/api/routeSpec";
import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { tableNames } from "../../src/backup/snapshot";
import { writeBackup } from "../../src/backup/write";
import { Caller, type Person } from "../../src/demo/caller";
import { enrol } from "../../src/demo/people";
import { seedDemo } from "../../src/demo/seed";
import { DEMO_ACCOUNTS, setStage } from "../../src/demo/stage";
import { buildServer } from "../../src/http/server";
import { MIGRATIONS } from "../../src/migrations";
import { newId } from "../../src/platform/ids";
import { closeServices, openServices, openStorage, sqliteFile } from "../../src/platform/open";
import { readSettings } from "../../src/platform/settings";
import { PRODUCT } from "../../src/product";
import { ACCESS_TABLE } from "../access/table";
import { everythingStored } from "../decrypted";
import { loanWithCondition, pdfOf } from "../documents";
import { scratchFolder } from "../process";
import { newTeam, type TestServer } from "../server";
import { readAs, signInToDemo } from "./answers";

/** Each is called once by a new team, as the access table calls it. */
const RARER_CHANGES: RouteKey[] = [
    "POST /loans/:id/added-part/return",
    "POST /loans/:id/amendments",
    "POST /loans/:id/conditions/:conditionId/explanation",
    "POST /loans/:id/messages/:messageId/file",
    "POST /loans/:id/waiver",
    "PUT /loans/:id/teammates/:userId",
    "POST /me/second-step/enrolment",
    "PUT /me/second-step",
    "POST /me/invite-link",
    "POST /loan-limits/files",
];

/** Their rows last for minutes, or are fetched again. */
const MAY_BE_EMPTY = ["jobRuns", "mail", "teamChanges", "listingPhotos"];

/** These are worked out from a stored reading by the rules of the day. */
const JUDGED = ["findings", "suggestedConditionId", "facts", "deposits", "rejectReason"];

const folder = path.join(import.meta.dirname, "fixtures", process.argv[2]);
const dataDir = scratchFolder();
const settings = readSettings({
    DATA_DIR: dataDir,
    LOG_LEVEL: "error",
    RATE_LIMIT: "1000000",
    FETCH_PHOTOS: "false",
});
const clock = { shift: 0 };
const services = await openServices(settings, openStorage(settings), MIGRATIONS, clock);
const app = await buildServer(services, PRODUCT);
const nobody = new Caller(app);
const person: TestServer["person"] = (role, details) =>
    enrol(app, services, {
        role,
        name: "Robin Hale",
        email: `${newId()}@example.com`,
        nmls: "1234567",
        ...details,
    });
const server = { app, services, dataDir, clock, nobody, person } as TestServer;

/** Returns the token of whoever made the change. */
async function makeChange(key: RouteKey): Promise<string> {
    const row = ACCESS_TABLE[key]!;
    const team = await newTeam(server);
    const role = (["borrower", "agent", "officer"] as const).find((each) => row[each] === 200)!;
    const caller: Person = team[role];
    const input = await row.prepare?.({ ...team, server, caller });
    await caller.call(key, { ...input, headers: { "idempotency-key": newId() } } as never);
    return caller.token!;
}

/** One reply of each route that a phone may cache, about one loan. */
async function repliesFor(tokens: string[]): Promise<object[]> {
    const callers = tokens.map((token) => new Caller(app, token));
    const [{ id }] = (await callers[0].call("GET /loans")).items;
    const replies: object[] = [];
    for (const [route, spec] of Object.entries<RouteSpec>(routes)) {
        if (!/^GET (\/loans\/:id)?[^:.]*$/.test(route) || !spec.response) continue;
        // The phone keeps this one with the sign-in.
        if (route === "GET /me") continue;
        const params = route.includes(":id") ? { id } : undefined;
        for (const caller of callers) {
            const reply = await caller.attempt(
                route as RouteKey,
                { params, query: { limit: 2 } } as never,
            );
            if (reply.statusCode !== 200) continue;
            replies.push({ route, params, reply: reply.json() });
            break;
        }
    }
    return replies;
}

await seedDemo(await setStage(app, services, clock));
const { borrower, officer, agent } = DEMO_ACCOUNTS;
const demo = await signInToDemo(app, [borrower.email, officer.email, agent.email]);
const tokens: Record<string, string> = {};
for (const key of RARER_CHANGES)
    tokens[`caller${Object.keys(tokens).length}`] = await makeChange(key);
const reader = new Caller(app, demo[borrower.email]);
const [post] = (await reader.call("GET /news")).items;
await reader.call("POST /notifications/read", { body: { refId: post.id } });
const sending = await newTeam(server);
const { target } = await loanWithCondition(sending);
await sending.borrower.call("POST /documents", {
    form: { ...target, deliveryId: "scan", deliverySize: 2, deliveryPlace: 1, file: await pdfOf() },
});
tokens.receiver = sending.officer.token!;
await nobody.call("POST /auth/code", { body: { email: borrower.email } });

const stored = await everythingStored(services);
const empty = (await tableNames(services.db, services.engine)).filter(
    (table) => !MAY_BE_EMPTY.includes(table) && !new RegExp(`^${table} `, "m").test(stored),
);
if (empty.length > 0) throw new Error(`Add a change that fills ${empty.join(", ")}.`);

const at = services.now();
const answers: Record<string, any> = {};
for (const [name, token] of Object.entries({ ...tokens, ...demo }))
    Object.assign(answers, await readAs(app, name, token));
for (const [asked, { items }] of Object.entries(answers)) {
    if (!asked.endsWith("/readings")) continue;
    for (const reading of items) for (const name of JUDGED) delete reading[name];
}
const cached = await repliesFor(Object.values(demo));

mkdirSync(folder, { recursive: true });
const write = (name: string, content: string | Buffer): void =>
    writeFileSync(`${folder}/${name}.br`, brotliCompressSync(content));
write("answers.json", JSON.stringify({ at, tokens, answers, cached }));
rmSync(`${folder}/backup.zip`, { force: true });
await writeBackup(services, `${folder}/backup.zip`);
await closeServices(services);
write("mortgage.sqlite", readFileSync(sqliteFile(settings)));
rmSync(dataDir, { recursive: true });
