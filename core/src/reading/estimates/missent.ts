import { NOTICE_NAMES, type NoticeKind } from "../../documents/kinds";
import { splitName } from "../../text/names";
import { namingOf } from "../checks/people";
import type { Estimate } from "./schema";

export interface Missent {
    code: "other_borrower" | "other_kind";
    message: string;
}

interface Named {
    borrowerName: string;
    coBorrowerName: string | null;
}

/** "Ann and Ben Cole" and "Cole, Ann" stay whole. */
function namesIn(borrowers: string): string[] {
    const names = borrowers.split(/\s+(?:and|y|&)\s+|\s*[,;]\s*(?![js]r\b|i{2,3}\b)/i);
    return names.every((name) => name.includes(" ")) ? names : [borrowers];
}

/** Sharing only a first or a last name is not enough, since the two clients are most easily mixed up then. */
function namesNobody(borrowers: string | null, loan: Named): boolean {
    if (!borrowers || /addendum|attached|anexo/i.test(borrowers)) return false;
    const paper = { names: namesIn(borrowers), words: [] };
    return ![loan.borrowerName, loan.coBorrowerName].some(
        (name) => name && namingOf(paper, splitName(name)) === "yes",
    );
}

/** What is wrong with sending this form to a loan's borrowers under that name, the worst first. */
export function missentAs(notice: NoticeKind, estimate: Estimate, loan: Named): Missent | null {
    const { kind, borrowers } = estimate;
    if (!kind || estimate.missingPages.includes(1)) return null;
    if (namesNobody(borrowers, loan)) {
        const message = `This ${NOTICE_NAMES[kind]} names ${borrowers}, and nobody on this loan.`;
        return { code: "other_borrower", message };
    }
    const stranger = estimate.otherBorrowers.find((names) => namesNobody(names, loan));
    if (stranger) {
        const message = `This file also holds a disclosure that names ${stranger}, and nobody on this loan.`;
        return { code: "other_borrower", message };
    }
    if (notice === kind || notice === "other") return null;
    const message = `This is a ${NOTICE_NAMES[kind]}, not a ${NOTICE_NAMES[notice]}.`;
    return { code: "other_kind", message };
}
