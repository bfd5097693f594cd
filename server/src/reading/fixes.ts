import { depositKey, depositRequest } from "@mortgage/core/conditions/explanation";
import { askFor, findCondition, presentCondition } from "../conditions/store";
import { checkAwaitsReview } from "../documents/move";
import { checkMayOpen, findDocument, updateDocument, wordsOf } from "../documents/store";
import { withdrawFindings } from "../events/retract";
import type { Api } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { notFound } from "../platform/errors";
import { checkDocuments } from "./findings";

/** What people do about a reading, apart from moving its file. */
export function fixRoutes(api: Api): void {
    api.on("POST /documents/:id/send-anyway", async (tx, { params, body }) => {
        const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "own");
        checkMayOpen(tx, loan, row);
        const words = wordsOf(tx, row);
        const sentAnyway = [...new Set([...(words.sentAnyway ?? []), ...body.codes])];
        if (sentAnyway.length === words.sentAnyway?.length) return { ok: true };
        checkAwaitsReview(row);
        await updateDocument(tx, row, { sealed: tx.cipher.seal({ ...words, sentAnyway }, row.id) });
        await withdrawFindings(tx, [row.id]);
        await recordEvent(tx, loan, "sentAnyway", {});
        return { ok: true };
    });

    api.on("POST /documents/:id/deposits/:depositId/ask", async (tx, { params }) => {
        const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "manage");
        const [{ deposits }] = await checkDocuments(tx, loan, ({ id }) => id === row.id);
        const deposit = deposits.find(({ id }) => id === params.depositId);
        if (!deposit) throw notFound("deposit");
        if (deposit.conditionId)
            return presentCondition(tx, loan, await findCondition(tx, loan, deposit.conditionId));
        const statement = row.conditionId ? await findCondition(tx, loan, row.conditionId) : null;
        const asked = await askFor(tx, loan, {
            ...depositRequest(deposit),
            template: "explanation",
            who: statement?.who,
            deposit: depositKey(deposit, deposits),
            quotes: row.loanVersion,
        });
        return presentCondition(tx, loan, asked);
    });
}
