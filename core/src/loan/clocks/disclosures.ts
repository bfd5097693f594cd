import { earliest, latest, type Day } from "../../time/days";
import type { Who } from "../application/steps";
import { daysAfter, isSetDay } from "./businessDays";

export const DISCLOSURE_KINDS = ["loan_estimate", "closing_disclosure"] as const;
export type DisclosureKind = (typeof DISCLOSURE_KINDS)[number];

/** In set days: 12 CFR 1026.19(e) and (f). */
export const WAITS = { mail: 3, estimate: 7, revisedEstimate: 4, closingDisclosure: 3 } as const;

/** A disclosure as one borrower was given it. Lists of these are in the order of their recording. */
export interface GivenDisclosure {
    kind: DisclosureKind;
    who: Who;
    by: "hand" | "mail" | "app";
    sentOn: Day;
    /** When they confirmed that they have it. */
    receiptOn: Day | null;
    /** A Closing Disclosure whose change makes everyone wait again. Those given with it share an id. */
    restartsWait: boolean;
    sendingId: string;
}

/** Without proof, it is taken to arrive three set days later, by mail or in the app. */
export function receivedOn({ by, sentOn, receiptOn }: GivenDisclosure): Day {
    return by === "hand" ? sentOn : earliest([receiptOn, daysAfter(sentOn, WAITS.mail, isSetDay)])!;
}

function ofKind(given: GivenDisclosure[], kind: DisclosureKind): GivenDisclosure[] {
    return given.filter((each) => each.kind === kind);
}

/** The first Loan Estimate to either borrower starts the seven days. */
export function estimateSentOn(given: GivenDisclosure[]): Day | null {
    return earliest(ofKind(given, "loan_estimate").map(({ sentOn }) => sentOn));
}

/** The day by which the estimates that followed a borrower's first have all arrived. */
export function revisedEstimateReceivedOn(given: GivenDisclosure[]): Day | null {
    const estimates = ofKind(given, "loan_estimate");
    const revised = estimates.filter(({ who, sentOn, sendingId }) =>
        estimates.some(
            (other) => other.who === who && other.sentOn < sentOn && other.sendingId !== sendingId,
        ),
    );
    const arrivals = revised.map(({ who, sentOn }) =>
        earliest(revised.filter((one) => one.who === who && one.sentOn >= sentOn).map(receivedOn)),
    );
    return latest(arrivals);
}

/** When a borrower had the Closing Disclosure that the wait runs from. */
export function closingDisclosureReceivedOn(given: GivenDisclosure[], who: Who): Day | null {
    const all = ofKind(given, "closing_disclosure");
    const restart = all.findLast(({ restartsWait }) => restartsWait);
    const from = restart ? all.findIndex(({ sendingId }) => sendingId === restart.sendingId) : 0;
    const since = earliest(
        all.filter((each) => each.sendingId === restart?.sendingId).map(({ sentOn }) => sentOn),
    );
    const current = all.slice(from).filter(({ sentOn }) => !since || sentOn >= since);
    return earliest(current.filter((each) => each.who === who).map(receivedOn));
}

/** A revised estimate cannot go out on or after the Closing Disclosure's day. */
export function isTooLateToRevise(given: GivenDisclosure[], who: Who, sentOn: Day): boolean {
    const own = given.filter((each) => each.who === who);
    return (
        ofKind(own, "loan_estimate").some((each) => each.sentOn < sentOn) &&
        ofKind(own, "closing_disclosure").some((each) => each.sentOn <= sentOn)
    );
}
