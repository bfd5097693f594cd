import { countOf } from "@mortgage/core/finance/money/format";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import type { RefusedFile, UploadTarget } from "../storage/uploads";
import { useScannedPages } from "@/features/scan/storage/scannedPages";
import { navigate } from "@/navigation/navigate";
import type { FileChoice } from "../hooks/useChooseFiles";

interface UploadBarProps {
    target: UploadTarget;
    /** No page is left, though a PDF can still go as a document of the loan. */
    full?: boolean;
    /** The screen leads with another way. */
    quiet?: boolean;
    choose: FileChoice["choose"];
}

export function UploadBar({ target, full, quiet, choose }: UploadBarProps): ReactElement {
    return (
        <Columns>
            <Button
                kind={quiet ? "tinted" : "primary"}
                icon={ScanLine}
                label="Scan"
                disabled={full}
                onPress={() => navigate("Scan", target)}
            />
            <Button
                kind="tinted"
                label="Choose file"
                busy={choose.pending}
                onPress={() => choose.run()}
            />
        </Columns>
    );
}

export function RefusedFiles({ files }: { files: RefusedFile[] }): ReactElement {
    return (
        <>
            {files.map(({ name, message }, index) => (
                <Banner key={index} tone="bad" title={`${name} wasn't added`} message={message} />
            ))}
        </>
    );
}

interface NotQueuedProps {
    target: UploadTarget;
    refused: RefusedFile[];
}

/** Scanned pages that were left unsent, and files that the phone's own checks turned down. */
export function NotQueued({ target, refused }: NotQueuedProps): ReactElement {
    const scanned = useScannedPages(target).length;
    return (
        <>
            {scanned > 0 && (
                <Banner
                    tone="warn"
                    title={`${countOf(scanned, "scanned page")} not uploaded yet`}
                    action={{ label: "Finish the scan", onPress: () => navigate("Scan", target) }}
                />
            )}
            <RefusedFiles files={refused} />
        </>
    );
}
