import { z } from "zod";
import { type Answers, type Context, type Depends, type Question, QUESTIONS } from "./kinds";
import { type Application, applicationSchema } from "../schema";
import { applicantKeys, type ApplicationDraft, type Step, STEP_KEYS, STEPS, WHO } from "../steps";

interface Place extends Omit<Context, "here"> {
    /** Dotted, from the root of the application. `key` has each card's id in place of its index. */
    path: string;
    key: string;
    /** It does not apply, given the other answers. */
    hidden?: boolean;
    /** It did not apply when its step was answered, and has no answer since. */
    skipped?: boolean;
    page?: string;
    heading?: string;
    card?: { key: string; number: number };
}

/** A question where it stands in one draft. */
export interface Asked extends Place, Context {
    question: Question;
    check: z.ZodType;
    value: unknown;
}

export function worded<Value>(words: Depends<Value>, context: Context): Value {
    return words instanceof Function ? words(context) : words;
}

/** A check without its `optional`, `nullable` and `default`, and the question on any of them. */
function unwrap(check: z.ZodType): { inner: z.ZodType; question: Question } {
    const question = QUESTIONS.get(check)?.question as Question;
    if (!("innerType" in check.def)) return { inner: check, question: question ?? {} };
    const within = unwrap(check.def.innerType as z.ZodType);
    return question ? { ...within, question } : within;
}

export function questionOf(check: z.ZodType): Question {
    return unwrap(check).question;
}

type Field = ReturnType<typeof unwrap> & { name: string; check: z.ZodType; ofOtherKind: boolean };

/** Every keystroke walks these. */
const FIELDS = new WeakMap<z.ZodType, Field[]>();

/** A group's fields. Of a union, those of the kind chosen and then the other kinds'. */
function fieldsOf(group: z.ZodType, here: Answers): Field[] {
    const { options, discriminator: tag } = group.def as z.ZodDiscriminatedUnion<
        z.ZodObject[]
    >["def"];
    const kind = options
        ? (options.find(({ shape }) => shape[tag].value === here[tag]) ?? options[0])
        : (group as z.ZodObject);
    if (!FIELDS.has(kind)) {
        const shapes = [kind, ...(options ?? [])].map(({ shape }) => shape);
        const checks = Object.entries<z.ZodType>(Object.assign({}, ...shapes, kind.shape));
        FIELDS.set(
            kind,
            checks.map(([name, check]) => ({
                name,
                check,
                ...unwrap(check),
                ofOtherKind: !(name in kind.shape),
            })),
        );
    }
    return FIELDS.get(kind)!;
}

function questionsIn(group: z.ZodType, here: Answers, at: Place, found: Asked[] = []): Asked[] {
    const { all, who, card } = at;
    let { page, heading } = at;
    for (const { name, check, inner, question, ofOtherKind } of fieldsOf(group, here)) {
        ({ page = page, heading = heading } = question);
        const { kind, when, reopens } = question;
        const hidden = at.hidden || ofOtherKind || (when && !when({ here, all, who }));
        const [path, key, value] = [`${at.path}.${name}`, `${at.key}.${name}`, here[name]];
        const skipped =
            at.skipped || (reopens && (value === undefined ? defaultOf(check) : value) === null);
        const asked = {
            all,
            who,
            card,
            path,
            key,
            page,
            heading,
            hidden,
            skipped,
            here,
            question,
            check,
            value,
        };
        if (kind) found.push(asked);
        if (inner.def.type !== "object") continue;
        const below = { ...asked, who: WHO.find((each) => each === name) ?? who };
        questionsIn(inner, value ?? {}, { ...below, hidden: hidden || (kind && !value) }, found);
    }
    return found;
}

/** A step's questions in the order asked, with those that do not apply marked as hidden. */
export function questionsOf(step: Step, all: ApplicationDraft): Asked[] {
    const path = STEP_KEYS[step];
    return questionsIn(applicationSchema.shape[path], all[path] ?? {}, { all, path, key: path });
}

export function questionsOnCard(list: Asked, card: Answers, index: number): Asked[] {
    const { element } = unwrap(list.check).inner as z.ZodArray<z.ZodType>;
    const [path, key] = [`${list.path}.${index}`, `${list.key}.${card.id ?? index}`];
    const heading = list.question.label;
    return questionsIn(element, card, {
        ...list,
        path,
        key,
        heading,
        card: { key, number: index + 1 },
    });
}

export function questionsWithCards(step: Step, all: ApplicationDraft): Asked[] {
    return questionsOf(step, all).flatMap((asked) => {
        const cards = (asked.question.kind === "cards" && (asked.value as Answers[])) || [];
        return [asked].concat(...cards.map((card, index) => questionsOnCard(asked, card, index)));
    });
}

/**
 * A step as it is checked and sent. It has one part for each borrower, and every group of
 * questions is present, so that a blank group reports each of its own answers as missing.
 */
export function stepPayload(step: Step, draft: ApplicationDraft): Answers {
    const payload = { ...draft[STEP_KEYS[step]] };
    if (step !== 3 && step !== 6) return payload;
    const parts = applicantKeys(draft).map((who) =>
        step === 3
            ? [who, draft.income?.[who] ?? (who === "borrower" ? {} : null)]
            : [who, { declarations: {}, demographics: {}, ...draft.statements?.[who] }],
    );
    return { ...payload, coBorrower: null, ...Object.fromEntries(parts) };
}

/** What an answer counts as when it is left out. */
export function defaultOf({ def }: z.ZodType): unknown {
    return "defaultValue" in def ? def.defaultValue : undefined;
}

function tidied(check: z.ZodType, value: Answers | undefined): unknown {
    if (value === undefined) return defaultOf(check);
    const { inner } = unwrap(check);
    if (Array.isArray(value) && inner instanceof z.ZodArray)
        return value.map((item) => tidied(inner.element as z.ZodType, item));
    if (!value || (inner.def.type !== "object" && inner.def.type !== "union")) {
        const { success, data } = check.safeParse(value);
        return success ? data : value;
    }
    const fields = fieldsOf(inner, value)
        .filter(({ ofOtherKind }) => !ofOtherKind)
        .map((field) => [field.name, tidied(field.check, (value as Answers)[field.name])]);
    return Object.fromEntries(fields.filter(([, answer]) => answer !== undefined));
}

/** Each answer as its check reads it. What is missing or unreadable is left so, and not refused. */
export function tidyStep(step: Step, payload: Answers = {}): Answers {
    return tidied(applicationSchema.shape[STEP_KEYS[step]], payload) as Answers;
}

/** Every answer of a draft, tidied. An older one may lack the newer answers. */
export function tidyDraft(draft: ApplicationDraft): Application {
    const parts = STEPS.map((step) => [STEP_KEYS[step], tidyStep(step, stepPayload(step, draft))]);
    return Object.fromEntries(parts);
}
