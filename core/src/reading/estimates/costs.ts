import type { CostSection } from "../../finance/terms/sections";
import { heightOf } from "../page";
import { LABELS, type Letter, SECTIONS } from "./labels";
import { isMoney, type Line, type Sighting, textOf } from "./lines";
import { sumOf } from "./witnesses";

/** What the borrower pays for one thing. */
export interface Charge {
    name: string;
    line: Line;
    amount: Sighting;
    paidBefore: boolean;
}

export interface Section {
    total?: Sighting;
    /** Null unless they add up to the total. */
    charges: Charge[] | null;
}

export type Sections = Partial<Record<Letter, Section>>;

export const SECTIONS_OF: Partial<Record<Letter, CostSection[]>> = {
    ...{ A: ["origination"], B: ["required"], C: ["shoppable"], E: ["recording", "transferTax"] },
    ...{ F: ["prepaid"], G: ["escrow"], H: ["other"] },
};

const LETTERS = Object.keys(SECTIONS) as Letter[];
const MOST_NAME_LETTERS = 60;

function amountsOn({ figures }: Line): Sighting[] {
    return figures.filter((figure) => isMoney(figure) && !figure.isInText);
}

function nameOn({ words }: Line, amount: Sighting): string {
    return textOf(
        words.filter(
            ({ right, bottom }) =>
                right <= amount.left || bottom <= amount.top + heightOf(amount) / 2,
        ),
    )
        .replace(
            /^[^\p{L}]+| (to|para) .*| (Deed|Inmueble):.*| ?\((optional|opcional)\).*|[^\p{L}\d)]+$/gu,
            "",
        )
        .slice(0, MOST_NAME_LETTERS);
}

/**
 * A Closing Disclosure has further columns for what the seller and others pay. The borrower's are
 * the first one or two, which is told by their sum. `edge` is the first one's right edge.
 */
function chargesOn(lines: Line[], total: Sighting | undefined, edge: number): Charge[] | null {
    const all = lines.flatMap((line) => {
        const amounts = amountsOn(line).filter((each) => each.right > edge - 2 * heightOf(each));
        return amounts.map((amount) => ({
            ...{ line, amount, name: nameOn(line, amounts[0]) },
            paidBefore: amount.right > edge + 3 * heightOf(amount),
        }));
    });
    const first = all.filter(({ paidBefore }) => !paidBefore);
    const next = Math.min(
        ...all.filter((each) => each.paidBefore).map(({ amount }) => amount.right),
    );
    const two = all.filter(({ amount }) => amount.right < next + 2 * heightOf(amount));
    if (!total) return first.length === 0 && lines.every(isExact) ? [] : null;
    return (
        [first, two].find(
            (some) => sumOf(some.map(({ amount }) => amount.value)) === total.value,
        ) ?? null
    );
}

function isExact({ words }: Line): boolean {
    return words.every(({ confidence }) => confidence === 1);
}

/** A long name runs on to the line that has its amount. */
function withItsStart(line: Line, above?: Line): Line {
    if (!above || amountsOn(above).length > 0 || !/^[\p{Ll}(]/u.test(line.text)) return line;
    const letters = above.letters + line.letters;
    return { ...line, letters, words: [...above.words, ...line.words] };
}

function middleEdge(lines: Line[]): number {
    const edges = lines.flatMap((line) => amountsOn(line).at(0)?.right ?? []).sort((a, b) => a - b);
    return edges[Math.floor((edges.length - 1) / 2)];
}

/** Sections A to J, each with its total and its lines. */
export function sectionsOf(lines: Line[], hasTwoColumns: boolean): Sections {
    const groups: { letter: Letter; heading: Line; items: Line[] }[] = [];
    for (const line of lines) {
        const letter = LETTERS.find((each) => SECTIONS[each].test(line.letters));
        if (letter) groups.push({ letter, heading: line, items: [] });
        else groups.at(-1)?.items.push(withItsStart(line, groups.at(-1)!.items.at(-1)));
    }
    const listed = groups.filter(({ letter }) => letter in SECTIONS_OF);
    const pageEdge = middleEdge(listed.flatMap(({ items }) => items));
    const sections: Sections = {};
    for (const { letter, heading, items } of groups) {
        const total = amountsOn(heading).at(0) ?? wrappedTotal(heading, items);
        const edge = hasTwoColumns ? (total?.right ?? middleEdge(items)) : pageEdge;
        const own = items.filter((line) => !total || !line.figures.includes(total));
        const charges = total || isExact(heading) ? chargesOn(own, total, edge) : null;
        sections[letter] ??= { total, charges };
    }
    return sections;
}

/** The Spanish heading of section G takes two lines. */
function wrappedTotal(heading: Line, [next]: Line[]): Sighting | undefined {
    return SECTIONS.G.test(heading.letters) && next?.letters.startsWith("yseguros")
        ? amountsOn(next).at(0)
        : undefined;
}

const BILLS = {
    tax: /^(propertytax|countytax|citytax|impuestossobrelapropiedad)/,
    insurance: /^((homeowners|hazard)insurance|(primadel)?segurodelavivienda)/,
};

/** The lines that the terms work out for themselves, and so do not list as fees. */
export const WORKED_OUT = {
    ...BILLS,
    points: LABELS.points,
    interest: LABELS.prepaidInterest,
    upfrontFee: /fundingfee|guaranteefee|mortgageinsurance|upfrontm|ufmip|fhamip|^mip/,
};

export function chargesFor(section: Section | undefined, label: RegExp): Charge[] {
    return section?.charges?.filter(({ line }) => label.test(line.letters)) ?? [];
}

export function totalOf(charges: Charge[]): number {
    return sumOf(charges.map(({ amount }) => amount.value))!;
}
