import type { TermsReply } from "@mortgage/core/api/terms";
import { optionalText } from "@mortgage/core/api/fields";
import { type Fee, feeSchema, termsFields } from "@mortgage/core/finance/terms/schema";
import { FEE_SECTIONS } from "@mortgage/core/finance/terms/sections";
import { USUAL_FEES, usualFeeId } from "@mortgage/core/finance/terms/starting";
import { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";

/** A line with no amount is left out. */
const row = z.preprocess((typed: Fee) => (typed.amount ? typed : undefined), feeSchema.optional());

export const termsForm = termsFields
    .extend({ fees: z.array(row), lockChangeReason: optionalText(300).optional() })
    .transform(({ fees, payoffs, lockChangeReason, ...rest }) => ({
        terms: {
            ...rest,
            fees: fees.filter((fee) => fee !== undefined),
            payoffs: payoffs.filter(({ amount }) => amount !== undefined),
        },
        lockChangeReason,
    }));

type Values = z.input<typeof termsForm>;
export type TermsForm = TypedForm<Values, z.output<typeof termsForm>>;

/** The usual lines in their order, blank unless they are recorded, and then the others. */
function rowsOf(fees: Fee[]): Unfinished<Fee>[] {
    const usual = FEE_SECTIONS.flatMap((section) =>
        USUAL_FEES[section].map((name) => {
            const id = usualFeeId(section, name);
            const recorded = fees.find((fee) => fee.section === section && fee.name === name);
            const isTaken = fees.some((fee) => fee.id === id);
            return recorded ?? { id: isTaken ? `${id}-2` : id, section, name, amount: null };
        }),
    );
    return [...usual, ...fees.filter((fee) => !usual.includes(fee))];
}

export function valuesOf(
    { recorded, starting, basis }: TermsReply,
    terms = recorded?.terms ?? starting!,
): Unfinished<Values> {
    return {
        ...terms,
        fees: rowsOf(terms.fees),
        payoffs: basis.payoffs.map(({ id }) => ({
            id,
            amount: terms.payoffs.find((payoff) => payoff.id === id)?.amount ?? null,
        })),
        lockChangeReason: "",
    };
}
