import type { Problem } from "@mortgage/core/finance/programs/rules";
import { Keyboard } from "react-native";
import type { Choice, CompareForm } from "./compareForm";

export function changeChoices(form: CompareForm, change: (choices: Choice[]) => Choice[]): void {
    form.setValue("choices", change(form.getValues("choices")));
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
    changeChoices(form, (all) => all.map((each) => ({ ...each, ...rates })));
}

/** A handler for a button. */
export function suggestLoans(form: CompareForm): () => Promise<void> {
    return form.submit(({ suggested }) => {
        Keyboard.dismiss();
        changeChoices(form, () => suggested.map((program) => ({ program })));
    });
}
