import type { SavedApplication } from "@mortgage/core/api/application";
import type { Loan } from "@mortgage/core/api/loans";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { keyOf, queryClient } from "@/data/api/cache";
import { useOnline } from "@/data/api/connection";
import { onStale } from "@/data/changes/staleQueries";
import { drafts } from "../storage/drafts";
import { followDraft } from "../storage/sync";

/** Those from before the other borrower signed in hold what is now private to them. */
function forgetEarlierReplies(id: string): void {
    void queryClient.resetQueries({
        queryKey: keyOf("GET /loans/:id/application", { params: { id } }),
        predicate: ({ state }) => (state.data as SavedApplication | undefined)?.yours === null,
    });
}

/**
 * Keeps this phone's copy of a draft with two borrowers current while the wizard is closed: to show
 * the other's progress, to work on offline, and to drop what becomes private when they sign in.
 * It is no hook, since it follows the focus and would draw its whole screen again on each visit.
 */
export function JointDraft({ loan: latest }: { loan: Loan | undefined }): null {
    const latestId = latest?.id;
    const hasJoined = Boolean(latest?.coBorrowerId);
    useEffect(() => {
        if (latestId && hasJoined) forgetEarlierReplies(latestId);
    }, [hasJoined, latestId]);

    const id = drafts.useStore(({ value: { loanId, yours, discarded } }) => {
        if (discarded) return null;
        if (yours) return loanId;
        const isHere = loanId ? loanId === latest?.id : latest?.status === "draft";
        return hasJoined && isHere ? latest!.id : null;
    });
    const [isFocused, online] = [useIsFocused(), useOnline()];
    const isUnseated = drafts.useStore(({ value }) => !value.yours);
    const isFollowing = online && (isFocused || isUnseated);
    useEffect(() => {
        if (!id || !isFollowing) return undefined;
        // If this fails, the wizard fetches the draft as it opens.
        const follow = (): void => void followDraft(id).catch(() => {});
        follow();
        return onStale("GET /loans/:id/application", id, follow);
    }, [id, isFollowing, latestId]);
    return null;
}
