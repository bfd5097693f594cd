import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { hasRight } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { findCondition, inTheirTime } from "../conditions/store";
import type { Area, Ctx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { mapPage, toPage } from "../platform/database/paging";
import { removeDiscardedFiles } from "../platform/files/discard";
import { arrivingDeliveries, finishDelivery } from "./deliveries";
import { conditionPdf, fileReply, loanZip, pageReply } from "./downloads";
import { move } from "./move";
import { remove, review } from "./review";
import { acknowledge } from "./sending";
import { checkMayOpen, checkStillUnder, findDocument, presentDocument } from "./store";
import type { DocumentRow } from "./tables";
import { upload } from "./upload";
import { lastVerdictOn } from "./verdicts";

async function documentToOpen(ctx: Ctx, id: string): Promise<DocumentRow> {
    const { loan, row } = await findDocument(ctx, id, openLoan, "talk");
    checkMayOpen(ctx, loan, row);
    return row;
}

export const documentsArea: Area = {
    fileColumns: [["documents", "storageKey"]],
    jobs: [removeDiscardedFiles],
    routes(api) {
        api.staged("POST /documents", upload);

        api.on("GET /loans/:id/deliveries", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            return {
                items: isFinal(loan.status) ? [] : await arrivingDeliveries(ctx, loan),
                nextCursor: null,
            };
        });

        api.on("POST /loans/:id/deliveries/:deliveryId/finish", async (tx, { params }) => {
            await finishDelivery(
                tx,
                await openLoanToChange(tx, params.id, "follow"),
                params.deliveryId,
            );
            return { ok: true };
        });

        api.on("GET /loans/:id/documents", async (ctx, { params, query }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            const { cursor, conditionId, only, order } = query;
            let rows = ctx.db
                .selectFrom("documents")
                .selectAll()
                .where("loanId", "=", loan.id)
                .where("attachment", "=", 0)
                .orderBy("id", order === "newest" ? "desc" : "asc")
                .limit(PAGE_SIZE + 1);
            if (!hasRight(ctx.user.id, loan, "finances"))
                rows = rows.where((eb) => eb("notice", "is", null).or("asks", "=", "receipt"));
            if (cursor) rows = rows.where("id", order === "newest" ? "<" : ">", cursor);
            if (only === "other") rows = rows.where("conditionId", "is", null);
            if (conditionId) rows = rows.where("conditionId", "=", conditionId);
            if (only) rows = rows.where("notice", only === "notices" ? "is not" : "is", null);
            if (only === "unplaced") rows = rows.where("unplaced", "=", 1);
            if (only === "waiting" || only === "unplaced")
                rows = rows.where("status", "=", "uploaded");
            const page = toPage(await rows.execute(), (last) => last.id);
            return mapPage(page, (row) => presentDocument(ctx, loan, row));
        });

        api.on("GET /documents/:id", async (ctx, { params }) => {
            const { loan, row } = await findDocument(ctx, params.id, openLoan, "talk");
            const isStaff = hasRight(ctx.user.id, loan, "manage");
            const last = isStaff && (await lastVerdictOn(ctx.db, row.id));
            const reviewer = last ? { id: last.userId, name: last.userName } : null;
            return { ...presentDocument(ctx, loan, row), reviewer };
        });

        api.on("GET /documents/:id/file", async (ctx, { params }) =>
            fileReply(ctx, await documentToOpen(ctx, params.id)),
        );

        api.on("GET /documents/:id/pages/:page", async (ctx, { params, reply }) =>
            pageReply(ctx, await documentToOpen(ctx, params.id), params.page, reply),
        );

        api.on("POST /documents/:id/review", async (tx, { params, body }) => {
            const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "manage");
            checkStillUnder(row, body.conditionId);
            await review(tx, loan, row, body);
            return presentDocument(tx, loan, row);
        });

        api.on("POST /documents/:id/move", async (tx, { params, body }) => {
            const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "finances");
            await move(tx, loan, row, body);
            return presentDocument(tx, loan, row);
        });

        api.on("POST /documents/:id/acknowledge", async (tx, { params }) => {
            const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "own");
            await acknowledge(tx, loan, row);
            return presentDocument(tx, loan, row);
        });

        api.on("DELETE /documents/:id", async (tx, { params }) => {
            const { loan, row } = await findDocument(tx, params.id, openLoanToChange, "talk");
            await remove(tx, loan, row);
            return { ok: true };
        });

        api.on("GET /loans/:id/conditions/:conditionId/pdf", async (ctx, { params, reply }) => {
            const loan = await openLoan(ctx, params.id, "finances");
            const condition = await findCondition(ctx, loan, params.conditionId);
            return conditionPdf(ctx, loan, inTheirTime(ctx, loan, condition), reply);
        });

        api.on("GET /loans/:id/documents/zip", async (ctx, { params }) =>
            loanZip(ctx, await openLoan(ctx, params.id, "finances")),
        );
    },
};
