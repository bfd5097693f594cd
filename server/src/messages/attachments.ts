import type { Message } from "@mortgage/core/api/messages";
import { claimAttachment, wordsOf } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Ctx, UserTx } from "../http/call";
import type { LoanRow } from "../loan/tables";
import { invalidField, notFound } from "../platform/errors";
import type { MessageRow } from "./tables";

export async function attach(
    tx: UserTx,
    loan: LoanRow,
    documentId: string,
): Promise<Message["attachment"]> {
    const row = await claimAttachment(tx, loan, documentId);
    if (!row) throw invalidField("attachmentKey", "Attach a file that you uploaded to this loan.");
    const { mime, sizeBytes, pages } = row;
    return { name: wordsOf(tx, row).name, mime, sizeBytes, pages };
}

export function attachedTo({ db }: Ctx, { attachmentKey }: MessageRow): Promise<DocumentRow> {
    return db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", attachmentKey ?? "")
        .executeTakeFirstOrThrow(() => notFound("file"));
}
