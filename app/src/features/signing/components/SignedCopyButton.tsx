import type { Sending } from "@mortgage/core/api/signing";
import { safeName } from "@mortgage/core/documents/fileKind";
import { signedName } from "@mortgage/core/documents/kinds";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useSaveFile } from "@/features/shell/useSaveFile";

export function SignedCopyButton({
    sending: { sendingId, title },
}: {
    sending: Sending;
}): ReactElement {
    const name = signedName(safeName(title, "Document"));
    const save = useSaveFile(name, "application/pdf", "GET /documents/:id/signed");
    return (
        <Button
            kind="tinted"
            icon={Download}
            label="Save the signed copy"
            busy={save.pending}
            disabled={!save.online}
            onPress={() => save.run({ params: { id: sendingId } })}
        />
    );
}
