import type { Who } from "../loan/application/steps";
import { PAPER_NAMES, type PaperKind } from "../reading/kinds";
import { folded } from "../text/folding";
import { isTemplateDetail, TEMPLATES, type TemplateName } from "./templates";

/** What a condition asks for, as far as a file can be held against it. */
export interface Wants {
    /** The kinds that answer it. Empty where that is none that can be recognized. */
    takes: PaperKind[];
    /** Kinds that may answer it too, though it is not their place. */
    allows: PaperKind[] | "any";
    /** Kinds that may come with one that it takes. */
    beside: PaperKind[];
    /** "A pay stub is needed" */
    needed: string;
    whose: "borrower" | "giver" | "anyone";
    /** It asks for the latest, and not for those of some other time. */
    isCurrent: boolean;
    /** The tax years that it names. */
    years: number[];
    isBusiness?: boolean;
    /** The words of its title that tell it from others of its kind: an employer, a bank, a giver. */
    about: string[];
    lastFour?: string;
    /** A paper of no known kind that has all of these words seems to answer it. */
    signs?: string[];
}

export interface Asked {
    title: string;
    detail: string;
    note: string | null;
    template: TemplateName | null;
    who: Who | null;
}

const INCOME: PaperKind[] = ["pay_stub", "w2", "1099", "tax_return"];
const WITH_A_RETURN: PaperKind[] = [...INCOME, "closing_disclosure", "other"];
const ANYTHING = { allows: "any", whose: "anyone" } as const;
const LEASE = {
    ...{ needed: "a lease", allows: ["tax_return", "bank_statement", "contract"], whose: "anyone" },
    signs: ["tenant", "landlord", "rent"],
} satisfies Partial<Wants>;

const BY_TEMPLATE: Record<TemplateName, Partial<Wants>> = {
    photoId: { takes: ["photo_id"] },
    payStub: { takes: ["pay_stub"] },
    w2: { takes: ["w2"], beside: INCOME },
    personalReturns: { takes: ["tax_return"], beside: WITH_A_RETURN, isBusiness: false },
    businessReturns: {
        takes: ["tax_return"],
        beside: WITH_A_RETURN,
        isBusiness: true,
        whose: "anyone",
    },
    profitAndLoss: {
        ...{ needed: "a profit and loss statement", allows: ["bank_statement", "tax_return"] },
        ...{ whose: "anyone", signs: ["profit", "loss", "expenses"] },
    },
    awardLetter: {
        ...{ takes: ["1099"], needed: "an award letter or a 1099" },
        allows: [...INCOME, "bank_statement"],
    },
    statements: { takes: ["bank_statement"] },
    latestStatement: { takes: ["bank_statement"] },
    giftLetter: {
        ...{ needed: "a gift letter", allows: ["bank_statement", "photo_id"], whose: "anyone" },
        signs: ["gift", "repayment"],
    },
    giftTransfer: {
        ...{ takes: ["bank_statement"], needed: "proof of the transfer", whose: "giver" },
        ...{ allows: ["other", "closing_disclosure", "photo_id"], isCurrent: false },
    },
    contract: { takes: ["contract"], beside: ["bank_statement", "other"] },
    earnestMoney: {
        ...{ needed: "proof of earnest money", allows: ["bank_statement", "contract", "other"] },
        ...{ whose: "anyone", signs: ["earnest", "receipt"] },
    },
    insurance: { takes: ["insurance"], beside: ["other"] },
    mortgageStatement: { takes: ["mortgage_statement"], beside: ["other"] },
    taxBill: {
        ...{ needed: "a property tax bill", allows: ["mortgage_statement", "other"] },
        ...{ whose: "anyone", signs: ["tax", "parcel", "assessed"] },
    },
    vaCertificate: {
        needed: "a Certificate of Eligibility",
        signs: ["certificate", "eligibility", "entitlement"],
    },
    vaService: {
        ...{ needed: "proof of service", allows: ["pay_stub", "photo_id"] },
        signs: ["discharge", "active", "duty"],
    },
    householdIncome: {
        needed: "proof of income",
        allows: [...INCOME, "bank_statement"],
        whose: "anyone",
    },
    leases: LEASE,
    homeLeases: LEASE,
    sale: { ...ANYTHING, takes: ["closing_disclosure"], isCurrent: false },
    supportOrder: { ...ANYTHING, signs: ["court", "support", "ordered"] },
    discharge: { ...ANYTHING, signs: ["bankruptcy", "discharge", "debtor"] },
    explanation: ANYTHING,
    residency: { ...ANYTHING, signs: ["uscis"] },
    largeDeposit: ANYTHING,
    associationDues: { ...ANYTHING, signs: ["association", "dues"] },
    repairs: ANYTHING,
};

/** On folded text, in which "W-2" is "w2". */
const CALLED: [PaperKind, RegExp][] = [
    [
        "pay_stub",
        /\b(pay ?(check )?(stub|slip|statement)s?|(check )?stubs?|earnings statements?|les)\b/g,
    ],
    ["w2", /\bw ?2s?\b/g],
    ["1099", /\b(ssa ?)?1099\w{0,4}\b/g],
    ["tax_return", /\b((tax|federal) returns?|1040s?|1120s?|1065s?)\b/g],
    [
        "bank_statement",
        /\b(bank|checking|savings|brokerage|investment|401k|ira|asset|^account)( account)? (statement|stmt)s?\b/g,
    ],
    ["mortgage_statement", /\bmortgage statements?\b/g],
    [
        "photo_id",
        /\b(((photo|government|state|issued|valid) |^)id|drivers? licen[cs]e|passport)\b/g,
    ],
    ["insurance", /\b((home ?owners?|hazard|home) (insurance|policy)|hoi)\b/g],
    ["contract", /\b(purchase|sales?) (contract|agreement)\b/g],
    ["loan_estimate", /\bloan estimate\b/g],
    ["closing_disclosure", /\bclosing disclosure\b/g],
];

/** The title mentions a kind, but may ask for something about it, a part of it or something else too. */
const HEDGE =
    /\b(letter|lo[ex]|expla\w+|source|verif\w+|voe|why|about|regarding|clarif\w+|transcripts?|addend\w+|amendment|extension|receipt|invoice|paid|payment|agent|contact|form 4506\w?|other|equivalent|not|no|instead|deposits?|pages?(?<!all pages|every page))\b/;
const JOINED = /\b(or|and|plus|with)\b/;
const SOMEONE_ELSE =
    /\b(donor|giver|gift|spouse|wife|husband|partner|seller|parent|mother|father|mom|dad|tenant|household|business|corporate|trust|nonborrow\w+)s?\b/;
const OTHER_TIME =
    /\b(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|january|february|march|april|june|july|august|september|october|november|december|20\d\d|years?|yearend|final|first|prior|previous|former|old|older|before|showing|shows|covering|dated|when|since|q[1-4]|([3-9]|1\d|24|three|six|twelve) months?)\b|\d\/\d/;
const UNTELLING = new Set(
    `the for from your and all pages most recent latest last current updated copy two months days
    forms form personal business federal account ending inc llc corp company bank credit union signed
    proof gift transfer letter`.split(/\s+/),
);

function kindsIn(text: string): PaperKind[] {
    return CALLED.flatMap(([kind, called]) => (text.search(called) >= 0 ? kind : []));
}

function plain(text: string): string {
    return folded(
        text.replace(/[/,&+]|(?<=\d{4})-/g, (mark) => (/[&+]/.test(mark) ? " and " : " ")),
    );
}

/** Null for a title from which nothing can safely be told. */
function fromTitle(title: string): Partial<Wants> | null {
    const takes = kindsIn(title);
    if (takes.length === 0 || HEDGE.test(title)) return null;
    // "W-2 or award" offers a choice that is not known here.
    const isOpen = title
        .split(JOINED)
        .some((part) => kindsIn(part).length === 0 && /[a-z]{3}/.test(part.replace(JOINED, "")));
    return {
        takes,
        beside: INCOME.includes(takes[0]) ? INCOME : [],
        ...(isOpen && { allows: "any" }),
        ...(takes.includes("tax_return") &&
            /\b(business|corporate|1120s?|1065)\b/.test(title) && { isBusiness: true }),
    };
}

/** `firstNames` are the borrowers'. A title that names anybody else may be for that person's paper. */
export function wantsOf(
    { title, detail, note, template }: Asked,
    firstNames: string[],
): Wants | null {
    const made = template && title.startsWith(TEMPLATES[template].title) ? template : null;
    const lastFour = /(?:ending(?: in)?|x|#|\*) ?(\d{4})\b/i.exec(title)?.[1];
    const rest = title.slice(made ? TEMPLATES[made].title.length : 0).replace(lastFour ?? "", "");
    const base = made ? BY_TEMPLATE[made] : fromTitle(plain(rest));
    if (!base) return null;

    const own = firstNames.map(folded);
    const words = plain(rest);
    // After a generated title's colon stand names, in which "May" is no month.
    const isNames = made !== null && rest.startsWith(": ");
    const more = [made && isTemplateDetail(made, detail) ? "" : detail, note ?? ""].join(" ");
    const typed = isNames ? more : `${rest} ${more}`;
    const owners = [...typed.matchAll(/(\p{L}{2,30})['’]s\b/gu)].map(([, name]) => folded(name));
    const isAnothers =
        SOMEONE_ELSE.test(plain(typed)) ||
        owners.some(
            (name) =>
                !own.includes(name) &&
                !/^(driver|homeowner|owner|borrower|year|month|employer)$/.test(name),
        );
    const { takes = [], allows = [] } = base;
    const times = typed.replace(/\b(two|2|last) years?\b|year.to.date/gi, "");
    const hasYears = !/\b(to|through|thru|since)\b|\d-\d/.test(rest);
    const years = hasYears && !/\b20\d\d\b/.test(more) ? (words.match(/\b20\d\d\b/g) ?? []) : [];
    const about = CALLED.reduce((text, [, called]) => text.replace(called, " "), words);
    return {
        ...{ beside: [], whose: "borrower", ...base, takes, lastFour },
        needed: base.needed ?? takes.map((kind) => PAPER_NAMES[kind].one).join(" or "),
        allows: allows === "any" ? allows : [...allows, ...kindsIn(plain(typed))],
        ...(isAnothers && base.whose !== "giver" && { whose: "anyone" }),
        isCurrent: base.isCurrent ?? ![times, plain(times)].some((text) => OTHER_TIME.test(text)),
        years:
            isNames && years.length !== words.trim().split(/\s+/).length ? [] : years.map(Number),
        about: (about.match(/\p{L}{3,}/gu) ?? []).filter(
            (word) => !UNTELLING.has(word) && !own.includes(word),
        ),
    };
}

/** What an officer's notice must be. */
export function wantsOnly(kind: PaperKind): Wants {
    return {
        ...{ takes: [kind], allows: [], beside: [], needed: PAPER_NAMES[kind].one },
        ...{ whose: "borrower", isCurrent: false, years: [], about: [] },
    };
}
