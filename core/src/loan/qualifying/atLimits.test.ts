import { expect, test } from "vitest";
import { draft, SETTING } from "../../../test/qualifying";
import { proposedLimits, qualifyAtLimits } from "./atLimits";

test.each([
    [25_700, { "property.downPayment": 0 }],
    [42_140, { "property.downPayment": 0, "property.occupancy": "second_home" }],
    [120_000, { "property.downPayment": 0, "property.program": "fha" }],
    [120_000, {}],
])("with $%i in the bank and %j, the proposed limits fit as proposed", (balance, changes) => {
    const application = draft({ ...changes, "assets.accounts": [{ balance }] });
    const { price, downPayment } = proposedLimits(application, SETTING)!;
    const limits = { maxPrice: price, minDown: downPayment };
    expect(qualifyAtLimits(application, SETTING, limits)).toMatchObject({
        verdict: "fits",
        downPayment,
    });
});
