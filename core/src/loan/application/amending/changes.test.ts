import { describe, expect, test } from "vitest";
import { withCardIds } from "../cardIds";
import { findChanges } from "./changes";
import { sampleApplication, type SampleKind } from "../samples";
import { changedSinceSigning, tieSignature } from "../signatures";
import { draftFrom, STEP_KEYS, STEPS, WHO } from "../steps";

const DEBTS = ["Harbor Visa", "Summit Card", "Ridge Store"].map((creditor, index) => ({
    kind: "revolving",
    creditor,
    balance: 1000 * (index + 1),
}));

function stored(kind: SampleKind = "selfEmployedCouple"): any {
    const sample = { ...sampleApplication(kind), debts: { debts: DEBTS } };
    return structuredClone(
        draftFrom(STEPS.map((step) => ({ step, payload: sample[STEP_KEYS[step]] }))),
    );
}

function edited(before: any, edit: (draft: any) => unknown) {
    const after = structuredClone(before);
    edit(after);
    return after;
}

function changesFrom(edit: (draft: any) => unknown, before = stored()) {
    return STEPS.flatMap((step) => findChanges(step, before, edited(before, edit)));
}

describe("the list of changes", () => {
    test("the first of three debts goes", () => {
        expect(changesFrom((draft) => draft.debts.debts.shift())).toEqual([
            {
                label: "Removed: Debt (Harbor Visa)",
                before: "Kind of debt: Credit card\nPaid to: Harbor Visa\nBalance: $1,000",
                after: null,
                card: "removed",
            },
        ]);
    });

    test("a middle name moves into the last name", () => {
        const before = edited(stored(), (draft) => (draft.people.borrower.middleName = "Cruz"));
        const move = ({ people }: any) =>
            Object.assign(people.borrower, { middleName: undefined, lastName: "Cruz Whitfield" });
        expect(changesFrom(move, before)).toEqual([
            { label: "Dana's details: Last name", before: "Whitfield", after: "Cruz Whitfield" },
            { label: "Dana's details: Middle name", before: "Cruz", after: null },
        ]);
    });

    test.each<[string, (draft: any) => unknown, string[]]>([
        [
            "one letter of a first name",
            (d) => (d.people.borrower.firstName = "Dina"),
            ["Dina's details: First name"],
        ],
        [
            "a ZIP code",
            (d) => (d.assets.properties[0].address.zip = "76707"),
            ["Property (7 Pecan Lane): ZIP code"],
        ],
        [
            "a job's end",
            (d) => (d.income.coBorrower.jobs[0].until = "2026-01"),
            [
                "Noor's job (Haddad Design): Still working there?",
                "Noor's job (Haddad Design): Left",
            ],
        ],
        ["the order of the debts", (d) => d.debts.debts.reverse(), []],
        ["a blank for a zero", (d) => delete d.people.coBorrower.dependents, []],
    ])("%s", (_, edit, labels) => {
        expect(changesFrom(edit).map(({ label }) => label)).toEqual(labels);
    });
});

test.each<[string, object[], string[]]>([
    ["the first is left out", DEBTS.slice(1), ["card-2", "card-3"]],
    ["they are reordered", [DEBTS[2], DEBTS[0]], ["card-3", "card-1"]],
    ["one is respelled", [{ ...DEBTS[1], creditor: "Sumit Card" }], ["card-2"]],
    ["one is replaced", [{ kind: "revolving", creditor: "Other", balance: 5 }], ["new"]],
    ["one is sent twice", [DEBTS[0], DEBTS[0]], ["card-1", "new"]],
    ["an id is repeated", [{ id: 7 }, { id: 7 }], ["7", "new"]],
])("cards sent without ids keep theirs when %s", (_, debts, ids) => {
    const sent = withCardIds({ debts }, stored().debts, () => "new");
    expect(sent.debts.map(({ id }: any) => id)).toEqual(ids);
});

describe("signatures", () => {
    const signed = WHO.reduce(tieSignature, stored());
    test.each<[string, (draft: any) => unknown, number[][]]>([
        ["the price", (d) => (d.property.price += 1), [[1], [1]]],
        ["an income", (d) => (d.income.coBorrower.jobs[0].profitPerYear = 1), [[3], [3]]],
        [
            "one borrower's declaration",
            (d) => (d.statements.coBorrower.declarations.lawsuit = true),
            [[], [6]],
        ],
        ["masking an SSN", (d) => (d.people.borrower.ssn = "***-**-8391"), [[], []]],
        ["a card's id", (d) => (d.debts.debts[0].id = "other"), [[], []]],
        [
            "untidy typing",
            (d) => Object.assign(d.people.borrower, { phone: "(512) 555-0142", suffix: "" }),
            [[], []],
        ],
        ["an answer that no longer applies", (d) => (d.property.currentLoan = {}), [[], []]],
        ["unticking sharing", (d) => (d.statements.shareWithAgent = true), [[], []]],
    ])("what lapses after %s", (_, edit, steps) => {
        expect(WHO.map((who) => changedSinceSigning(edited(signed, edit), who))).toEqual(steps);
    });
});
