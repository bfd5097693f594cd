import { NOTICE_NAMES } from "../../documents/kinds";
import { formatDay, type Day } from "../../time/days";
import type { ClosingAlert } from "../clocks/closingAlert";
import type { DisclosureKind } from "../clocks/disclosures";
import { formatDayAt } from "../closing";
import { rule, type Wording } from "./rule";

interface Recorded {
    kind: DisclosureKind;
    by: "hand" | "mail";
    sentOn: Day;
    names: string[];
}

interface Arranged {
    day: Day;
    time: string | null;
    place: string | null;
}

export interface LoanDates {
    closingDate?: Day | null;
    financingDate?: Day | null;
}

function givenWords({ kind, by, sentOn, names }: Recorded): string {
    const how = by === "hand" ? "handed" : "mailed";
    return `${NOTICE_NAMES[kind]} was ${how} to ${names.join(" and ")} on ${formatDay(sentOn)}`;
}

function movedWords({ closingDate, financingDate }: LoanDates): string {
    const moves = { "Closing date": closingDate, "Financing deadline": financingDate };
    return Object.entries(moves)
        .filter(([, day]) => day !== undefined)
        .map(([name, day]) => `${name}: ${day ? formatDay(day) : "none"}`)
        .join(". ");
}

function moved(dates: LoanDates): Wording {
    return { title: "The loan's dates changed", body: movedWords(dates) };
}

function arranged({ day, time, place }: Arranged): Wording {
    const title = time
        ? `Closing is ${formatDayAt(day, time)}`
        : "The closing's time is to be confirmed";
    return { title, body: place ?? undefined };
}

const ALERTS: Record<ClosingAlert, string> = {
    disclose: "The Closing Disclosure is due",
    tooSoon: "The closing date is at risk",
    passed: "The closing date has passed",
};

export const CLOSING_EVENTS = {
    closingAlerted: rule<{ alert: ClosingAlert | null; closingDate: Day | null; isNews: boolean }>({
        seenBy: "manage",
        stale: ["loan"],
        notifies: {
            as: "milestone",
            when: ({ isNews }) => isNews,
            to: {
                officer: ({ alert, closingDate }, { borrowerName }) => ({
                    title: ALERTS[alert!],
                    body: `${borrowerName}'s closing, set for ${formatDay(closingDate!)}`,
                }),
            },
        },
    }),
    disclosureRecorded: rule<Recorded>({
        seenBy: "finances",
        stale: ["loan"],
        history: (data) => `Recorded that the ${givenWords(data)}`,
        notifies: {
            as: "document",
            to: { borrower: (data) => ({ title: `The ${givenWords(data)}` }) },
        },
    }),
    disclosureUnrecorded: rule<{ kind: DisclosureKind }>({
        seenBy: "finances",
        stale: ["loan"],
        history: ({ kind }) => `Took back the record that a ${NOTICE_NAMES[kind]} was given`,
        notifies: {
            as: "document",
            to: {
                borrower: ({ kind }) => ({
                    title: `The ${NOTICE_NAMES[kind]}'s record was corrected`,
                }),
            },
        },
    }),
    closingArranged: rule<Arranged>({
        stale: ["loan"],
        history: (data) =>
            data.time
                ? `Set the closing for ${formatDayAt(data.day, data.time)}, at ${data.place}`
                : "Took the closing's time off",
        notifies: {
            as: "milestone",
            to: {
                borrower: arranged,
                agent: (data, { borrowerName }) => ({
                    ...arranged(data),
                    body: [borrowerName, data.place].filter(Boolean).join(". "),
                }),
            },
        },
    }),
    closingDetailed: rule({
        seenBy: "finances",
        stale: ["loan"],
        history: () => "Changed the closing's details",
        notifies: {
            as: "milestone",
            to: { borrower: () => ({ title: "The closing's details changed" }) },
        },
    }),
    datesMoved: rule<LoanDates>({
        stale: ["loan"],
        history: movedWords,
        notifies: {
            as: "milestone",
            to: {
                borrower: moved,
                agent: (dates, { borrowerName }) => ({
                    ...moved(dates),
                    title: `${borrowerName}'s dates changed`,
                }),
            },
        },
    }),
};
