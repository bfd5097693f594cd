import type { SentChecks } from "@mortgage/core/api/estimates";
import { startingTerms } from "@mortgage/core/finance/terms/starting";
import type { EventData } from "@mortgage/core/loan/events/table";
import { hasRight, membersWith } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { termsFrom } from "@mortgage/core/reading/estimates/asTerms";
import { missentAs } from "@mortgage/core/reading/estimates/missent";
import type { DocumentReading } from "@mortgage/core/reading/reading";
import { deleteDocument } from "../documents/review";
import { receiversOf } from "../documents/sending";
import { findDocument } from "../documents/store";
import { deliveryTo } from "../events/deliver";
import { dataOf, publish, reword } from "../events/publish";
import type { Api, Ctx, UserTx } from "../http/call";
import { openLoan, openLoanToChange } from "../loan/access";
import { refreshCopies } from "../loan/listCopies";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { discardFile } from "../platform/files/discard";
import type { Services, Tx } from "../platform/services";
import { unconfirmedDisclosure } from "../terms/disclosed";
import { loadBasis, readTerms } from "../terms/store";
import { readingsOf } from "./store";

type Warning = EventData<"disclosureMissent">;

/** By document. A name that is amended later makes nothing wrong that was right when it was read. */
async function warningsOn(ctx: Services, loan: LoanRecord): Promise<Map<string, Warning>> {
    const rows = await ctx.db
        .selectFrom("events")
        .select(["id", "refId", "sealed"])
        .where("loanId", "=", loan.id)
        .where("type", "=", "disclosureMissent")
        .execute();
    return new Map(rows.map((row) => [row.refId, dataOf<Warning>(ctx, row)]));
}

/** For a document that has just been read. The notification names nobody, since it outlives the file. */
export async function warnIfMissent(
    tx: Tx,
    loan: LoanRecord,
    id: string,
    reading: DocumentReading | null,
): Promise<void> {
    if (!reading?.estimate || isFinal(loan.status)) return;
    const row = await tx.db
        .selectFrom("documents")
        .select(["notice", "sentTo"])
        .where("id", "=", id)
        .executeTakeFirst();
    const found =
        row?.notice && row.sentTo !== "former" && missentAs(row.notice, reading.estimate, loan);
    if (!found || (await warningsOn(tx, loan)).has(id)) return;
    const event = {
        type: "disclosureMissent",
        data: { code: found.code },
        refId: id,
        loanId: loan.id,
    } as const;
    await publish(tx, event, membersWith(loan, "manage"));
}

async function missentOn(ctx: Services, loan: LoanRecord): Promise<SentChecks["missent"]> {
    const ids = [...(await warningsOn(ctx, loan))].flatMap(([id, { isDismissed }]) =>
        isDismissed ? [] : id,
    );
    if (ids.length === 0) return [];
    const readings = await readingsOf(ctx, loan.id);
    const rows = await ctx.db
        .selectFrom("documents")
        .select(["id", "notice"])
        .where("id", "in", ids)
        .orderBy("id")
        .execute();
    const missent = [];
    for (const { id, notice } of rows) {
        const estimate = readings.get(id)?.reading?.estimate;
        const found = estimate && missentAs(notice!, estimate, loan);
        if (found)
            missent.push({
                ...found,
                documentId: id,
                isReceived: (await receiversOf(ctx, id)).length > 0,
            });
    }
    return missent;
}

/** The last disclosure's figures, while they wait for the officer. */
export async function termsToConfirm(
    ctx: Services,
    loan: LoanRecord,
): Promise<SentChecks["toConfirm"]> {
    const last = isFinal(loan.status) ? undefined : await unconfirmedDisclosure(ctx, loan);
    const estimate =
        last && (await readingsOf(ctx, loan.id)).get(last.sendingId)?.reading?.estimate;
    if (!estimate?.kind) return null;
    const missent = await missentOn(ctx, loan);
    if (missent.some(({ documentId }) => documentId === last!.sendingId)) return null;
    const stored = await readTerms(ctx, loan);
    const { basis, application, setting } = await loadBasis(ctx, loan, null);
    const filled = termsFrom(estimate, stored?.terms ?? startingTerms(application, setting), basis);
    const hasNews = filled.changes.length + filled.unlike.length > 0;
    const toConfirm = {
        ...filled,
        documentId: last!.sendingId,
        kind: estimate.kind,
        printed: estimate.terms,
    };
    return hasNews ? toConfirm : null;
}

/** Puts figures that have come to wait in Needs me. `followTerms` takes them out. */
export async function askToConfirm(tx: Tx, loan: LoanRecord): Promise<void> {
    if (loan.termsAmended || !(await termsToConfirm(tx, loan))) return;
    await refreshCopies(tx, loan, { termsAmended: 1 }, { recount: false });
    for (const { userId } of membersWith(loan, "manage"))
        deliveryTo(tx, userId).makeStale(["loan"], loan.id);
}

async function checksOf(ctx: Ctx, loan: LoanRecord): Promise<SentChecks> {
    return {
        missent: isFinal(loan.status) ? [] : await missentOn(ctx, loan),
        toConfirm: hasRight(ctx.user.id, loan, "decide") ? await termsToConfirm(ctx, loan) : null,
    };
}

async function findMissent(tx: UserTx, id: string): ReturnType<typeof findDocument> {
    const found = await findDocument(tx, id, openLoanToChange, "manage");
    if ((await missentOn(tx, found.loan)).some(({ documentId }) => documentId === id)) return found;
    throw conflict("not_missent", "Nothing is held against this document.");
}

export function sentDisclosureRoutes(api: Api): void {
    api.on("GET /loans/:id/sent-checks", async (ctx, { params }) =>
        checksOf(ctx, await openLoan(ctx, params.id, "manage")),
    );

    api.on("POST /documents/:id/missent/dismiss", async (tx, { params: { id } }) => {
        const { loan } = await findMissent(tx, id);
        await reword(tx, "disclosureMissent", id, { isDismissed: true });
        await askToConfirm(tx, loan);
        const event = { type: "documentRead", data: {}, refId: id, loanId: loan.id } as const;
        await publish(tx, event, membersWith(loan, "manage"));
        return { ok: true };
    });

    api.on("DELETE /documents/:id/missent", async (tx, { params }) => {
        const { loan, row } = await findMissent(tx, params.id);
        const signed = await tx.db
            .selectFrom("signatures")
            .select("storageKey")
            .where("documentId", "=", row.id)
            .execute();
        for (const { storageKey } of signed) if (storageKey) await discardFile(tx, storageKey);
        await deleteDocument(tx, loan, row);
        return { ok: true };
    });
}
