import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

export const CAN_LOCK: boolean = true;

export type Unlocking = "passed" | "failed" | "no-passcode";

/** Asks for the face or fingerprint, with the phone's passcode as the fallback. */
export async function askOwner(promptMessage: string): Promise<Unlocking> {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "no-passcode";
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? "passed" : "failed";
}

/** The system takes its picture for the app switcher sooner than JavaScript can draw a cover. */
export function hideFromSwitcher(hidden: boolean): Promise<void> {
    if (Platform.OS === "ios") {
        return hidden ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
    }
    return hidden ? preventScreenCaptureAsync("lock") : allowScreenCaptureAsync("lock");
}
