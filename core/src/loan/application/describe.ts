import { formatDollars } from "../../finance/money/cents";
import { formatPhone } from "../../text/phone";
import { capitalized } from "../../text/sentences";
import { formatSsn } from "../../text/ssn";
import { formatDay } from "../../time/days";
import { formatAddress, fullName } from "./applicants";
import { jobIncome } from "./income";
import { formatMonth } from "./months";
import {
    type Asked,
    defaultOf,
    questionsWithCards,
    stepPayload,
    tidyStep,
    worded,
} from "./questions/asked";
import { maskSsn } from "./ssn";
import { type ApplicationDraft, type Step, STEP_KEYS, STEP_NAMES, STEPS } from "./steps";

export interface Row {
    label: string;
    value: string;
    /** The SSN behind a masked value. */
    whole?: string;
    note?: string;
}

export interface Section {
    step: Step;
    title: string;
    groups: { title: string; rows: Row[] }[];
}

/** An answer in words. An SSN is whole here. */
export interface Answer extends Row {
    asked: Asked;
    key: string;
    /** Its heading, with whose it is. */
    heading: string;
}

function inWords(asked: Asked): string {
    const { question, value, skipped } = asked;
    const { kind, options, implied, printed, labels = ["Yes", "No"] } = question;
    const text = String(value ?? "");
    if (value === undefined || skipped || kind === "cards" || worded(implied, asked)) return "";
    if (printed) return printed(asked);
    if (options)
        return [value as string]
            .flat()
            .map((key) => options[key])
            .join(", ");
    if (kind === "yesNo" || kind === "gate" || kind === "tick") return labels[value ? 0 : 1];
    if (kind === "moneyOrLoss" && typeof value === "number" && value < 0)
        return `A loss of ${formatDollars(-value)}`;
    if (typeof value === "number")
        return (
            { count: text, decimal: text, percent: `${text}%` }[kind as string] ??
            formatDollars(value)
        );
    if (kind === "date") return /^\d{4}-/.test(text) && Date.parse(text) ? formatDay(text) : text;
    const format = { month: formatMonth, phone: formatPhone, ssn: formatSsn }[kind as string];
    return format && text ? format(text) : text;
}

/** Two of one first name go by their parts. */
function headingOf({ all: { people = {} }, who, heading = "" }: Asked): string {
    if (!who) return capitalized(heading);
    const differ = people.borrower?.firstName !== people.coBorrower?.firstName;
    const part = who === "borrower" ? "Borrower" : "Co-borrower";
    return `${(differ && people[who]?.firstName) || part}'s ${heading}`;
}

/** Each answer that a step holds. */
export function answersIn(step: Step, draft: ApplicationDraft): Answer[] {
    const tidy = { ...draft, [STEP_KEYS[step]]: tidyStep(step, stepPayload(step, draft)) };
    return questionsWithCards(step, tidy).flatMap((asked) => {
        const { label, unless } = asked.question;
        const answer = {
            asked,
            key: asked.key,
            heading: headingOf(asked),
            label,
            value: inWords(asked),
        };
        const first =
            unless && !asked.hidden
                ? [
                      {
                          ...answer,
                          key: `${asked.key}?`,
                          label: unless,
                          value: asked.value === null ? "Yes" : "No",
                      },
                  ]
                : [];
        return answer.value ? [...first, answer] : first;
    });
}

export function shownValue({ asked, value }: Answer): string {
    return asked.question.kind === "ssn" ? maskSsn(value) : value;
}

/** Answers as a copy prints them: a name or an address on one line, and no unused extras. */
export function rowsOf(answers: Answer[], showSsn = false): Row[] {
    const rows = answers.flatMap((answer): Row | [] => {
        const {
            question: { partOf, kind },
            here,
            check,
            value,
        } = answer.asked;
        if (partOf)
            return {
                label: partOf,
                value: { Name: fullName, Address: formatAddress }[partOf](here),
            };
        if (value !== null && defaultOf(check) === value) return [];
        const whole = showSsn && kind === "ssn" && { whole: answer.value };
        return { label: answer.label, value: shownValue(answer), ...whole };
    });
    const job = answers.find(({ key }) => key.endsWith(".employer"))?.asked.here;
    const pay = job && jobIncome(job).total;
    if (pay) rows.push({ label: "Income a month", value: formatDollars(pay) });
    return [...new Map(rows.map((row) => [row.label, row])).values()];
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
    return groups;
}

/** A step in words. It has no groups where nothing is listed. */
export function describeStep(step: Step, draft: ApplicationDraft, showSsn = false): Section {
    const titled = groupBy(answersIn(step, draft), ({ heading, asked: { card } }) =>
        card ? `${heading} ${card.number}` : heading,
    );
    const groups = [...titled].map(([title, answers]) => ({
        title,
        rows: rowsOf(answers, showSsn),
    }));
    return { step, title: STEP_NAMES[step], groups: groups.filter(({ rows }) => rows.length > 0) };
}

/** With `showSsn`, the row of a masked SSN also holds it `whole`. */
export function describeApplication(draft: ApplicationDraft, showSsn = false): Section[] {
    return STEPS.map((step) => describeStep(step, draft, showSsn));
}
