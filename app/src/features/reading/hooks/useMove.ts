import type { Condition } from "@mortgage/core/api/conditions";
import type { LoanDocument } from "@mortgage/core/api/documents";
import { countOf } from "@mortgage/core/finance/money/format";
import FileStack from "lucide-react-native/icons/file-stack";
import { confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { request } from "@/data/api/client";
import { type ApiError, toApiError } from "@/data/api/errors";
import { type Action, useAction } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { LONG_FILE_OFFER } from "@/features/documents/storage/uploads";

export interface Move {
    document: LoanDocument;
    /** Left out for a document that is not on the list. */
    to?: Condition;
}

/** False if the file is too long for its condition, and its mover would sooner leave it. */
async function moveOne({ document, to }: Move, longFile?: boolean): Promise<boolean> {
    const { id, name, mime, conditionId: from } = document;
    const body = { conditionId: to?.id ?? null, from, seenVerdict: to?.verdict, longFile };
    try {
        await request("POST /documents/:id/move", { params: { id }, body });
        return true;
    } catch (error) {
        const { code, message } = toApiError(error);
        if (code !== "too_many_pages" || mime !== "application/pdf") throw error;
        const agreed = await confirm({
            title: `${name} is too long for this item`,
            message: `${message} ${LONG_FILE_OFFER}`,
            action: "Send as a loan document",
            icon: FileStack,
        });
        return agreed && moveOne({ document, to }, true);
    }
}

function doneWords([first, ...rest]: Move[]): string {
    if (rest.length > 0) return `${countOf(rest.length + 1, "file")} placed`;
    return first.to ? `Moved to ${first.to.title}` : "Kept with the other documents";
}

/** Moves files in turn. One that is refused holds up no other, and a repeat changes nothing. */
export function useMove(onMoved?: () => void): Action<Move[], void> {
    return useAction(
        async (moves: Move[]) => {
            const moved: Move[] = [];
            let refusal: { name: string | null; error: ApiError } | undefined;
            for (const move of moves) {
                try {
                    if (await moveOne(move)) moved.push(move);
                } catch (caught) {
                    const error = toApiError(caught);
                    if (error.temporary || moves.length === 1) throw error;
                    refusal ??= { name: move.document.name, error };
                }
            }
            await catchUp();
            if (refusal) {
                const { name, error } = refusal;
                toast({ title: `${name} wasn't placed`, body: error.message, tone: "bad" });
            } else if (moved.length > 0) {
                toast(doneWords(moved));
                onMoved?.();
            }
        },
        { manyAtOnce: true, onError: toastError },
    );
}
