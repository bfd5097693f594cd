import { DISCLOSURE_KINDS, type DisclosureKind } from "../../loan/clocks/disclosures";
import { heightOf, type PageText } from "../page";
import { LABELS, MARKS, SECTIONS } from "./labels";
import { beside, isPercent, type Line, linesOf, spotsOf } from "./lines";

/** The lines of each part of a form. A part whose page is missing has none. */
export interface Form {
    kind: DisclosureKind;
    terms: Line[];
    costs: Line[];
    cash: Line[];
    apr: Line[];
    isMixed: boolean;
    /** The first pages of all the file's forms. */
    fronts: Pick<Form, "kind" | "terms">[];
}
type Part = "terms" | "costs" | "cash" | "apr";

/** So many of these labels make a page that part. A cover page's prose has too few. */
const SIGNS: Record<Part, [least: number, labels: RegExp[]]> = {
    terms: [
        3,
        [
            ...[LABELS.loanAmount, LABELS.rate, LABELS.payment, LABELS.projected],
            ...[LABELS.mayRise, LABELS.penalty, LABELS.balloon],
        ],
    ],
    costs: [1, [SECTIONS.A, SECTIONS.B, SECTIONS.C, SECTIONS.E, SECTIONS.G]],
    cash: [2, [LABELS.changed, LABELS.paidBefore, LABELS.cash]],
    apr: [1, [LABELS.apr, LABELS.totalInterest]],
};

export const PAGE_NUMBERS: Record<DisclosureKind, Partial<Record<Part, number>>> = {
    loan_estimate: { terms: 1, costs: 2, apr: 3 },
    closing_disclosure: { terms: 1, costs: 2, cash: 3, apr: 5 },
};

interface Page {
    page: PageText;
    lines: Line[];
    parts: Part[];
    kind?: DisclosureKind;
}

function countOn(lines: Line[], labels: RegExp[]): number {
    return labels.filter((label) => lines.some(({ letters }) => label.test(letters))).length;
}

function describe(page: PageText): Page {
    const lines = linesOf(page);
    const [estimate, final] = DISCLOSURE_KINDS.map((kind) => countOn(lines, MARKS[kind]));
    const parts = (Object.keys(SIGNS) as Part[]).filter(
        (part) => countOn(lines, SIGNS[part][1]) >= SIGNS[part][0],
    );
    return {
        page,
        lines,
        parts,
        kind: estimate === final ? undefined : DISCLOSURE_KINDS[+(final > estimate)],
    };
}

export function isFormPage(page: PageText): boolean {
    return describe(page).parts.length > 0;
}

const RIGHT_COLUMN = [
    /e?(taxesandothergovernment|impuestosyotroscargos)/,
    /f?(prepaids|pagosanticipados)/,
    /g?initialescrow|recordingfees/,
    /lendercredits|creditosdelprestamista/,
];

/** A Loan Estimate's costs stand in two columns, which are read one after the other. */
function inColumns({ page, lines }: Page): Line[] {
    const spots = RIGHT_COLUMN.flatMap((label) => spotsOf(lines, label));
    const start = Math.min(...page.words.map(({ left }) => left));
    const end = Math.max(...page.words.map(({ right }) => right));
    const right = spots.filter(({ left }) => left > start + (end - start) / 4);
    if (right.length <= spots.length / 2) return lines;
    const edge = Math.min(...right.map((spot) => spot.left - heightOf(spot) / 3));
    return [...linesOf(page, -Infinity, edge), ...linesOf(page, edge)];
}

function gistOf({ lines }: Page): (number | undefined)[] {
    return [
        beside(lines, LABELS.rate, isPercent),
        beside(lines, LABELS.loanAmount),
        beside(lines, LABELS.closingCosts),
    ].map((figures) => figures.at(0)?.value);
}

/** Finds the form among cover pages and in any order. Of several forms, it takes the first. */
export function formOf(all: PageText[]): Form | null {
    const pages = all.map(describe).filter(({ parts }) => parts.length > 0);
    const fronts = pages.filter(({ parts }) => parts.includes("terms"));
    const kind = [...fronts, ...pages].find((each) => each.kind)?.kind;
    if (!kind) return null;

    const [gist, ...gists] = fronts.map(gistOf);
    const second = fronts
        .slice(1)
        .find((_, at) =>
            gists[at].some((value, figure) => value && gist[figure] && value !== gist[figure]),
        );
    const own = pages
        .slice(second && pages.indexOf(fronts[0]), second && pages.indexOf(second))
        .filter((each) => (each.kind ?? kind) === kind);
    const having = (part: Part): Page[] => own.filter(({ parts }) => parts.includes(part));
    const isEstimate = kind === "loan_estimate";
    const costs = having("costs").flatMap((page) => (isEstimate ? inColumns(page) : page.lines));
    const [terms, cash, apr] = (["terms", "cash", "apr"] as const).map(
        (part) => having(part).at(0)?.lines ?? [],
    );
    return {
        kind,
        terms,
        costs,
        cash: isEstimate ? costs : cash,
        apr,
        isMixed: own.length < pages.length,
        fronts: fronts.map((each) => ({ kind: each.kind ?? kind, terms: each.lines })),
    };
}
