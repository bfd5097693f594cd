import type { LoanDocument } from "@mortgage/core/api/documents";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useRemoveFile } from "../hooks/useRemoveFile";
import { titleOf } from "../wording";

export function RemoveButton({ document }: { document: LoanDocument }): ReactElement {
    return (
        <Button
            {...useRemoveFile(document)}
            danger
            kind="outline"
            icon={Trash}
            label="Remove"
            aria-label={`Remove ${titleOf(document)}`}
        />
    );
}
