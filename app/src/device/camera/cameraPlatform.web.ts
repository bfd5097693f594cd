import type { View } from "react-native";

export const HAS_TORCH = false;

const LARGEST_SIDE = 4096;

/** A browser takes the whole frame, whatever the viewfinder's shape. */
export function usePhotoShape(): number {
    return 3 / 4;
}

export async function openCameraSettings(): Promise<string | null> {
    return "A page can't open your browser's settings. Tap the icon beside the address, open the site's settings, set Camera to Allow, then try again.";
}

/** expo-camera takes a browser's default of 640 by 480, in which no print can be read. */
export async function askForFullSize(viewfinder: View | null): Promise<void> {
    const video = (viewfinder as unknown as HTMLElement | null)?.querySelector("video");
    if (!video) return;
    const nextFrame = (): Promise<unknown> =>
        new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    await nextFrame();
    // It also mirrors a camera that does not say which way it faces, and print must read forwards.
    video.style.transform = "none";
    const [track] = (video.srcObject as MediaStream).getVideoTracks();
    await track.applyConstraints({
        width: { ideal: LARGEST_SIDE },
        height: { ideal: LARGEST_SIDE },
        resizeMode: "none",
    } as MediaTrackConstraints);
    await nextFrame();
}

export function clearSavedImages(): void {}
