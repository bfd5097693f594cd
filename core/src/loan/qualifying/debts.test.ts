import { describe, expect, test } from "vitest";
import { found, owing, refinance, said, stand } from "../../../test/qualifying";

describe("debts", () => {
    const counts = (debt: object, more = {}) =>
        ["conventional30", "fha", "va", "usda"].map(
            (program) => stand({ ...owing(debt), ...more }, program).debtsPerMonth,
        );
    const student = { kind: "student", balance: 120_000, payment: 0 };
    const car = { kind: "installment", balance: 10_000, paymentsLeft: 9 };

    test.each([
        [student, [1200, 600, 500, 600]],
        [{ ...student, studentPlan: "income_driven" }, [0, 600, 0, 600]],
        [{ ...student, studentPlan: "deferred" }, [1200, 600, 0, 600]],
        [{ ...student, payment: 300 }, [300, 300, 500, 300]],
        [{ ...car, payment: 1200 }, [0, 1200, 1200, 1200]],
        [{ ...car, payment: 400 }, [0, 0, 400, 0]],
        [{ ...car, payment: 299 }, [0, 0, 0, 0]],
        [{ ...car, payment: 299, paymentsLeft: 10 }, [0, 0, 299, 0]],
        [{ kind: "lease", payment: 400, paidOffAtClosing: true }, [400, 400, 400, 400]],
        [{ ...car, payment: 400, paymentsLeft: 11 }, [400, 400, 400, 400]],
        [{ kind: "lease", payment: 400, paymentsLeft: 2 }, [400, 400, 400, 400]],
        [{ kind: "child_support", payment: 900, paymentsLeft: 6 }, [0, 900, 900, 900]],
        [{ kind: "revolving", balance: 1801 }, [90.05, 90.05, 90.05, 90.05]],
        [{ kind: "revolving", balance: 50 }, [10, 10, 10, 10]],
        [{ kind: "revolving", balance: 0 }, [0, 0, 0, 0]],
    ])("%o counts %j", (debt, expected) => {
        expect(counts(debt)).toEqual(expected);
    });

    test("FHA adds up the debts that end soon, and USDA takes each alone", () => {
        const two = owing({ ...car, payment: 300 }, { ...car, payment: 300 });
        expect([stand(two, "fha"), stand(two, "usda")].map((each) => each.debtsPerMonth)).toEqual([
            600, 0,
        ]);
    });

    test("rent that goes on counts, once", () => {
        const second = { "property.occupancy": "second_home" };
        const together = { "people.coBorrower": { livesWithBorrower: true } };
        expect(stand({ ...second, ...together })).toMatchObject({
            debtRatio: 52.37,
            verdict: "does_not_fit",
        });
        const elsewhere = {
            "people.coBorrower": { residences: [{ housing: "rent", costPerMonth: 900 }] },
            "statements.coBorrower.declarations": { willLiveThere: false },
        };
        expect(stand(elsewhere).debtsPerMonth).toBe(900);
    });

    test("a debt paid at closing leaves the ratio and joins the cash needed", () => {
        const paid = owing({ ...car, balance: 45_000, payment: 800, paidOffAtClosing: true });
        const result = stand({ ...paid, "assets.accounts": [{ balance: 80_000 }] });
        expect(result).toMatchObject({
            debtsPerMonth: 0,
            fundsNeeded: 135_000,
            verdict: "does_not_fit",
        });
        expect(said(result)).toContain("$45,000 short before closing costs and reserves");
        expect(stand({ ...paid, ...refinance(200_000, 50_000) }).fundsNeeded).toBe(5000);
    });

    test("a large debt that soon ends gets a closer look only where the budget could not bear it", () => {
        const verdicts = [1200, 1500].map((payment) => found(stand(owing({ ...car, payment }))));
        expect(verdicts).toEqual([{}, { short_debt: "review" }]);
    });

    test("alimony comes off the income instead, where that makes the loan fit", () => {
        const paying = (payment: number, kind = "alimony") => stand(owing({ kind, payment }));
        expect(paying(1000)).toMatchObject({ incomePerMonth: 8000, debtsPerMonth: 1000 });
        expect(paying(2000)).toMatchObject({
            verdict: "fits",
            incomePerMonth: 6000,
            debtsPerMonth: 0,
            debtRatio: 42.32,
        });
        expect(paying(2000, "child_support").verdict).toBe("does_not_fit");
        expect(paying(9000)).toMatchObject({ verdict: "does_not_fit", debtsPerMonth: 9000 });
    });

    test("an owner whose own home is not listed is asked about it", () => {
        const owner = { "people.borrower.residences": [{ housing: "own" }] };
        expect(found(stand(owner))).toEqual({ financed_properties: "review" });
        expect(stand({ ...owner, "assets.properties": [{ occupancy: "primary" }] }).verdict).toBe(
            "fits",
        );
    });
});
