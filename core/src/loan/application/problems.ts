import { folded } from "../../text/folding";
import { DOWN_TOO_LARGE } from "../../api/fields";
import type { Day } from "../../time/days";
import { applicable, reopenedIn } from "./questions/applicable";
import { shortName } from "./applicants";
import { figure } from "./income";
import { isMonth } from "./months";
import { questionsWithCards, stepPayload, worded } from "./questions/asked";
import { applicationSchema } from "./schema";
import { hasLapsed } from "./signatures";
import { isSameSsn } from "./ssn";
import {
    applicantKeys,
    STEP_KEYS,
    STEPS,
    type ApplicationDraft,
    type Step,
    type Who,
} from "./steps";
import { lacksIncome, loanFigures } from "./figures";

/** What stops Submit: a message for each answer at fault, by its dotted path. */
export type Problems = Record<string, string>;

/** Rules that span answers. They read the draft, so they speak while other answers are blank. */
type Rules = (draft: ApplicationDraft, today: Day) => Generator<[path: string, message: string]>;

const ADULT_AGE = 18;
const FUTURE = "That is in the future";

function isFuture(month: unknown, today: Day): boolean {
    return isMonth(month) && month > today;
}

/** When each of a borrower's homes or jobs began. */
function* startRules(
    draft: ApplicationDraft,
    today: Day,
    who: Who,
    list: "residences" | "jobs",
): ReturnType<Rules> {
    const born = draft.people?.[who]?.birthDate?.slice(0, 7);
    const cards = list === "jobs" ? draft.income?.[who]?.jobs : draft.people?.[who]?.residences;
    for (const [index, { since }] of (cards ?? []).entries()) {
        const path = `${who}.${list}.${index}.since`;
        if (isFuture(since, today)) yield [path, FUTURE];
        if (isMonth(since) && isMonth(born) && since < born)
            yield [path, "That is before the date of birth"];
    }
}

function* propertyRules(draft: ApplicationDraft): ReturnType<Rules> {
    const { purpose, downPayment, cashOut } = draft.property ?? {};
    const { price, amount } = loanFigures(draft);
    if (purpose === "purchase" && price > 0 && figure(downPayment) >= price) {
        yield ["downPayment", DOWN_TOO_LARGE];
    }
    if (purpose === "refinance" && price > 0 && amount > price) {
        const path = figure(cashOut) > amount - price ? "cashOut" : "currentLoan.balance";
        yield [path, "The new loan cannot be more than the home is worth"];
    }
}

function* peopleRules(draft: ApplicationDraft, today: Day): ReturnType<Rules> {
    const { borrower, coBorrower } = draft.people ?? {};
    const latestBirth = `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
    for (const who of applicantKeys(draft)) {
        const { birthDate = "" } = draft.people?.[who] ?? {};
        if (birthDate > latestBirth) yield [`${who}.birthDate`, "A borrower must be 18 or older"];
        yield* startRules(draft, today, who, "residences");
    }
    if (isSameSsn(borrower?.ssn, coBorrower?.ssn) ?? coBorrower?.sameSsn) {
        yield ["coBorrower.ssn", "This is the first borrower's number"];
    }
}

function* incomeRules(draft: ApplicationDraft, today: Day): ReturnType<Rules> {
    for (const who of applicantKeys(draft)) {
        yield* startRules(draft, today, who, "jobs");
        for (const [index, job] of (draft.income?.[who]?.jobs ?? []).entries()) {
            const path = `${who}.jobs.${index}`;
            if (isFuture(job.until, today)) yield [`${path}.until`, FUTURE];
            if (isMonth(job.since) && isMonth(job.until) && job.until < job.since) {
                yield [`${path}.until`, "That is before the job began"];
            }
        }
    }
}

/** Rent is the last kind of income to be asked for, so only here can there be none. */
function* assetRules(draft: ApplicationDraft): ReturnType<Rules> {
    if (lacksIncome(draft)) {
        yield [
            "properties",
            "No income is listed. Add a property with its rent, or go back to Income.",
        ];
    }
}

/** A name without case, accents, spaces or punctuation. */
function letters(name = ""): string {
    return folded(name).replace(/\s/g, "");
}

/** A signature is for the draft as it was typed, with any answers that do not apply. */
function* statementRules(draft: ApplicationDraft, today: Day): ReturnType<Rules> {
    const { people } = applicable(draft, [2]);
    for (const who of applicantKeys(draft)) {
        const {
            declarations = {},
            demographics = {},
            signature: signed,
        } = draft.statements?.[who] ?? {};
        const { firstName, lastName } = people?.[who] ?? {};
        for (const event of ["deedInLieu", "shortSale", "foreclosure"] as const) {
            if (declarations[event] && isFuture(declarations[`${event}On`], today))
                yield [`${who}.declarations.${event}On`, FUTURE];
        }
        if (isFuture(declarations.bankruptcy?.endedOn, today))
            yield [`${who}.declarations.bankruptcy.endedOn`, FUTURE];
        for (const [question, answers] of Object.entries(demographics)) {
            if (Array.isArray(answers) && answers.length > 1 && answers.includes("declined")) {
                yield [`${who}.demographics.${question}`, "Either answer or decline"];
            }
        }
        const signature = letters(signed);
        if (hasLapsed(draft, who)) {
            yield [`${who}.signature`, "The answers changed after this was signed. Sign again."];
        }
        if (![firstName, lastName].every((name) => signature.includes(letters(name)))) {
            yield [
                `${who}.signature`,
                `Type the name as given: ${shortName({ firstName, lastName })}`,
            ];
        }
    }
}

const RULES: Partial<Record<Step, Rules>> = {
    1: propertyRules,
    2: peopleRules,
    3: incomeRules,
    4: assetRules,
    6: statementRules,
};

export function stepProblems(step: Step, typed: ApplicationDraft, today: Day): Problems {
    const draft = applicable(typed, [step]);
    const key = STEP_KEYS[step];
    const { error } = applicationSchema.shape[key].safeParse(stepPayload(step, draft));
    const problems: Problems = {};
    for (const path of reopenedIn(step, draft)) problems[path] = "Answer this now that it applies";
    for (const { path, message } of error?.issues ?? []) {
        problems[[key, ...path].join(".")] ??= message;
    }
    for (const asked of questionsWithCards(step, draft)) {
        const { question, value, hidden, path } = asked;
        const message = !hidden && worded(question.needed, asked);
        const isBlank = Array.isArray(value)
            ? value.length === 0
            : question.kind === "tick" && !value;
        if (message && (isBlank || value === undefined)) problems[path] ??= message;
    }
    for (const [path, message] of RULES[step]?.(step === 6 ? typed : draft, today) ?? []) {
        problems[`${key}.${path}`] ??= message;
    }
    return problems;
}

export function findProblems(draft: ApplicationDraft, today: Day): Problems {
    return Object.assign({}, ...STEPS.map((step) => stepProblems(step, draft, today)));
}
