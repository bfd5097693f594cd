import { LOAN_LIMITS } from "../../finance/programs/loanLimits";
import { familyOf } from "../../finance/programs/programs";
import { valueAt, withValueAt } from "../../text/typed";
import { figure } from "../application/income";
import type { Debt, OwnedProperty } from "../application/schema";
import { earnsRent } from "../application/sections/property";
import { type ApplicationDraft, STEP_KEYS, STEP_NAMES, WHO } from "../application/steps";
import type { Deal } from "./deal";
import { type Finding, finding, type FindingCode } from "./findings";
import { RENT_SHARE } from "./guidelines";

interface Case {
    draft: ApplicationDraft;
    deal: Deal;
}

interface OpenQuestion {
    /** Ends "That may change with ...". */
    name: string;
    bearsOn: FindingCode[];
    /** The case with the kindest answer given, or the same case where the question is not open. */
    answer: (open: Case, payment: number) => Case;
}

const LANDLORD = ["assets", "landlordForAYear"];
const RATIOS: FindingCode[] = ["no_income", "housing_ratio", "debt_ratio", "residual_income"];

/** Gives an answer where there is none. A kindest answer of `false` means that the question does not apply. */
function given(open: Case, path: string[], kindest: unknown): Case {
    if (kindest === false || valueAt(open.draft, path) !== undefined) return open;
    return { ...open, draft: withValueAt(open.draft, path, kindest) };
}

function givenInEach<Card>(
    open: Case,
    path: string[],
    key: string,
    kindest: (card: Card) => unknown,
): Case {
    const cards = (valueAt(open.draft, path) ?? []) as Card[];
    return cards.reduce(
        (all, card, at) => given(all, [...path, String(at), key], kindest(card)),
        open,
    );
}

function ticked(key: string, ...kinds: string[]): OpenQuestion["answer"] {
    const applies = ({ kind = "" }: { kind?: string }): boolean => kinds.includes(kind);
    return (open) =>
        WHO.reduce(
            (all, who) => givenInEach(all, ["income", who, "otherIncome"], key, applies),
            open,
        );
}

const OPEN_QUESTIONS: OpenQuestion[] = [
    {
        name: "the state that the home is in",
        bearsOn: ["loan_limit", "loan_to_value", "combined_loan_to_value"],
        answer: ({ draft, deal }) => ({
            draft,
            deal:
                deal.state || deal.program === "va"
                    ? deal
                    : { ...deal, state: LOAN_LIMITS.remote.states[0] },
        }),
    },
    {
        name: "an exemption from VA's funding fee",
        bearsOn: ["loan_to_value", ...RATIOS],
        answer: ({ draft, deal }) => ({
            draft,
            deal: deal.program === "va" && !deal.vaUse ? { ...deal, vaUse: "exempt" } : deal,
        }),
    },
    {
        name: "the home's square feet",
        bearsOn: ["residual_income"],
        answer: (open) =>
            given(open, ["property", "squareFeet"], open.deal.program === "va" && 100),
    },
    {
        name: "a year as a landlord",
        bearsOn: RATIOS,
        answer: (open) => given(open, LANDLORD, figure(open.draft.property?.rentPerMonth) > 0),
    },
    {
        name: "the rent that this home will bring",
        bearsOn: ["self_sufficiency", ...RATIOS],
        answer: (open, payment) => {
            const enough = Math.ceil((payment * 100) / RENT_SHARE.shortTerm);
            const rented = given(
                open,
                ["property", "rentPerMonth"],
                earnsRent(open.deal) && enough,
            );
            return given(rented, LANDLORD, rented !== open);
        },
    },
    {
        name: "the student loan's repayment plan",
        bearsOn: RATIOS,
        answer: (open) => {
            const family = familyOf(open.deal.program);
            const plan =
                family === "va" ? "deferred" : family === "conventional" && "income_driven";
            return givenInEach(
                open,
                ["debts", "debts"],
                "studentPlan",
                (debt: Debt) =>
                    debt.kind === "student" &&
                    (figure(debt.payment) > 0 ? family === "va" && "income_driven" : plan),
            );
        },
    },
    {
        name: "whether the unemployment pay is seasonal",
        bearsOn: RATIOS,
        answer: ticked("seasonal", "unemployment"),
    },
    {
        name: "whether the benefits are taxed",
        bearsOn: RATIOS,
        answer: ticked("untaxed", "social_security", "disability"),
    },
    {
        name: "how much of the retirement savings can be drawn",
        bearsOn: ["funds_short", "own_funds"],
        answer: (open) =>
            (open.draft.assets?.accounts ?? []).reduce((all, { kind }, at) => {
                if (kind !== "retirement") return all;
                const path = ["assets", "accounts", String(at), "kind"];
                return { ...all, draft: withValueAt(all.draft, path, "savings") };
            }, open),
    },
    {
        name: "what the sale will bring",
        bearsOn: ["funds_short", "own_funds"],
        answer: (open) =>
            givenInEach(open, ["assets", "properties"], "saleProceeds", (home: OwnedProperty) => {
                const equity = figure(home.value) - figure(home.mortgage?.balance);
                return home.plan === "pending_sale" && equity > 0 && equity;
            }),
    },
];

/** The case with every open question answered in the borrower's favour, and which of them bear on a finding. */
export function openQuestions(
    stated: Case,
    payment: number,
): { kindest: Case; asksFor: (code: FindingCode) => string } {
    let kindest = stated;
    const open = OPEN_QUESTIONS.filter(({ answer }) => {
        const before = kindest;
        kindest = answer(before, payment);
        return kindest.draft !== before.draft || kindest.deal !== before.deal;
    });
    const asksFor = (code: FindingCode): string =>
        open
            .flatMap(({ name, bearsOn }) => (bearsOn.includes(code) ? name : []))
            .join(", or with ") || "an answer that is still missing";
    return { kindest, asksFor };
}

/** Nothing fits before there is a loan, and the income, funds and debts to weigh it against. */
export function judgeUnanswered(draft: ApplicationDraft, hasLoan: boolean): Finding[] {
    if (!hasLoan) return [finding("unanswered", "review", "There is no loan amount to weigh yet.")];
    const missing = ([2, 3, 4, 5] as const).filter((step) => !draft[STEP_KEYS[step]]);
    const names = missing.map((step) => STEP_NAMES[step].toLowerCase()).join(", ");
    return names ? [finding("unanswered", "review", `Still to be answered: ${names}.`)] : [];
}
