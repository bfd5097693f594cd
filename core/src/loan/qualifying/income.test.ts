import { describe, expect, test } from "vitest";
import {
    BUSINESS,
    draft,
    earning,
    found,
    JOB,
    rental,
    said,
    stand,
    VETERAN,
    working,
} from "../../../test/qualifying";

describe("income", () => {
    const business = { ...BUSINESS, profitPerYear: 60_000 };
    const loss = { ...BUSINESS, profitPerYear: -12_000 };

    test.each([
        [working(JOB, { ...business, since: "2026-11" }), 8000],
        [working({ ...business, since: "2025-12" }), 0],
        [working({ ...JOB, until: "2025-11" }, { ...business, since: "2025-12" }), 5000],
        [working({ ...JOB, until: "2025-11" }, { ...business, since: "2026-02" }), 0],
        [working({ ...business, profitYearBefore: 36_000 }), 4000],
        [working({ ...business, profitYearBefore: 90_000 }), 5000],
        [working({ ...business, profitYearBefore: -12_000 }), 2000],
        [working(JOB, loss), 8000],
        [{ ...working(JOB, loss), "property.program": "fha" }, 7000],
        [working({ ...JOB, bonusPerYear: 12_000 }), 9000],
        [working({ ...JOB, bonusPerYear: 12_000, variablePayYearBefore: 0 }), 8500],
        [working({ ...JOB, bonusPerYear: 12_000, since: "2026-06" }), 8000],
        [earning({ kind: "unemployment", perMonth: 900 }), 8000],
        [earning({ kind: "unemployment", perMonth: 900, seasonal: true }), 8900],
        [earning({ kind: "child_support", perMonth: 1000 }), 9250],
        [earning({ kind: "child_support", perMonth: 1000, lasting: false }), 8000],
        [
            {
                ...earning({ kind: "disability", perMonth: 1000, untaxed: true }),
                "property.program": "fha",
            },
            9150,
        ],
    ])("case %# counts what the rules allow", (changes, income) => {
        expect(stand(changes).incomePerMonth).toBe(income);
    });

    test("what is not counted says why", () => {
        const result = stand(working(JOB, { ...business, since: "2026-11" }));
        expect(result.worksheet.income[1]).toMatchObject({ stated: 5000, counts: 0 });
        expect(said(result)).toContain("Juniper is not counted. A business counts after two years");
    });

    test("the home being left only offsets its payment, however it is labelled", () => {
        const { address } = draft().people.borrower.residences[0];
        const left = {
            "people.borrower.residences": [{ address, housing: "own" }],
            "assets.properties": [rental(3600, 1200, { address })],
        };
        expect(stand(left)).toMatchObject({ incomePerMonth: 8000, debtsPerMonth: 0 });
    });

    test("FHA wants three or four units to pay for themselves", () => {
        const units = (rentPerMonth?: number) =>
            found(
                stand(
                    { "property.type": "four_unit", "property.rentPerMonth": rentPerMonth },
                    "fha",
                ),
            );
        expect([2400, undefined, 3000].map((rent) => units(rent).self_sufficiency)).toEqual([
            "does_not_fit",
            "review",
            undefined,
        ]);
    });

    test("surplus rent from the home being left is named as not counted", () => {
        const left = { "assets.properties": [rental(3600, 1200, { occupancy: "primary" })] };
        expect(said(stand(left))).toContain(
            "beyond its payment is not counted. From the home being left",
        );
    });

    test("a young business does not follow work that began after it", () => {
        const later = working({ ...business, since: "2025-12" }, { ...JOB, since: "2026-08" });
        expect(stand(later).incomePerMonth).toBe(8000);
    });

    test("VA asks about overtime under two years old, and about a new landlord's rent", () => {
        const overtime = working({ ...JOB, since: "2025-06", overtimePerYear: 6000 });
        const duplex = { "property.type": "two_unit", "property.rentPerMonth": 1500 };
        const asked = [overtime, duplex, { ...duplex, "assets.landlordForAYear": true }].map(
            (changes) => found(stand({ ...VETERAN, ...changes })).income_history,
        );
        expect(asked).toEqual(["review", "review", undefined]);
    });
});
