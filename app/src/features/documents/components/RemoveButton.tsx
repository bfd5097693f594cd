import type { LoanDocument } from "@mortgage/core/api/documents";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { useRemoval } from "@/features/loan/hooks/useRemoval";
import { goBack } from "@/navigation/navigate";
import { titleOf } from "../wording";

export function RemoveButton({ document }: { document: LoanDocument }): ReactElement {
    const title = titleOf(document);
    const remove = useRemoval("DELETE /documents/:id", "File removed", goBack);
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Remove this file?",
            message: `${title} will be deleted from the loan.`,
            action: "Remove",
            danger: true,
            icon: Trash,
        });
        if (sure) await remove.run({ params: { id: document.id } });
    }
    return (
        <Button
            danger
            kind="outline"
            icon={Trash}
            label="Remove"
            aria-label={`Remove ${title}`}
            busy={remove.pending}
            disabled={!remove.online}
            onPress={ask}
        />
    );
}
