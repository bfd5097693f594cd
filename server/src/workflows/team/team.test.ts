import { DAY, HOUR, shiftDay } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { LENDER } from "../../../test/access/accounts";
import { loanWithLimits } from "../../../test/letters";
import { inboxOf, loanIn } from "../../../test/loans";
import { say } from "../../../test/messages";
import { readPdf } from "../../../test/pdf";
import { newTeam, serverForFile } from "../../../test/server";
import { newColleague, newProcessor, onAllLoans } from "../../../test/team";
import { submittedLoan } from "../../demo/application";
import type { Person } from "../../demo/caller";
import { placesOf } from "../../loan/members";
import { transact } from "../../platform/services";
import { LOANS_AT_ONCE, startTeamChange } from "./changes";
import { removeOfficer } from "./staff";

const server = await serverForFile();
// Midday in the lender's time zone, Chicago.
server.clock.shift = Date.parse("2030-07-01T17:00:00Z") - Date.now();
const founder = await server.person("officer", { name: "Ruth Calloway" });
await founder.call("PUT /lender", { body: { ...LENDER, timeZone: "America/Chicago" } });

async function statusFor(person: Person, id: string): Promise<number> {
    return (await person.attempt("GET /loans/:id", { params: { id } })).statusCode;
}

async function titlesFor(person: Person): Promise<string[]> {
    return (await inboxOf(person)).map(({ title }) => title);
}

function clientOf(officer: Person): Promise<Person> {
    return server.person("borrower", { officerId: officer.user.id });
}

test("a cover starts and ends at the lender's midnight with no job, and takes its limits along", async () => {
    const team = await newTeam(server);
    const { officer, borrower, agent } = team;
    const { params, ask } = await loanWithLimits(team);
    const days = { startsOn: "2030-07-02", endsOn: "2030-07-02" };
    const cover = await onAllLoans(officer, await newColleague(server), days);
    const shownTo = async (person: Person) =>
        (await person.call("GET /loans/:id/home", { params })).teammates;
    await server.advance(11 * HOUR);
    expect([await statusFor(cover, params.id), await shownTo(borrower)]).toEqual([404, []]);

    await server.advance(2 * HOUR);
    expect(await shownTo(agent)).toMatchObject([{ name: "Robin Vale", endsOn: "2030-07-02" }]);
    expect(await titlesFor(borrower)).toContain("Robin Vale is covering your loan");
    const signer = async (who: Person) => {
        const { id } = await ask(who);
        const { rawPayload } = await who.attempt("GET /letters/:id/pdf", { params: { id } });
        return (await readPdf(rawPayload)).text;
    };
    expect(await signer(agent)).toContain("Casey Morgan");
    await cover.call("PATCH /loans/:id", { params, body: { letterMaxPrice: 450_000 } });
    expect(await signer(agent)).toMatch(/Robin Vale.*NMLS ID 7700123/s);
    expect(await signer(officer)).toMatch(/Casey Morgan.*NMLS ID 1234567/s);
    await say(borrower, params.id, "Hello");
    expect(await titlesFor(cover)).toContain("Message from Avery Stone");
    const lead = await clientOf(officer);
    const leadsOf = async () => (await cover.call("GET /leads")).items.map(({ id }) => id);
    expect(await leadsOf()).toContain(lead.user.id);

    await server.advance(22 * HOUR);
    expect(await statusFor(cover, params.id)).toBe(200);
    await server.advance(2 * HOUR);
    expect((await cover.call("GET /threads")).items).toEqual([]);
    expect(await statusFor(cover, params.id)).toBe(404);
    expect((await inboxOf(cover)).filter(({ loanId }) => loanId)).toEqual([]);
    expect(await leadsOf()).not.toContain(lead.user.id);
    expect((await officer.call("GET /me/teammates")).items).toEqual([]);
    expect((await ask(agent)).status).toBe("requested");
});

test("covers that a clock a day ahead started or ended are put back once it is corrected", async () => {
    const { officer, id, params } = await loanIn(server, "submitted");
    const lead = await clientOf(officer);
    const { today } = await officer.call("GET /loans/:id/timeline", { params });
    const covers = [
        await onAllLoans(officer, await newColleague(server), { endsOn: today }),
        await onAllLoans(officer, await newColleague(server), { startsOn: shiftDay(today, 1) }),
    ];
    async function seenAfter(leap: number) {
        await server.advance(leap);
        await server.runJobs();
        const seenBy = async (cover: Person) => [
            await statusFor(cover, id),
            (await cover.call("GET /leads")).items.some((each) => each.id === lead.user.id),
        ];
        return [await seenBy(covers[0]), await seenBy(covers[1])].flat();
    }
    expect(await seenAfter(DAY)).toEqual([404, false, 200, true]);
    expect(await seenAfter(-DAY)).toEqual([200, true, 404, false]);
    expect(await seenAfter(DAY)).toEqual([404, false, 200, true]);
});

test("no job mails a teammate whose days have ended", async () => {
    const { officer, borrower, id } = await loanIn(server, "submitted");
    const cover = await newColleague(server);
    const { today } = (await officer.call("GET /loans/:id/overview", { params: { id } })).loan;
    const params = { id, userId: cover.user.id };
    await officer.call("PUT /loans/:id/teammates/:userId", { params, body: { endsOn: today } });
    await say(borrower, id, "Hello");
    await server.advance(DAY);
    await server.runJobs();
    await server.services.sendMail();
    expect(server.mailTo(officer.user.email)).toHaveLength(1);
    expect(server.mailTo(cover.user.email)).toEqual([]);
});

test("a processor works on later loans, and decides nothing by any door", async () => {
    const team = await newTeam(server);
    const processor = await onAllLoans(team.officer, await newProcessor(server));
    const { id } = await team.borrower.call("POST /loans");
    const params = { id };
    expect(await statusFor(processor, id)).toBe(404);
    expect(await say(processor, id, "Can I help?")).toMatchObject({
        senderName: "Pat Okafor",
        senderNmls: null,
    });
    const { ask } = await loanWithLimits(team);
    for (const body of [
        { status: "approved" as const },
        { status: "clear_to_close" as const },
        { status: "denied" as const, reasons: ["Income"] },
        { status: "withdrawn" as const },
        { letterMaxPrice: null },
        { letterDays: 120 },
    ])
        expect((await processor.attempt("PATCH /loans/:id", { params, body })).statusCode).toBe(
            403,
        );
    expect(await ask(processor)).toMatchObject({
        status: "issued",
        approvedByName: "Casey Morgan",
    });
    expect((await ask(processor, 500_000, 100_000)).status).toBe("requested");
    const needsOf = async (person: Person) =>
        (await person.call("GET /loans/:id/overview", { params })).loan.needs;
    expect(await needsOf(team.officer)).toContain("letters");
    expect(await needsOf(processor)).not.toContain("letters");
    for (const kind of ["client", "agent"] as const)
        expect((await processor.attempt("POST /invites", { body: { kind } })).statusCode).toBe(403);
    const body = { officerId: processor.user.id };
    expect(
        (await team.officer.attempt("POST /loans/:id/handover", { params, body })).statusCode,
    ).toBe(400);

    await team.borrower.call("POST /loans/:id/withdrawal", { params });
    await processor.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
    const [last] = (await team.borrower.call("GET /loans/:id/history", { params })).items;
    expect(last).toMatchObject({ summary: "Moved the loan to Withdrawn", actorName: "Pat Okafor" });
});

test("loans and drafts are handed over together, and their teams follow", async () => {
    const { officer, id } = await loanIn(server, "processing");
    const [kept, draft] = [
        await submittedLoan(await clientOf(officer)),
        await (await clientOf(officer)).call("POST /loans"),
    ];
    const heir = await onAllLoans(officer, await newColleague(server));
    const [mine, theirs, onOne] = [
        await newProcessor(server),
        await newProcessor(server),
        await newProcessor(server),
    ];
    await onAllLoans(officer, mine);
    await onAllLoans(heir, theirs);
    await officer.call("PUT /loans/:id/teammates/:userId", {
        params: { id, userId: onOne.user.id },
    });
    const params = { id, userId: mine.user.id };
    const refused = await officer.attempt("DELETE /loans/:id/teammates/:userId", { params });
    expect(refused.json().code).toBe("on_all_loans");

    const body = { officerId: heir.user.id, loanIds: [id, draft.id, "another"] };
    expect(await officer.call("POST /me/handover", { body })).toEqual({ handed: 2, skipped: 1 });
    const statuses = [officer, mine, heir, theirs, onOne].map((person) => statusFor(person, id));
    expect(await Promise.all(statuses)).toEqual([404, 404, 200, 200, 200]);
    expect((await officer.call("GET /me/handover")).items).toMatchObject([{ id: kept.id }]);
    expect((await heir.call("GET /me/handover")).items).toHaveLength(2);
    expect(await titlesFor(heir)).toEqual([
        "You have taken over 2 loans from Casey Morgan",
        "Casey Morgan put you on all their loans",
    ]);
    expect(
        await heir.call("POST /me/handover", { body: { officerId: mine.user.id } }).catch(String),
    ).toContain("Choose another loan officer");
});

test("a change to many loans lets others in between, and goes on after a kill", async () => {
    const { officer, agent } = await newTeam(server);
    const [heir, gone] = [await newColleague(server), await newColleague(server)];
    const ids: string[] = [];
    while (ids.length <= 2 * LOANS_AT_ONCE)
        ids.push((await (await clientOf(officer)).call("POST /loans")).id);
    const countFor = async ({ user }: Person) =>
        (await placesOf(server.services.db, user.id).select("loanId").execute()).length;
    const beginHandover = (to: Person, loanIds: string[]) =>
        transact(server.services, (tx) =>
            startTeamChange(
                tx,
                { kind: "handover", officerId: officer.user.id, userId: to.user.id },
                loanIds,
            ),
        );
    const processor = await onAllLoans(officer, await newProcessor(server));
    expect(await countFor(processor)).toBe(ids.length);

    await beginHandover(gone, ids);
    await agent.call("GET /me");
    expect(await countFor(gone)).toBe(LOANS_AT_ONCE);
    await transact(server.services, (tx) => removeOfficer(tx, gone.user.email, officer.user.email));
    expect((await officer.call("GET /me/handover")).items).toHaveLength(ids.length);

    await beginHandover(heir, ids);
    expect((await heir.call("GET /me/handover")).items).toHaveLength(ids.length);
    expect(await countFor(processor)).toBe(0);

    const [chosen, other] = [await newColleague(server), await newColleague(server)];
    const change = { kind: "handover", officerId: heir.user.id, userId: chosen.user.id } as const;
    await transact(server.services, (tx) => startTeamChange(tx, change, ids));
    const remove = () =>
        transact(server.services, (tx) => removeOfficer(tx, heir.user.email, other.user.email));
    await remove();
    expect((await chosen.call("GET /me/handover")).items).toHaveLength(ids.length);
    await expect(remove()).rejects.toThrow("has already been removed");
});

test("a removal signs out at once, goes on after a kill, and shows nobody a loan of the leaver's", async () => {
    const { officer, agent } = await newTeam(server);
    const [heir, next] = [await newColleague(server), await newColleague(server)];
    const clients: Person[] = [];
    while (clients.length < 3 * LOANS_AT_ONCE) clients.push(await clientOf(officer));
    for (const client of clients) await client.call("POST /loans");
    const placesFor = ({ user }: Person) =>
        placesOf(server.services.db, user.id).select("loanId").execute();
    const beginRemoval = (leaver: Person, to: Person) =>
        transact(server.services, (tx) => removeOfficer(tx, leaver.user.email, to.user.email));

    expect(await beginRemoval(officer, heir)).toMatchObject({ loans: clients.length });
    expect((await officer.attempt("GET /me")).statusCode).toBe(401);
    await agent.call("GET /me");
    const left = await placesFor(officer);
    expect(left).toHaveLength(2 * LOANS_AT_ONCE);
    expect(await beginRemoval(officer, heir)).toMatchObject({ loans: left.length });
    const body = { name: "Casey Morgan", email: officer.user.email, processor: true };
    expect((await founder.attempt("POST /officers", { body })).json().code).toBe("being_removed");

    const places = (await Promise.all(clients.map(placesFor))).flat();
    const waiting = clients[places.findIndex(({ loanId }) => loanId === left[0].loanId)];
    expect((await waiting.call("GET /loans")).items).toMatchObject([{ officerId: heir.user.id }]);
    expect(await placesFor(officer)).toHaveLength(left.length - 1);

    await beginRemoval(heir, next);
    expect((await next.call("GET /me/handover")).items).toHaveLength(clients.length);
    for (const client of clients)
        expect((await client.call("GET /me")).officerId).toBe(next.user.id);
    await founder.call("POST /officers", { body });
});

test("days that make no sense are refused by their field", async () => {
    const { officer } = await newTeam(server);
    const params = { userId: founder.user.id };
    for (const body of [
        { endsOn: "2030-06-01" },
        { startsOn: "2031-02-02", endsOn: "2031-02-01" },
    ]) {
        const reply = await officer.attempt("PUT /me/teammates/:userId", { params, body });
        expect(Object.keys(reply.json().fields)).toEqual(["endsOn"]);
    }
});

test("whoever set the lender up manages the staff, and someone always does", async () => {
    const { officer, id } = await loanIn(server, "processing");
    const body = { name: "Sam Reyes", email: " Sam@Example.com", processor: true };
    const added = await founder.call("POST /officers", { body });
    expect(added).toMatchObject({ email: "sam@example.com", nmls: null, managesStaff: false });
    expect((await founder.attempt("POST /officers", { body })).json().code).toBe("email_taken");
    await officer.call("PUT /loans/:id/teammates/:userId", { params: { id, userId: added.id } });
    await founder.call("DELETE /officers/:id", { params: added });
    await founder.call("POST /officers", { body });
    const thread = await officer.call("GET /loans/:id/thread", { params: { id } });
    expect(thread.readers.map(({ name }) => name)).not.toContain("Sam Reyes");
    const newcomer = await server.person("borrower");
    expect((await newcomer.call("GET /me/team")).officer!.nmls).not.toBeNull();

    const own = { params: founder.user, body: { managesStaff: false } };
    expect((await founder.attempt("PATCH /officers/:id", own)).statusCode).toBe(409);
    expect(
        (await founder.attempt("DELETE /officers/:id", { params: founder.user })).statusCode,
    ).toBe(409);
    await transact(server.services, (tx) =>
        removeOfficer(tx, founder.user.email, officer.user.email),
    );
    expect((await officer.call("GET /me/teammates")).managesStaff).toBe(true);
});
