import { expect, it } from "vitest";
import { EXAMPLE_RATE_SHEET } from "./rateSheet";
import { unusualFigures } from "./sheetFigures";

const { rates } = EXAMPLE_RATE_SHEET;

it.each([
    [{ rates: { ...rates, fha: 0.065 } }, ["FHA is 0.065%, where 2% to 12% is usual."]],
    [{ armIndex: 0 }, ["The ARM index is 0%, where 0.5% to 10% is usual."]],
    [
        { conformingLimit: 855 },
        ["The conforming limit is $855, where $855,400 to $1,283,100 is usual."],
    ],
    [{ insurancePerYear: 150 }, ["Home insurance is $150, where $400 to $15,000 is usual."]],
    [{ rates: { ...rates, va: 7.25 }, fhaLimit: 556_010 }, []],
])("questions %o with %j, but not once it is published", (change, doubts) => {
    const next = { ...EXAMPLE_RATE_SHEET, ...change };
    expect(unusualFigures(next, EXAMPLE_RATE_SHEET)).toEqual(doubts);
    expect(unusualFigures(next, next)).toEqual([]);
});
