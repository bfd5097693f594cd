import { closingHold } from "@mortgage/core/loan/needs";
import { nextStepOf } from "@mortgage/core/loan/nextStep";
import { DAY, dayOf, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { pdfOf } from "./documents";
import { loanIn } from "./loans";
import { readPdf } from "./pdf";
import { serverForFile } from "./server";
import { giveDisclosures } from "../src/demo/disclosures";
import { transact } from "../src/platform/services";
import { removeOfficer } from "../src/workflows/team/staff";

const server = await serverForFile();
const EDIT = "PATCH /loans/:id/milestones/:milestoneId";

test("what comes up at clear to close blocks the closing by name, and everyone reads that", async () => {
    const { officer, borrower, agent, id, params } = await loanIn(server, "clear_to_close");
    const close = () => officer.attempt("PATCH /loans/:id", { params, body: { status: "closed" } });
    async function expectHeld(blockers: string) {
        expect((await close()).json().message).toBe(`This loan still has ${blockers}.`);
        const home = await agent.call("GET /loans/:id/home", { params });
        expect(closingHold(home.loan)).toBe(`Closing waits for ${blockers}`);
        expect(nextStepOf(home).detail).toContain("Closing waits for");
    }
    const upload = async (conditionId?: string) =>
        borrower.call("POST /documents", {
            form: { loanId: id, conditionId, file: await pdfOf() },
        });
    const accept = (file: { id: string }) =>
        officer.call("POST /documents/:id/review", { params: file, body: { decision: "accept" } });

    expect((await close()).json()).toMatchObject({
        code: "waiting_period",
        message: expect.stringMatching(/^The Loan Estimate has not been given. The Closing Disc/),
    });
    await giveDisclosures(officer, id);
    const added = await officer.call("POST /loans/:id/conditions", {
        params,
        body: { title: "Survey" },
    });
    await expectHeld("1 condition to clear");
    const answer = await accept(await upload(added.id));
    await officer.call("POST /documents/:id/review", {
        params: answer,
        body: { decision: "reject", reason: "Wrong lot" },
    });
    await expectHeld("1 condition to clear");
    await accept(await upload(added.id));
    const other = await upload();
    await expectHeld("1 file to review");
    await accept(other);
    expect((await close()).json().status).toBe("closed");
});

test("an added milestone that is open at clear to close is the next step, and closing leaves it undone", async () => {
    const { officer, borrower, params } = await loanIn(server, "clear_to_close");
    await officer.call("POST /loans/:id/milestones", { params, body: { name: "Title search" } });
    const home = await borrower.call("GET /loans/:id/home", { params });
    expect([home.loan.currentMilestone, nextStepOf(home).title]).toEqual([
        "Title search",
        "Title search",
    ]);
    await giveDisclosures(officer, params.id);
    expect(await officer.call("GET /loans/:id/closing/checks", { params })).toEqual({
        blockers: [],
        cautions: [
            expect.stringMatching(/^No closing date/),
            expect.stringMatching(/^No terms/),
            expect.stringMatching(/^No intent/),
            "“Title search” is not done.",
        ],
    });
    await officer.call("PATCH /loans/:id", { params, body: { status: "closed" } });
    const { items } = await borrower.call("GET /loans/:id/milestones", { params });
    expect(items.filter(({ doneAt }) => !doneAt)).toMatchObject([{ name: "Title search" }]);
});

test("a milestone that is unticked and ticked again keeps its date, and takes any day up to today", async () => {
    const { officer, id, params } = await loanIn(server, "processing");
    const [first] = (await officer.call("GET /loans/:id/milestones", { params })).items;
    const own = { id, milestoneId: first.id };
    const doneAt = async (body: object) =>
        (await officer.call(EDIT, { params: own, body })).items[0].doneAt;
    await server.advance(9 * DAY);
    expect(await doneAt({ done: false })).toBeNull();
    expect(await doneAt({ done: true })).toBe(first.doneAt);

    const { today } = (await officer.call("GET /loans/:id/overview", { params })).loan;
    const { timeZone } = await officer.call("GET /loans/:id/letter-limits", { params });
    const doneOn = shiftDay(today, -3);
    expect(dayOf((await doneAt({ doneOn }))!, timeZone)).toBe(doneOn);
    const early = await officer.attempt(EDIT, {
        params: own,
        body: { doneOn: shiftDay(today, 1) },
    });
    expect(early.json().fields).toEqual({ doneOn: "Choose today or an earlier day." });
});

test("the day a loan closed stays when sharing stops a month later", async () => {
    const { borrower, params } = await loanIn(server, "closed");
    const { finishedAt } = await borrower.call("GET /loans/:id", { params });
    await server.advance(30 * DAY);
    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } });
    expect(await borrower.call("GET /loans/:id", { params })).toMatchObject({
        agentConsent: false,
        finishedAt: finishedAt!,
    });
    expect(Date.parse(server.services.now()) - Date.parse(finishedAt!)).toBeGreaterThanOrEqual(
        30 * DAY,
    );
});

test("a denial notice stays as sent when the lender's details change and its officer is removed", async () => {
    const { borrower, officer, params } = await loanIn(server, "denied");
    const notice = async () => [
        await borrower.call("GET /loans/:id/denial", { params }),
        (await readPdf(await borrower.call("GET /loans/:id/denial/pdf", { params }))).pages,
    ];
    const sent = await notice();
    expect(JSON.stringify(sent)).toContain(officer.user.name);
    await officer.call("PUT /lender", {
        body: {
            name: "Renamed Bank",
            address: "1 New Street, Dayton, OH 45402",
            nmls: "7654321",
            timeZone: "Pacific/Honolulu",
            regulator: "ftc",
        },
    });
    const heir = await server.person("officer", { name: "Robin Vale" });
    await transact(server.services, (tx) => removeOfficer(tx, officer.user.email, heir.user.email));
    await server.advance(2 * DAY);
    expect(await notice()).toEqual(sent);
});
