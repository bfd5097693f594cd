import { scannedPageName } from "@mortgage/core/documents/kinds";
import { countOf } from "@mortgage/core/finance/money/format";
import { WHOLE_PHOTO } from "@mortgage/core/scan/geometry";
import type { PageWarning } from "@mortgage/core/scan/quality";
import Camera from "lucide-react-native/icons/camera";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { LoadingState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { Viewfinder } from "@/device/camera/camera";
import { clearSavedImages, usePhotoShape } from "@/device/camera/cameraPlatform";
import { cropForUpload } from "@/device/camera/pagePhoto";
import type { GivenFile } from "@/device/files/filePicker";
import { Stage } from "@/features/scan/components/Stage";
import { useCamera } from "@/features/scan/hooks/useCamera";
import { MOST_FILES } from "./useEstimateFiles";

interface EstimateCameraProps {
    /** They are only ever in memory. */
    photos: GivenFile[];
    onChange: (photos: GivenFile[]) => void;
    onRead: () => void;
    onLeave: () => void;
}

export function EstimateCamera({
    photos,
    onChange,
    onRead,
    onLeave,
}: EstimateCameraProps): ReactElement {
    const [warning, setWarning] = useState<PageWarning | null>(null);
    const { obstacle, missed, viewfinder, shutterButton } = useCamera(async (taken) => {
        const { bytes } = await cropForUpload(
            taken.photo,
            taken.size,
            taken.corners ?? WHOLE_PHOTO,
        );
        setWarning(taken.warning);
        onChange([...photos, { name: scannedPageName(photos.length + 1), bytes }]);
    });
    const shape = usePhotoShape();
    useEffect(clearSavedImages, []);

    function retake(): void {
        setWarning(null);
        onChange(photos.slice(0, -1));
    }

    if (obstacle === "asking") return <LoadingState label="Waiting for the camera" />;
    if (obstacle)
        return (
            <Banner
                tone="warn"
                title={
                    obstacle === "denied"
                        ? "The camera is off for this app"
                        : "The camera didn't start"
                }
                message="You can choose photos that you already have, or type the figures."
                action={{ label: "Go another way", onPress: onLeave }}
            />
        );
    return (
        <>
            <View style={styles.stage}>
                <Stage shape={shape}>{() => <Viewfinder {...viewfinder} torch={false} />}</Stage>
            </View>
            <Txt center role="status" tone={missed ? "bad" : "secondary"}>
                {missed
                    ? "That photo didn't work. Take it again."
                    : photos.length > 0
                      ? `${countOf(photos.length, "page")} taken. Take the next, or read what you have.`
                      : "Lay the page flat in good light, with all four corners in view."}
            </Txt>
            <Columns>
                <Button
                    {...shutterButton}
                    disabled={shutterButton.disabled || photos.length >= MOST_FILES}
                    icon={Camera}
                    label="Take photo"
                />
                <Button
                    kind="tinted"
                    label={photos.length > 0 ? `Read ${countOf(photos.length, "page")}` : "Cancel"}
                    disabled={shutterButton.busy}
                    onPress={photos.length > 0 ? onRead : onLeave}
                />
            </Columns>
            {warning && (
                <Banner
                    tone="warn"
                    message={`That page looks ${warning}.`}
                    action={{ label: "Take it again", onPress: retake }}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ stage: { height: 400 } });
