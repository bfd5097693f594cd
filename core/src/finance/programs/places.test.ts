import { expect, it } from "vitest";
import { STATES } from "../../loan/application/places/states";
import { LOAN_LIMITS, outdatedLimitsNotice } from "./loanLimits";
import { typicalTaxRate } from "./propertyTax";

it("knows the property tax of the 50 states and DC, and of nowhere else", () => {
    const without = Object.keys(STATES).filter((state) => !typicalTaxRate(state));
    expect(without).toEqual(["AS", "GU", "MP", "PR", "VI", "AA", "AE", "AP"]);
    expect(["TX", "HI", "constructor"].map(typicalTaxRate)).toEqual([1.4, 0.29, undefined]);
});

it("says that the built-in limits are old from the day their year has passed", () => {
    const { year } = LOAN_LIMITS;
    expect(outdatedLimitsNotice(`${year}-12-31`)).toBeNull();
    expect(outdatedLimitsNotice(`${year + 1}-01-01`)).toContain(`for ${year}, which has passed`);
});
