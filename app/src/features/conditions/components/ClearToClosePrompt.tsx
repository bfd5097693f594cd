import type { Loan } from "@mortgage/core/api/loans";
import { blockersOf } from "@mortgage/core/loan/needs";
import { STATUS_NAMES, STATUS_ORDER, type LoanStatus } from "@mortgage/core/loan/status";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { moveLoan } from "@/features/loan/moveLoan";

/** The moves that are left before clear to close, once every condition is cleared. */
function movesLeft(loan: Loan): LoanStatus[] {
    const place = (STATUS_ORDER as readonly LoanStatus[]).indexOf(loan.status);

    if (place < 1 || blockersOf(loan) || loan.clearedConditions === 0) return [];
    return STATUS_ORDER.slice(place + 1, STATUS_ORDER.indexOf("clear_to_close") + 1);
}

export function ClearToClosePrompt({ loan }: { loan: Loan }): ReactElement | null {
    const moves = movesLeft(loan);
    const mark = useAction(() => moveLoan(loan.id, moves), {
        onSuccess: () => toast("Marked clear to close"),
        onError: toastError,
    });
    if (!loan.rights.includes("decide") || moves.length === 0) return null;

    async function ask(): Promise<void> {
        const approving = moves.includes("approved");
        const sure = await confirm({
            title: approving ? "Approve the loan as well?" : "Mark the loan clear to close?",
            message: approving
                ? `Its status is ${STATUS_NAMES[loan.status]}. It will move to Approved and then to Clear to close, and ${loan.borrowerName} is told.`
                : `${loan.borrowerName} is told at once.`,
            action: approving ? "Approve and mark" : "Mark it",
            icon: CircleCheck,
        });
        if (sure) await mark.run();
    }

    return (
        <Banner
            tone="good"
            title="Every condition is cleared"
            message="Is this loan ready for closing?"
            action={{
                label: "Mark clear to close",
                busy: mark.pending,
                disabled: !mark.online,
                onPress: ask,
            }}
        />
    );
}
