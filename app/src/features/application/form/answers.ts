import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { valueAt, withValueAt } from "@mortgage/core/text/typed";
import { outlineOf } from "../questions/pages";
import type { Page, Question, YesNoQuestion } from "../questions/question";

/** A form's fields by `fieldName`. It also remembers questions that no longer apply. */
export type FieldValues = Record<string, unknown>;

export function answerAt(answers: unknown, path: string): unknown {
    return valueAt(answers, path.split("."));
}

/** It makes the groups above the answer, even for a blank one, so that the blank is reported. */
export function withAnswer(
    answers: ApplicationDraft,
    path: string,
    value: unknown,
): ApplicationDraft {
    return withValueAt(answers, path.split("."), value);
}

export function withKnown(answers: ApplicationDraft, { known = {} }: Page): ApplicationDraft {
    return Object.entries(known)
        .filter(([path]) => answerAt(answers, path) === undefined)
        .reduce((filled, [path, value]) => withAnswer(filled, path, value), answers);
}

/**
 * Flat, since a yes or no and the answers under it would otherwise share one value. It leaves out
 * a card's index, which another device can change under an open sheet.
 */
export function fieldName({ path, kind }: Pick<Question, "path" | "kind">): string {
    return path.replace(/\.\d+\./, ".").replaceAll(".", "_") + (kind === "yesNo" ? "_asked" : "");
}

function saysYes({ yes, no }: YesNoQuestion, answer: unknown): boolean | undefined {
    if (answer === undefined || (answer === null && yes !== null && no !== null)) return undefined;
    return yes === null ? answer === null : Boolean(answer);
}

export function valuesFor(questions: Question[], answers: ApplicationDraft): FieldValues {
    return Object.fromEntries(
        questions
            .filter(({ kind }) => kind !== "cards")
            .map((question) => {
                const answer = answerAt(answers, question.path);
                return [
                    fieldName(question),
                    question.kind === "yesNo" ? saysYes(question, answer) : answer,
                ];
            }),
    );
}

function answerFrom(question: Question, value: unknown, current: unknown): unknown {
    if (question.hidden) return undefined;
    if (question.kind === "cards") return current ?? undefined;
    if (question.kind === "yesNo") {
        if (value === undefined || value === saysYes(question, current)) return current;
        return value ? question.yes : question.no;
    }
    const isBlank = value === null || value === undefined || String(value).trim() === "";
    return isBlank ? ("blank" in question ? question.blank : undefined) : value;
}

/** Whether a yes or no has just ruled out a question that is still listed as shown. */
function closes(gate: Question, question: Question, answers: ApplicationDraft): boolean {
    const isAbove = gate !== question && `${question.path}.`.startsWith(`${gate.path}.`);
    return gate.kind === "yesNo" && isAbove && (answerAt(answers, gate.path) ?? null) === null;
}

/**
 * Writes the fields into the answers. An answer can bring up more questions, so it goes round. One
 * that has no field yet keeps its answer.
 */
export function withFields(
    answers: ApplicationDraft,
    values: FieldValues,
    questionsFor: (answers: ApplicationDraft) => Question[],
): ApplicationDraft {
    const questions = questionsFor(answers);
    const fields = { ...valuesFor(questions, answers), ...values };
    const changed = questions.reduce((draft, question) => {
        const current = answerAt(draft, question.path);
        const answer = answerFrom(question, fields[fieldName(question)], current);
        const isClosed = questions.some((other) => closes(other, question, draft));
        const isAbsent = question.hidden && current === undefined;
        return isClosed || isAbsent ? draft : withAnswer(draft, question.path, answer);
    }, answers);
    return outlineOf(questionsFor(changed)) === outlineOf(questions)
        ? changed
        : withFields(changed, values, questionsFor);
}
