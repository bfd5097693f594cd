import { formatDollars } from "./cents";

export function formatToTheCent(dollars: number): string {
    return formatDollars(dollars, "always");
}

export function formatWholeDollars(dollars: number): string {
    return formatDollars(Math.round(dollars));
}

/** `$45k` or `$1.2M`, for a chart's axis and other tight places. */
export function formatCompactDollars(dollars: number): string {
    const size = Math.abs(dollars);
    if (size < 1000) return formatWholeDollars(dollars);
    const [unit, letter] =
        size < 999_500 ? [1e3, "k"] : size < 999_500_000 ? [1e6, "M"] : [1e9, "B"];
    return `${dollars < 0 ? "-" : ""}$${Number((size / unit).toPrecision(3))}${letter}`;
}

export function countOf(count: number, unit: string): string {
    return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

/** `7 years 4 months`, or `7 yr 4 mo` in the short style. */
export function formatMonths(months: number, style: "long" | "short" = "long"): string {
    const parts = [
        [Math.floor(months / 12), "year", "yr"],
        [months % 12, "month", "mo"],
    ] as const;
    return parts
        .filter(([count, unit]) => count > 0 || (months === 0 && unit === "month"))
        .map(([count, unit, short]) =>
            style === "long" ? countOf(count, unit) : `${count} ${short}`,
        )
        .join(" ");
}
