import type { LoanDocument } from "@mortgage/core/api/documents";
import Trash from "lucide-react-native/icons/trash-2";
import type { ButtonProps } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { useRemoval } from "@/features/shell/useRemoval";
import { goBack } from "@/navigation/navigate";
import { titleOf } from "../wording";

/** For a button that asks, removes the file and leaves its screen. */
export function useRemoveFile(
    document: LoanDocument,
): Pick<ButtonProps, "onPress" | "busy" | "disabled"> {
    const remove = useRemoval("DELETE /documents/:id", "File removed", goBack);
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Remove this file?",
            message: `${titleOf(document)} will be deleted from the loan.`,
            action: "Remove",
            danger: true,
            icon: Trash,
        });
        if (sure) await remove.run({ params: { id: document.id } });
    }
    return { onPress: ask, busy: remove.pending, disabled: !remove.online };
}
