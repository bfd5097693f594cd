import { usePalette } from "./ThemeScope";

type PaymentPart =
    "principalAndInterest" | "principal" | "mortgageInsurance" | "tax" | "insurance" | "hoa";

/** The colours of a house payment's parts. */
export function usePartColors(): Record<PaymentPart, string> {
    const { chart, tones } = usePalette();
    const [blue, green, ochre, rust, plum] = chart;
    return {
        principalAndInterest: blue,
        principal: plum,
        mortgageInsurance: rust,
        tax: green,
        insurance: ochre,
        hoa: tones.neutral.bar,
    };
}

interface LoanMark {
    color: string;
    dashes?: string;
}

/** The loans of a comparison, by column. Their lines differ in dashes too, not by colour alone. */
export function useLoanMarks(): LoanMark[] {
    const [blue, green, ochre, , plum] = usePalette().chart;
    return [
        { color: blue },
        { color: ochre, dashes: "9 5" },
        { color: green, dashes: "1 5" },
        { color: plum, dashes: "9 5 1 5" },
    ];
}
