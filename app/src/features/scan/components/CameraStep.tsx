import Camera from "lucide-react-native/icons/camera";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { type ReactElement, useRef, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { LoadingState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { keepPage, type ScanTarget } from "../storage/scannedPages";
import { type Shutter, useCameraAccess, Viewfinder } from "@/device/camera/camera";
import { HAS_TORCH, usePhotoShape } from "@/device/camera/cameraPlatform";
import { studyPhoto } from "@/device/camera/pagePhoto";
import { StackScreen } from "@/features/shell/StackScreen";
import { NoCamera } from "./NoCamera";
import { Stage } from "./Stage";

interface CameraStepProps {
    target: ScanTarget;
    title: string;
    subtitle?: string;
    /** The id of the page that this photo replaces. */
    retaking?: string;
    onTaken: (id: string) => void;
    onBack: () => void;
}

export function CameraStep({
    target,
    retaking,
    onTaken,
    ...header
}: CameraStepProps): ReactElement {
    const [access, askAgain] = useCameraAccess();
    const [state, setState] = useState<"starting" | "ready" | "taking" | "failed">("starting");
    const [torch, setTorch] = useState(false);
    const [missed, setMissed] = useState(false);
    const shape = usePhotoShape();
    const shutter = useRef<Shutter>(null);

    async function take(): Promise<void> {
        setState("taking");
        try {
            onTaken(
                await keepPage(
                    target,
                    await studyPhoto(await shutter.current!.takePhoto()),
                    retaking,
                ),
            );
        } catch {
            setMissed(true);
            setState("ready");
        }
    }

    function retry(): void {
        setState("starting");
        askAgain();
    }

    if (access !== "granted" || state === "failed") {
        return (
            <StackScreen {...header}>
                {access === "asking" ? (
                    <LoadingState label="Waiting for the camera" />
                ) : (
                    <NoCamera
                        target={target}
                        denied={access === "denied"}
                        onRetry={retry}
                        onQueued={header.onBack}
                    />
                )}
            </StackScreen>
        );
    }
    return (
        <StackScreen
            {...header}
            action={
                HAS_TORCH && (
                    <IconButton
                        icon={torch ? FlashlightOff : Flashlight}
                        label={torch ? "Turn the light off" : "Turn the light on"}
                        onPress={() => setTorch(!torch)}
                    />
                )
            }
            footer={
                <Button
                    size="large"
                    label="Take photo"
                    icon={Camera}
                    busy={state === "taking"}
                    disabled={state === "starting"}
                    onPress={take}
                />
            }
        >
            {missed && (
                <Banner
                    tone="bad"
                    message="That photo couldn't be kept. Check that the phone has free space, then take it again."
                />
            )}
            <Stage shape={shape}>
                {() => (
                    <Viewfinder
                        ref={shutter}
                        torch={torch}
                        onReady={() => setState("ready")}
                        onFailure={() => setState("failed")}
                    />
                )}
            </Stage>
            <Txt center tone="secondary">
                Lay the page flat in good light, with all four corners in view.
            </Txt>
        </StackScreen>
    );
}
