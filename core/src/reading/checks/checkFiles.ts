import { wantsOf, wantsOnly } from "../../conditions/wants";
import { applicantsOf } from "../../loan/application/applicants";
import type { FindingCode } from "../kinds";
import type { Paper } from "../reading";
import { findingsOf, type Found } from "./findings";
import { betterPlace } from "./fit";
import type { LoanFile, LoanFiles, WantingCondition } from "./loanFiles";
import { countPages } from "./pageSets";
import { whoseOf } from "./whose";

export interface FileCheck {
    /** It also waits while a file beside it, which could put it right, is being read. */
    state: "waiting" | "done";
    findings: Found[];
    suggestedConditionId: string | null;
}

const MISPLACED: FindingCode[] = ["wrong_kind", "other_name", "wrong_year"];

function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
    const known = new Map<Key, Value>();
    return (key) => (known.has(key) ? known : known.set(key, work(key))).get(key)!;
}

/** A second download of a stub or a statement has other bytes, and says all the same. */
function contentOf({ reading, fingerprint }: LoanFile): string | null {
    const isTelling = reading?.papers.every(
        ({ isScan, date, figure }) => !isScan && date && figure,
    );
    return isTelling && reading?.papers[0] ? JSON.stringify(reading.papers) : fingerprint;
}

/** Holds each file of a loan against its condition, the files beside it and the application. */
export function fileChecker(loan: LoanFiles): (file: LoanFile) => FileCheck {
    const { application, arriving } = loan;
    const people = application ? applicantsOf(application) : [];
    const firstNames = people.map(({ firstName }) => firstName);
    const conditions = loan.conditions.map((each) => ({
        ...each,
        wants: wantsOf(each, firstNames),
    }));
    const conditionOf = ({ conditionId }: LoanFile): WantingCondition | undefined =>
        conditions.find(({ id }) => id === conditionId);
    const uploads = loan.files.filter(({ notice }) => !notice);
    const whose = remembered((paper: Paper) => whoseOf(paper, application, people));
    const copies = new Map<string, LoanFile[]>();
    const copiesOf = new Map<LoanFile, LoanFile[]>();
    for (const file of uploads) {
        const content = contentOf(file) ?? file.id;
        copies
            .set(content, copies.get(content) ?? [])
            .get(content)!
            .push(file);
        copiesOf.set(file, copies.get(content)!);
    }

    /** One statement may answer two conditions. A loose copy of a file that has its place is one too many. */
    const twinOf = remembered((file: LoanFile) => {
        const all = copiesOf.get(file) ?? [];
        const own = all.indexOf(file);
        const twins = all.filter((other, at) =>
            other.conditionId === file.conditionId
                ? at < own || (other !== file && other.status !== "uploaded")
                : !file.conditionId && other.status !== "rejected",
        );
        return twins.find(({ status }) => status !== "rejected") ?? twins[0];
    });
    const kept = uploads.filter(({ status }) => status !== "rejected");

    /** Pages that were dropped in together are placed one by one, so loose ones count everywhere. */
    const pagesUnder = remembered((conditionId: string | null) =>
        countPages(
            kept.filter((file) => {
                const isNumbered = file.reading?.papers.every(({ numbered }) => numbered);
                const isHere = file.conditionId === conditionId;
                const isCopy =
                    twinOf(file)?.conditionId === file.conditionId &&
                    twinOf(file)?.status !== "rejected";
                return !isCopy && (isHere || (isNumbered && !(conditionId && file.conditionId)));
            }),
        ),
    );

    const placeFor = remembered((file: LoanFile) => {
        const { papers = [], kind } = file.reading ?? {};
        const paper = papers.find((each) => each.kind === kind);
        return paper && betterPlace(paper, whose(paper), conditions, conditionOf(file));
    });

    /** A later page goes where its first page does. */
    function placeForLoose(file: LoanFile): WantingCondition | undefined {
        const set = pagesUnder(null).sets.find(({ parts }) =>
            parts.some((part) => part.file === file),
        );
        const lead = set?.parts[0].file ?? file;
        const place = conditionOf(lead) ?? placeFor(lead) ?? placeFor(file);
        return place?.status === "cleared" ? undefined : place;
    }

    return (file) => {
        const { reading, state, notice, conditionId } = file;
        if (!reading || file.status !== "uploaded" || notice === "other")
            return { state, findings: [], suggestedConditionId: null };
        const present = conditionOf(file);
        const better = notice ? undefined : present ? placeFor(file) : placeForLoose(file);
        const place = present ?? (file.unplaced ? better : undefined);
        const isBeside = (other: LoanFile): boolean =>
            other !== file &&
            (other.conditionId === conditionId || other.conditionId === place?.id);
        const others = notice ? [] : kept.filter(isBeside);
        const found = findingsOf({
            ...{ file, reading, others, whose, twin: twinOf(file), owner: place?.who ?? null },
            wants: notice ? wantsOnly(notice) : (place?.wants ?? null),
            pages: notice ? countPages([file]) : pagesUnder(conditionId),
            knowsEveryone: application !== null && !loan.isJoining,
        });
        const isReading = others.some((other) => other.state === "waiting");
        const isUnsettled = isReading || (!notice && arriving.includes(conditionId));
        const settled = found.filter(({ isOpen }) => !(isOpen && isUnsettled));
        const isMisplaced = settled.some(({ code }) => MISPLACED.includes(code));
        const isOfItsKind =
            present?.wants?.takes.includes(reading.kind) && present.wants.whose === "borrower";
        const suggested = (!present || isMisplaced || isOfItsKind ? better?.id : null) ?? null;
        return {
            state: isReading && settled.length < found.length ? "waiting" : "done",
            findings: settled.map(({ code, message, fixes }) => {
                const to = present && MISPLACED.includes(code) ? suggested : null;
                return { code, message, fixes: to ? ["move", ...fixes] : fixes, conditionId: to };
            }),
            suggestedConditionId: suggested,
        };
    };
}
