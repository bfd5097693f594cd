import { amount } from "@mortgage/core/api/fields";
import {
    type CompareOption,
    compareOption,
    refuse,
} from "@mortgage/core/finance/calculators/inputs";
import { compareInputs } from "@mortgage/core/finance/compare/compareInputs";
import {
    familyOf,
    PROGRAM_SHORT_NAMES,
    VA_USE_NAMES,
    VA_USES,
} from "@mortgage/core/finance/programs/programs";
import type { Home } from "@mortgage/core/finance/programs/quote";
import type { RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { type Program, PROGRAMS } from "@mortgage/core/loan/kinds";
import { z } from "zod";
import type { TypedForm } from "@/components/form";
import { LOAN_TOO_LARGE, optionOf } from "./compareForm";

const loanFields = compareOption
    .omit({ recorded: true, printed: true })
    .extend({ price: amount, loanAmount: amount.optional() });
type LoanValues = z.input<typeof loanFields>;
export type LoanForm = TypedForm<LoanValues, CompareOption>;

export const PROGRAM_OPTIONS = PROGRAMS.map((value) => ({
    value,
    label: PROGRAM_SHORT_NAMES[value],
}));
export const VA_OPTIONS = VA_USES.map((value) => ({ value, label: VA_USE_NAMES[value] }));

/** The fields that only some loans have. What is left in one that is not shown counts for nothing. */
export function ownFields(
    program: Program,
    { purpose }: Home,
): Partial<Record<keyof LoanValues, boolean>> {
    const isRefinance = purpose === "refinance";
    return {
        downPayment: !isRefinance,
        loanAmount: isRefinance,
        mortgageInsuranceRate: familyOf(program) === "conventional",
        vaUse: program === "va",
        vaStreamline: program === "va" && isRefinance,
        armIndex: program === "arm5_6",
        armMargin: program === "arm5_6",
    };
}

export function loanSchema(home: Home, sheet: RateSheet): z.ZodType<CompareOption, LoanValues> {
    function shown(values: LoanValues): object {
        const own: Record<string, boolean> = ownFields(values.program, home);
        return Object.fromEntries(Object.entries(values).filter(([name]) => own[name] ?? true));
    }
    const isRefinance = home.purpose === "refinance";
    const fields = isRefinance ? loanFields.extend({ loanAmount: amount }) : loanFields;
    return z.preprocess(shown, fields).transform((values, context) => {
        const option = compareOption.safeParse(optionOf(values, home, 0, sheet)).data;
        if (!option) refuse(context, ["loanAmount"], LOAN_TOO_LARGE);
        const issue =
            option && compareInputs.safeParse({ ...home, options: [option] }).error?.issues[0];
        if (issue) refuse(context, issue.path.slice(2), issue.message);
        return option ?? z.NEVER;
    });
}
