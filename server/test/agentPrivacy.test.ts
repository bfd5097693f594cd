import type { RouteSpec } from "@mortgage/core/api/routeSpec";
import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { HOUR } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { startSession } from "../src/accounts/sessions";
import { lockUser } from "../src/accounts/users";
import { Caller, type Person } from "../src/demo/caller";
import { nameLender } from "../src/demo/lender";
import { renderPdf } from "../src/platform/pdf/render";
import { transact } from "../src/platform/services";
import { ACCESS_TABLE } from "./access/table";
import { readPdf } from "./pdf";
import { newTeam, serverForFile, type Team } from "./server";

const server = await serverForFile();

const MARKED_TEXT = new Set(["employer", "title", "institution", "creditor", "lender", "street"]);
const MARKED_AMOUNTS = new Set(["profitPerYear", "balance", "amount", "value"]);
/** Ids are long runs of digits, so a number counts only where it stands alone. */
const SECRETS =
    /zqxjvw|gift|donor|child.support|support order|alimony|divorce|1991-04-17|\b(73,?19\d|512-?44-?8391|1,?987)\b/gi;

function markedApplication() {
    const sample = sampleApplication("selfEmployedCouple", { shareWithAgent: true });
    const support = {
        kind: "child_support",
        creditor: "",
        payment: 1987,
        paidOffAtClosing: false,
    } as const;
    sample.debts.debts.push(support);
    let serial = 0;
    return JSON.parse(JSON.stringify(sample), (key, value) => {
        if (MARKED_TEXT.has(key) && value !== "sole") return `Zqxjvw ${key}`;
        return MARKED_AMOUNTS.has(key) ? 73_190 + (serial++ % 10) : value;
    });
}

async function markedFile() {
    const pdf = await renderPdf({ title: "Zqxjvw" }, (page) => page.text("Zqxjvw gift letter"));
    return new File([new Uint8Array(pdf)], "Zqxjvw gift from Mom.pdf");
}

/** A loan with a secret in every place that can hold one. Gives the id of all that is under it. */
async function loanFullOfSecrets({ borrower, officer, agent }: Team) {
    const params = { id: (await borrower.call("POST /loans")).id };
    const application = markedApplication();
    const say = (who: Person, body: object) =>
        who.call("POST /loans/:id/messages", { params, body: { body: "Zqxjvw gift", ...body } });
    const upload = async (who: Person, form: object) =>
        who.call("POST /documents", {
            form: { loanId: params.id, ...form, file: await markedFile() },
        });

    const made = [await say(borrower, {})] as { id: string }[];
    for (const step of STEPS) {
        await borrower.call("PUT /loans/:id/application/:step", {
            params: { ...params, step: String(step) },
            body: { payload: application[STEP_KEYS[step]], complete: true },
        });
    }
    await borrower.call("POST /loans/:id/submit", { params });
    await officer.call("PATCH /loans/:id", {
        params,
        body: { status: "processing", letterMaxPrice: 600_000 },
    });
    application.assets.gifts[0].amount = 73_199.5;
    await officer.call("POST /loans/:id/amendments", {
        params,
        body: { step: 4, payload: application.assets, note: "Zqxjvw the gift grew" },
    });
    for (const body of [
        { title: "Survey", note: "Zqxjvw note" },
        { title: "Zqxjvw divorce decree", detail: "Zqxjvw detail", personal: true },
    ]) {
        await officer.call("POST /loans/:id/conditions", { params, body });
    }
    const conditions = (await officer.call("GET /loans/:id/conditions", { params })).items;
    const telling = conditions.filter(({ title }) => /gift|order|decree|survey/i.test(title));
    expect(telling.map(({ title }) => title).join()).toMatch(/gift.*order|order.*gift/i);
    for (const [at, { id: conditionId }] of telling.entries()) {
        const document = await upload(borrower, { conditionId });
        const rejection = { decision: "reject", reason: "Blurry", note: "Zqxjvw note" } as const;
        const body = at % 2 ? rejection : ({ decision: "accept" } as const);
        made.push(await officer.call("POST /documents/:id/review", { params: document, body }));
    }
    const attachment = await upload(borrower, { attachment: "true" });
    made.push(
        attachment,
        await upload(borrower, {}),
        await upload(officer, { notice: "loan_estimate" }),
        await say(borrower, { hiddenFromAgent: true, attachmentKey: attachment.id }),
        await say(officer, { body: "Hello all" }),
        await say(officer, { hiddenFromAgent: true }),
        await agent.call("POST /loans/:id/letters", {
            params,
            body: { price: 500_000, downPayment: 100_000 },
        }),
        ...telling,
        ...(await officer.call("GET /loans/:id/milestones", { params })).items.slice(0, 1),
    );
    return { params, ids: [params.id, ...made.map(({ id }) => id)] };
}

const validInputs = new Map<RouteKey, { body?: object; form?: object; query?: object }>();

/** The input that the access table holds to be valid, so that no route is turned away unread. */
async function validInput(key: RouteKey) {
    const { body, form }: RouteSpec = routes[key];
    if ((body ?? form) && !validInputs.has(key)) {
        const team = await newTeam(server);
        const input = await ACCESS_TABLE[key]?.prepare?.({ ...team, server, caller: team.agent });
        validInputs.set(key, (input ?? {}) as object);
    }
    return validInputs.get(key) ?? {};
}

/** Every way to fill a route's path with these ids. */
function fillings(key: RouteKey, ids: string[]) {
    const names = [...key.matchAll(/:(\w+)/g)].map(([, name]) => name);
    // A scenario's id is of its owner's choosing, and names nothing else.
    if (key.includes("/scenarios/")) return [{ id: "own" }];
    const choices = (name: string) =>
        name === "id" && key.includes(" /loans/")
            ? [ids[0]]
            : /id$/i.test(name)
              ? ids
              : ["1", "3", "4", "5"];
    return names.reduce(
        (all, name) =>
            all.flatMap((params) => choices(name).map((value) => ({ ...params, [name]: value }))),
        [{}] as Record<string, string>[],
    );
}

/** Calls every route of the API as this person, and gives all that can be read in the replies. */
async function callEverything(
    { user }: Person,
    ids: string[],
    only: (key: RouteKey) => boolean = () => true,
) {
    const heard: { key: RouteKey; ok: boolean; aboutLoan: boolean; text: string }[] = [];
    // Deleting the account would end the test.
    for (const key of (Object.keys(routes) as RouteKey[]).filter(
        (key) => key !== "DELETE /me" && only(key),
    )) {
        const { token } = await transact(server.services, async (tx) =>
            startSession(tx, await lockUser(tx, user.id), "code"),
        );
        const { body, form } = await validInput(key);
        for (const params of fillings(key, ids)) {
            const input = {
                params,
                body,
                form: form && { ...form, loanId: ids[0], conditionId: undefined },
            };
            const reply = await new Caller(server.app, token).attempt(key, input as never);
            const type = String(reply.headers["content-type"]);
            const isPublic = (routes[key] as RouteSpec).access === "public";
            const content = /pdf/.test(type)
                ? (await readPdf(reply.rawPayload)).text
                : /json|text|xml/.test(type) || isPublic
                  ? reply.body
                  : "Zqxjvw: a picture or an archive, which may hold anything";
            const text =
                key === "GET /openapi.json"
                    ? ""
                    : `${reply.headers["content-disposition"]} ${content}`;
            const namesLoan = Boolean(form) && key !== "POST /estimates/read";
            const aboutLoan = namesLoan || Object.values(params).some((id) => ids.includes(id));
            heard.push({ key, ok: reply.statusCode < 300, aboutLoan, text });
        }
    }
    return heard;
}

function leaks(heard: { key: string; text: string }[], pattern = SECRETS) {
    return [
        ...new Set(
            heard.flatMap(({ key, text }) =>
                (text.match(pattern) ?? []).map((hit) => `${key}: ${hit}`),
            ),
        ),
    ];
}

const isRead = (key: RouteKey) => key.startsWith("GET");

test("an agent learns no secret by any route or mail, and nothing once consent is withdrawn", async () => {
    const team = await newTeam(server);
    const { agent, borrower, officer } = team;
    const { params, ids } = await loanFullOfSecrets(team);
    await server.advance(HOUR);
    await server.runJobs();
    const mail = server.mailTo(agent.user.email).map((text) => ({ key: "mail", text }));
    expect(mail).not.toEqual([]);

    // The same search does find the secrets where they belong.
    const officerReads = leaks(
        await callEverything(officer, ids, (key) => /^GET .*(application|conditions)$/.test(key)),
    );
    expect(officerReads.join()).toMatch(/Zqxjvw.*73,?19\d.*gift.*child.support/is);

    const heard = await callEverything(agent, ids);
    expect(heard.filter(({ ok, aboutLoan }) => ok && aboutLoan).length).toBeGreaterThan(15);
    expect(leaks([...heard, ...mail])).toEqual([]);

    await nameLender(officer);
    const reasons = ["Zqxjvw gift could not be sourced"];
    await officer.call("PATCH /loans/:id", { params, body: { status: "denied", reasons } });
    expect(leaks(await callEverything(agent, ids, isRead))).toEqual([]);

    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } });
    const after = await callEverything(agent, ids);
    expect(after.filter(({ ok, aboutLoan }) => ok && aboutLoan).map(({ key }) => key)).toEqual([]);
    expect(leaks(after, new RegExp(`${ids.join("|")}|${SECRETS.source}`, "gi"))).toEqual([]);
});
