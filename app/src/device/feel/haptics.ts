import {
    AndroidHaptics,
    notificationAsync,
    NotificationFeedbackType,
    performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import { isMotionReduced } from "../accessibility/reduceMotion";

export type Outcome = "success" | "error";

/** Android's view haptics need no permission, unlike its vibrator. Before Android 11 they are silent. */
export function haptic(outcome: Outcome): void {
    if (isMotionReduced()) return;
    const good = outcome === "success";
    const played =
        Platform.OS === "android"
            ? performAndroidHapticsAsync(good ? AndroidHaptics.Confirm : AndroidHaptics.Reject)
            : notificationAsync(NotificationFeedbackType[good ? "Success" : "Error"]);
    played.catch(() => {});
}
