import type { ReactElement } from "react";
import { TYPE_SCALE } from "@/theme/typography";
import { Txt, type TxtProps } from "./Txt";

const AMOUNT_WITH_CENTS = /^([-−+]?\$[\d,]+)(\.\d\d)$/;
const SMALLEST_CENTS = 11;

interface MoneyProps extends TxtProps {
    /** Already formatted. Anything but an amount with cents is shown as it is. */
    children: string;
}

/** A headline or row amount, with small and muted cents. In a table to compare, use `Txt tabular`. */
export function Money({ variant = "strong", children, ...rest }: MoneyProps): ReactElement {
    const [, dollars, cents] = AMOUNT_WITH_CENTS.exec(children) ?? [];
    const fontSize = Math.max(Math.round(TYPE_SCALE[variant].fontSize * 0.55), SMALLEST_CENTS);
    return (
        <Txt tabular={/\d/.test(children)} variant={variant} {...rest}>
            {dollars ?? children}
            {cents ? (
                <Txt
                    tabular
                    variant={variant}
                    tone="secondary"
                    maxFontSizeMultiplier={rest.maxFontSizeMultiplier}
                    style={{ fontSize, letterSpacing: 0 }}
                >
                    {cents}
                </Txt>
            ) : null}
        </Txt>
    );
}
