import { isMaskedSsn, ssnDigits } from "@mortgage/core/loan/application/ssn";
import { applicantKeys, type ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { randomUUID } from "expo-crypto";
import { withAnswer } from "./form/answers";

/** What the server said of the two numbers holds only while both stay. */
function withoutVerdict(answers: ApplicationDraft): ApplicationDraft {
    return answers.people?.coBorrower?.sameSsn
        ? withAnswer(answers, "people.coBorrower.sameSsn", undefined)
        : answers;
}

/** A number that is typed gets a new mark, so that earlier signatures lapse even offline. */
export function withSsnMarks(
    answers: ApplicationDraft,
    before: ApplicationDraft,
): ApplicationDraft {
    return applicantKeys(answers)
        .filter((who) => {
            const [now, was] = [answers, before].map(({ people }) => people?.[who]?.ssn ?? "");
            return !isMaskedSsn(now) && ssnDigits(now) !== ssnDigits(was);
        })
        .reduce(
            (draft, who) =>
                withAnswer(withoutVerdict(draft), `people.${who}.ssnMark`, randomUUID()),
            answers,
        );
}
