import { expect, test } from "vitest";
import { nextStepOf, type Standing } from "./nextStep";

const condition = { title: "Pay stub", rejectReason: null, dueDate: "2027-02-01" };
const disclosure = { name: "Closing Disclosure" };

function step(loan: Partial<Standing["loan"]>, rest: Partial<Standing> = {}) {
    return nextStepOf({
        loan: {
            ...{ status: "processing", estimateSentAt: "2027-01-04", requestedLetters: 0 },
            ...{ openConditions: 0, submittedConditions: 0, clearedConditions: 0, ...loan },
        },
        ...{ condition: null, disclosure: null, milestones: [], withdrawalAsked: false, ...rest },
    });
}

test.each([
    [step({}), "officer", "Decide on the loan"],
    [step({ waitingFiles: 1 }), "officer", "Review the documents"],
    [step({ waitingFiles: 1 }, { condition }), "borrower", "Pay stub"],
    [step({}, { condition, disclosure }), "borrower", "Closing Disclosure"],
    [step({}, { disclosure, withdrawalAsked: true }), "officer", "Confirm the withdrawal"],
    [
        step({ status: "withdrawn" }, { condition, withdrawalAsked: true }),
        null,
        "The loan was withdrawn",
    ],
])("case %#", (next, holder, title) => {
    expect(next).toMatchObject({ holder, title });
});

test("a document is no demand until the Loan Estimate is out", () => {
    expect(step({ estimateSentAt: null }, { condition }).detail).toMatch(
        /^Optional for now.* Helpful by Feb 1, 2027\.$/,
    );
    expect(step({ openConditions: 3 }, { condition }).detail).toBe(
        "Due Feb 1, 2027. 2 more conditions after this one.",
    );
});

test.each(["Pages are missing", "Pages are missing."])(
    "a rejection gives its reason: %s",
    (rejectReason) => {
        const rejected = { ...condition, rejectReason, dueDate: null };
        expect(step({}, { condition: rejected }).detail).toBe("Not accepted: Pages are missing.");
    },
);
