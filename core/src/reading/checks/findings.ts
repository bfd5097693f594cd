import type { Finding } from "../../api/reading";
import type { Wants } from "../../conditions/wants";
import { REJECT_REASONS } from "../../documents/kinds";
import type { Who } from "../../loan/application/steps";
import { PAPER_NAMES, type FindingCode, type PaperKind } from "../kinds";
import { describeLook } from "../papers/looks";
import type { DocumentReading, Paper } from "../reading";
import {
    describeExpired,
    describeOld,
    describeWrongYear,
    hasExpired,
    isOld,
    isWrongYear,
} from "./age";
import type { LoanFile } from "./loanFiles";
import { describeGaps, mayShareAccount, WANTED_WHOLE, type PageCount } from "./pageSets";
import { otherBorrower, type Whose } from "./whose";

export type Found = Pick<Finding, "code" | "message" | "fixes" | "conditionId">;

/** A file that was read, in its place. */
export interface Case {
    file: LoanFile;
    reading: DocumentReading;
    /** Of its condition, or of the one that an unplaced file seems to be for. */
    wants: Wants | null;
    owner: Who | null;
    /** The other files there that are not rejected. */
    others: LoanFile[];
    /** An earlier copy of it. */
    twin?: LoanFile;
    pages: PageCount;
    whose: (paper: Paper) => Whose;
    knowsEveryone: boolean;
}

/** `isOpen`: another file could still put it right. */
type Verdict = Pick<Found, "message" | "fixes"> & { isOpen?: boolean };
type Check = (given: Case) => Verdict | undefined;

function papersOf(files: LoanFile[]): Paper[] {
    return files.flatMap(({ reading }) => reading?.papers ?? []);
}

function hasItsStart({ numbered }: Paper): boolean {
    return numbered?.pages.includes(1) ?? true;
}

function namesItsHolder(paper: Paper): boolean {
    return paper.isSure && paper.names.length > 0 && hasItsStart(paper);
}

/** The papers that it is judged by: not a cover letter, nor the W-2s that come with a return. */
function answering({ reading, wants }: Case): Paper[] {
    const kinds = wants?.takes ?? [reading.kind];
    return reading.papers.filter(({ kind }) => kind !== "other" && kinds.includes(kind));
}

const wrongKind: Check = ({ reading, wants, others }) => {
    if (!wants || wants.allows === "any" || !reading.isWhole) return undefined;
    const { takes, allows, beside, needed } = wants;
    const isTaken = ({ kind }: Paper): boolean => takes.includes(kind);
    const paper = reading.papers.find(({ kind, isSure }) => isSure && kind === reading.kind);
    if (!paper || reading.kinds.some((kind) => takes.includes(kind)) || allows.includes(paper.kind))
        return undefined;
    const seems =
        paper.kind === "other" ? describeLook(paper.look).one : PAPER_NAMES[paper.kind].one;
    // Where the kind that is wanted can't be recognized, it may be among the other pages.
    const mayHoldIt = takes.length === 0 && reading.papers.some(({ kind }) => kind === "other");
    const isOpen = beside.includes(paper.kind);
    if (!seems || mayHoldIt || (isOpen && papersOf(others).some(isTaken))) return undefined;
    return {
        message: `This looks like ${seems}, and ${needed} is needed.`,
        fixes: ["replace"],
        isOpen,
    };
};

/** "RIVERA, JORDAN A" as "Jordan A Rivera". */
export function asWritten(name: string): string {
    const [last, first] = name.split(/, ?/);
    const inOrder = first && !/^(jr|sr|ii+)\.?$/i.test(first) ? `${first} ${last}` : name;
    if (name !== name.toUpperCase()) return inOrder;
    return inOrder.replace(/(?<=\p{L})\p{L}+/gu, (rest) => rest.toLowerCase());
}

/** Each is one person's own, whereas an account or a return may be the couple's. */
const PERSONAL: PaperKind[] = ["pay_stub", "w2", "1099", "photo_id"];

const otherName: Check = (given) => {
    const { reading, wants, owner, whose, knowsEveryone } = given;
    if (!knowsEveryone || (wants && wants.whose !== "borrower")) return undefined;
    const paper = answering(given).find(namesItsHolder);
    if (!paper) return undefined;
    const all = reading.papers.map(whose);
    if (all.every(({ possible, isGivers }) => possible.length === 0 && (wants || !isGivers))) {
        const names = paper.names.slice(0, 2).map(asWritten).join(" and ");
        return {
            message: `This seems to be for ${names}, and names nobody on the loan.`,
            fixes: ["replace"],
        };
    }
    const other = PERSONAL.includes(paper.kind) && otherBorrower(whose(paper), owner);
    if (!other || all.some(({ possible }) => possible.some(({ who }) => who === owner)))
        return undefined;
    return {
        message: `This is ${other.firstName}'s, and this item is for the other borrower.`,
        fixes: ["replace"],
    };
};

const duplicate: Check = ({ twin, others }) => {
    if (!twin) return undefined;
    if (twin.status !== "rejected")
        return { message: "This same file was already sent.", fixes: ["remove"] };
    // It may have been rejected only for the pages that now come with it.
    if (others.length > 0) return undefined;
    return {
        message: "This is the same file that was rejected.",
        fixes: ["replace"],
        isOpen: true,
    };
};

/** OCR reads sharp ids and handwriting badly too, and finds nothing on a blank page or in a picture. */
const blurred: Check = ({ reading, wants, others }) => {
    const isPrinted =
        wants?.whose === "borrower" && wants.takes.length > 0 && !wants.takes.includes("photo_id");
    if (!isPrinted || reading.print === "clear") return undefined;
    if (reading.print === "blurred")
        return {
            message: "This is too blurred to read. A new photo in good light is needed.",
            fixes: ["replace"],
        };
    if (others.some((other) => other.reading?.print === "clear")) return undefined;
    const message =
        "No print can be made out. If this is blurred or dark, a new photo in good light is needed.";
    return { message, fixes: ["replace"], isOpen: true };
};

function isSomeoneElses(paper: Paper, { wants, owner, whose, knowsEveryone }: Case): boolean {
    if (!knowsEveryone || wants?.whose !== "borrower" || !namesItsHolder(paper)) return false;
    const isPartners = PERSONAL.includes(paper.kind) && otherBorrower(whose(paper), owner);
    return whose(paper).possible.length === 0 || Boolean(isPartners);
}

/** An older one may come with the latest, as two months of statements do. */
const outOfDate: Check = (given) => {
    const { file, wants, others } = given;
    const [paper] = answering(given)
        .filter(({ date }) => date)
        .sort((a, b) => b.date!.localeCompare(a.date!));
    if (!wants?.isCurrent || !paper?.isSure || !isOld(paper, file.sentOn)) return undefined;
    const mayBeNewer = (other: Paper): boolean =>
        other.kind === paper.kind &&
        mayShareAccount(paper, other) &&
        (other.date ? !isOld(other, file.sentOn) : other.isSure && hasItsStart(other)) &&
        (!isSomeoneElses(other, given) || isSomeoneElses(paper, given));
    if (!given.reading.isWhole || papersOf([file, ...others]).some(mayBeNewer)) return undefined;
    return { message: describeOld(paper, file.sentOn), fixes: ["replace"], isOpen: true };
};

const wrongYear: Check = (given) => {
    const { file, wants, reading } = given;
    const dated = answering(given).filter(({ year, isSure }) => year && isSure);
    if (!wants || !reading.isWhole || dated.length === 0) return undefined;
    if (!dated.every((paper) => isWrongYear(paper, wants, file.sentOn))) return undefined;
    return { message: describeWrongYear(dated[0], wants), fixes: ["replace"] };
};

const expired: Check = (given) => {
    const { file, wants } = given;
    const dated = answering(given).filter(({ date }) => date);
    if (wants?.isCurrent === false || !dated[0]?.isSure) return undefined;
    if (!dated.every((paper) => hasExpired(paper, file.sentOn))) return undefined;
    return { message: describeExpired(dated[0]), fixes: ["replace"] };
};

/** It is said once for each statement, on the first of its files that still waits. */
const missingPages: Check = ({ file, wants, pages }) => {
    const kinds = WANTED_WHOLE.filter((kind) => wants?.takes.includes(kind) ?? true);
    const gaps = pages.sets.flatMap((set) => {
        const [first] = set.parts.filter(
            (part) => part.file.status === "uploaded" && part.file.conditionId === file.conditionId,
        );
        const isWanted =
            set.parts.some(({ paper }) => kinds.includes(paper.kind)) ||
            (file.conditionId &&
                kinds.length > 0 &&
                set.parts.every(({ paper }) => !paper.look) &&
                !set.pages.has(1));
        return (first?.file === file && isWanted && describeGaps(set, pages)) || [];
    });
    if (gaps.length === 0 || (!wants && file.conditionId) || wants?.whose === "giver")
        return undefined;
    return { message: gaps.slice(0, 3).join(" "), fixes: ["add_pages", "replace"], isOpen: true };
};

const CHECKS: Record<FindingCode, Check> = {
    wrong_kind: wrongKind,
    other_name: otherName,
    duplicate,
    blurred,
    out_of_date: outOfDate,
    wrong_year: wrongYear,
    expired,
    missing_pages: missingPages,
};

export function findingsOf(given: Case): (Verdict & { code: FindingCode })[] {
    return (Object.keys(CHECKS) as FindingCode[]).flatMap((code) => {
        const verdict = CHECKS[code](given);
        return verdict ? { code, ...verdict } : [];
    });
}

const [BLURRY, , PAGES_MISSING, OUT_OF_DATE, , NOT_ASKED_FOR] = REJECT_REASONS;
const REASONS: Record<FindingCode, string> = {
    ...{ wrong_kind: NOT_ASKED_FOR, other_name: NOT_ASKED_FOR, duplicate: "Already sent" },
    ...{ out_of_date: OUT_OF_DATE, wrong_year: OUT_OF_DATE, expired: OUT_OF_DATE },
    ...{ blurred: BLURRY, missing_pages: PAGES_MISSING },
};

/** The agent reads the reason, so it is one of the usual ones. What was read goes in the note. */
export function rejectReasonOf(findings: Found[]): { reason: string; note: string } | null {
    if (findings.length === 0) return null;
    return {
        reason: REASONS[findings[0].code],
        note: findings.map(({ message }) => message).join(" "),
    };
}
