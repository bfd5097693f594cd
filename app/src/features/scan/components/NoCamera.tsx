import CameraOff from "lucide-react-native/icons/camera-off";
import Paperclip from "lucide-react-native/icons/paperclip";
import Settings from "lucide-react-native/icons/settings";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/States";
import { useChooseFiles } from "@/features/documents/hooks/useChooseFiles";
import type { ScanTarget } from "../storage/scannedPages";
import { openCameraSettings } from "@/device/camera/cameraPlatform";
import { RefusedFiles } from "@/features/documents/components/UploadBar";

interface NoCameraProps {
    target: ScanTarget;
    /** False when the camera is allowed and would not start. */
    denied: boolean;
    onRetry: () => void;
    onQueued: () => void;
}

export function NoCamera({ target, denied, onRetry, onQueued }: NoCameraProps): ReactElement {
    const [steps, setSteps] = useState<string | null>(null);
    const { choose, refused } = useChooseFiles(target, onQueued);

    return (
        <>
            <RefusedFiles files={refused} />
            <EmptyState
                icon={CameraOff}
                tone="warn"
                title={denied ? "The camera is off for this app" : "The camera didn't start"}
                message={`${denied ? "Allow it in Settings to scan" : "Close any other app that uses it"}, or choose a PDF or photo that you already have.`}
            />
            {steps && <Banner message={steps} />}
            <Button
                label="Choose file"
                icon={Paperclip}
                busy={choose.pending}
                onPress={() => choose.run()}
            />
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
