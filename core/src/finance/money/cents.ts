/** A whole number of cents. The API and the forms speak dollars; arithmetic and tables use this. */
export type Cents = number;

export const MIN_AMOUNT = 1;
export const MAX_AMOUNT = 100_000_000;

export function toCents(dollars: number): Cents {
    return Math.round(dollars * 100);
}

export function toDollars(cents: Cents): number {
    return cents / 100;
}

export function isWholeCents(dollars: number): boolean {
    return toDollars(toCents(dollars)) === dollars;
}

/** A whole number as `1,210`. The first `toLocaleString` takes longer than a screen does to draw. */
export function withCommas(whole: number): string {
    return String(whole).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** `$1,798.65`, or `$300,000` when there are no cents and `showCents` is not "always". */
export function formatDollars(dollars: number, showCents: "auto" | "always" = "auto"): string {
    const cents = Math.abs(toCents(dollars));
    const whole = withCommas(Math.floor(cents / 100));
    const rest = cents % 100;
    const fraction = rest > 0 || showCents === "always" ? `.${String(rest).padStart(2, "0")}` : "";
    return `${dollars < 0 && cents > 0 ? "-" : ""}$${whole}${fraction}`;
}

export function formatCents(cents: Cents, showCents: "auto" | "always" = "auto"): string {
    return formatDollars(toDollars(cents), showCents);
}

/** A difference of dollars, free of float noise. */
export function less(dollars: number, others: number): number {
    return toDollars(toCents(dollars) - toCents(others));
}

/** A sum of dollars, free of float noise. What is not a number counts as nothing. */
export function total(amounts: readonly unknown[]): number {
    let cents: Cents = 0;
    for (const value of amounts) if (typeof value === "number") cents += toCents(value);
    return toDollars(cents);
}
