import { MAX_OPTIONS } from "@mortgage/core/finance/calculators/inputs";
import type { Program } from "@mortgage/core/loan/kinds";
import type { Problem } from "@mortgage/core/finance/programs/rules";
import { Keyboard } from "react-native";
import type { Choice, CompareForm } from "./compareForm";

export function changeChoices(form: CompareForm, change: (choices: Choice[]) => Choice[]): void {
    form.setValue("choices", change(form.getValues("choices")));
}

/** Its figures are a lender's own, and follow no rate sheet. */
export function isQuoted({ recorded, printed }: Pick<Choice, "recorded" | "printed">): boolean {
    return Boolean(recorded || printed);
}

/** Beside a lender's own figures, a loan would win or lose by the fees and mortgage insurance that it leaves out. */
export function onEqualTerms(choices: Choice[]): Choice[] {
    const quoted = choices.find(isQuoted);
    return choices.map((each) => {
        if (!quoted || isQuoted(each) || each.name) return each;
        const usual = each.program === quoted.program ? quoted.mortgageInsuranceRate : undefined;
        const { lenderFees = quoted.lenderFees, mortgageInsuranceRate = usual } = each;
        return { ...each, lenderFees, mortgageInsuranceRate };
    });
}

/** The lenders' own columns, and as many of these programs as there is room for. */
export function suggestedBeside(form: CompareForm, programs: Program[]): Choice[] {
    const quoted = form.getValues("choices").filter(isQuoted);
    const room = MAX_OPTIONS - (form.getValues("estimates")?.length ?? 0);
    const all = [...quoted, ...programs.map((program) => ({ program }))].slice(0, room);
    return onEqualTerms(all);
}

/** Raises a loan's down payment to what a rule needs. Past the shared one, it then follows that too. */
export function meetRule(
    form: CompareForm,
    column: number,
    { rule, downPayment }: Problem,
    sharedDown: number,
): void {
    const shared = (downPayment ?? 0) >= sharedDown && {
        downPayment: undefined,
        loanAmount: undefined,
    };
    changeChoices(form, (all) =>
        all.map((each, index) =>
            index === column ? { ...each, ...shared, meets: [...(each.meets ?? []), rule] } : each,
        ),
    );
}

/** Makes the rates and limits follow the sheet, for a scenario that cannot tell which were typed. */
export function followSheet(form: CompareForm): void {
    form.setValue("conformingLimit", undefined);
    form.setValue("fhaLimit", undefined);
    const rates = { rate: undefined, armIndex: undefined, armMargin: undefined };
    changeChoices(form, (all) =>
        all.map((each) => (isQuoted(each) ? each : { ...each, ...rates })),
    );
}

/** A handler for a button. */
export function suggestLoans(form: CompareForm): () => Promise<void> {
    return form.submit(({ suggested }) => {
        Keyboard.dismiss();
        changeChoices(form, () => suggestedBeside(form, suggested));
    });
}
