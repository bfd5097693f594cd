import type { Who } from "../loan/application/steps";
import {
    closingDisclosureReceivedOn,
    receivedOn,
    type DisclosureKind,
    type GivenDisclosure,
} from "../loan/clocks/disclosures";
import type { Day } from "../time/days";
import type { ConsentState } from "./eConsent";
import type { Ask, NoticeKind } from "./kinds";

/** A document that went to the borrowers through the app. Its id and those of copies sort by age. */
export interface SentDocument {
    id: string;
    notice: NoticeKind;
    asks: Ask | null;
    /** Null for every borrower, one who joins later too. "former" is a co-borrower who came off. */
    sentTo: Who | "former" | null;
    sentOn: Day;
    restartsWait: boolean;
    voidedAt: string | null;
}

export type Copy = GivenDisclosure & { id: string };

export interface Sendings<Sent extends SentDocument = SentDocument, Given extends Copy = Copy> {
    sent: Sent[];
    given: Given[];
}

export function isFor({ sentTo }: Pick<SentDocument, "sentTo">, who: Who): boolean {
    return sentTo === null || sentTo === who;
}

/** A later disclosure of its kind went to everyone that this one did. */
export function isReplaced(document: SentDocument, sent: SentDocument[]): boolean {
    const { id, notice, sentTo } = document;
    return (
        notice !== "other" &&
        sent.some(
            (each) =>
                each.id > id && each.notice === notice && [null, sentTo].includes(each.sentTo),
        )
    );
}

/** The latest disclosure of each kind that was sent for a borrower and does not yet count as given. */
export function copiesOwed(
    { sent, given }: Sendings,
    who: Who,
): (SentDocument & { notice: DisclosureKind })[] {
    const own = given.filter((copy) => copy.who === who);
    const has = (kind: DisclosureKind): boolean => own.some((copy) => copy.kind === kind);
    const latest = (kind: DisclosureKind): SentDocument | undefined =>
        sent.findLast(
            (document) => document.notice === kind && !document.voidedAt && isFor(document, who),
        );
    const isPastRevising =
        has("loan_estimate") && (has("closing_disclosure") || latest("closing_disclosure"));
    const kinds: DisclosureKind[] = isPastRevising
        ? ["closing_disclosure"]
        : ["loan_estimate", "closing_disclosure"];
    return kinds.flatMap((kind) => {
        const document = latest(kind);
        if (!document) return [];
        const covers = (copy: Copy): boolean =>
            copy.sendingId === document.id ||
            (copy.kind === kind && copy.id > document.id && copy.sentOn >= document.sentOn);
        return own.some(covers) ? [] : { ...document, notice: kind };
    });
}

/** A correction that restarts the wait outdates the Closing Disclosures before it, though nobody has it yet. */
export function withoutOutdated<Given extends Copy>({
    sent,
    given,
}: Sendings<SentDocument, Given>): Given[] {
    const restart = sent.findLast(({ restartsWait, voidedAt }) => restartsWait && !voidedAt);
    if (!restart || given.some(({ sendingId }) => sendingId === restart.id)) return given;
    return given.filter(
        ({ kind, id, sentOn }) =>
            kind !== "closing_disclosure" || (id > restart.id && sentOn >= restart.sentOn),
    );
}

export const SIGNING_STEPS = ["consent", "receipt", "signature", "intent"] as const;
export type SigningStep = (typeof SIGNING_STEPS)[number];

/** Where one borrower stands with one document. */
export interface Recipient {
    consent: ConsentState;
    /** It is among their `copiesOwed`. */
    needsPaper: boolean;
    /** It is no disclosure, or one that was given in the app, or mailed to one who now consents. */
    isDelivered: boolean;
    hasConfirmed: boolean;
    /** They signed or declined, or the request was cancelled. */
    isSettled: boolean;
}

/** What they do next about it. Someone who chose paper is not pressed to consent. */
export function stepFor(asks: Ask | null, recipient: Recipient): SigningStep | null {
    const { consent, needsPaper, isDelivered, hasConfirmed, isSettled } = recipient;
    const signs = asks === "signature" && !isSettled;
    if ((signs || needsPaper) && consent !== "given") return consent === "none" ? "consent" : null;
    if (signs) return "signature";
    return asks === "receipt" && isDelivered && !hasConfirmed && !isSettled ? "receipt" : null;
}

export function hasReceivedEstimate(given: GivenDisclosure[], who: Who, day: Day): boolean {
    return given.some(
        (copy) => copy.kind === "loan_estimate" && copy.who === who && receivedOn(copy) <= day,
    );
}

/** Why the waits could not be waived on this day, or null if they could. */
export function waiverObstacle(
    given: GivenDisclosure[],
    borrowers: { who: Who; name: string }[],
    day: Day,
): string | null {
    if (!borrowers.some(({ who }) => hasReceivedEstimate(given, who, day)))
        return "A waiver can be signed only after the Loan Estimate is received.";
    const lacking = borrowers.filter(({ who }) => {
        const received = closingDisclosureReceivedOn(given, who);
        return !received || received > day;
    });
    if (lacking.length === 0) return null;
    const names = lacking.map(({ name }) => name).join(" and ");
    return `A waiver can be signed only after the Closing Disclosure is received by ${names}.`;
}

/** A waiver answers the disclosures before it. A wait that restarts, or a new borrower, ends it. */
export function waiverStands(
    waiver: { id: string; on: Day },
    given: Copy[],
    borrowers: { who: Who; name: string }[],
): boolean {
    const before = given.filter(({ id }) => id < waiver.id);
    const isNew = ({ sendingId }: Copy): boolean =>
        !before.some((copy) => copy.sendingId === sendingId);
    return (
        !waiverObstacle(before, borrowers, waiver.on) &&
        !given.some((copy) => copy.restartsWait && isNew(copy))
    );
}
