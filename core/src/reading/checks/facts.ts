import type { Fact } from "../../api/reading";
import { formatDollars } from "../../finance/money/cents";
import { formatWholeDollars } from "../../finance/money/format";
import { applicantsOf } from "../../loan/application/applicants";
import { isCurrentJob, jobIncome } from "../../loan/application/income";
import type { Application } from "../../loan/application/schema";
import { daysBetween, formatDay } from "../../time/days";
import type { PaperKind } from "../kinds";
import type { Period } from "../papers/values";
import type { DocumentReading, Paper } from "../reading";
import { asWritten } from "./findings";
import { shareOn } from "./people";
import { whoseOf, type Whose } from "./whose";

/** Pay varies from one period to the next, and balances move. */
const NEAR = 0.1;

function alone(label: string, read: string): Fact {
    return { label, read, stated: null, agrees: null };
}

/** The only one, or the one that the paper matches best. */
function matching<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
    const [first, second] = [...items].sort((a, b) => score(b) - score(a));
    return !second || score(first) > score(second) ? first : undefined;
}

function paysAYear({ from, until }: Period): number | undefined {
    const days = daysBetween(from, until) + 1;
    const isHalfMonth =
        (from.endsWith("-01") && days === 15) || (from.endsWith("02-16") && days < 15);
    if (isHalfMonth || days === 15 || days === 16) return 24;
    return days === 7 ? 52 : days === 14 ? 26 : days >= 28 && days <= 31 ? 12 : undefined;
}

type FigureFact = (paper: Paper, figure: number, application: Application, whose: Whose) => Fact;

function jobFact(label: string, isYearly: boolean): FigureFact {
    return (paper, figure, _application, { named }) => {
        const jobs = named
            .flatMap((person) => person.jobs)
            .filter((job) => job.kind === "employed" && (isYearly || isCurrentJob(job)));
        const job = matching(jobs, ({ employer }) => shareOn(paper, employer));
        const pays = isYearly ? 1 : paper.period && paysAYear(paper.period);
        const perMonth = pays ? (figure * pays) / 12 : null;
        const isConverted = perMonth !== null && !isYearly && pays !== 12;
        const read =
            formatDollars(figure) +
            (isConverted ? `, about ${formatWholeDollars(perMonth)} a month` : "");
        if (!job) return alone(label, read);
        const { base, total } = jobIncome(job);
        const isEnough = perMonth !== null && perMonth >= base * (1 - NEAR);
        return {
            label,
            read,
            stated: `${isYearly ? `${formatWholeDollars(total * 12)} a year` : `${formatWholeDollars(total)} a month`} at ${job.employer}`,
            // An earlier year's wages may be lower for many good reasons.
            agrees: isEnough || (perMonth === null || isYearly ? null : false),
        };
    };
}

function beside(
    label: string,
    figure: number,
    stated: number | undefined,
    agrees: (stated: number) => boolean,
): Fact {
    const read = formatDollars(figure);
    return stated
        ? { label, read, stated: formatDollars(stated), agrees: agrees(stated) }
        : alone(label, read);
}

const FIGURES: Partial<Record<PaperKind, FigureFact>> = {
    pay_stub: jobFact("Gross pay", false),
    w2: jobFact("Wages", true),
    "1099": (_paper, figure) => alone("Income", formatDollars(figure)),
    tax_return: (_paper, figure) => alone("Adjusted gross income", formatDollars(figure)),
    bank_statement(paper, figure, { assets }, { possible }) {
        const score = ({
            lastFour = "",
            institution,
            kind,
        }: (typeof assets.accounts)[number]): number =>
            (paper.accounts.includes(lastFour) ? 2 : lastFour && paper.accounts[0] ? -2 : 0) +
            shareOn(paper, institution) * (paper.words.includes(kind) ? 1.5 : 1);
        const account = matching(
            assets.accounts.filter((each) => score(each) > 0.5),
            score,
        );
        // The balance of a statement of several accounts may be any one's.
        const isItsOwn = possible.length > 0 && paper.accounts.length <= 1;
        const stated = isItsOwn ? account?.balance : undefined;
        return beside(
            "Ending balance",
            figure,
            stated,
            (balance) => figure >= balance * (1 - NEAR),
        );
    },
    mortgage_statement(paper, figure, { property }) {
        const loan = property.purpose === "refinance" ? property.currentLoan : undefined;
        const isThisHome = shareOn(paper, property.address?.street ?? "") >= 0.5;
        const stated = isThisHome ? loan?.balance : undefined;
        return beside(
            "Principal balance",
            figure,
            stated,
            (owed) => Math.abs(figure - owed) <= owed * 0.02,
        );
    },
    insurance: (_paper, figure, { property }) =>
        beside("Premium", figure, property.insurancePerYear, (cost) => figure <= cost * (1 + NEAR)),
    contract(_paper, figure, { property }, { named }) {
        const stated =
            property.purpose === "purchase" && named.length > 0 ? property.price : undefined;
        return beside("Price", figure, stated, (price) => price === figure);
    },
};

const DATE_LABELS: Partial<Record<PaperKind, string>> = {
    pay_stub: "Pay date",
    bank_statement: "Statement date",
    mortgage_statement: "Statement date",
    photo_id: "Expires",
    insurance: "Policy ends",
};

/** The name, date and main figure of a file's latest paper, beside what the application states. */
export function factsOf({ kind, papers }: DocumentReading, application: Application): Fact[] {
    const when = ({ date, year }: Paper): string => date ?? String(year ?? "");
    const [paper] = papers
        .filter((each) => each.kind === kind)
        .sort((a, b) => when(b).localeCompare(when(a)));
    if (!paper || kind === "other") return [];
    const everyone = applicantsOf(application);
    const whose = whoseOf(paper, application, everyone);
    const { named, possible } = whose;
    const { names, date, year, figure } = paper;
    const people = [named, possible, everyone].find((some) => some.length > 0)!;
    const facts = [
        names.length > 0 && {
            label: "Name",
            read: names.map(asWritten).join(" and "),
            stated: people.map(({ name }) => name).join(" and "),
            agrees: named.length > 0 || (possible.length > 0 || whose.isGivers ? null : false),
        },
        date && alone(DATE_LABELS[kind] ?? "Date", formatDay(date)),
        year && alone("Tax year", String(year)),
        figure !== null && FIGURES[kind]?.(paper, figure, application, whose),
    ];
    return facts.flatMap((fact) => fact || []);
}
