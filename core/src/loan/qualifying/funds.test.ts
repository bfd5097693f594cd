import { describe, expect, test } from "vitest";
import { found, refinance, said, stand } from "../../../test/qualifying";

describe("funds", () => {
    const gift = (deposited: boolean) => ({ "assets.gifts": [{ amount: 30_000, deposited }] });

    test("a home being sold brings its proceeds and takes its payment away", () => {
        const sale = {
            plan: "pending_sale",
            value: 350_000,
            mortgage: { balance: 150_000, payment: 1400 },
        };
        const selling = (more = {}) =>
            stand({
                "assets.accounts": [{ balance: 15_000 }],
                "assets.properties": [{ ...sale, ...more }],
            });
        expect(selling()).toMatchObject({
            fundsAvailable: 180_000,
            debtsPerMonth: 0,
            verdict: "fits",
        });
        expect(selling({ saleProceeds: 175_000 }).fundsAvailable).toBe(190_000);
    });

    test("a gift counts once, and never for a rental", () => {
        const funds = (more: object) =>
            [false, true].map((deposited) => stand({ ...gift(deposited), ...more }).fundsAvailable);
        expect(funds({})).toEqual([150_000, 120_000]);
        expect(funds({ "property.occupancy": "investment" })).toEqual([120_000, 90_000]);
    });

    test("a duplex with little down needs 5% of the buyer's own", () => {
        const duplex = {
            "property.type": "two_unit",
            "property.downPayment": 20_000,
            ...gift(false),
        };
        const own = (balance: number) =>
            found(stand({ ...duplex, "assets.accounts": [{ balance }] }));
        expect([own(19_999).own_funds, own(20_000).own_funds]).toEqual(["does_not_fit", undefined]);
    });

    test("being short of estimated closing costs alone is a closer look, and a credit pays only those", () => {
        const tight = { "assets.accounts": [{ balance: 80_000 }] };
        expect(stand(tight).verdict).toBe("review");
        expect(stand({ ...tight, "assets.sellerCredit": 50_000 })).toMatchObject({
            verdict: "fits",
            fundsNeeded: 80_000,
        });
    });

    test("a sale that will cost money adds to the shortfall", () => {
        const sale = { plan: "pending_sale", value: 200_000, mortgage: { balance: 230_000 } };
        const result = stand({
            "assets.accounts": [{ balance: 10_000 }],
            "assets.properties": [sale],
        });
        expect(result.fundsAvailable).toBe(0);
        expect(said(result)).toContain("$120,000 short");
    });

    test("a refinance has no seller to ask", () => {
        const result = stand({ ...refinance(200_000, 0), "assets.accounts": [] });
        expect(said(result)).toMatch(/about \$10,000 short .* added to the loan\.$/);
    });

    test("FHA by hand keeps one payment in reserve", () => {
        const { fundsNeeded, estimate } = stand(
            { "people.borrower.creditRange": "from_500" },
            "fha",
        );
        expect(fundsNeeded).toBeCloseTo(90_000 + estimate!.total);
    });
});
