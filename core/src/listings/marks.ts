import { formatDollars } from "../finance/money/cents";
import { DAY } from "../time/days";

const MARKED_FOR = 7 * DAY;

interface History {
    price: number;
    listedAt: string | null;
    priceCut: { from: number; at: string } | null;
}

/** What is recent about a home: "New", "$10,000 lower", both or neither. */
export function recentChanges({ price, listedAt, priceCut }: History, now: number): string[] {
    const isRecent = (instant: string): boolean => now - Date.parse(instant) < MARKED_FOR;
    return [
        listedAt && isRecent(listedAt) && "New",
        priceCut && isRecent(priceCut.at) && `${formatDollars(priceCut.from - price)} lower`,
    ].filter((mark) => typeof mark === "string");
}
