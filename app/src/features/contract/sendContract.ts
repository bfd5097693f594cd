import type { Contract } from "@mortgage/core/api/contracts";
import type { Sent } from "@mortgage/core/api/routes";
import { request } from "@/data/api/client";
import { ApiError, toApiError } from "@/data/api/errors";
import { catchUp } from "@/data/changes/channel";
import { sendKeptFile } from "@/features/documents/storage/keptFiles";
import { type ChosenFile, keepTyping, typingOf } from "./storage/typing";

/** Each file goes once, however many tries the offer takes. */
async function upload(loanId: string, file: ChosenFile): Promise<string> {
    if (file.documentId) return file.documentId;
    const { id } = await sendKeptFile(file, { loanId }, { idempotencyKey: file.key }).catch(
        (caught) => {
            const error = toApiError(caught);
            if (error.temporary || error.code === "cancelled") throw error;
            throw new ApiError(400, {
                code: error.code,
                message: `${file.name}: ${error.message}`,
            });
        },
    );
    const files = typingOf(loanId).files.map((each) =>
        each.key === file.key ? { ...each, documentId: id } : each,
    );
    await keepTyping(loanId, { files });
    return id;
}

/** Uploads the files chosen for it, and then sends the terms. */
export async function sendContract(
    loanId: string,
    terms: Sent<"POST /loans/:id/contract", "body">,
    idempotencyKey: string,
): Promise<Contract> {
    const documentIds = [...(terms.documentIds ?? [])];
    try {
        for (const file of typingOf(loanId).files) documentIds.push(await upload(loanId, file));
        return await request("POST /loans/:id/contract", {
            params: { id: loanId },
            body: { ...terms, documentIds },
            idempotencyKey: [idempotencyKey, documentIds.at(-1)].filter(Boolean).join("-"),
        });
    } finally {
        void catchUp();
    }
}
