import { expect, test } from "vitest";
import { EXAMPLE_RATE_SHEET } from "../../finance/programs/rateSheet";
import { sampleApplication } from "../application/samples";
import type { ApplicationDraft, Step } from "../application/steps";
import { promptsOf } from "./prompts";

const setting = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10", unfinished: true };
const raisedAt = (draft: ApplicationDraft, done: Step[] = []) =>
    promptsOf(draft, setting, done).map(({ path }) => path);

test("nothing down is raised only once the program is known, where either can be changed", () => {
    const { property } = sampleApplication("salaried", { downPayment: 0 });
    expect(raisedAt({ property: { ...property, program: undefined } })).toEqual([]);
    expect(raisedAt({ property: { ...property, downPayment: "3," } })).toEqual([]);
    expect(raisedAt({ property })).toEqual(["property.price", "property.program"]);
});

test("funds are not called short before the home being sold can be listed", () => {
    const draft = sampleApplication("salaried", { downPayment: 100_000 });
    expect(raisedAt(draft, [1, 2, 3])).toEqual([]);
    expect(raisedAt(draft, [1, 2, 3, 4])).toEqual(["assets.accounts", "property.price"]);
});

test("no warning stands beside a fact about the borrower", () => {
    const draft = sampleApplication("salaried", { program: "fha" });
    draft.people.borrower.citizenship = "non_permanent_resident";
    draft.statements.borrower.declarations.judgments = true;
    expect(raisedAt(draft, [1, 2, 3, 4, 5])).toEqual(["property.program"]);
});
