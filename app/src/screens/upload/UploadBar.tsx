import Paperclip from "lucide-react-native/icons/paperclip";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { toastError } from "@/components/toast";
import { queueUpload, type RefusedFile, type UploadTarget } from "@/data/documents/uploads";
import { useAction } from "@/data/mutations";
import { pickFiles } from "@/device/filePicker";
import { navigate } from "@/navigation/navigate";

interface UploadBarProps {
    target: UploadTarget;
    disabled?: boolean;
    onRefused: (files: RefusedFile[]) => void;
}

export function UploadBar({ target, disabled, onRefused }: UploadBarProps): ReactElement {
    const choose = useAction(async () => queueUpload(target, await pickFiles()), {
        onSuccess: onRefused,
        onError: toastError,
    });
    return (
        <Columns>
            <Button
                icon={ScanLine}
                label="Scan"
                disabled={disabled}
                onPress={() => navigate("Scan", target)}
            />
            <Button
                kind="tinted"
                icon={Paperclip}
                label="Choose file"
                disabled={disabled}
                busy={choose.pending}
                onPress={() => choose.run()}
            />
        </Columns>
    );
}

/** Files that the phone's own checks turned down. */
export function RefusedFiles({ files }: { files: RefusedFile[] }): ReactElement {
    return (
        <>
            {files.map(({ name, message }, index) => (
                <Banner key={index} tone="bad" title={`${name} wasn't added`} message={message} />
            ))}
        </>
    );
}
