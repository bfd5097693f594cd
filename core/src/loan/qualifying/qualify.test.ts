import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
    BUSINESS,
    draft,
    earning,
    JOB,
    owing,
    rental,
    said,
    SETTING,
    stand,
    working,
} from "../../../test/qualifying";
import { valueAt, withValueAt } from "../../text/typed";
import { SAMPLE_KINDS, sampleApplication } from "../application/samples";
import { PROGRAMS } from "../kinds";
import { qualify } from "./qualify";
import { standingOf } from "./standing";

test("the plain case fits, with nothing to say", () => {
    expect(stand()).toMatchObject({
        verdict: "fits",
        findings: [],
        incomePerMonth: 8000,
        debtsPerMonth: 0,
        ltv: 80,
        debtRatio: 31.74,
        fundsNeeded: 90_000,
        fundsAvailable: 120_000,
    });
});

describe("an unanswered question never makes a loan not fit", () => {
    const student = { kind: "student", balance: 250_000, payment: 0 };
    const investing = { "property.occupancy": "investment" };

    test.each([
        [owing(student), owing({ ...student, studentPlan: "standard" })],
        [investing, { ...investing, "property.rentPerMonth": 0 }],
    ])("case %#", (unanswered, answered) => {
        expect([stand(unanswered).verdict, stand(answered).verdict]).toEqual([
            "review",
            "does_not_fit",
        ]);
    });

    test("nor does a step that is still to be finished", () => {
        const poor = { "assets.accounts": [], "income.borrower.jobs": [] };
        expect(stand(poor).verdict).toBe("does_not_fit");
        expect(stand(poor, undefined, { unfinished: true }).verdict).toBe("review");
    });

    const sale = { plan: "pending_sale", value: 400_000, mortgage: { balance: 310_000 } };
    test.each([
        [owing(student), "the student loan's repayment plan"],
        [investing, "the rent that this home will bring"],
        [{ "property.downPayment": undefined }, "the down payment"],
        [{ "property.downPayment": "8," }, "the down payment"],
        [
            { "property.downPayment": 0, "property.program": undefined },
            "the program that is chosen",
        ],
        [
            { ...working(), ...earning({ kind: "disability", perMonth: 4500 }) },
            "whether the benefits are taxed",
        ],
        [{ "assets.accounts": [], "assets.properties": [sale] }, "what the sale will bring"],
    ])("case %# names the answer that it waits for", (changes, name) => {
        expect(stand(changes).verdict).toBe("review");
        expect(said(stand(changes))).toContain(`That may change with ${name}.`);
    });

    test("nor does a loan fit before there is anything to weigh", () => {
        expect(qualify({}, SETTING)).toMatchObject({
            verdict: "review",
            debtRatio: null,
            ltv: null,
        });
        const early = standingOf({ property: draft().property }, SETTING);
        expect(early.programs.map(({ verdict }) => verdict)).not.toContain("fits");
        expect(said(early)).toBe("Still to be answered: borrower details, income, assets, debts.");
    });
});

test("a half-typed draft gives sound figures and whole sentences", () => {
    const paths = (value: unknown, path: string[] = []): string[][] =>
        value && typeof value === "object"
            ? [
                  path,
                  ...Object.entries(value).flatMap(([key, inner]) => paths(inner, [...path, key])),
              ]
            : [path];
    const samples = [
        ...SAMPLE_KINDS.map((kind) => sampleApplication(kind)),
        draft({
            ...working(
                { ...JOB, bonusPerYear: 9000, variablePayYearBefore: 1 },
                { ...BUSINESS, profitPerYear: 1, profitYearBefore: 1 },
            ),
            ...owing(
                { kind: "alimony", creditor: "Sam", payment: 2500, paymentsLeft: 40 },
                { kind: "student", creditor: "Nelnet", balance: 9000, payment: 0 },
            ),
            "property.type": "three_unit",
            "property.rentPerMonth": 2000,
            "property.secondLoan": { amount: 10_000, payment: 100 },
            "assets.properties": [
                rental(900, 1200),
                rental(0, 1, { plan: "pending_sale", value: 1 }),
            ],
        }),
    ];
    const typed = fc.constantFrom<unknown>(
        undefined,
        "",
        "12.",
        0,
        -0.01,
        -5000,
        0.001,
        1,
        1e8,
        1e300,
    );
    const edits = fc.array(fc.tuple(fc.nat(), typed), { maxLength: 25 });
    const holds = fc.property(
        fc.constantFrom(...samples),
        fc.constantFrom(...PROGRAMS),
        edits,
        (sample, program, changes) => {
            const all = paths(sample)
                .slice(1)
                .filter((path) => !/^\d+$/.test(path.at(-1)!));
            const edited = changes.reduce(
                (answers, [pick, value]) => {
                    const path = all[pick % all.length];
                    const was = valueAt(answers, path);
                    if (was === undefined) return answers;
                    return withValueAt(answers, path, typeof was === "number" ? value : undefined);
                },
                withValueAt(sample, ["property", "program"], program),
            );
            const text = JSON.stringify(standingOf(edited, SETTING), (_key, value) =>
                Object.is(value, -0)
                    ? "negative zero"
                    : typeof value === "number"
                      ? String(value)
                      : value,
            );
            expect(text).not.toMatch(
                /NaN|Infinity|undefined|negative zero|\$-|e\+\d|"-?\d+\.\d{4}/,
            );
        },
    );
    fc.assert(holds, { seed: 16, numRuns: 150 });
});
