import type { Letter } from "@mortgage/core/api/letters";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { Purpose } from "@mortgage/core/loan/kinds";
import type { LetterStanding } from "@mortgage/core/loan/letters";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";
import { formatMoment } from "@/utils/moments";

const STANDINGS: Record<LetterStanding, Mark> = {
    requested: { label: "Requested", tone: "warn" },
    withdrawn: { label: "Taken back", tone: "neutral" },
    declined: { label: "Declined", tone: "neutral" },
    valid: { label: "Issued", tone: "good" },
    expired: { label: "Expired", tone: "neutral" },
    void: { label: "Void", tone: "neutral" },
};

export function markOf({ standing, endedWith }: Letter): Mark {
    return endedWith === "closed" ? { label: "Done", tone: "neutral" } : STANDINGS[standing];
}

export const OFFER_LABELS: Record<Purpose, { price: string; downPayment: string }> = {
    purchase: { price: "Purchase price", downPayment: "Down payment" },
    refinance: { price: "Home value", downPayment: "Equity that stays" },
};

export const WHY_LAPSED =
    "Since the limits were set, the loan changed hands, was amended or had worse figures verified, or whoever set them left it.";

export function standingLine(letter: Letter): string {
    const { standing, expiresOn, voidedAt, endedWith, requestedByName, createdAt } = letter;
    if (standing === "valid") return `Valid through ${formatDay(expiresOn!)}`;
    if (standing === "expired") return `Was valid through ${formatDay(expiresOn!)}`;
    if (endedWith === "closed") return "No longer needed: the loan closed";
    if (endedWith) return `Void: the loan was ${endedWith}`;
    if (standing === "void") return `Void since ${formatDay(dayOf(voidedAt!))}`;
    return `Asked by ${requestedByName} · ${formatMoment(createdAt)}`;
}

/** For the officer: on whose word the letter went out. */
export function approvalLine({ approvedByName, limitsSetAt }: Letter): string {
    return limitsSetAt
        ? `Instant, under limits that ${approvedByName} set on ${formatDay(dayOf(limitsSetAt))}`
        : `Issued by ${approvedByName}`;
}

/** Tells the buttons of one letter from those of the next, for a screen reader. */
export function about(action: string, { price }: Letter): { label: string; "aria-label": string } {
    return { label: action, "aria-label": `${action} the ${formatDollars(price)} letter` };
}
