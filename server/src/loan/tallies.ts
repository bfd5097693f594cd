import { waitsForBorrower } from "@mortgage/core/conditions/rules";
import { copiesOwed } from "@mortgage/core/documents/sent";
import { WHO } from "@mortgage/core/loan/application/steps";
import { withProgress } from "@mortgage/core/loan/milestones";
import { DEFAULT_TIME_ZONE, earliest, middayOf } from "@mortgage/core/time/days";
import { type Db, flag } from "../platform/database/types";
import { sendingsOf } from "./sendings";
import { paperworkOf } from "./paperwork";
import type { LoanRow } from "./tables";

/** What a loan's row repeats of the records under it, so that lists need no joins. */
export async function talliesOf(db: Db, loan: LoanRow): Promise<Partial<LoanRow>> {
    const { conditions, files } = await paperworkOf(db, loan.id);
    const milestones = await db
        .selectFrom("milestones")
        .selectAll()
        .where("loanId", "=", loan.id)
        .orderBy("position")
        .execute();
    const requested = await db
        .selectFrom("letters")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("status", "=", "requested")
        .execute();
    const contract = await db
        .selectFrom("contracts")
        .select("kind")
        .where("loanId", "=", loan.id)
        .where("status", "=", "waiting")
        .executeTakeFirst();
    const sendings = await sendingsOf(db, loan.id);
    const recorded = sendings.given.filter(({ kind }) => kind === "loan_estimate");
    const estimate = sendings.sent.find(
        ({ notice, voidedAt }) => notice === "loan_estimate" && !voidedAt,
    );
    const borrowers = loan.coBorrowerName === null ? WHO.slice(0, 1) : WHO;
    const onPaper = recorded.flatMap(({ sentOn, documentId }) =>
        documentId ? [] : middayOf(sentOn, DEFAULT_TIME_ZONE),
    );
    const owed = conditions.filter(({ status }) => waitsForBorrower(status));
    const waiting = files.filter(({ status, notice }) => status === "uploaded" && !notice);
    return {
        openConditions: owed.length,
        conditionDue: earliest(owed.map(({ dueDate }) => dueDate)),
        submittedConditions: conditions.filter(({ status }) => status === "submitted").length,
        clearedConditions: conditions.filter(({ status }) => status === "cleared").length,
        waitingFiles: waiting.length,
        fileWaitsSince: earliest(waiting.map(({ createdAt }) => createdAt)),
        requestedLetters: requested.length,
        waitingContract: contract?.kind ?? null,
        currentMilestone:
            withProgress(milestones, loan.status).find(({ status }) => status === "current")
                ?.name ?? null,
        estimateSentAt: earliest([loan.estimateMarkedAt, estimate?.createdAt, ...onPaper]),
        estimateGiven: flag(loan.estimateMarkedAt ?? recorded.length),
        paperOwed: flag(borrowers.some((who) => copiesOwed(sendings, who).length > 0)),
    };
}
