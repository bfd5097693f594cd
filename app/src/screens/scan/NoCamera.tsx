import CameraOff from "lucide-react-native/icons/camera-off";
import FileUp from "lucide-react-native/icons/file-up";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/States";
import { queueUpload, type RefusedFile } from "@/data/documents/uploads";
import type { ScanTarget } from "@/data/scan/scannedPages";
import { openCameraSettings } from "@/device/cameraPlatform";
import { pickFiles } from "@/device/filePicker";

interface NoCameraProps {
    target: ScanTarget;
    /** False when the camera is allowed and would not start. */
    denied: boolean;
    onRetry: () => void;
    onQueued: () => void;
}

export function NoCamera({ target, denied, onRetry, onQueued }: NoCameraProps): ReactElement {
    const [steps, setSteps] = useState<string | null>(null);
    const [refused, setRefused] = useState<RefusedFile[]>([]);
    const [queueing, setQueueing] = useState(false);

    async function choose(): Promise<void> {
        const files = await pickFiles();
        if (files.length === 0) return;
        setQueueing(true);
        const problems = await queueUpload(target, files);
        setQueueing(false);
        setRefused(problems);
        if (problems.length === 0) onQueued();
    }

    return (
        <>
            {refused.map(({ name, message }, index) => (
                <Banner key={index} tone="bad" title={name} message={message} />
            ))}
            <EmptyState
                icon={CameraOff}
                tone="warn"
                title={denied ? "The camera is off for this app" : "The camera didn't start"}
                message={`${denied ? "Allow it in Settings to scan" : "Close any other app that uses it"}, or choose a PDF or photo that you already have.`}
            />
            {steps && <Banner message={steps} />}
            <Button label="Choose file" icon={FileUp} busy={queueing} onPress={choose} />
            <Button
                kind="tinted"
                label="Open Settings"
                icon={Settings}
                onPress={async () => setSteps(await openCameraSettings())}
            />
            <Button kind="text" label="Try the camera again" onPress={onRetry} />
        </>
    );
}
