import { describe, expect, test } from "vitest";
import {
    draft,
    found,
    rental,
    SAID,
    said,
    SETTING,
    stand,
    VETERAN,
} from "../../../test/qualifying";
import { standingOf } from "./standing";

describe("the borrowers", () => {
    test.each([
        ["conventional30", "2025-06", "does_not_fit", "7 years, until Jun 2032."],
        ["conventional30", "2023-06", "review", "until Jun 2030, unless a hardship"],
        ["conventional30", undefined, "review", "the date that it ended matters"],
        ["fha", "2024-02", "does_not_fit", "3 years, until Feb 2027."],
        ["fha", "2024-01", "fits", ""],
    ])("%s after a foreclosure in %s", (program, on, verdict, words) => {
        const result = stand(
            { [`${SAID}.foreclosure`]: true, [`${SAID}.foreclosureOn`]: on },
            program,
        );
        expect(result.verdict).toBe(verdict);
        expect(said(result)).toContain(words);
    });

    test.each([
        [{ chapters: ["chapter_7"] }, "review"],
        [{ chapters: ["chapter_13"] }, "fits"],
        [{ chapters: ["chapter_13"], dismissed: true }, "review"],
    ])("three years after %o, a conventional loan is %s", (bankruptcy, verdict) => {
        const changes = { [`${SAID}.bankruptcy`]: { ...bankruptcy, endedOn: "2024-01" } };
        expect(stand(changes).verdict).toBe(verdict);
    });

    test("each program has its own people", () => {
        const visa = draft({ "people.borrower.citizenship": "non_permanent_resident" });
        expect(standingOf(visa, SETTING).programs.map(({ verdict }) => verdict)).toEqual([
            "fits",
            "fits",
            "does_not_fit",
            "does_not_fit",
            "review",
            "fits",
        ]);
    });

    test.each([
        [
            "conventional30",
            ["chapter_7", "chapter_13"],
            "2022-06",
            "review",
            "5 years, until Jun 2027",
        ],
        ["conventional30", ["chapter_7"], "2022-06", "fits", ""],
        ["conventional30", ["chapter_13"], undefined, "review", "waits 2 years"],
        ["fha", ["chapter_13"], undefined, "review", "12 months of payments"],
        ["va", ["chapter_13"], "2028-03", "review", "12 months of payments"],
        ["fha", ["chapter_13"], "2026-03", "review", "by hand until Mar 2028"],
        ["va", ["chapter_13"], "2026-03", "fits", ""],
        ["va", ["chapter_7"], "2026-01", "review", "unless a hardship"],
        ["va", ["chapter_7"], "2026-02", "does_not_fit", "until Feb 2028"],
        ["usda", ["chapter_7"], "2026-02", "review", "until Feb 2029, unless a hardship"],
    ])("%s after %j ended in %s is %s", (program, chapters, endedOn, verdict, words) => {
        const result = stand(
            { ...VETERAN, [`${SAID}.bankruptcy`]: { chapters, endedOn } },
            program,
        );
        expect(result.verdict).toBe(verdict);
        expect(said(result)).toContain(words);
    });

    test("a dismissed Chapter 13 does not rule out a government loan", () => {
        const bankruptcy = { chapters: ["chapter_13"], endedOn: "2026-11", dismissed: true };
        const verdicts = ["conventional30", "fha"].map(
            (program) => stand({ [`${SAID}.bankruptcy`]: bankruptcy }, program).verdict,
        );
        expect(verdicts).toEqual(["does_not_fit", "review"]);
    });

    test("a co-borrower who will live elsewhere suits only some programs", () => {
        const parent = {
            ...VETERAN,
            "people.coBorrower": { residences: [{ housing: "rent_free" }] },
            "statements.coBorrower.declarations": { willLiveThere: false },
        };
        const verdicts = ["conventional30", "fha", "va", "usda"].map(
            (program) => found(stand(parent, program)).occupancy,
        );
        expect(verdicts).toEqual([undefined, undefined, "review", "does_not_fit"]);
        expect(found(stand({ [`${SAID}.willLiveThere`]: false })).occupancy).toBe("review");
    });

    test("USDA lets one other home be kept", () => {
        const keeping = (count: number) =>
            found(stand({ "assets.properties": Array(count).fill(rental(2000, 900)) }, "usda"))
                .financed_properties;
        expect([keeping(1), keeping(2)]).toEqual([undefined, "does_not_fit"]);
    });

    test.each(["otherMortgage", "newCredit"])("%s gets a closer look", (name) => {
        expect(found(stand({ [`${SAID}.${name}`]: true }))).toEqual({ declaration: "review" });
    });
});
