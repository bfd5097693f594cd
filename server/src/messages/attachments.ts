import type { Message } from "@mortgage/core/api/messages";
import type { DocumentWords } from "../documents/tables";
import type { Ctx, FileReply } from "../http/call";
import { invalidField, notFound } from "../platform/errors";

/** Only one's own upload to the same loan can be attached: a message gives it to all its readers. */
export async function describeAttachment(
    { db, cipher, user }: Ctx,
    loanId: string,
    documentId: string,
): Promise<Message["attachment"]> {
    const { sealed, mime, sizeBytes } = await db
        .selectFrom("documents")
        .select(["sealed", "mime", "sizeBytes"])
        .where("id", "=", documentId)
        .where("loanId", "=", loanId)
        .where("uploaderId", "=", user.id)
        .executeTakeFirstOrThrow(() =>
            invalidField("attachmentKey", "Attach a file that you uploaded to this loan."),
        );
    return { name: cipher.open<DocumentWords>(sealed, documentId).name, mime, sizeBytes };
}

export async function readAttachment({ db, files }: Ctx, message: Message): Promise<FileReply> {
    const { storageKey, mime } = await db
        .selectFrom("documents")
        .select(["storageKey", "mime"])
        .where("id", "=", message.attachmentKey ?? "")
        .executeTakeFirstOrThrow(() => notFound("file"));
    return { content: await files.read(storageKey), type: mime, name: message.attachment?.name };
}
