import { Platform } from "react-native";
import { type Face, FACE_WEIGHTS } from "./faces";

/** app.config.ts builds the fonts in. Android knows each by its file's name, iOS by its own. */
export function fontFamilyFor(face: Face): string {
    return Platform.OS === "android" ? `Manrope_${FACE_WEIGHTS[face]}${face}` : `Manrope-${face}`;
}
