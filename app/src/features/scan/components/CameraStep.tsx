import Camera from "lucide-react-native/icons/camera";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { LoadingState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { keepPage, type ScanTarget } from "../storage/scannedPages";
import { Viewfinder } from "@/device/camera/camera";
import { HAS_TORCH, usePhotoShape } from "@/device/camera/cameraPlatform";
import { StackScreen } from "@/features/shell/StackScreen";
import { useCamera } from "../hooks/useCamera";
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
    const { obstacle, retry, missed, viewfinder, shutterButton } = useCamera(async (photo) =>
        onTaken(await keepPage(target, photo, retaking)),
    );
    const [torch, setTorch] = useState(false);
    const shape = usePhotoShape();

    if (obstacle) {
        return (
            <StackScreen {...header}>
                {obstacle === "asking" ? (
                    <LoadingState label="Waiting for the camera" />
                ) : (
                    <NoCamera
                        target={target}
                        denied={obstacle === "denied"}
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
                        kind="quiet"
                        icon={torch ? FlashlightOff : Flashlight}
                        label={torch ? "Turn the light off" : "Turn the light on"}
                        onPress={() => setTorch(!torch)}
                    />
                )
            }
            footer={<Button size="large" label="Take photo" icon={Camera} {...shutterButton} />}
        >
            {missed && (
                <Banner
                    tone="bad"
                    message="That photo couldn't be kept. Check that the phone has free space, then take it again."
                />
            )}
            <Stage shape={shape}>{() => <Viewfinder {...viewfinder} torch={torch} />}</Stage>
            <Txt center tone="secondary">
                Lay the page flat in good light, with all four corners in view.
            </Txt>
        </StackScreen>
    );
}
