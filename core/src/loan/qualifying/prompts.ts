import type { Gap } from "../application/gaps";
import { type ApplicationDraft, type Step, STEP_KEYS, STEPS } from "../application/steps";
import type { Change } from "./changes";
import { type Finding, type FindingCode, pointOf } from "./findings";
import { qualify, type Setting } from "./qualify";

export type Answer = Omit<Gap, "message">;

const [PRICE, PROGRAM, RENT] = ["property.price", "property.program", "property.rentPerMonth"];
const [ACCOUNTS, DEBTS] = ["assets.accounts", "debts.debts"];

/** A fact about a borrower is never among these: a warning beside it would invite another answer. */
const REMEDIES: Partial<Record<FindingCode, string[]>> = {
    loan_to_value: [PRICE, PROGRAM],
    combined_loan_to_value: [PRICE, PROGRAM],
    loan_limit: [PROGRAM, PRICE],
    occupancy: [PROGRAM],
    cash_out: [PROGRAM, PRICE],
    usda_eligibility: [PROGRAM],
    self_sufficiency: [RENT],
    military_service: [PROGRAM],
    residency: [PROGRAM],
    credit_score: [PROGRAM],
    housing_ratio: [PRICE],
    debt_ratio: [DEBTS, PRICE],
    short_debt: [DEBTS, PRICE],
    residual_income: [DEBTS, PRICE],
    funds_short: [ACCOUNTS, PRICE],
    own_funds: [ACCOUNTS, PRICE],
};

function answerAt(path: string): Answer {
    return { path, step: STEPS.find((step) => path.startsWith(STEP_KEYS[step]))! };
}

/** Where to go about a finding: the first answer that could settle it, or else the one it is about. */
export function answerFor({ code }: Pick<Finding, "code">): Answer {
    return answerAt(REMEDIES[code]?.[0] ?? pointOf(code).path);
}

/** The answer that a change is made to. */
export function answerToChange({ step }: Change): Answer {
    return answerAt(
        [PRICE, ACCOUNTS, DEBTS].find((path) => answerAt(path).step === step) ?? STEP_KEYS[step],
    );
}

/** Whether all but the declarations are done, which change no sum for the better. */
export function hasItsFigures(done: readonly Step[]): boolean {
    return STEPS.every((step) => step === 6 || done.includes(step));
}

function hasItsAnswers(code: FindingCode, draft: ApplicationDraft, done: readonly Step[]): boolean {
    if (code === "self_sufficiency") return typeof draft.property?.rentPerMonth === "number";
    if (code === "military_service") return done.includes(2);
    // Debts come last, and none that is still to be listed can help.
    return !pointOf(code).sums || STEPS.every((step) => step > 4 || done.includes(step));
}

/** The findings whose answers are all in, once for each answer that could settle them. */
export function promptsOf(draft: ApplicationDraft, setting: Setting, done: readonly Step[]): Gap[] {
    const { program, purpose, downPayment } = draft.property ?? {};
    if (!program || (purpose === "purchase" && typeof downPayment !== "number")) return [];
    return qualify(draft, setting)
        .findings.filter(
            ({ code, verdict }) => verdict !== "fits" && hasItsAnswers(code, draft, done),
        )
        .flatMap(({ code, message }) =>
            (REMEDIES[code] ?? []).map((path) => ({ ...answerAt(path), message })),
        );
}
