import { expect, test } from "vitest";
import { letterOutcome, letterStanding, loanAmountOf } from "./letters";
import { LOAN_STATUSES } from "./status";

const bands = [{ upTo: 380_000, leastPercent: 5 }];
const LIMITS = { bands, maxPrice: 400_000, minDown: 20_000, days: 90, expiresOn: "2027-04-06" };
const OFFER = { price: 380_000, downPayment: 38_000 };

function outcome(offer: object, limits = {}, today = "2027-01-06") {
    return letterOutcome("processing", { ...LIMITS, ...limits }, { ...OFFER, ...offer }, today);
}

test("only processing, approved and clear to close get an instant letter", () => {
    const kinds = LOAN_STATUSES.map((status) => [
        status,
        letterOutcome(status, LIMITS, OFFER, "2027-01-06").kind,
    ]);
    expect(Object.fromEntries(kinds)).toEqual({
        draft: "refused",
        submitted: "officer",
        processing: "instant",
        approved: "instant",
        clear_to_close: "instant",
        closed: "refused",
        withdrawn: "refused",
        denied: "refused",
    });
});

test.each([
    [{ price: 400_000.01 }, {}, "The price is above the approved $400,000."],
    [{ downPayment: 19_999.99 }, {}, "The down payment is below the approved $20,000."],
    [{}, { minDownPercent: 10.01 }, "The down payment is below the approved 10.01%."],
    [
        { downPayment: 0 },
        { minDown: null },
        "An instant letter in this program needs at least 5% down.",
    ],
    [
        { price: 400_000, downPayment: 19_000 },
        { minDown: null },
        "A loan above $380,000 needs a closer look.",
    ],
    [{}, { bands: [] }, "This program is not usually for this kind of home."],
    [{}, { maxPrice: null }, "No limits for instant letters are set."],
    [{}, { expiresOn: "2027-01-05" }, "The limits lapsed on Jan 5, 2027."],
])("%j under %j waits, and says why", (offer, limits, reason) => {
    expect(outcome(offer, limits)).toEqual({ kind: "officer", reason });
});

test("a percentage is met to the cent", () => {
    const limits = { minDown: null, minDownPercent: 10 };
    expect(outcome({ price: 380_000.01 }, limits).kind).toBe("officer");
    expect(outcome({ price: 380_000 }, limits).kind).toBe("instant");
});

test("no letter outlasts its limits, which hold through their last day", () => {
    for (const today of ["2027-01-06", "2027-03-01", "2027-04-06"]) {
        expect(outcome({}, {}, today)).toEqual({ kind: "instant", expiresOn: "2027-04-06" });
    }
});

test("a letter is valid through its last day, and void outranks expired", () => {
    const letter = { status: "issued", expiresOn: "2027-04-06", voidedAt: null } as const;
    expect(letterStanding(letter, "2027-04-06")).toBe("valid");
    expect(letterStanding(letter, "2027-04-07")).toBe("expired");
    expect(letterStanding({ ...letter, voidedAt: "2027-02-01" }, "2027-04-07")).toBe("void");
});

test("the loan amount is exact to the cent", () => {
    expect(loanAmountOf({ price: 100_003, downPayment: 20_000.6 })).toBe(80_002.4);
});
