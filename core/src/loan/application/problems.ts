import { folded } from "../../text/folding";
import { DOWN_TOO_LARGE } from "../../api/fields";
import type { Day } from "../../time/days";
import { figure } from "./income";
import { isMonth } from "./months";
import { applicationSchema, type Application } from "./schema";
import { ssnDigits, isMaskedSsn } from "./ssn";
import { applicantKeys, STEP_KEYS, STEPS, type ApplicationDraft, type Step } from "./steps";
import { incomePerMonth, loanFigures } from "./summary";

/** What stops Submit: a message for each answer at fault, by its dotted path. */
export type Problems = Record<string, string>;

/** Rules that span answers. They read the draft, so they speak while other answers are blank. */
type Rules = (draft: ApplicationDraft, today: Day) => Generator<[path: string, message: string]>;

const ADULT_AGE = 18;
const FUTURE = "That is in the future";

function isFuture(month: unknown, today: Day): boolean {
    return isMonth(month) && month > today;
}

function* propertyRules(draft: ApplicationDraft): ReturnType<Rules> {
    const { purpose, program, vaUse, downPayment, cashOut } = draft.property ?? {};
    const { price, amount } = loanFigures(draft);
    if (purpose === "purchase" && price > 0 && figure(downPayment) >= price) {
        yield ["downPayment", DOWN_TOO_LARGE];
    }
    if (purpose === "refinance" && price > 0 && amount > price) {
        const path = figure(cashOut) > amount - price ? "cashOut" : "currentLoan.balance";
        yield [path, "The new loan cannot be more than the home is worth"];
    }
    if (program === "va" && !vaUse) yield ["vaUse", "Choose one"];
}

function* peopleRules(draft: ApplicationDraft, today: Day): ReturnType<Rules> {
    const { borrower, coBorrower } = draft.people ?? {};
    const latestBirth = `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
    for (const who of applicantKeys(draft)) {
        const { birthDate = "", residences = [] } = draft.people?.[who] ?? {};
        if (birthDate > latestBirth) yield [`${who}.birthDate`, "A borrower must be 18 or older"];
        if (who === "coBorrower" && coBorrower?.livesWithBorrower) continue;
        if (residences.length === 0) yield [`${who}.residences`, "Add the current address"];
        for (const [index, home] of residences.entries()) {
            const path = `${who}.residences.${index}`;
            if (isFuture(home.since, today)) yield [`${path}.since`, FUTURE];
            if (home.housing === "rent" && home.costPerMonth === undefined) {
                yield [`${path}.costPerMonth`, "Enter the rent"];
            }
        }
    }
    const ssn = coBorrower?.ssn;
    if (ssn && !isMaskedSsn(ssn) && ssnDigits(ssn) === ssnDigits(borrower?.ssn ?? "")) {
        yield ["coBorrower.ssn", "This is the first borrower's number"];
    }
}

function* incomeRules(draft: ApplicationDraft, today: Day): ReturnType<Rules> {
    for (const who of applicantKeys(draft)) {
        for (const [index, job] of (draft.income?.[who]?.jobs ?? []).entries()) {
            const path = `${who}.jobs.${index}`;
            if (isFuture(job.since, today)) yield [`${path}.since`, FUTURE];
            if (isFuture(job.until, today)) yield [`${path}.until`, FUTURE];
            if (isMonth(job.since) && isMonth(job.until) && job.until < job.since) {
                yield [`${path}.until`, "That is before the job began"];
            }
            if (job.kind === "employed" && job.payPeriod === "hour" && !job.hoursPerWeek) {
                yield [`${path}.hoursPerWeek`, "Enter the usual hours"];
            }
        }
    }
    if (incomePerMonth(draft) === 0) {
        const last = applicantKeys(draft).at(-1);
        yield [`${last}.otherIncome`, "Add a current job or some other income"];
    }
}

/** The kinds of debt that have a balance. */
export const BORROWED_DEBTS: readonly string[] = ["revolving", "installment", "student"];

function* debtRules(draft: ApplicationDraft): ReturnType<Rules> {
    for (const [index, { kind = "", balance, payment }] of (draft.debts?.debts ?? []).entries()) {
        if (BORROWED_DEBTS.includes(kind) && balance === undefined) {
            yield [`debts.${index}.balance`, "Enter what is owed"];
        }
        if (kind !== "revolving" && payment === undefined) {
            yield [`debts.${index}.payment`, "Enter the monthly payment"];
        }
    }
}

/** A name without case, accents, spaces or punctuation. */
function letters(name = ""): string {
    return folded(name).replace(/\s/g, "");
}

function* statementRules(draft: ApplicationDraft): ReturnType<Rules> {
    const signers = applicantKeys(draft);
    for (const who of signers) {
        const { declarations, demographics = {}, ...signed } = draft.statements?.[who] ?? {};
        const { firstName, lastName } = draft.people?.[who] ?? {};
        if (draft.property?.purpose === "purchase" && declarations?.tiedToSeller === undefined) {
            yield [`${who}.declarations.tiedToSeller`, "Choose yes or no"];
        }
        for (const [question, answers = []] of Object.entries<string[] | undefined>(demographics)) {
            if (answers.length > 1 && answers.includes("declined")) {
                yield [`${who}.demographics.${question}`, "Either answer or decline"];
            }
        }
        if (signers.length > 1 && !signed.jointApplication) {
            yield [`${who}.jointApplication`, "This is needed to apply together"];
        }
        const signature = letters(signed.signature);
        if (![firstName, lastName].every((name) => signature.includes(letters(name)))) {
            yield [`${who}.signature`, `Type the name as given: ${firstName} ${lastName}`];
        }
    }
}

const RULES: Partial<Record<Step, Rules>> = {
    1: propertyRules,
    2: peopleRules,
    3: incomeRules,
    5: debtRules,
    6: statementRules,
};

/**
 * A step as it is checked and sent. It has one part for each borrower, and every group of
 * questions is present, so that a blank group reports each of its own answers as missing.
 */
export function stepPayload(step: Step, draft: ApplicationDraft): Record<string, unknown> {
    const payload = { ...draft[STEP_KEYS[step]] };
    if (step !== 3 && step !== 6) return payload;
    const parts = applicantKeys(draft).map((who) =>
        step === 3
            ? [who, { ...draft.income?.[who] }]
            : [who, { declarations: {}, demographics: {}, ...draft.statements?.[who] }],
    );
    return { ...payload, coBorrower: null, ...Object.fromEntries(parts) };
}

export function stepProblems(step: Step, draft: ApplicationDraft, today: Day): Problems {
    const key = STEP_KEYS[step];
    const { error } = applicationSchema.shape[key].safeParse(stepPayload(step, draft));
    const problems: Problems = {};
    for (const { path, message } of error?.issues ?? []) {
        problems[[key, ...path].join(".")] ??= message;
    }
    for (const [path, message] of RULES[step]?.(draft, today) ?? []) {
        problems[`${key}.${path}`] ??= message;
    }
    return problems;
}

export function findProblems(draft: ApplicationDraft, today: Day): Problems {
    return Object.assign({}, ...STEPS.map((step) => stepProblems(step, draft, today)));
}

/** The clean application that a draft without problems stands for. */
export function finishDraft(draft: ApplicationDraft): Application {
    const parts = STEPS.map((step) => [STEP_KEYS[step], stepPayload(step, draft)]);
    return applicationSchema.parse(Object.fromEntries(parts));
}
