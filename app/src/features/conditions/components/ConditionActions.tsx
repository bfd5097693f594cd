import type { Condition } from "@mortgage/core/api/conditions";
import { countOf } from "@mortgage/core/finance/money/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { confirm } from "@/components/confirm";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { toast, toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useRemoval } from "@/features/shell/useRemoval";
import { navigate, returnTo } from "@/navigation/navigate";

interface ConditionActionsProps {
    condition: Condition;
    hasFiles: boolean;
}

/** What the officer can do to a condition. */
export function ConditionActions({ condition, hasFiles }: ConditionActionsProps): ReactElement {
    const { loanId, id: conditionId, status, waiting } = condition;
    const params = { id: loanId, conditionId };
    const move = useApiMutation("PATCH /loans/:id/conditions/:conditionId", {
        onSuccess: (moved) =>
            toast(moved.status === "cleared" ? "Condition cleared" : "Condition reopened"),
        onError: toastError,
    });
    const remove = useRemoval(
        "DELETE /loans/:id/conditions/:conditionId",
        "Condition removed",
        () => returnTo("Conditions", { loanId }),
    );

    async function clear(): Promise<void> {
        const question = {
            title: "Clear it without a review?",
            message: `This accepts the ${countOf(waiting, "waiting file")}.`,
            action: "Accept and clear",
            icon: CircleCheck,
        };
        if (waiting === 0 || (await confirm(question)))
            await move.run({ params, body: { status: "cleared" } });
    }

    async function askToRemove(): Promise<void> {
        const message = "The borrower is told that it is no longer needed.";
        const question = {
            title: "Remove this condition?",
            message,
            action: "Remove",
            danger: true,
            icon: Trash,
        };
        if (await confirm(question)) await remove.run({ params });
    }

    return (
        <MenuGroup>
            <MenuRow
                icon={Pencil}
                label="Edit, or set a due date"
                onPress={() => navigate("ConditionEditor", { loanId, conditionId })}
            />
            {status === "cleared" ? (
                <MenuRow
                    icon={RotateCcw}
                    label="Reopen condition"
                    onPress={() => move.run({ params, body: { status: "open" } })}
                />
            ) : (
                <MenuRow icon={CircleCheck} tone="good" label="Clear condition" onPress={clear} />
            )}
            {!hasFiles && (
                <MenuRow icon={Trash} tone="bad" label="Remove condition" onPress={askToRemove} />
            )}
        </MenuGroup>
    );
}
