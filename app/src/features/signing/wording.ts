import type { Sending, SendingRecipient, Signing } from "@mortgage/core/api/signing";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import type { Mark } from "@/components/Badge";
import type { Option } from "@/components/Chips";

type Borrower = Signing["borrowers"][number];

const GIVEN = { app: "Sent in the app", hand: "Handed over", mail: "Mailed" } as const;

export function recipientMark(
    { asks, cancelled }: Sending,
    recipient: SendingRecipient,
    isYou: boolean,
): Mark {
    const { signedAt, declinedAt, confirmedAt, needsPaper, copies, step } = recipient;
    if (signedAt) return { label: "Signed", tone: "good" };
    if (isYou && step === "consent") return { label: "Needs your consent", tone: "warn" };
    if (needsPaper) return { label: "Needs paper", tone: "warn" };
    if (cancelled) return { label: "No longer needed", tone: "neutral" };
    if (declinedAt) return { label: "Declined", tone: "warn" };
    if (step === "consent") return { label: "No consent yet", tone: "warn" };
    if (asks === "signature") return { label: step ? "To sign" : "Not signed", tone: "warn" };
    if (confirmedAt) return { label: "Received", tone: "good" };
    if (step) return { label: "To confirm", tone: "warn" };
    const onPaper = !asks || copies.some(({ by }) => by !== "app");
    return onPaper
        ? { label: "On paper", tone: "good" }
        : { label: "Not confirmed", tone: "neutral" };
}

/** The reader's own, or else that of whoever has most left to do. */
export function sendingMark(sending: Sending, you: Signing["you"]): Mark | undefined {
    const own = sending.recipients.find(({ who }) => who === you);
    if (own) return recipientMark(sending, own, true);
    const marks = sending.recipients.map((each) => recipientMark(sending, each, false));
    return marks.find(({ tone }) => tone === "warn") ?? marks[0];
}

/** When it was given, received and signed. */
export function recipientFacts(recipient: SendingRecipient): string {
    const { copies, confirmedAt, signedAt, declinedAt, note } = recipient;
    const on = (instant: string): string => formatDay(dayOf(instant));
    const given = copies.map(({ by, sentOn, receivedOn }) => {
        const isKnown =
            by === "hand" ||
            (confirmedAt && receivedOn <= dayOf(confirmedAt)) ||
            (by === "app" && confirmedAt);
        return `${GIVEN[by]} ${formatDay(sentOn)}\n${isKnown ? "Received" : "Counts as received"} ${formatDay(receivedOn)}`;
    });
    return [
        ...given,
        confirmedAt && copies.length === 0 && !signedAt && `Confirmed ${on(confirmedAt)}`,
        signedAt && `Signed ${on(signedAt)}`,
        declinedAt && `Declined ${on(declinedAt)}${note ? `: ${note}` : ""}`,
    ]
        .filter(Boolean)
        .join("\n");
}

export function consentWords({ signedIn, consent, consentAt }: Borrower): string {
    if (!signedIn) return "Has not signed in, so gets paper";
    if (consent === "none") return "No consent yet, so disclosures go on paper";
    return `${consent === "given" ? "In the app" : "On paper"} since ${formatDay(dayOf(consentAt!))}`;
}

export function borrowerOptions({ borrowers }: Signing): Option<Borrower["who"]>[] {
    return borrowers.map(({ who, name }) => ({ value: who, label: name }));
}

export function namesOf(people: { name: string }[]): string {
    return people.map(({ name }) => name).join(" and ");
}

export function hasSent({ sendings }: Signing, kind: Sending["kind"]): boolean {
    return sendings.some((each) => each.kind === kind && !each.cancelled);
}

export const RESTART_WORDS = {
    label: "It restarts the three-day wait",
    detail: "For an APR off by over 1/8 point, a new product, or an added prepayment penalty",
};

/** `You: Signed · Sam Lee: To sign`. */
export function standingsOf(sending: Sending, you: Signing["you"]): string {
    return sending.recipients
        .map((each) => {
            const { label } = recipientMark(sending, each, each.who === you);
            return `${each.who === you ? "You" : each.name}: ${label}${each.note ? ` (${each.note})` : ""}`;
        })
        .join(" · ");
}
