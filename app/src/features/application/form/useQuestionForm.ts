import { withArea } from "@mortgage/core/loan/application/places/area";
import type { Problems } from "@mortgage/core/loan/application/problems";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { z } from "zod";
import { type TypedForm, useTypedForm } from "@/components/form";
import { asks, outlineOf, shown } from "../questions/pages";
import type { Question } from "../questions/question";
import { same } from "../mergeAnswers";
import { answerAt, fieldName, type FieldValues, valuesFor, withFields } from "./answers";
import { type Follow, useArrivals } from "./useArrivals";

export type QuestionForm = TypedForm<FieldValues>;

/** Where the answers live: the borrower's draft, or an officer's amendment. */
export interface AnswerStore {
    read: () => ApplicationDraft;
    /** `typing` says that no question comes or goes with the change. */
    write: (answers: ApplicationDraft, typing?: boolean) => void;
    problems: (answers: ApplicationDraft) => Problems;
    follow?: Follow;
}

const UNFINISHED_CARD = "Finish or remove the card that needs details";

function problemsByField(questions: Question[], problems: Problems): [string, string][] {
    // A yes or no that shares its answer with a later field leaves the message to that field.
    const lastFirst = shown(questions).reverse();
    return Object.entries(problems).flatMap(([path, message]) => {
        const question = lastFirst.find((each) => asks(each, path));
        return question
            ? [[fieldName(question), question.path === path ? message : UNFINISHED_CARD]]
            : [];
    });
}

/** An SSN comes back masked or not at all, so only its mark tells whether it changed. */
function comparable(questions: Question[], answers: ApplicationDraft): FieldValues {
    const marks = questions
        .filter(({ kind }) => kind === "ssn")
        .map((ssn) => [fieldName(ssn), answerAt(answers, `${ssn.path}Mark`)]);
    return { ...valuesFor(questions, answers), ...Object.fromEntries(marks) };
}

/** A form for some questions, checked by core's rules. Each change goes to `store` at once. */
export function useQuestionForm(
    store: AnswerStore,
    start: ApplicationDraft,
    questionsFor: (answers: ApplicationDraft) => Question[],
): { form: QuestionForm; current: () => ApplicationDraft } {
    const [initial] = useState(() => valuesFor(questionsFor(start), start));
    const [filled] = useState(() => new Set(Object.keys(initial)));
    const answersFrom = (values: FieldValues): ApplicationDraft => {
        const before = store.read();
        const fields = Object.fromEntries([...filled].map((name) => [name, values[name]]));
        return withArea(withFields(before, fields, questionsFor), before);
    };
    const schema = z.custom<FieldValues>().superRefine((values, context) => {
        const answers = answersFrom(values);
        for (const [name, message] of problemsByField(
            questionsFor(answers),
            store.problems(answers),
        )) {
            context.addIssue({ code: "custom", path: [name], message });
        }
    });
    const form = useTypedForm(schema, initial as never);
    const current = (): ApplicationDraft => answersFrom(form.getValues());

    const isFollowing = useRef(false);
    useArrivals(store.follow, (answers, before) => {
        const [now, was] = [answers, before].map((each) => comparable(questionsFor(each), each));
        isFollowing.current = true;
        for (const [name, value] of Object.entries(valuesFor(questionsFor(answers), answers))) {
            if (
                same(now[name], was[name]) &&
                (value === undefined || form.getValues(name) !== undefined)
            )
                continue;
            form.setValue(name, value ?? (typeof was[name] === "boolean" ? undefined : null));
            form.recheck(name, "change");
        }
        isFollowing.current = false;
    });

    // A question can move here from another page, and brings its answer.
    const fillNewcomers = useEffectEvent(() => {
        const answers = store.read();
        isFollowing.current = true;
        for (const [name, value] of Object.entries(valuesFor(questionsFor(answers), answers))) {
            if (!filled.has(name) && value !== undefined) form.setValue(name, value);
            filled.add(name);
        }
        isFollowing.current = false;
    });
    useEffect(() => fillNewcomers());

    const save = useEffectEvent((name: string) => {
        if (isFollowing.current) return;
        filled.add(name);
        const changed = current();
        const [was, now] = [store.read(), changed].map((each) => outlineOf(questionsFor(each)));
        store.write(changed, form.fields.isTyped(name) && was === now);
    });
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ name, values }) => void (name && values && save(name)),
            }),
        [form],
    );
    return { form, current };
}
