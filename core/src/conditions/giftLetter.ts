import { formatDollars } from "../finance/money/cents";
import { applicantsOf, formatAddress } from "../loan/application/applicants";
import type { Application } from "../loan/application/schema";
import type { Gift } from "../loan/application/sections/finances";
import { GIFT_KINDS, GIFT_SOURCES } from "../loan/application/choices";

export const GIFT_LINK_DAYS = 14;
/** How long after signing the link still gives the giver their copy. */
export const GIFT_COPY_DAYS = 7;

/** `outdated`: the letter's words are no longer true. `unneeded`: its condition or its loan is done. */
const GIFT_LINK_ENDS = ["signed", "cancelled", "replaced", "outdated", "unneeded"] as const;
export const GIFT_LINK_STATES = ["open", "expired", ...GIFT_LINK_ENDS] as const;
export type GiftLinkEnd = (typeof GIFT_LINK_ENDS)[number];
export type GiftLinkState = (typeof GIFT_LINK_STATES)[number];

/** All that a giver learns of the loan. */
export interface GiftLetter extends Pick<Gift, "kind" | "source" | "amount"> {
    giver: string | null;
    borrowers: string[];
    property: string | null;
}

export function giftLetterOf(application: Application, gift: Gift): GiftLetter {
    const { kind, source, amount, giver } = gift;
    return {
        ...{ kind, source, amount, giver: giver || null },
        borrowers: applicantsOf(application).map(({ name }) => name),
        property: formatAddress(application.property.address) || null,
    };
}

/** A letter that names no home stays true once one is found. */
export function isStillTrue(was: GiftLetter, now: GiftLetter): boolean {
    const filled = { ...was, property: was.property ?? now.property };
    return (Object.keys(now) as (keyof GiftLetter)[]).every(
        (fact) => String(filled[fact]) === String(now[fact]),
    );
}

/** Equity comes out of the home's price, and not out of an account. */
export function comesFromAccount({ kind }: Pick<GiftLetter, "kind">): boolean {
    return kind !== "equity_gift";
}

export function giftFacts(letter: GiftLetter): { label: string; value: string }[] {
    return [
        ...(letter.giver ? [{ label: "From", value: letter.giver }] : []),
        { label: "Relationship", value: GIFT_SOURCES[letter.source] },
        { label: "To", value: letter.borrowers.join(" and ") },
        { label: GIFT_KINDS[letter.kind], value: formatDollars(letter.amount) },
        { label: "Property", value: letter.property ?? "Not chosen yet" },
    ];
}

/** What the giver declares, on their page and in the PDF. */
export function giftParagraphs(letter: GiftLetter): string[] {
    const { kind, giver, amount, borrowers, property } = letter;
    const home = property ? `the home at ${property}` : "a home";
    return [
        `I, ${giver}, have made or will make a ${GIFT_KINDS[kind].toLowerCase()} of ${formatDollars(amount)} to ${borrowers.join(" and ")}, toward the purchase of ${home}.`,
        "No repayment is expected or implied, in money, in services or in any other form.",
        ...(comesFromAccount(letter)
            ? [
                  "The money did not come from anyone with an interest in the sale, such as the seller, the builder or a real estate agent.",
              ]
            : []),
        "I understand that the lender relies on this letter, and that knowingly making a false statement in it is a federal crime (18 U.S.C. § 1014).",
    ];
}
