import { describeHome } from "@mortgage/core/finance/compare/describeHome";
import { formatDollars, total } from "@mortgage/core/finance/money/cents";
import { isTree, withCardIds } from "@mortgage/core/loan/application/cardIds";
import { findChanges } from "@mortgage/core/loan/application/amending/changes";
import { figure } from "@mortgage/core/loan/application/income";
import {
    applicantKeys,
    type ApplicationDraft,
    STEP_KEYS,
    STEPS,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { loanFigures, placeOf } from "@mortgage/core/loan/application/figures";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { valueAt } from "@mortgage/core/text/typed";
import { randomUUID } from "expo-crypto";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { confirm } from "@/components/confirm";
import { toast } from "@/components/toast";
import { keyOf, queryClient } from "@/data/api/cache";
import type { Reply } from "@/data/api/client";
import { currentAnswers, currentDraft, keepStep } from "./draftAnswers";
import { drafts, type Prefill } from "./storage/drafts";

type Property = NonNullable<ApplicationDraft["property"]>;

/** An address says where the home is, and a county stands until another, or another state, is given. */
function areaOf({ address, area }: Property, { state, county }: Prefill): Property["area"] {
    if (!state || (address?.state && address.state.toUpperCase() !== state)) return area;
    const isNews = county || (!address?.state && area?.state !== state);
    return isNews ? ({ state, county } as Property["area"]) : area;
}

function withPrefill(answers: ApplicationDraft, prefill: Prefill): ApplicationDraft {
    const { purpose, program, price, downPayment, occupancy, type, vaUse, cashOut } = prefill;
    const area = areaOf(answers.property ?? {}, prefill);
    const terms = { purpose, program, price, occupancy, type, vaUse, area };
    const given = Object.entries(terms).filter(([, answer]) => answer !== undefined);
    const property: Property = { ...answers.property, ...Object.fromEntries(given) };
    if (purpose === "purchase") return { ...answers, property: { ...property, downPayment } };
    const amount = total([price, -downPayment]);
    // A draft that already splits this amount into balance and cash out keeps its split.
    const keepsSplit = !cashOut && loanFigures({ property }).amount === amount;
    const { balance, payment } = property.currentLoan ?? {};
    const currentLoan = {
        ...property.currentLoan,
        balance: keepsSplit ? balance : total([amount, -(cashOut ?? 0)]),
        payment: prefill.mortgagePayment ?? payment,
    };
    const split = { currentLoan, cashOut: keepsSplit ? property.cashOut : cashOut || undefined };
    return { ...answers, property: { ...property, ...split } };
}

function loanInWords(answers: ApplicationDraft): string {
    const { purpose, program, occupancy, type, cashOut } = answers.property ?? {};
    const [price, down, amount] = (["price", "downPayment", "amount"] as const).map((name) =>
        formatDollars(loanFigures(answers)[name]),
    );
    const what =
        purpose === "refinance"
            ? `refinancing ${amount} on a ${price} home`
            : `buying at ${price} with ${down} down`;
    const begun = purpose === "refinance" ? "refinancing" : "buying a home";
    const home = describeHome({ occupancy, type, state: placeOf(answers).state }).join(", ");
    const cash =
        purpose === "refinance" &&
        figure(cashOut) > 0 &&
        `${formatDollars(figure(cashOut))} cash out`;
    const words = [
        loanFigures(answers).price ? what : begun,
        cash,
        program && PROGRAM_NAMES[program],
    ]
        .filter(Boolean)
        .join(", ");
    return home ? `${words} (${home})` : words;
}

function isSigned(answers: ApplicationDraft): boolean {
    const hasSigned = (who: Who): unknown => answers.statements?.[who]?.signature;
    return applicantKeys(answers).some(hasSigned) || currentDraft().other?.signature === "signed";
}

function mayReplace(answers: ApplicationDraft, next: ApplicationDraft): Promise<boolean> {
    const signAgain = isSigned(answers) ? " You would sign again." : "";
    return confirm({
        title: "Change the loan in your draft?",
        message: `It is for ${loanInWords(answers)}. This one is for ${loanInWords(next)}.${signAgain}`,
        action: "Use this loan instead",
        cancel: "Keep my draft as it is",
        icon: ArrowRightLeft,
    });
}

/** The offered answers, without any that would stand against one already given. */
function stillOpen(answers: ApplicationDraft, offered: ApplicationDraft): ApplicationDraft {
    const { steps, yours } = currentDraft();
    // A calculator's answers about a person are written for the first borrower's part.
    const { people, income } = yours === "coBorrower" ? ({} as ApplicationDraft) : offered;
    const { state } = placeOf(answers);
    const isElsewhere = state && state !== (offered.property?.area?.state ?? state);
    const hasIncome = applicantKeys(answers).some((who) => {
        const { jobs = [], otherIncome = [] } = answers.income?.[who] ?? {};
        return jobs.length + otherIncome.length > 0;
    });
    // A step that was passed with no card has answered "none".
    return {
        property: isElsewhere ? undefined : offered.property,
        people,
        income: hasIncome || steps[3]?.passed ? undefined : income,
        debts: answers.debts?.debts?.length || steps[5]?.passed ? undefined : offered.debts,
    };
}

function withBlanksFilled(given: unknown, offered: unknown): unknown {
    if (offered === undefined) return given;
    if (Array.isArray(offered)) return [...((given as unknown[]) ?? []), ...offered];
    if (!isTree(offered)) return given ?? offered;
    const filled = Object.entries(offered)
        .map(([key, inner]) => [key, withBlanksFilled(valueAt(given, [key]), inner)])
        .filter(([, inner]) => inner !== undefined);
    return { ...(given as object), ...Object.fromEntries(filled) };
}

/** The lender has a draft that this phone could not fetch, so nothing is known to be blank. */
function isUnseen(): boolean {
    const loans = queryClient.getQueryData<Reply<"GET /loans">>(keyOf("GET /loans"));
    return currentDraft().loanId === null && loans?.items[0]?.status === "draft";
}

/** A signed draft takes none, since any change would undo its signature. */
function takeAnswers(offered: ApplicationDraft): void {
    const answers = currentAnswers();
    if (isSigned(answers)) return;
    const open = withCardIds(stillOpen(answers, offered), undefined, () => randomUUID());
    const filled = withBlanksFilled(answers, open) as ApplicationDraft;
    for (const step of STEPS.filter((each) => open[STEP_KEYS[each]])) keepStep(step, filled);
    const cards = [open.income && "income", open.debts && "debts"].filter(Boolean).join(" and ");
    if (cards)
        toast({
            title: `Filled in: the loan, and your ${cards}`,
            body: "Each card needs a few details.",
        });
}

function paidOff({ debts }: ApplicationDraft): number {
    const marked = (debts?.debts ?? []).filter(({ paidOffAtClosing }) => paidOffAtClosing);
    return total(marked.map(({ balance }) => figure(balance)));
}

/** Puts a calculator's loan into step 1. Where that would replace an answer, it asks first. */
export async function takePrefill(): Promise<void> {
    const { prefill } = currentDraft();
    if (!prefill) return;
    void drafts.update((draft) => ({ ...draft, prefill: undefined }));
    const answers = currentAnswers();
    const next = withPrefill(answers, prefill);
    const replaces =
        answers.property?.purpose &&
        findChanges(1, answers, next).some(({ before }) => before !== null);
    if (replaces && !(await mayReplace(answers, next))) return;
    keepStep(1, withPrefill(currentAnswers(), prefill));
    if (prefill.answers && !isUnseen()) takeAnswers(prefill.answers);
    if (paidOff(prefill.answers ?? {}) > paidOff(currentAnswers()))
        toast({
            title: "The loan includes debts to pay off",
            body: "Under Debts, mark each as paid off at closing.",
        });
    const place = { step: 1, page: "purpose" } as const;
    void drafts.update((draft) => ({ ...draft, place, generation: draft.generation + 1 }));
}
