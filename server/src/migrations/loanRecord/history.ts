import type { Cipher } from "../../platform/cipher";
import { rowsOf, type OldDb, type OldRow, type Part } from "./rows";

const ENDING = /^Moved the loan to (Closed|Withdrawn|Denied)$/;

interface Line {
    id: string;
    at: string;
    summary: string;
}

export async function historyOf(db: OldDb, cipher: Cipher, loanId: string): Promise<Line[]> {
    const rows = await db
        .selectFrom("history")
        .select(["id", "at", "sealed"])
        .where("loanId", "=", loanId)
        .orderBy("at")
        .orderBy("id")
        .execute();
    return rows.map(
        ({ id, at, sealed }) => ({ id, at, ...cipher.open<OldRow>(sealed, id) }) as Line,
    );
}

function isSameMoment(one: string, other: string): boolean {
    return Math.abs(Date.parse(one) - Date.parse(other)) <= 1000;
}

/** An estimate that was recorded as sent in the moment of its upload lasts only as long as that file. */
async function estimateOf(db: OldDb, loan: OldRow, history: Line[]): Promise<OldRow> {
    const { estimateSentAt } = loan;
    const wasUploaded = history.some(
        ({ summary, at }) => summary === "Sent: Loan Estimate" && isSameMoment(at, estimateSentAt),
    );
    if (!wasUploaded) return { estimateMarkedAt: estimateSentAt };
    const first = await db
        .selectFrom("documents")
        .select("createdAt")
        .where("loanId", "=", loan.id)
        .where("notice", "=", "loan_estimate")
        .orderBy("id")
        .executeTakeFirst();
    if (first)
        return isSameMoment(first.createdAt, estimateSentAt)
            ? {}
            : { estimateSentAt: first.createdAt };
    return { estimateSentAt: null, needsOfficer: loan.estimateClockAt ? 1 : loan.needsOfficer };
}

/** What only a loan's history tells: when it ended, how its estimate went, and which milestones were added. */
export const learnFromHistory: Part = async (db, cipher) => {
    for await (const loan of rowsOf(db, "loans")) {
        const history = await historyOf(db, cipher, loan.id);
        const finishedAt = history.find(({ summary }) => ENDING.test(summary))?.at ?? null;
        const estimate = finishedAt
            ? { estimateMarkedAt: loan.estimateSentAt }
            : await estimateOf(db, loan, history);
        await db
            .updateTable("loans")
            .set({ finishedAt, ...estimate })
            .where("id", "=", loan.id)
            .execute();

        // Added milestones were stored as done by closing. The real closing dates from Submit.
        const signed = history.find(({ summary }) => summary.startsWith("Signed and submitted"));
        if (!signed || !history.some(({ summary }) => summary.startsWith("Added the milestone")))
            continue;
        await db
            .updateTable("milestones")
            .set({ doneBy: "officer" })
            .where("loanId", "=", loan.id)
            .where("id", ">", signed.id)
            .execute();
    }
};
