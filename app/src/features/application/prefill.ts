import { formatDollars } from "@mortgage/core/finance/money/cents";
import { findChanges } from "@mortgage/core/loan/application/changes";
import { total } from "@mortgage/core/loan/application/income";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { loanFigures } from "@mortgage/core/loan/application/figures";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { confirm } from "@/components/confirm";
import { currentAnswers, currentDraft, keepStep } from "./draftAnswers";
import { drafts, type Prefill } from "./storage/drafts";

function withPrefill(
    answers: ApplicationDraft,
    { downPayment, ...terms }: Prefill,
): ApplicationDraft {
    const property = { ...answers.property, ...terms };
    if (terms.purpose === "purchase") return { ...answers, property: { ...property, downPayment } };
    const balance = total([terms.price, -downPayment]);
    // A draft that already splits this amount into balance and cash out keeps its split.
    if (loanFigures({ property }).amount === balance) return { ...answers, property };
    const currentLoan = { ...property.currentLoan, balance };
    return { ...answers, property: { ...property, currentLoan, cashOut: undefined } };
}

function loanInWords(answers: ApplicationDraft): string {
    const { purpose, program } = answers.property ?? {};
    const [price, down, amount] = (["price", "downPayment", "amount"] as const).map((name) =>
        formatDollars(loanFigures(answers)[name]),
    );
    const what =
        purpose === "refinance"
            ? `refinancing ${amount} on a ${price} home`
            : `buying at ${price} with ${down} down`;
    const begun = purpose === "refinance" ? "refinancing" : "buying a home";
    return [loanFigures(answers).price ? what : begun, program && PROGRAM_NAMES[program]]
        .filter(Boolean)
        .join(", ");
}

function mayReplace(answers: ApplicationDraft, next: ApplicationDraft): Promise<boolean> {
    const signAgain = answers.statements?.borrower?.signature ? " You would sign again." : "";
    return confirm({
        title: "Change the loan in your draft?",
        message: `It is for ${loanInWords(answers)}. This one is for ${loanInWords(next)}.${signAgain}`,
        action: "Use this loan instead",
        cancel: "Keep my draft as it is",
        icon: ArrowRightLeft,
    });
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
    const place = { step: 1, page: "purpose" } as const;
    void drafts.update((draft) => ({ ...draft, place, generation: draft.generation + 1 }));
}
