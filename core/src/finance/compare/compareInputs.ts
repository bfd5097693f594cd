import { DOWN_TOO_LARGE } from "../../api/fields";
import { compareFields, refuse } from "../calculators/inputs";
import { MIN_AMOUNT, toCents } from "../money/cents";
import { amountFinanced, optionTerms } from "../programs/quote";
import { finance } from "../programs/terms";

export const compareInputs = compareFields.superRefine((inputs, context) => {
    if (context.issues.length > 0) return;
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
