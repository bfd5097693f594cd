import { expect, test } from "vitest";
import { shiftDay } from "../time/days";
import { agendaOf, type AgendaFacts } from "./agenda";

const LENDER = { timeZone: "America/Los_Angeles" };
const WEDNESDAY = "2027-03-10";
const ago = (days: number): string => `${shiftDay(WEDNESDAY, -days)}T20:00:00.000Z`;

const QUIET: AgendaFacts = {
    ...{ status: "processing", submittedAt: ago(10), estimateClockAt: ago(10) },
    ...{ estimateGiven: 1, estimateSentAt: ago(9), since: {}, termsAmended: 0 },
    ...{ openConditions: 1, submittedConditions: 0, clearedConditions: 0, conditionDue: null },
    ...{ waitingFiles: 0, fileWaitsSince: null, requestedLetters: 0, limitsLapsed: 0 },
    ...{ lockAskedAt: null, lockAlert: null, lockEndsOn: null, changeKnownOn: null, paperOwed: 0 },
    ...{ closingDate: null, closingAlert: null, withdrawalAskedAt: null, unansweredAt: null },
};

const SHOPPING = { submittedAt: ago(200), estimateClockAt: null };

const LOANS: Record<string, Partial<AgendaFacts>> = {
    "an estimate that is a day late": { estimateGiven: 0, estimateClockAt: ago(6) },
    "a decision due today": { submittedAt: ago(30) },
    "a Closing Disclosure due tomorrow": { closingAlert: "disclose", closingDate: "2027-03-15" },
    "a decision that is months late": { submittedAt: ago(120) },
    "an estimate that is weeks late": { estimateGiven: 0, estimateClockAt: ago(20) },
    "a lock asked for on Monday": { lockAskedAt: ago(2) },
    "a contract since yesterday": { waitingContract: "contract", since: { contract: ago(1) } },
    "today's message, on a stale loan": { unansweredAt: ago(0), ...SHOPPING },
    "a decision for someone who has shopped for months": SHOPPING,
    "a new estimate": { estimateGiven: 0, estimateClockAt: ago(0) },
    "a message from last month": { unansweredAt: ago(30) },
    "an overdue condition": { conditionDue: shiftDay(WEDNESDAY, -1) },
    "a new file": { waitingFiles: 1, fileWaitsSince: ago(0) },
};

const on = (day: string, facts: Partial<AgendaFacts>) =>
    agendaOf({ ...QUIET, ...facts }, LENDER, day);

test("what is due soonest comes first, and a missed legal deadline does not sink", () => {
    const ranks = Object.values(LOANS).map((facts) => on(WEDNESDAY, facts).rank);
    expect([...new Set(ranks)].sort()).toEqual(ranks);
    expect(on(WEDNESDAY, LOANS["today's message, on a stale loan"]).due).toEqual([
        { need: "message", day: "2027-03-11" },
        { need: "decision", day: shiftDay(WEDNESDAY, -170) },
    ]);
});

test("days are the lender's, and a condition is overdue only after its day, once it may be asked for", () => {
    expect(on(WEDNESDAY, { unansweredAt: "2027-03-10T07:59:00.000Z" }).due[0].day).toBe(WEDNESDAY);
    expect(on(WEDNESDAY, { conditionDue: WEDNESDAY }).rank).toBeNull();
    expect(on(WEDNESDAY, { conditionDue: "2027-03-01", estimateSentAt: null }).rank).toBeNull();
    expect(on(WEDNESDAY, { unansweredAt: ago(0), status: "closed" }).rank).toBeNull();
});

test.each(Object.keys(LOANS))("time changes nothing before the day that is named: %s", (name) => {
    for (let day = WEDNESDAY; day < "2027-04-15"; day = shiftDay(day, 1)) {
        const [now, next] = [day, shiftDay(day, 1)].map((each) => on(each, LOANS[name]));
        if (now.changesOn !== shiftDay(day, 1)) expect(next).toEqual(now);
    }
});
