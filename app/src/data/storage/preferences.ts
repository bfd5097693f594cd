import { create } from "zustand";
import type { ThemeChoice } from "@/components/AppTheme";
import { DEVICE, loadStored, saveStored } from "./storage";
import { createStoredState } from "./storedState";

const useTheme = create<{ choice: ThemeChoice | null }>(() => ({ choice: null }));

/** Null until it has loaded. */
export function useThemeChoice(): ThemeChoice | null {
    return useTheme(({ choice }) => choice);
}

export async function loadThemeChoice(): Promise<void> {
    const kept = await loadStored<ThemeChoice>(DEVICE, "preferences/theme").catch(() => undefined);
    useTheme.setState({ choice: kept ?? "system" });
}

export function chooseTheme(choice: ThemeChoice): void {
    useTheme.setState({ choice });
    void saveStored(DEVICE, "preferences/theme", choice);
}

/** Still true at a start if the app was killed with the wizard open. */
export const inWizard = createStoredState("preferences/wizard", false);

export const lockSetting = createStoredState("preferences/lock", false);

/** A setting that cannot be read may have been on. */
export function useLockEnabled(): boolean {
    return lockSetting.useStore(({ status, value }) => value || status === "unreadable");
}
