import { titleOf } from "@mortgage/core/loan/application/amending/changes";
import { answersIn } from "@mortgage/core/loan/application/describe";
import type { Application } from "@mortgage/core/loan/application/schema";
import { STEPS } from "@mortgage/core/loan/application/steps";
import type { Tree } from "./tree";

/** The answers for which an application in MISMO has no element. */
const COMMENTED = [
    ...["shortTermLet", "creditRange", "landlordForAYear"],
    ...["variablePayYearBefore", "profitYearBefore", "lasting"],
    ...["deedInLieuOn", "shortSaleOn", "foreclosureOn", "endedOn", "dismissed"],
];

export function commentTrees(application: Application): Tree[] {
    const answers = STEPS.flatMap((step) => answersIn(step, application));
    return answers
        .filter(({ key }) => COMMENTED.includes(key.split(".").at(-1)!))
        .map((answer) => {
            const { card } = answer.asked;
            const beside = card
                ? answers.filter(({ asked }) => asked.card?.key === card.key)
                : [answer];
            return { LoanCommentText: `${titleOf(beside)}, ${answer.label}: ${answer.value}` };
        });
}
