import { formatMonth, isMonth } from "../application/months";
import type { Statement } from "../application/schema";
import { applicantKeys, type ApplicationDraft, type Draft, type Who } from "../application/steps";
import type { Deal } from "./deal";
import { type Finding, finding } from "./findings";
import { BANKRUPTCY, GOVERNMENT_EXCEPTIONS, WAITS } from "./guidelines";
import { monthsSince, owned, ownHomeOf, type Reading, willLiveThere } from "./worksheet";

type Declarations = NonNullable<Draft<Statement>["declarations"]>;

/** Each borrower's scores from the credit bureaus. */
export type Scores = Partial<Record<Who, number[]>>;

/** The middle of three, or the lower of two. */
export function middleScore(scores: readonly number[]): number {
    return [...scores].sort((a, b) => a - b)[(scores.length - 1) >> 1];
}

/** The lowest borrower's. A range that was chosen stands for its low end until the real scores are in. */
export function loanScore(draft: ApplicationDraft, real: Scores = {}): number | undefined {
    const scores = applicantKeys(draft).flatMap((who) => {
        if (real[who]?.length) return middleScore(real[who]);
        return Number(draft.people?.[who]?.creditRange?.match(/\d+/)) || [];
    });
    return scores.length > 0 ? Math.min(...scores) : undefined;
}

interface CreditEvent {
    name: string;
    wait: keyof typeof WAITS;
    on: string | undefined;
    /** Several chapters were ticked: separate filings, or one that was converted. */
    several?: boolean;
}

function eventsOf(said: Declarations): CreditEvent[] {
    const { chapters = [], endedOn, dismissed } = said.bankruptcy ?? {};
    const repaid =
        chapters.length > 0 &&
        chapters.every((each) => each === "chapter_12" || each === "chapter_13");
    const plan = dismissed ? "chapter13Dismissed" : "chapter13Discharged";
    const events: [unknown, CreditEvent][] = [
        [said.foreclosure, { name: "foreclosure", wait: "foreclosure", on: said.foreclosureOn }],
        [said.shortSale, { name: "short sale", wait: "shortSale", on: said.shortSaleOn }],
        [said.deedInLieu, { name: "deed in lieu", wait: "shortSale", on: said.deedInLieuOn }],
        [
            said.bankruptcy,
            {
                name: "bankruptcy",
                wait: repaid ? plan : "chapter7",
                on: endedOn,
                several: chapters.length > 1,
            },
        ],
    ];
    return events.flatMap(([happened, event]) => (happened ? event : []));
}

function judgeWait(
    { name, wait, on, several }: CreditEvent,
    who: Who,
    reading: Reading,
): Finding[] {
    const { draft, family, today } = reading;
    const first = draft.people?.coBorrower && draft.people[who]?.firstName;
    const after = `After ${first ? `${first}'s` : "a"} ${name}`;
    const years = WAITS[wait][family];
    const rule = `${after} this program waits ${years} years`;
    const review = (message: string): Finding[] => [finding("waiting_period", "review", message)];
    const passed = monthsSince(on, today) / 12;
    if (years === 0 && (!isMonth(on) || passed < 0))
        return review(
            `${owned(draft, who, "A repayment plan that is still under way")} needs 12 months of payments behind it, and the court's consent.`,
        );
    if (!isMonth(on)) return review(`${rule}, so the date that it ended matters.`);

    const until = (wanted: number): string =>
        `until ${formatMonth(`${Number(on.slice(0, 4)) + wanted}${on.slice(4)}`)}`;
    if (passed < years) {
        const least =
            family === "conventional" ? WAITS[wait].hardship : GOVERNMENT_EXCEPTIONS[wait][family];
        return passed >= least
            ? review(`${rule}, ${until(years)}, unless a hardship is proven.`)
            : [finding("waiting_period", "does_not_fit", `${rule}, ${until(years)}.`)];
    }
    const { severalFilings, fhaByHand } = BANKRUPTCY;
    if (several && family === "conventional" && passed < severalFilings)
        return review(
            `${owned(draft, who, "If there was more than one bankruptcy")}, this program waits ${severalFilings} years, ${until(severalFilings)}.`,
        );
    return family === "fha" && passed < fhaByHand
        ? review(`${after}, an FHA loan is underwritten by hand ${until(fhaByHand)}.`)
        : [];
}

const ASKED_ABOUT: [keyof Declarations, string][] = [
    ["judgments", "An unpaid judgment must be settled by closing"],
    ["federalDebt", "An overdue federal debt needs to be paid, or on a payment plan"],
    ["lawsuit", "A lawsuit will need explaining"],
    ["borrowedMoney", "Borrowed money that is not listed may add a debt"],
    ["otherMortgage", "Another mortgage that is applied for may add a debt"],
    ["newCredit", "New credit before closing may add a debt"],
    ["coSigner", "A co-signed debt counts unless someone else has paid it for a year"],
    ["priorityLien", "A lien that outranks the mortgage usually has to be paid off"],
];

function judgeOccupants({ draft, family }: Reading): Finding[] {
    const everyone = applicantKeys(draft);
    const away = everyone.filter((who) => !willLiveThere(draft, who)).length;
    if (away === 0 || (draft.property?.occupancy ?? "primary") !== "primary") return [];
    if (family === "usda")
        return [
            finding("occupancy", "does_not_fit", "USDA needs every borrower to live in the home."),
        ];
    const isEmpty = away === everyone.length;
    const message = isEmpty
        ? "The home is listed as a main home, but no borrower will live in it."
        : "VA limits who can share a loan without living in the home.";
    return isEmpty || family === "va" ? [finding("occupancy", "review", message)] : [];
}

/** The loan's age is not asked, but a recent move into the home points to a recent loan. */
export function judgeSeasoning({ draft, family, today }: Reading, deal: Deal): Finding[] {
    const home = willLiveThere(draft, "borrower") ? ownHomeOf(draft, "borrower") : undefined;
    const isRecent = home?.housing === "own" && monthsSince(home.since, today) < 12;
    if (!deal.takesCashOut || family !== "conventional" || !isRecent) return [];
    const message =
        "To take cash out, the present mortgage must be 12 months old, and the move to this home is more recent.";
    return [finding("cash_out", "review", message)];
}

/** What the borrowers themselves must be, whatever the loan's size. */
export function judgePeople(reading: Reading): Finding[] {
    const { draft, family } = reading;
    const everyone = applicantKeys(draft);
    const found = everyone.flatMap((who) => {
        const said = draft.statements?.[who]?.declarations ?? {};
        return [
            ...eventsOf(said).flatMap((event) => judgeWait(event, who, reading)),
            ...ASKED_ABOUT.filter(([name]) => said[name]).map(([, point]) =>
                finding("declaration", "review", `${owned(draft, who, point)}.`),
            ),
        ];
    });
    const people = everyone.map((who) => draft.people?.[who]);
    if (family === "va" && people.every((person) => person?.military === "none")) {
        const message = "A VA loan needs military service, or a surviving spouse.";
        found.push(finding("military_service", "does_not_fit", message));
    }
    if (family === "fha" && people.some((each) => each?.citizenship === "non_permanent_resident")) {
        const message = "FHA is open only to citizens and permanent residents.";
        found.push(finding("residency", "does_not_fit", message));
    }
    return [...found, ...judgeOccupants(reading)];
}
