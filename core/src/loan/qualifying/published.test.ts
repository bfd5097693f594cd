import { describe, expect, test } from "vitest";
import { draft, earning, JOB, owing, rental, SETTING, stand } from "../../../test/qualifying";
import { EXAMPLE_RATE_SHEET } from "../../finance/programs/rateSheet";
import { armQualifyingRate } from "../../finance/schedules/arm";
import { loanScore, middleScore } from "./credit";
import { eligibleLtv } from "./deal";
import { sellerCreditCap } from "./funds";
import { residualNeeded, residualOf } from "./residual";

describe("published answers", () => {
    const paying = (total: number) => ({
        sheet: {
            ...EXAMPLE_RATE_SHEET,
            rates: { conventional30: 0 },
            taxRate: 0,
            insurancePerYear: 0,
        },
        changes: {
            "property.price": 360_000,
            "property.downPayment": 180_000,
            "property.hoaPerMonth": total - 500,
        },
    });
    const atPayment = (total: number, more: object) =>
        stand({ ...paying(total).changes, ...more }, undefined, { sheet: paying(total).sheet });

    test("Fannie Mae B3-3.4-15: $1,500 of Social Security counts for $1,556", () => {
        const { incomePerMonth } = stand(earning({ kind: "social_security", perMonth: 1500 }));
        expect(Math.round(incomePerMonth - 8000)).toBe(1556);
    });

    test.each([
        ["second_home", [87_550, 142_500], [1552, 4601]],
        ["investment", [87_550, 142_500, 84_950, 30_030], [4656, 13_801]],
        ["investment", [87_550, 142_500, 84_950, 30_030, 124_500, 160_000], [4656, 37_772]],
    ])("Fannie Mae B3-4.1-01: reserves for a %s beside %j", (occupancy, balances, reserves) => {
        const main = {
            occupancy: "primary",
            mortgage: occupancy === "investment" ? { balance: 133_000 } : null,
        };
        const others = balances.map((balance) => ({
            occupancy: "investment",
            mortgage: { balance },
        }));
        const { fundsNeeded } = atPayment(776, {
            "property.occupancy": occupancy,
            "assets.properties": [main, ...others],
        }).worksheet;
        expect(fundsNeeded.slice(-2).map(({ counts }) => Math.round(counts))).toEqual(reserves);
    });

    test("Fannie Mae B3-5.1-02: the middle score, or the lower of two, of the lowest borrower", () => {
        const couple = draft({ "people.coBorrower": {} });
        const coBorrower = [661, 693, 693];
        expect(middleScore([648, 590, 605])).toBe(605);
        expect(loanScore(couple, { borrower: [590, 605, 648], coBorrower })).toBe(605);
        expect(loanScore(couple, { borrower: [605, 590], coBorrower })).toBe(590);
    });

    test("Fannie Mae B2-1.2-01: 94.01% is 95, and 80.001% is 80", () => {
        expect(
            [94_010, 80_001].map((loan) => eligibleLtv("conventional30", loan, 100_000)),
        ).toEqual([95, 80]);
    });

    test("VA Circular 26-17-02: a $25,000 student loan counts $104.17", () => {
        expect(stand(owing({ kind: "student", balance: 25_000 }), "va").debtsPerMonth).toBe(104.17);
    });

    test("HUD 4000.1, as worked by Keystone Home Finance: 9 payments left on $6,500 a month", () => {
        const counts = (payment: number) =>
            stand(
                {
                    "income.borrower.jobs": [{ ...JOB, pay: 6500 }],
                    ...owing({ kind: "installment", payment, paymentsLeft: 9 }),
                },
                "fha",
            ).debtsPerMonth;
        expect([300, 500].map(counts)).toEqual([0, 500]);
    });

    test.each([
        [true, [rental(4000, 1500), rental(2000, 3000)], 0],
        [undefined, [rental(4000, 1500), rental(2000, 3000)], 0],
        [true, [rental(3600, 1200)], 1500],
        [false, [rental(3600, 1200)], 0],
        [true, [rental(3600, 1200, { occupancy: "primary" })], 0],
    ])("Fannie Mae B3-3.8, computed: other properties, case %#", (landlord, properties, gain) => {
        const result = stand({
            "assets.properties": properties,
            "assets.landlordForAYear": landlord,
        });
        expect(result).toMatchObject({ incomePerMonth: 8000 + gain, debtsPerMonth: 0 });
    });

    test("Fannie Mae B3-3.8, computed: rent from the home being financed", () => {
        const asRental = atPayment(2412.87, {
            "property.occupancy": "investment",
            "property.rentPerMonth": 3000,
            "people.borrower.residences": [{ housing: "rent", costPerMonth: 1900 }],
        });
        const asDuplex = stand({
            "property.type": "two_unit",
            "property.rentPerMonth": 1800,
            "income.borrower.jobs": [{ ...JOB, pay: 5000 }],
        });
        expect([asRental.debtRatio, asDuplex.debtRatio]).toEqual([25.79, 39.99]);
    });

    test("VA Pamphlet 26-7, computed: residual income", () => {
        expect([
            residualNeeded("GA", 8, 150_000),
            residualNeeded("TX", 4, 285_000),
            residualNeeded("AZ", 3, 79_999),
        ]).toEqual([1199, 1003, 859]);
        const family = draft({ "people.borrower": { maritalStatus: "married", dependents: 5 } });
        expect(
            residualOf(
                { draft: family, family: "va", today: SETTING.today },
                { cash: 2600, untaxed: 0, fromWork: 2600 },
                { outgoings: 1040.42, loan: 127_687.5, state: "CA" },
            ),
        ).toEqual({ household: 7, needed: 1318, left: 1150.68 });
    });

    test("Fannie Mae B3-4.1-02, computed: the seller's credit", () => {
        const cap = (ltv: number, occupancy?: "investment") =>
            sellerCreditCap({
                program: "conventional30",
                price: 400_000,
                downPayment: 4000 * (100 - ltv),
                occupancy,
            });
        expect([cap(95), cap(90), cap(75), cap(75, "investment")]).toEqual([
            12_000, 24_000, 36_000, 8000,
        ]);
    });

    test("Fannie Mae B3-6-04, computed: the rate at which an ARM qualifies", () => {
        expect([6, 4.5].map((rate) => armQualifyingRate(rate, 4, 2.75))).toEqual([8, 6.75]);
        const { estimate, debtRatio } = stand({}, "arm5_6");
        expect([estimate!.total, debtRatio]).toEqual([2435.23, 35.81]);
    });
});
