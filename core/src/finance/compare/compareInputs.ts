import type { z } from "zod";
import { DOWN_TOO_LARGE } from "../../api/fields";
import {
    compareFields,
    type CompareInputs,
    MAX_OPTIONS,
    OPTION_COUNT,
    type Payoff,
    refuse,
} from "../calculators/inputs";
import { MIN_AMOUNT, toCents } from "../money/cents";
import { amountFinanced, optionTerms } from "../programs/quote";
import { finance } from "../programs/terms";
import { interestLeft } from "./refinancing";

const NEVER_PAID = "At that rate this never pays it off. Raise it, or leave the rate blank";

export function checkDebts(
    {
        currentLoan,
        payoffs = [],
    }: Pick<CompareInputs, "currentLoan"> & { payoffs?: (Payoff | undefined)[] },
    context: z.RefinementCtx,
): void {
    if (currentLoan && interestLeft(currentLoan) === Infinity)
        refuse(context, ["currentLoan", "payment"], NEVER_PAID);
    payoffs.forEach((debt, index) => {
        if (debt && interestLeft(debt) === Infinity)
            refuse(context, ["payoffs", index, "payment"], NEVER_PAID);
    });
}

export const compareInputs = compareFields.superRefine((inputs, context) => {
    if (context.issues.length > 0) return;
    if (inputs.county && !inputs.state) refuse(context, ["state"], "Give the county's state");
    const { currentLoan, payoffs = [], estimates = [] } = inputs;
    if (inputs.options.length + estimates.length > MAX_OPTIONS)
        refuse(context, ["estimates"], OPTION_COUNT);
    if (payoffs.length > 0 && !currentLoan)
        refuse(context, ["currentLoan"], "Give the mortgage that is being replaced");
    checkDebts(inputs, context);
    inputs.options.forEach((option, index) => {
        const terms = optionTerms(inputs, option);
        if (terms.price - terms.down < toCents(MIN_AMOUNT)) {
            refuse(context, ["options", index, "downPayment"], DOWN_TOO_LARGE);
        } else if (amountFinanced(finance(terms), option) <= 0) {
            const message = "Points and fees must be less than the loan";
            refuse(context, ["options", index, "lenderFees"], message);
        }
    });
});
