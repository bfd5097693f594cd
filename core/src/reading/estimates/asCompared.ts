import type { Printed } from "../../finance/calculators/inputs";
import { less, toCents } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { VA_USES, type VaUse } from "../../finance/programs/programs";
import { vaFeeRate } from "../../finance/programs/terms";
import type { Program } from "../../loan/kinds";
import type { Estimate } from "./schema";

/** "other" is a kind of loan that no program here models. Null where the form does not tell. */
export function programOf({
    features,
    loanType,
    product,
    details: { years },
}: Estimate): Program | "other" | null {
    const isFiveSix =
        features?.join() === "adjustable" && /\b5 ?(y\w*\.?)? ?\/ ?6(?!\d)/i.test(product ?? "");
    if (features?.join() === "adjustable" && product === null) return null;
    if ((features?.length && !isFiveSix) || (years && years !== 15 && years !== 30)) return "other";
    if (!features || !loanType || !years) return null;
    if (loanType !== "conventional") return years === 30 && !isFiveSix ? loanType : "other";
    if (isFiveSix) return years === 30 ? "arm5_6" : "other";
    return years === 30 ? "conventional30" : "conventional15";
}

/** The use whose funding fee is the one that is charged. */
export function vaUseOf({
    terms: { loanAmount },
    details: { upfrontFee, price },
    purpose,
}: Estimate): VaUse | undefined {
    if (loanAmount === null || upfrontFee === null || price === null) return undefined;
    const base = less(loanAmount, upfrontFee);
    const loan = {
        price: toCents(price),
        down: toCents(Math.max(less(price, base), 0)),
        purpose: purpose ?? undefined,
    };
    const off = (vaUse: VaUse): number =>
        Math.abs(shareOf(base, vaFeeRate({ ...loan, vaUse })) - upfrontFee);
    return [...VA_USES].sort((one, other) => off(one) - off(other))[0];
}

/** Cash whose direction is not known is left out. */
export function printedOf({
    terms,
    details,
    isCashBack,
    product,
    hasPrepaymentPenalty,
}: Estimate): Printed {
    const { price, points, lenderCredits, mortgageInsurance, highestPayment, paidInFiveYears } =
        details;
    const cash =
        terms.cashToClose === null || isCashBack === null ? null : Math.abs(terms.cashToClose);
    const all = {
        ...{
            ...terms,
            price,
            points,
            lenderCredits,
            mortgageInsurance,
            highestPayment,
            paidInFiveYears,
        },
        ...{ cashToClose: cash && isCashBack ? -cash : cash, hasPrepaymentPenalty },
        product: product?.slice(0, 80) ?? null,
    };
    return Object.fromEntries(Object.entries(all).filter(([, value]) => value !== null));
}
