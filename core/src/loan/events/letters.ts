import {
    describeLimits,
    describeOffer,
    MAY_START_CLOCK,
    type LetterLimits,
    type Offer,
} from "../letters";
import type { EventRule, Present, Wording } from "./rule";

/** It names a property, on a loan that had none. */
type Naming = { namesHome?: boolean };

function aboutLetter<Data>(
    history: (data: Data) => string,
    title: string,
    body: (data: Data) => string,
): EventRule<Data> {
    const named = (data: Data, { borrowerName }: Present): Wording => ({
        title,
        body: `${borrowerName}: ${body(data)}`,
    });
    const officer = (data: Data, present: Present): Wording => {
        const told = named(data, present);
        return (data as Naming).namesHome
            ? { title, body: `${told.body} ${MAY_START_CLOCK}` }
            : told;
    };
    const borrower = (data: Data): Wording => ({ title, body: body(data) });
    return {
        seenBy: "follow",
        stale: ["loan"],
        history,
        notifies: { as: "letter", to: { borrower, agent: named, officer } },
    };
}

type Explained = Offer & { message: string };

const explained = (data: Explained): string => `${describeOffer(data)}. ${data.message}`;

export const LETTER_EVENTS = {
    letterRequested: aboutLetter<Explained & Naming>(
        (offer) => `Asked for a letter for ${describeOffer(offer)}`,
        "Letter requested",
        explained,
    ),
    letterIssued: aboutLetter<Offer & Naming & { withinLimitsOf: string | null }>(
        ({ withinLimitsOf: name, ...offer }) =>
            `Issued a letter for ${describeOffer(offer)}${name ? `, within the limits that ${name} set` : ""}`,
        "Pre-approval letter ready",
        (offer) => `${describeOffer(offer)}.`,
    ),
    letterDeclined: aboutLetter<Explained>(
        (offer) => `Declined a letter for ${describeOffer(offer)}`,
        "Letter request declined",
        explained,
    ),
    letterWithdrawn: aboutLetter<Offer>(
        (offer) => `Took back the request for ${describeOffer(offer)}`,
        "Letter request taken back",
        (offer) => `${describeOffer(offer)}.`,
    ),
    letterRevoked: aboutLetter<Offer>(
        (offer) => `Revoked the letter for ${describeOffer(offer)}`,
        "Letter revoked",
        (offer) => `The letter for ${describeOffer(offer)} is now void.`,
    ),
    limitsSet: aboutLetter<LetterLimits & Pick<Offer, "purpose">>(
        (limits) => `Set the letter limits. ${describeLimits(limits)}`,
        "Letter limits set",
        describeLimits,
    ),
    /** It never says why, since an amendment of the finances is not the agent's to know. */
    limitsLapsed: aboutLetter<object>(
        () => "The letter limits lapsed",
        "Instant letters are paused",
        () => "New letters go to the loan officer until they confirm the limits.",
    ),
};
