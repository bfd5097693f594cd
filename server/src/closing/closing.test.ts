import { DAY, formatDay, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { inboxOf, loanIn } from "../../test/loans";
import { serverForFile } from "../../test/server";
import { nextStepOf } from "@mortgage/core/loan/nextStep";
import { giveDisclosures } from "../demo/disclosures";

const server = await serverForFile();
const PUT = "PUT /loans/:id/closing";
const TIMELINE = "GET /loans/:id/timeline";

async function arranged(options?: Parameters<typeof loanIn>[2]) {
    const team = await loanIn(server, "clear_to_close", options);
    const { officer, params } = team;
    const { today } = await officer.call(TIMELINE, { params });
    const closingDate = shiftDay(today, 30);
    const body = {
        closingDate,
        time: "14:30",
        place: "Acme Title; 1 Elm St, Suite 2",
        bring: "Divorce decree",
    };
    await officer.call(PUT, { params, body });
    return { ...team, today, body };
}

test("the agent gets the closing's time and place, and only the contract's dates", async () => {
    const { borrower, agent, params, body } = await arranged();
    const own = await borrower.call("GET /loans/:id/home", { params });
    expect(own.closing).toMatchObject(body);
    const { closing, timeline } = await agent.call("GET /loans/:id/home", { params });
    const given = (reply) => Object.keys(reply).filter((name) => reply[name]);
    expect(given(closing)).toEqual(["closingDate", "time", "place"]);
    expect(given(timeline)).toEqual(["today", "closingDate"]);
    const { items } = await agent.call("GET /notifications/inbox");
    expect(items[0].title).toMatch(/^Closing is .* at 2:30 PM$/);
});

test("each person's calendar has their own dates, with the closing at the place's time", async () => {
    const { borrower, agent, params, body } = await arranged();
    const calendar = async (person) =>
        (await person.attempt("GET /loans/:id/timeline/calendar", { params })).body;
    const [own, agents] = [await calendar(borrower), await calendar(agent)];
    const day = body.closingDate.replaceAll("-", "");
    expect(own).toContain("SUMMARY:Home loan: Closing Disclosure due");
    expect(agents.match(/BEGIN:VEVENT/g)).toHaveLength(1);
    expect(agents).toContain(`DTSTART:${day}T143000\r\n`);
    expect(agents).toContain("LOCATION:Acme Title\\; 1 Elm St\\, Suite 2");
});

test("a stale edit is refused, a repeat changes nothing, and wire instructions stay out", async () => {
    const { officer, params, body, today } = await arranged();
    const put = async (more) =>
        (await officer.attempt(PUT, { params, body: { ...body, ...more } })).json();
    expect(await put({ baseRevision: 0 })).toMatchObject(body);
    expect(await put({ baseRevision: 0, time: "09:00" })).toMatchObject({ code: "changed" });

    for (const [field, value] of Object.entries({
        bring: "Wire to 021000021",
        place: "",
        closingDate: "2020-01-01",
        fundsDueOn: shiftDay(today, 31),
    }))
        expect(Object.keys((await put({ [field]: value })).fields)).toEqual([field]);
    expect((await put({ fundsDueOn: "2020-01-01" })).fields).toHaveProperty("fundsDueOn");
});

test("a date that the clocks cannot meet says so when it is tried, to the agent too", async () => {
    const { agent, params, today } = await arranged();
    const tried = await agent.call(TIMELINE, {
        params,
        query: { closingDate: shiftDay(today, 2) },
    });
    expect(tried.clash).toMatchObject({ cause: "loan_estimate" });
});

test("closing waits for each borrower's disclosure, and a refinance can then be cancelled", async () => {
    const couple = await loanIn(server, "clear_to_close", { sample: "selfEmployedCouple" });
    const daysAgo = (days: number) => server.services.now(-days * DAY).slice(0, 10);
    const give = (kind, who?, sentOn = daysAgo(30)) =>
        couple.officer.call("POST /loans/:id/disclosures", {
            params: couple.params,
            body: { kind, who, by: "hand", sentOn },
        });
    const blockers = async () =>
        (await couple.officer.call("GET /loans/:id/closing/checks", couple)).blockers;
    await expect(give("loan_estimate", undefined, daysAgo(365))).rejects.toThrow(/Check the year/);
    await give("loan_estimate");
    await give("closing_disclosure", "borrower");
    const { coBorrowerName } = await couple.officer.call("GET /loans/:id", couple);
    expect(await blockers()).toEqual([
        `The Closing Disclosure has not been given to ${coBorrowerName}.`,
    ]);
    await give("closing_disclosure", "coBorrower");
    expect(await blockers()).toEqual([]);

    const { officer, borrower, id, params, today } = await arranged({ sample: "vaRefinance" });
    await giveDisclosures(officer, id);
    const { cautions } = await officer.call("GET /loans/:id/closing/checks", { params });
    expect(cautions[1]).toMatch(/can be cancelled until midnight/);
    await officer.call("PATCH /loans/:id", { params, body: { status: "closed" } });
    const { closingDate, rescissionEnds, fundingDate } = await borrower.call(TIMELINE, { params });
    expect([
        closingDate! >= today,
        closingDate! < rescissionEnds!,
        rescissionEnds! < fundingDate!,
    ]).toEqual([true, true, true]);
    expect(await borrower.call("GET /loans/:id", { params })).toMatchObject({ closingDate });
});

test("as the days pass the officer is told, and a late record says which day it keeps", async () => {
    const { officer, borrower, id, params, body } = await arranged();
    const needs = async () =>
        (await officer.call("GET /pipeline", { query: { view: "needs_me" } })).items[0].needs;
    const pass = async (days) => server.advance(days * DAY).then(server.runJobs);
    await pass(28);
    expect(await needs()).toContain("closingTooSoon");
    expect((await inboxOf(officer))[0]).toMatchObject({
        title: "The closing date is at risk",
        read: false,
    });
    await giveDisclosures(officer, id);
    expect((await officer.call("GET /loans/:id/overview", { params })).loan.needs).toEqual([]);

    await pass(5);
    expect(await needs()).toEqual(["closingPassed"]);
    const { cautions } = await officer.call("GET /loans/:id/closing/checks", { params });
    expect(cautions[0]).toContain(`recorded as signed on ${formatDay(body.closingDate)}`);
    const home = await borrower.call("GET /loans/:id/home", { params });
    expect(nextStepOf({ ...home, milestones: [] }).title).toBe("Record the closing");
});

test("the lender's open days outlast a save that leaves them out", async () => {
    const officer = await server.person("officer");
    const lender = {
        name: "L",
        address: "1 Elm St",
        nmls: "123456",
        timeZone: "UTC",
        regulator: "R",
    };
    const openDays = { weekdays: [1, 2, 3, 4, 5, 6], onHolidays: false };
    await officer.call("PUT /lender", { body: { ...lender, openDays } });
    expect(await officer.call("PUT /lender", { body: lender })).toMatchObject({ openDays });
});
