import { expect, test } from "vitest";

import { withValueAt } from "../../../text/typed";
import { applicable, finishDraft, reopenedIn, withSkipped } from "./applicable";
import { livesInRefinancedHome } from "../applicants";
import { describeStep } from "../describe";
import { draftSchemas } from "./draftSchema";
import { findGaps } from "../gaps";
import { findProblems } from "../problems";
import { sampleApplication } from "../samples";
import { changedSinceSigning, tieSignature } from "../signatures";
import { STEP_KEYS, STEPS } from "../steps";

const TODAY = "2027-01-06";
const [single, couple, refinance] = (
    ["salaried", "selfEmployedCouple", "vaRefinance"] as const
).map((kind) => sampleApplication(kind));
const set = (draft: any, path: string, value: unknown) =>
    withValueAt(draft, path.split("."), value);

/** As the wizard stores it: with nothing under the questions that were never shown. */
const answered = (draft: any) =>
    STEPS.reduce((all, step) => withSkipped(step, all), applicable(draft));
const reopened = (draft: any) => STEPS.flatMap((step) => reopenedIn(step, draft));

test("a purchase that becomes a refinance loses its gift, earnest money and seller, even half typed", () => {
    const draft = set({ ...couple, property: refinance.property }, "assets.gifts.0.amount", "25,0");
    const { assets, statements } = finishDraft(draft);
    expect(assets).toMatchObject({ gifts: [], earnestMoney: 0 });
    expect(statements.borrower.declarations).not.toHaveProperty("tiedToSeller");
    expect(findProblems(draft, TODAY)).toEqual({});
});

test("a borrower left alone gives no joint consent", () => {
    const { statements, income } = finishDraft(set(couple, "people.coBorrower", null));
    expect([statements.borrower.jointApplication, income.coBorrower]).toEqual([false, null]);
});

test("clearing what does not apply leaves a signature standing", () => {
    const draft = { ...couple, property: refinance.property };
    const signed = tieSignature(applicable(draft), "borrower");
    for (const assets of [draft.assets, answered(draft).assets])
        expect(changedSinceSigning({ ...signed, assets }, "borrower")).toEqual([]);
});

test.each<[string, any, string, unknown, string[]]>([
    [
        "a co-borrower",
        single,
        "people.coBorrower",
        couple.people.coBorrower,
        ["income.coBorrower.jobs", "income.coBorrower.otherIncome"],
    ],
    ["a purchase", refinance, "property", single.property, ["assets.earnestMoney", "assets.gifts"]],
    ["a refinance", single, "property", refinance.property, ["people.borrower.livesInProperty"]],
    [
        "a home that is found",
        set(single, "property.address", null),
        "property",
        single.property,
        ["assets.earnestMoney"],
    ],
    [
        "living apart",
        couple,
        "people.coBorrower.livesWithBorrower",
        false,
        ["statements.coBorrower.declarations.willLiveThere"],
    ],
])("%s reopens what was passed over", (_, sample, path, value, paths) => {
    const before = answered(sample);
    for (const step of STEPS) draftSchemas[step].parse(before[STEP_KEYS[step]]);
    expect(findProblems(before, TODAY)).toEqual({});
    const after = set(before, path, value);
    expect(reopened(after)).toEqual(paths);
    expect(Object.keys(findProblems(after, TODAY))).toEqual(expect.arrayContaining(paths));
});

test.each([
    [true, "investment", true],
    [false, "primary", false],
    [undefined, "primary", true],
    [undefined, "investment", false],
])(
    "living in the refinanced home, answered %s and used as %s, is %s however it is spelled",
    (said, use, lives) => {
        const respelled = set(
            refinance,
            "people.borrower.residences.0.address.street",
            "418 Alder Ct",
        );
        const draft = set(
            set(respelled, "people.borrower.livesInProperty", said),
            "property.occupancy",
            use,
        );
        expect(livesInRefinancedHome(draft)).toBe(lives);
    },
);

test("a main home that is listed beside the one refinanced is pointed out", () => {
    const home = { ...couple.assets.properties[0], occupancy: "primary", rentPerMonth: 0 };
    const draft = set(refinance, "assets.properties", [home]);
    expect(findGaps(draft, TODAY)).toContainEqual(
        expect.objectContaining({ step: 4, message: expect.stringContaining("counts twice") }),
    );
});

test("a credit event cannot end in the future, and a write-in is no refusal to answer", () => {
    const { declarations, demographics } = single.statements.borrower;
    const draft = set(single, "statements.borrower", {
        ...single.statements.borrower,
        declarations: { ...declarations, foreclosure: true, foreclosureOn: "2028-01" },
        demographics: { ...demographics, race: ["american_indian"], tribe: "declined to say" },
    });
    expect(findProblems(draft, TODAY)).toEqual({
        "statements.borrower.declarations.foreclosureOn": "That is in the future",
    });
});

test.each([
    [{ state: "TX", county: "491", countyName: "Williamson" }, ["Williamson"]],
    [{ state: "TX", county: "491" }, ["FIPS code 491"]],
    [{ state: "OH", county: "049", countyName: "Franklin" }, []],
])("beside an address in Texas, a copy prints the area %j as %j", (area, words) => {
    const [{ rows }] = describeStep(1, set(single, "property.area", area)).groups;
    const place = rows.filter(({ label }) => label === "State" || label === "County");
    expect(place.map(({ value }) => value)).toEqual(words);
});
