import type { Letter } from "@mortgage/core/api/letters";
import { latin1 } from "@mortgage/core/text/bytes";
import { keyOf, queryClient } from "@/data/api/cache";
import { onLoanLost } from "@/data/changes/lostLoans";
import { download, request } from "@/data/api/client";
import { addUserPart, currentScope } from "@/data/session/session";
import { listStored, loadStored, removeStored, saveStored } from "@/data/storage/storage";
import type { StoredKey } from "@/data/storage/storageKeys";

/** About 30 kB each. Android gives the app 6 MB for everything. */
const MOST_COPIES = 30;

/** The letter's id comes first, so that keys sort by age. */
function copyKey({ id, loanId }: Pick<Letter, "id" | "loanId">): StoredKey {
    return `letters/${id}/${loanId}`;
}

function loanIdOf(key: StoredKey): string {
    return key.split("/")[2];
}

async function keep(userId: string, key: StoredKey, bytes: Uint8Array): Promise<void> {
    await saveStored(userId, key, btoa(latin1(bytes)));
    const others = (await listStored(userId, "letters")).filter((other) => other !== key);
    for (const old of others.sort().slice(0, 1 - MOST_COPIES)) await removeStored(userId, old);
}

/** An issued letter never changes, so a copy on the phone is as good as the server's. */
export async function letterBytes(letter: Pick<Letter, "id" | "loanId">): Promise<Uint8Array> {
    const { userId } = currentScope()!;
    const kept = await loadStored<string>(userId, copyKey(letter)).catch(() => undefined);
    if (kept) return Uint8Array.from(atob(kept), (character) => character.charCodeAt(0));
    const bytes = await download("GET /letters/:id/pdf", { params: { id: letter.id } });
    keep(userId, copyKey(letter), bytes).catch(() => {});
    return bytes;
}

async function dropCopies(loanId: string): Promise<void> {
    const userId = currentScope()?.userId;
    if (!userId) return;
    for (const key of await listStored(userId, "letters")) {
        if (loanIdOf(key) === loanId) await removeStored(userId, key);
    }
}

/** Only loans in the cache are checked for lost access, and a copy can outlast its place there. */
async function watchLoansOfCopies(userId: string): Promise<void> {
    for (const id of new Set((await listStored(userId, "letters")).map(loanIdOf))) {
        if (queryClient.getQueryCache().find({ queryKey: ["loan", id], exact: false })) continue;
        await queryClient.prefetchQuery({
            queryKey: keyOf("GET /loans/:id", { params: { id } }),
            queryFn: () => request("GET /loans/:id", { params: { id } }),
        });
    }
}

onLoanLost((loanId) => void dropCopies(loanId).catch(() => {}));
addUserPart({ open: ({ userId }) => void watchLoansOfCopies(userId).catch(() => {}) });
