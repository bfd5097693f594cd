import { Directory, File, Paths } from "expo-file-system";
import { Dimensions, Linking, Platform, useWindowDimensions, type View } from "react-native";

export const HAS_TORCH = true;

/**
 * The photo's width over its height. iOS cuts the photo to the viewfinder's shape, so that must turn
 * with the screen, which beside another app need not have the window's shape.
 */
export function usePhotoShape(): number {
    useWindowDimensions();
    const { width, height } = Dimensions.get("screen");
    if (width > height) return 4 / 3;
    // An iPad can be upside down, which the camera takes for sideways. A square is cut alike either way.
    return Platform.OS === "ios" && Platform.isPad ? 1 : 3 / 4;
}

/** Resolves to the steps that the user must take instead, where the settings can't be opened. */
export async function openCameraSettings(): Promise<string | null> {
    await Linking.openSettings();
    return null;
}

/** A phone's camera takes its largest photo unasked. */
export async function askForFullSize(_viewfinder: View | null): Promise<void> {}

export function discardSavedImage(uri: string): void {
    new File(uri).delete();
}

/** The image library encodes only by way of a plain file, which a kill can leave behind. */
export function clearSavedImages(): void {
    const folder = new Directory(Paths.cache, "ImageManipulator");
    if (folder.exists) folder.delete();
}
