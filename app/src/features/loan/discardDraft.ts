import { forgetDraft } from "@/features/application/storage/sync";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { unlessGone } from "@/data/api/errors";

/** The server goes first, so that a refusal or a lost connection leaves the answers on the phone. */
export async function discardDraft(loanId: string | null): Promise<void> {
    if (loanId) await request("DELETE /loans/:id", { params: { id: loanId } }).catch(unlessGone);
    await forgetDraft();
    await catchUp();
}
