import { setImmediate as nextTurn } from "node:timers/promises";
import type { CheckedDocument } from "@mortgage/core/api/reading";
import { depositKey } from "@mortgage/core/conditions/explanation";
import type { Application } from "@mortgage/core/loan/application/schema";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { hasRight } from "@mortgage/core/loan/rights";
import { fileChecker } from "@mortgage/core/reading/checks/checkFiles";
import { factsOf } from "@mortgage/core/reading/checks/facts";
import { rejectReasonOf } from "@mortgage/core/reading/checks/findings";
import { largeDepositsOf } from "@mortgage/core/reading/checks/largeDeposits";
import type { LoanFile } from "@mortgage/core/reading/checks/loanFiles";
import { dayOf } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { loadLenderSetting } from "../application/qualifying";
import { currentApplication } from "../application/store";
import { conditionsOf, inTheirTime } from "../conditions/store";
import { arrivingDeliveries } from "../documents/deliveries";
import { wordsOf } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Ctx } from "../http/call";
import type { LoanRecord } from "../loan/store";
import type { Services } from "../platform/services";
import { readingsOf, type StoredReading } from "./store";

/** Other requests get their turn after so many. */
const FILES_A_TURN = 20;
const UNREAD: StoredReading = { state: "done", fingerprint: null, reading: null };

async function incomeOn(
    ctx: Services,
    loan: LoanRecord,
    application: Application,
): Promise<number> {
    return qualify(application, await loadLenderSetting(ctx, loan.id, application)).incomePerMonth;
}

/** What was read from some of a loan's documents, held against the loan as it stands. The caller has `finances`. */
export async function checkDocuments(
    ctx: Ctx | Services,
    loan: LoanRecord,
    isWanted: (row: DocumentRow) => boolean,
): Promise<CheckedDocument[]> {
    const rows = await ctx.db
        .selectFrom("documents")
        .selectAll()
        .where("loanId", "=", loan.id)
        .orderBy("createdAt")
        .orderBy("id")
        .execute();
    if (!rows.some(isWanted)) return [];
    const readings = await readingsOf(ctx, loan.id);
    const { timeZone } = await loadLender(ctx.db);
    const files = rows.map((row): DocumentRow & LoanFile => ({
        ...row,
        ...(readings.get(row.id) ?? UNREAD),
        sentOn: dayOf(row.createdAt, timeZone),
    }));
    const application = loan.status === "draft" ? null : await currentApplication(ctx, loan);
    const conditions = (await conditionsOf(ctx, loan.id)).map((each) =>
        "user" in ctx ? inTheirTime(ctx, loan, each) : each,
    );
    const check = fileChecker({
        application,
        isJoining: Boolean(loan.addedPart),
        conditions,
        files: files.filter(({ id }) => readings.has(id)),
        arriving: (await arrivingDeliveries(ctx, loan)).map(({ conditionId }) => conditionId),
    });
    const askedUnder = new Map(conditions.map(({ deposit, id }) => [deposit, id]));
    const wanted = files.filter(isWanted);
    const isStaff = "user" in ctx && hasRight(ctx.user.id, loan, "manage");
    const stated = isStaff ? application : null;
    const hasDeposits = wanted.some(({ reading }) =>
        reading?.papers.some(({ deposits }) => deposits.length > 0),
    );
    const income = stated && hasDeposits ? await incomeOn(ctx, loan, stated) : 0;

    function present(file: (typeof files)[number]): CheckedDocument {
        const { id, conditionId, reading, notice } = file;
        const { state, findings, suggestedConditionId } = check(file);
        const { sentAnyway = [] } = wordsOf(ctx, file);
        // A notice is the lender's to put right.
        const shown = notice && !isStaff ? [] : findings;
        const deposits = stated && reading ? largeDepositsOf(reading, stated, income) : [];
        return {
            ...{
                documentId: id,
                conditionId,
                state,
                kind: reading?.kind ?? null,
                suggestedConditionId,
            },
            findings: shown.map((each) => ({
                ...each,
                sentAnyway: sentAnyway.includes(each.code),
            })),
            facts: stated && reading ? factsOf(reading, stated) : [],
            deposits: deposits.map((each) => ({
                ...each,
                conditionId: askedUnder.get(depositKey(each, deposits)) ?? null,
            })),
            rejectReason: isStaff && !notice ? rejectReasonOf(findings) : null,
        };
    }

    const checked: CheckedDocument[] = [];
    for (const file of wanted) {
        if (checked.push(present(file)) % FILES_A_TURN === 0) await nextTurn();
    }
    return checked;
}
