import type { LoanOverview } from "@mortgage/core/api/pipeline";
import type { LoanStatus } from "@mortgage/core/loan/status";
import { useFocusEffect } from "@react-navigation/native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import KeyRound from "lucide-react-native/icons/key-round";
import Play from "lucide-react-native/icons/play";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useCallback, useRef } from "react";
import { confirm, type Question } from "@/components/confirm";
import { toastError } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { moveLoan } from "@/features/loan/moveLoan";

/** A denial is not among them: it takes reasons, on its own screen. */
export type Move = Exclude<LoanStatus, "draft" | "submitted" | "denied">;

const TOLD = "The borrower and their agent are told. A status can't be moved back.";

export const MOVES: Record<Move, Question> = {
    processing: {
        title: "Start processing this loan?",
        message: TOLD,
        action: "Start processing",
        icon: Play,
    },
    approved: {
        title: "Approve this loan?",
        message: TOLD,
        action: "Approve loan",
        icon: BadgeCheck,
    },
    clear_to_close: {
        title: "Mark this loan clear to close?",
        message: TOLD,
        action: "Mark clear to close",
        icon: CircleCheck,
    },
    closed: {
        title: "Close this loan?",
        message: "Do this once the note is signed. Nothing on it can change afterwards.",
        action: "Close loan",
        icon: KeyRound,
    },
    withdrawn: {
        title: "Withdraw this loan?",
        message:
            "This is final. Its letters become void, and the borrower would have to apply again.",
        action: "Withdraw loan",
        danger: true,
        icon: Undo2,
    },
};

export interface StatusMove {
    /** Asks, then moves the loan. From processing, clear to close goes by way of approved. */
    to: (move: Move) => Promise<void>;
    pending: boolean;
    online: boolean;
}

/** What is missing blocks nothing, but closing leaves it so for good. */
async function closingQuestion(id: string): Promise<Question> {
    // If this fails, so will the move, which says why.
    const { cautions } = await request("GET /loans/:id/closing/checks", { params: { id } }).catch(
        () => ({ cautions: [] }),
    );
    if (cautions.length === 0) return MOVES.closed;
    return {
        ...MOVES.closed,
        message: [...cautions, "Nothing on a closed loan can change."].join("\n\n"),
        action: "Close anyway",
    };
}

export function useStatusMove({ loan }: LoanOverview): StatusMove {
    const moving = useAction((way: Move[]) => moveLoan(loan.id, way), { onError: toastError });
    const checking = useAction(closingQuestion);
    // The checks take a while, and the question names no loan.
    const isShown = useRef(false);
    useFocusEffect(
        useCallback(() => {
            isShown.current = true;
            return () => void (isShown.current = false);
        }, []),
    );

    async function to(move: Move): Promise<void> {
        const approvesToo = move === "clear_to_close" && loan.status === "processing";
        const title = approvesToo
            ? "Approve this loan and mark it clear to close?"
            : MOVES[move].title;
        const question =
            move === "closed" ? await checking.run(loan.id) : { ...MOVES[move], title };
        if (question && isShown.current && (await confirm(question)))
            await moving.run(approvesToo ? ["approved", move] : [move]);
    }
    return { to, pending: checking.pending || moving.pending, online: moving.online };
}
