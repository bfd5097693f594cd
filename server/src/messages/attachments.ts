import type { Message } from "@mortgage/core/api/messages";
import { checkInTheirTime, claimAttachment, wordsOf } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Ctx, UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { invalidField, notFound } from "../platform/errors";
import type { MessageRow } from "./tables";

export async function attach(
    tx: UserTx,
    loan: LoanRecord,
    documentId: string,
): Promise<Message["attachment"]> {
    const wasListed = await tx.db
        .selectFrom("documents")
        .select("id")
        .where("id", "=", documentId)
        .where("attachment", "=", 0)
        .executeTakeFirst();
    const row = await claimAttachment(tx, loan, documentId);
    if (!row) throw invalidField("attachmentKey", "Attach a file that you uploaded to this loan.");
    if (wasListed) await recordEvent(tx, loan, "filesChanged", {});
    const { mime, sizeBytes, pages } = row;
    return { name: wordsOf(tx, row).name, mime, sizeBytes, pages };
}

export async function attachedTo(
    ctx: Ctx,
    { loan, row: message }: { loan: LoanRecord; row: MessageRow },
): Promise<DocumentRow> {
    const row = await ctx.db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", message.attachmentKey ?? "")
        .executeTakeFirstOrThrow(() => notFound("file"));
    checkInTheirTime(ctx, loan, row);
    return row;
}
