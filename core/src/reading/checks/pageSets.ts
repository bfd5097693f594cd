import { listInWords } from "../../text/sentences";
import { formatDay } from "../../time/days";
import type { PaperKind } from "../kinds";
import type { Paper } from "../reading";
import type { LoanFile } from "./loanFiles";

/** Of these the lender needs every page. A policy's or a bill's first page will do. */
export const WANTED_WHOLE: PaperKind[] = [
    "bank_statement",
    "contract",
    "loan_estimate",
    "closing_disclosure",
];

interface Part {
    file: LoanFile;
    paper: Paper;
}

/** The pages of one statement or contract, from however many files. */
export interface PageSet {
    of: number;
    pages: Set<number>;
    parts: Part[];
}

export interface PageCount {
    sets: PageSet[];
    /** Pages whose number is not known, any of which could be a missing one. */
    spare: number;
}

export function mayShareAccount({ accounts }: Paper, other: Paper): boolean {
    const isUnknown = accounts.length === 0 || other.accounts.length === 0;
    return isUnknown || accounts.some((each) => other.accounts.includes(each));
}

/** A later page may show the day on which it was printed, and another of the holder's accounts. */
function conflicts(part: Part, { parts: [{ paper: lead }] }: PageSet): boolean {
    const { date, period } = part.paper;
    const isRedated = Boolean(date && lead.date) && date !== lead.date;
    return isFirst(part)
        ? isRedated || !mayShareAccount(part.paper, lead)
        : isRedated && period !== null;
}

function isFirst({ paper }: Part): boolean {
    return paper.numbered!.pages.includes(1);
}

/**
 * A first page begins a set, unless it is another copy of one. Any other page joins a set that
 * lacks it. OCR misreads numbers, so a scanned page that fits nowhere is only a spare.
 */
export function countPages(files: LoanFile[]): PageCount {
    const parts = files.flatMap(
        (file) => file.reading?.papers.map((paper) => ({ file, paper })) ?? [],
    );
    const numbered = parts.filter(({ paper }) => paper.numbered);
    const places = new Map(parts.map((part, at) => [part, at]));
    const sets: PageSet[] = [];
    let spare = 0;
    for (const part of [
        ...numbered.filter(isFirst),
        ...numbered.filter((each) => !isFirst(each)),
    ]) {
        const { paper } = part;
        const { pages, of } = paper.numbered!;
        const alike = sets.filter((set) => set.of === of);
        const lacking = alike.filter((set) => pages.some((page) => !set.pages.has(page)));
        const agreeing = (isFirst(part) ? alike : lacking).filter((set) => !conflicts(part, set));
        const isLoose = paper.isScan && !isFirst(part);
        const choices = agreeing.length === 0 && isLoose ? lacking : agreeing;
        const before = choices.filter((set) => places.get(set.parts[0])! < places.get(part)!);
        const set = before.at(-1) ?? choices[0];
        if (set) {
            for (const page of pages) set.pages.add(page);
            set.parts.push(part);
        } else if (isLoose && pages.length === 1 && sets.length > 0) spare++;
        else sets.push({ of, pages: new Set(pages), parts: [part] });
    }
    for (const { paper } of parts) {
        const isApart = paper.isSure && !WANTED_WHOLE.includes(paper.kind);
        if (!isApart && (paper.isScan || paper.numbered || paper.words.length < 20))
            spare += paper.unnumbered;
    }
    const unread = files.some(({ state, reading }) => state === "done" && !reading);
    return { sets, spare: unread ? Infinity : spare };
}

/** "2 to 5", "2 and 4" or "1, 3 to 5 and 8". */
function formatRuns(pages: number[]): string {
    const runs: number[][] = [];
    for (const page of pages) {
        if (runs.at(-1)?.at(-1) === page - 1) runs.at(-1)!.push(page);
        else runs.push([page]);
    }
    const texts = runs.flatMap((run) =>
        run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String),
    );
    return listInWords(texts);
}

/** In letters. */
const LONGEST_LIST = 40;

/** Null if the set is whole, or may be. */
export function describeGaps(
    { of, pages, parts }: PageSet,
    { sets, spare }: PageCount,
): string | null {
    const missing = Array.from({ length: of }, (_, at) => at + 1).filter(
        (page) => !pages.has(page),
    );
    const least = missing.length - spare;
    if (least <= 0) return null;
    const { date, kind } = parts[0].paper;
    const which =
        sets.length > 1 && date && kind === "bank_statement"
            ? ` from the statement of ${formatDay(date)}`
            : "";
    const runs = formatRuns(missing);
    const what =
        spare > 0 || runs.length > LONGEST_LIST
            ? `${spare > 0 ? "At least " : ""}${least} of ${of} pages`
            : `${least > 1 ? "Pages" : "Page"} ${runs} of ${of}`;
    return `${what} ${least > 1 ? "are" : "is"} missing${which}.`;
}
