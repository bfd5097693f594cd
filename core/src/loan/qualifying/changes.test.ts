import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
    draft,
    JOB,
    lease,
    owing,
    refinance,
    said,
    SETTING,
    stand,
    working,
} from "../../../test/qualifying";
import { atOffer, highestPrice, smallestChanges } from "./changes";
import { qualify } from "./qualify";
import { asToldAfterSubmit, standingOf } from "./standing";

describe("what would help", () => {
    const advice = (changes: Record<string, unknown>) =>
        smallestChanges(draft(changes), SETTING).map(({ message }) => message);

    test("the smallest change comes first", () => {
        const car = { kind: "installment", creditor: "Ford Credit", balance: 9000, payment: 1700 };
        expect(advice(owing(car))[0]).toBe("Pay off Ford Credit ($9,000) at closing.");
        expect(advice({ "property.downPayment": 5000 })[0]).toBe(
            "Put down $7,000 more, $12,000 in all.",
        );
        expect(advice({ "assets.accounts": [{ balance: 60_000 }] })[0]).toBe(
            "Put down $30,000 less, $50,000 in all.",
        );
        expect(advice(refinance(200_000, 150_000))).toEqual(["Take out $30,000 less."]);
    });

    test("there is none where all is well, or where no amount can help", () => {
        expect(advice({})).toEqual([]);
        expect(advice({ "property.program": "va", "assets.accounts": [] })).toEqual([]);
    });

    test("the highest price fits, and a little more does not", () => {
        const cases = fc.record({
            pay: fc.integer({ min: 2500, max: 30_000 }),
            balance: fc.integer({ min: 15_000, max: 400_000 }),
            program: fc.constantFrom("conventional30", "conventional15", "fha", "arm5_6"),
        });
        const holds = fc.property(cases, ({ pay, balance, program }) => {
            const answers = draft({
                "property.program": program,
                "income.borrower.jobs": [{ ...JOB, pay }],
                "assets.accounts": [{ balance }],
            });
            const { price, downPayment } = highestPrice(answers, SETTING)!;
            const at = (offer: number) =>
                qualify(atOffer(answers, offer, downPayment), SETTING).verdict;
            expect([at(price), at(price + 100) === "fits"]).toEqual(["fits", false]);
        });
        fc.assert(holds, { seed: 16, numRuns: 25 });
    });

    test("after Submit a borrower hears only what will be reviewed", () => {
        const told = asToldAfterSubmit(standingOf(draft({ "property.downPayment": 0 }), SETTING));
        expect(JSON.stringify(told)).not.toContain("does_not_fit");
        expect(told).toMatchObject({ verdict: "review", changes: [] });
        expect(said(told)).toBe(
            "Your loan officer will review the loan's size against the home's value.",
        );
    });

    test("putting down less allows for the reserves that grow with the payment", () => {
        const changes = {
            ...working({ ...JOB, pay: 20_000 }),
            "property.occupancy": "investment",
            "property.downPayment": 120_000,
        };
        const [first] = smallestChanges(draft(changes), SETTING).filter(({ message }) =>
            message.includes("less"),
        );
        expect(stand({ ...changes, "property.downPayment": 120_000 - first.dollars }).verdict).toBe(
            "fits",
        );
        expect(highestPrice(draft(changes), SETTING)!.price).toBeGreaterThan(400_000);
    });

    test("a payoff that the funds cannot cover can be left out", () => {
        const car = {
            kind: "installment",
            creditor: "Ally",
            balance: 45_000,
            payment: 800,
            paidOffAtClosing: true,
        };
        expect(advice(owing(car))).toContain(
            "Keep paying Ally ($45,000) monthly instead of paying it off.",
        );
    });

    test("no advice leads to a loan too small to be made", () => {
        const changes = { ...lease(3700), "assets.accounts": [{ balance: 500_000 }] };
        expect(advice(changes)).toEqual([]);
        expect(highestPrice(draft(changes), SETTING)).toBeNull();
    });

    test("the highest price takes the program's least down, and a tax that follows the price", () => {
        expect(highestPrice(draft({ "property.downPayment": 0 }), SETTING)!.price).toBeGreaterThan(
            400_000,
        );
        const taxed = atOffer(draft({ "property.taxPerYear": 8000 }), 500_000, 80_000);
        expect(taxed.property!.taxPerYear).toBe(10_000);
    });

    test("there is no highest price for a refinance, or in a program that is ruled out", () => {
        expect(highestPrice(draft(refinance(200_000, 0)), SETTING)).toBeNull();
        expect(highestPrice(draft({ "property.program": "va" }), SETTING)).toBeNull();
    });
});
