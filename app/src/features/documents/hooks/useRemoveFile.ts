import type { LoanDocument } from "@mortgage/core/api/documents";
import Trash from "lucide-react-native/icons/trash-2";
import type { ButtonProps } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { useRemoval } from "@/features/loan/hooks/useRemoval";
import { goBack } from "@/navigation/navigate";
import { titleOf } from "../wording";

/** For a button that asks, removes the file and leaves its screen. With `sendAnother`, it replaces it. */
export function useRemoveFile(
    document: LoanDocument,
    sendAnother?: () => void,
): Pick<ButtonProps, "onPress" | "busy" | "disabled"> {
    const [action, then] = sendAnother
        ? ["Replace", " You then scan or choose the new one."]
        : ["Remove", ""];
    const remove = useRemoval("DELETE /documents/:id", "File removed", sendAnother ?? goBack);
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: `${action} this file?`,
            message: `${titleOf(document)} will be deleted from the loan.${then}`,
            action,
            danger: true,
            icon: Trash,
        });
        if (sure) await remove.run({ params: { id: document.id } });
    }
    return { onPress: ask, busy: remove.pending, disabled: !remove.online };
}
