import type { SavedApplication } from "@mortgage/core/api/application";
import { stepSeenBy } from "@mortgage/core/loan/application/joint/ownParts";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS, type Who } from "@mortgage/core/loan/application/steps";
import { answersOf, NO_DRAFT, withEdit, withReceipt } from "./drafts";
import { asDiscarded, withServerCopy } from "./seating";

const couple = sampleApplication("selfEmployedCouple", { name: "Avery Stone" });
const { borrower, coBorrower } = couple.people;

function serverCopy(yours: Who | null, answers = couple, revision = 1): SavedApplication {
    const items = STEPS.map((step) => {
        const whole = answers[STEP_KEYS[step]];
        const payload = yours ? stepSeenBy(step, whole, yours) : whole;
        return { step, payload, revision, version: 2, complete: true, yours };
    });
    return { items, yours, other: null, submittedAt: null } as never;
}

const typing = (yours: Who | null, people: object) =>
    withEdit(withServerCopy(NO_DRAFT, serverCopy(yours)), {
        step: 2,
        payload: { ...serverCopy(yours).items[1].payload, ...people },
        complete: false,
    });

test("once the other signs in, the phone drops what is private to them and what it typed for them", () => {
    const stale = typing(null, {
        borrower: { ...borrower, phone: "5125550100" },
        coBorrower: { ...coBorrower, lastName: "Typo" },
    });
    const draft = withServerCopy(stale, serverCopy("borrower"));
    expect(draft.notice).toBe("overruled");
    expect(JSON.stringify(draft)).not.toMatch(/9054\b|Typo|"signature":"Noor/);
    expect(answersOf(draft).people?.borrower?.phone).toBe("5125550100");
});

test("the other's part arrives under unsent typing, by a fetch or with a receipt", () => {
    const mine = typing("coBorrower", { coBorrower: { ...coBorrower, ssn: "467-2" } });
    const people = { coBorrower, borrower: { ...borrower, lastName: "Stoner" } };
    const saved = serverCopy("coBorrower", { ...couple, people }, 2);
    for (const draft of [
        withServerCopy(mine, saved),
        withReceipt(mine, mine.steps[2]!, saved.items[1]),
    ]) {
        expect(answersOf(draft).people).toMatchObject({
            borrower: { lastName: "Stoner" },
            coBorrower: { ssn: "467-2" },
        });
    }
});

test("a borrower whose co-borrower has left keeps their typing", () => {
    const mine = typing("borrower", { borrower: { ...borrower, phone: "5125550100" } });
    const alone = { ...couple, people: { borrower, coBorrower: null } };
    const draft = withServerCopy(mine, serverCopy(null, alone, 2));
    expect(draft).toMatchObject({ notice: "left", yours: undefined });
    expect(answersOf(draft).people).toMatchObject({
        borrower: { phone: "5125550100" },
        coBorrower: null,
    });
});

test("a co-borrower who loses the draft keeps their own answers as a borrower's, and none of the other's", () => {
    const draft = asDiscarded(
        typing("coBorrower", { coBorrower: { ...coBorrower, dependents: 4 } }),
    );
    expect(answersOf(draft)).toMatchObject({
        people: { borrower: { firstName: "Noor", dependents: 4, residences: [{}] } },
        income: { borrower: { jobs: [{ employer: "Haddad Design" }] } },
    });
    expect(JSON.stringify(draft)).not.toMatch(/Avery|Juniper|signature/);
});

test("what a co-borrower typed before the phone knew of their part moves to it", () => {
    const payload = { borrower: { firstName: "Noor", birthDate: "1989-11-03" } };
    const begun = withEdit(NO_DRAFT, { step: 2, payload, complete: false });
    expect(answersOf(withServerCopy(begun, serverCopy("coBorrower"))).people).toMatchObject({
        borrower: { firstName: "Avery" },
        coBorrower: payload.borrower,
    });
});
