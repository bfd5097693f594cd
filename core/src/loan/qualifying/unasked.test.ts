import { expect, test } from "vitest";
import {
    BUSINESS,
    found,
    refinance,
    rental,
    SAID,
    stand,
    VETERAN,
    working,
} from "../../../test/qualifying";
import { judge } from "./judge";

const down = (dollars: number) => ({ "property.downPayment": dollars });
const inState = (state: string) => ({ "property.address": undefined, "property.area": { state } });
const MANUFACTURED = { "property.type": "manufactured" };

test("FHA takes a closer look above 85% with a tie to the seller", () => {
    const tied = (dollars: number, program: string) =>
        found(stand({ [`${SAID}.tiedToSeller`]: true, ...down(dollars) }, program)).relationship;
    expect([tied(59_999, "fha"), tied(60_000, "fha"), tied(20_000, "conventional30")]).toEqual([
        "review",
        undefined,
        undefined,
    ]);
});

test("FHA takes a closer look above 75% when a borrower lives elsewhere", () => {
    const at = (downPayment: number) =>
        judge({ program: "fha", price: 400_000, downPayment, nonOccupant: true });
    expect(at(99_999)).toMatchObject([{ code: "relationship", verdict: "review" }]);
    expect(at(100_000)).toEqual([]);
});

test.each([
    [370_000, 500, undefined],
    [370_000, 501, "review"],
    [300_000, 1500, undefined],
])("FHA on a balance of $%d with $%d back", (balance, cash, verdict) => {
    expect(found(stand(refinance(balance, cash), "fha")).cash_out).toBe(verdict);
});

test("a manufactured home gives cash up to 65%, and never plainly fits with it or with an ARM", () => {
    const taking = (cash: number) => stand({ ...MANUFACTURED, ...refinance(200_000, cash) });
    expect([0, 60_000, 60_100].map((cash) => taking(cash).verdict)).toEqual([
        "fits",
        "review",
        "does_not_fit",
    ]);
    expect(found(stand(MANUFACTURED, "arm5_6")).kind_of_home).toBe("review");
});

test("a retirement account counts at 60%, and what only the rest would settle is a closer look", () => {
    const saved = (balance: number) =>
        stand({ "assets.accounts": [{ kind: "retirement", balance }] });
    expect(saved(150_000)).toMatchObject({ fundsAvailable: 90_000, verdict: "fits" });
    expect(saved(100_000).verdict).toBe("review");
    expect(saved(79_000).verdict).toBe("does_not_fit");
});

test("a government loan counts an absent spouse's debts in a community property state", () => {
    const married = (state: string, program: string, setting = {}) =>
        found(
            stand(
                { "people.borrower.maritalStatus": "married", ...inState(state) },
                program,
                setting,
            ),
        ).spouse_debts;
    expect(married("TX", "fha", { verified: { debtsPerMonth: 400 } })).toBeUndefined();
    expect([married("TX", "fha"), married("OH", "fha"), married("TX", "conventional30")]).toEqual([
        "review",
        undefined,
        undefined,
    ]);
});

test("VA looks closer at a joint loan with no spouse, and at entitlement that may be in use", () => {
    const va = (changes: object) => found(stand({ ...VETERAN, ...changes })).military_service;
    const joint = (maritalStatus: string) => ({
        "people.borrower.maritalStatus": maritalStatus,
        "people.coBorrower": { firstName: "Sam", military: "none", maritalStatus },
    });
    const keeping = (use: string) => ({
        "property.vaUse": use,
        "assets.properties": [rental(2000, 900)],
    });
    expect([joint("unmarried"), keeping("later")].map(va)).toEqual(["review", "review"]);
    expect([joint("married"), keeping("first")].map(va)).toEqual([undefined, undefined]);
});

test("VA looks closer at a residual that state or self-employment tax could use up", () => {
    const leaving = (spare: number, changes: object) => {
        const { left, needed } = stand({ ...VETERAN, ...changes }).residual!;
        const debts = [{ kind: "lease", payment: left - needed - spare }];
        return found(stand({ ...VETERAN, ...changes, "debts.debts": debts })).residual_income;
    };
    const owner = working({ ...BUSINESS, profitPerYear: 96_000 });
    expect(leaving(100, inState("TX"))).toBeUndefined();
    expect(leaving(100, inState("OR"))).toBe("review");
    expect(leaving(600, inState("OR"))).toBeUndefined();
    expect(leaving(100, { ...inState("TX"), ...owner })).toBe("review");
});
