import { describe, expect, test } from "vitest";
import { submittedLoan } from "../../src/demo/application";
import { Caller } from "../../src/demo/caller";
import { everythingStored } from "../decrypted";
import { pdfOf } from "../documents";
import { differences } from "./differences";
import { openFixture, recordedIn, SOURCES } from "./fixtures";
import { readAs } from "./answers";

const FIXTURE = "0.1.0/awkward";
const { tokens, ids, kept, cursor, answers } = recordedIn(FIXTURE);

/** Each difference from what 0.1.0 answered must be one of these, and each of these must show. */
const CORRECTIONS: Record<string, RegExp> = {
    "a document that waits goes by its own name": /disclosure\/name: "Document from the lender"/,
    "a loose waiting file needs the officer":
        /^Olive (.*needs_me\/items: gained Lee|loans\/Lee's.*needs: \[\] → \["documents"\])/,
    "limits lapse after a handover, or an amendment of the program or the income":
        /^O(live|scar) (.*needs_me\/items: gained (Amy|Ian)|.*(Amy|Ian|Hal)'s loan.*needs: .* → \["limits")/,
    "so does an unanswered message": /^Olive .*(Pat|Chad)'s loan.*needs: .* → \["message",/,
    "what is due soonest comes first": /^Olive .*needs_me\/items: in another order$/,
    "an agent's loans under way come first": /^Abe clients\/items: in another order$/,
    "those loans are counted": /^Olive pipeline\/counts\/needs_me: 3 → 6$/,
    "a removed Loan Estimate is unsent, with its deadline":
        /Lou's loan.*(estimateSentAt: ".*" → null|estimateDue: null → "|needs: .* → .*"estimate"|voluntary: false → true)|^Lou home.*estimateSentAt: ".*" → null/,
    "a reopened condition takes an upload": /Reopened when full\/pages: 20 → 0$/,
    "a reopened condition's waiting page counts":
        /Reopened with a waiting page\/status: "open" → "submitted"$/,
    "a rejection stands when its replacement is removed":
        /Replacement removed\/(status: "submitted" → "rejected"|reject(Reason|Note): null → )/,
    "those two change places": /Pat's loan\/conditions\/items: in another order$/,
    "a denial names whoever sent it": /denial.*Oscar Hale.* → .*Rita Hale/,
    "an agent's notice loses a title that is personal or gone":
        /^Abe notifications.*body: "(Divorce decree|Gift from an aunt)" → "Supporting document"$/,
    "and follows a new title": /^Abe notifications.*body: "Bankruptcy papers" → "Court papers"$/,
};

function named(text: string): string {
    return Object.entries<string>(ids).reduce((all, [name, id]) => all.replaceAll(id, name), text);
}

describe.each(SOURCES)("0.1.0's awkward states, from its %s", (source) => {
    async function open() {
        const { app, services } = await openFixture(FIXTURE, source);
        const as = (name: string): Caller => new Caller(app, tokens[name]);
        return { app, services, as };
    }

    test("read as they did, but for the corrections", async () => {
        const { app } = await open();
        const today = {};
        for (const [name, token] of Object.entries<string>(tokens))
            Object.assign(today, await readAs(app, name, token, { withScreens: true }));
        expect(Object.keys(today).sort()).toEqual(Object.keys(answers).sort());

        const found = differences(answers, today).map(named);
        const patterns = Object.values(CORRECTIONS);
        const unexplained = found.filter((line) => !patterns.some((pattern) => pattern.test(line)));
        expect(unexplained.join("\n")).toBe("");
        const unseen = Object.entries(CORRECTIONS).filter(
            ([, pattern]) => !found.some((line) => pattern.test(line)),
        );
        expect(unseen).toEqual([]);
    });

    test("answer a phone that repeats its requests and polls from its old cursor", async () => {
        const { as, services } = await open();
        const again = (name: string) =>
            as(kept[name].who).attempt(kept[name].route, kept[name].input);
        for (const name of ["a message", "a handover", "Amy's amendment"])
            expect((await again(name)).json(), name).toMatchObject(kept[name].reply);
        for (const name of ["limits", "a letter", "an answer to them"])
            expect((await again(name)).statusCode, name).toBe(404);
        expect(await everythingStored(services)).not.toMatch(/gus@|6145550199|(of|Dear) Gus/);

        const first = await as("Pat").call("GET /notifications", { query: { since: cursor } });
        expect(first.items).toMatchObject([
            { body: "Read news", read: true },
            { body: "Unread news", read: false },
        ]);
        await as("Olive").call("POST /news", { body: { title: "New news", body: "Rates fell." } });
        await as("Olive").call("DELETE /news/:id", { params: { id: ids["Unread news"] } });
        const query = { since: first.nextCursor };
        expect(await as("Pat").call("GET /notifications", { query })).toMatchObject({
            items: [{ body: "New news", read: false }],
            unread: first.unread,
        });
    });

    test("take uploads and verdicts", async () => {
        const { as } = await open();
        const [pat, olive] = [as("Pat"), as("Olive")];
        const params = { id: ids["Pat's loan"] };
        const statusOf = async (title: string) =>
            (await pat.call("GET /loans/:id/conditions", { params })).items.find(
                ({ id }) => id === ids[title],
            )!.status;
        const accept = (id: string) =>
            olive.call("POST /documents/:id/review", {
                params: { id },
                body: { decision: "accept" },
            });
        const remove = (id: string) => pat.call("DELETE /documents/:id", { params: { id } });

        await accept(ids["page beside a rejection"]);
        expect(await statusOf("Rejected beside a waiting page")).toBe("rejected");
        await remove(ids["replacement"]);
        expect(await statusOf("Replaced")).toBe("rejected");
        await remove(ids["second of two replacements"]);
        expect(await statusOf("Replaced by two")).toBe("submitted");

        for (const title of ["Rejected", "Rejected after clearing", "Reopened when full"]) {
            const form = { loanId: params.id, conditionId: ids[title], file: await pdfOf() };
            const { id } = await pat.call("POST /documents", { form });
            expect(await statusOf(title), title).toBe("submitted");
            await accept(id);
            expect(await statusOf(title), title).toBe("cleared");
        }
        const notice = { id: ids["unconfirmed notice"] };
        await pat.call("POST /documents/:id/acknowledge", { params: notice });
        const { items } = await olive.call("GET /loans/:id/history", { params });
        expect(items[0].summary).toBe("Confirmed receipt: Document from the lender");
    });

    test("take amendments, letters and the rest of a draft", async () => {
        const { as } = await open();
        const olive = as("Olive");
        const body = { price: 380_000, downPayment: 76_000 };
        const ask = (name: string) =>
            as(name).call("POST /loans/:id/letters", {
                params: { id: ids[`${name}'s loan`] },
                body,
            });
        const statuses = [await ask("Pia"), await ask("Amy"), await ask("Ian"), await ask("Hal")];
        expect(statuses.map(({ status }) => status).join()).toBe(
            "issued,requested,requested,requested",
        );
        const handed = { id: ids["Hal's loan"] };
        await as("Oscar").call("PATCH /loans/:id", {
            params: handed,
            body: { letterMaxPrice: 400_000 },
        });
        expect(
            (await as("Hal").call("GET /loans/:id/letters", { params: handed })).items,
        ).toMatchObject([
            { status: "issued", approvedByName: "Oscar Hale" },
            { status: "issued", approvedByName: "Olive Hale" },
        ]);

        const params = { id: ids["Pia's loan"] };
        const conditions = async () =>
            (await olive.call("GET /loans/:id/conditions", { params })).items.map(({ id }) => id);
        const before = await conditions();
        const payload: any = (await olive.call("GET /loans/:id/application", { params })).items[4]
            .payload;
        payload.debts[0].payment += 100;
        const { changes } = await olive.call("POST /loans/:id/amendments", {
            params,
            body: { step: 5, payload },
        });
        expect(changes).toHaveLength(1);
        expect(await conditions()).toEqual(before);
        expect((await ask("Pia")).status).toBe("requested");

        const survey = { id: ids["Lou's loan"] };
        const { items } = await olive.call("GET /loans/:id/milestones", { params: survey });
        expect(items.filter(({ isClosing }) => isClosing)).toEqual([]);

        const drew = Object.assign(as("Drew"), { user: await as("Drew").call("GET /me") });
        expect(await submittedLoan(drew)).toMatchObject({
            id: ids["Drew's loan"],
            agentConsent: true,
        });
    });
});
