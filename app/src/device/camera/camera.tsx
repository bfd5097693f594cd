import { Camera, CameraView, type PictureRef } from "expo-camera";
import {
    type ReactElement,
    type Ref,
    useCallback,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from "react";
import { AppState, StyleSheet, View } from "react-native";
import { askForFullSize } from "./cameraPlatform";

export type CameraAccess = "asking" | "granted" | "denied";

/** Asks for the camera at once, and looks again when the user comes back from Settings. */
export function useCameraAccess(): [access: CameraAccess, askAgain: () => void] {
    const [access, setAccess] = useState<CameraAccess>("asking");
    const ask = useCallback(() => {
        Camera.requestCameraPermissionsAsync().then(
            ({ granted }) => setAccess(granted ? "granted" : "denied"),
            () => setAccess("denied"),
        );
    }, []);
    useEffect(ask, [ask]);
    useEffect(() => {
        if (access !== "denied") return;
        // Only a look: on Android the question itself ends with this event, so asking would loop.
        const listener = AppState.addEventListener("change", (state) => {
            if (state !== "active") return;
            Camera.getCameraPermissionsAsync().then(
                ({ granted }) => granted && setAccess("granted"),
                () => {},
            );
        });
        return () => listener.remove();
    }, [access]);
    return [access, ask];
}

export interface Shutter {
    takePhoto: () => Promise<PictureRef>;
}

interface ViewfinderProps {
    ref: Ref<Shutter>;
    /** False lets the camera go, and its light with it. */
    on: boolean;
    torch: boolean;
    onReady: () => void;
    onFailure: () => void;
}

export function Viewfinder({ ref, on, torch, onReady, onFailure }: ViewfinderProps): ReactElement {
    const frame = useRef<View>(null);
    const camera = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({
        // A reference leaves no plain file in the cache. With `exif` off Android turns the pixels
        // upright, and no orientation tag travels on to turn them a second time.
        takePhoto: () =>
            camera.current!.takePictureAsync({
                pictureRef: true,
                exif: false,
                quality: 0.95,
                imageType: "jpg",
                shutterSound: false,
            }),
    }));
    return (
        <View
            ref={frame}
            role="img"
            aria-label="What the camera sees"
            style={StyleSheet.absoluteFill}
        >
            {on && (
                <CameraView
                    ref={camera}
                    facing="back"
                    enableTorch={torch}
                    style={StyleSheet.absoluteFill}
                    onCameraReady={() => askForFullSize(frame.current).then(onReady, onReady)}
                    onMountError={onFailure}
                />
            )}
        </View>
    );
}
