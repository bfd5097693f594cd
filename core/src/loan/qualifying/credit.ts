import { formatMonth, isMonth } from "../application/months";
import type { Statement } from "../application/schema";
import { applicantKeys, type ApplicationDraft, type Draft, type Who } from "../application/steps";
import { type Finding, finding } from "./findings";
import { WAITS } from "./guidelines";
import { monthsSince, owned, type Reading } from "./worksheet";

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
}

function eventsOf(said: Declarations): CreditEvent[] {
    const { chapters = [], endedOn, dismissed } = said.bankruptcy ?? {};
    const repaid = chapters.every((each) => each === "chapter_12" || each === "chapter_13");
    const plan = dismissed ? "chapter13Dismissed" : "chapter13Discharged";
    const events: [unknown, CreditEvent][] = [
        [said.foreclosure, { name: "foreclosure", wait: "foreclosure", on: said.foreclosureOn }],
        [said.shortSale, { name: "short sale", wait: "shortSale", on: said.shortSaleOn }],
        [said.deedInLieu, { name: "deed in lieu", wait: "shortSale", on: said.deedInLieuOn }],
        [said.bankruptcy, { name: "bankruptcy", wait: repaid ? plan : "chapter7", on: endedOn }],
    ];
    return events.flatMap(([happened, event]) => (happened ? event : []));
}

function judgeWait({ name, wait, on }: CreditEvent, who: Who, reading: Reading): Finding[] {
    const { draft, family, today } = reading;
    const years = WAITS[wait][family];
    const rule = `${owned(draft, who, `After a ${name}`)} this program waits ${years} years`;
    if (!isMonth(on)) {
        const message = years > 0 ? `${rule}, so its date matters.` : `The ${name}'s date matters.`;
        return [finding("waiting_period", "review", message)];
    }
    const passed = monthsSince(on, today) / 12;
    if (passed >= years) return [];
    const end = formatMonth(`${Number(on.slice(0, 4)) + years}${on.slice(4)}`);
    const isExcusable = family === "conventional" && passed >= WAITS[wait].hardship;
    return [
        isExcusable
            ? finding(
                  "waiting_period",
                  "review",
                  `${rule}, until ${end}, unless a hardship is proven.`,
              )
            : finding("waiting_period", "does_not_fit", `${rule}, until ${end}.`),
    ];
}

const ASKED_ABOUT: [keyof Declarations, string][] = [
    ["judgments", "An unpaid judgment must be settled by closing"],
    ["federalDebt", "An overdue federal debt needs to be paid, or on a payment plan"],
    ["lawsuit", "A lawsuit will need explaining"],
    ["borrowedMoney", "Borrowed money that is not listed may add a debt"],
    ["coSigner", "A co-signed debt counts unless someone else has paid it for a year"],
    ["priorityLien", "A lien that outranks the mortgage usually has to be paid off"],
];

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
    return found;
}
