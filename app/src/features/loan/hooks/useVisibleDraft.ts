import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { drafts, type StoredDraft } from "@/features/application/storage/drafts";

const never = () => (): void => {};

/** The draft, followed only while this screen is in front, so that the wizard's keystrokes cost it nothing. */
export function useVisibleDraft(): StoredDraft {
    const { subscribe, getState } = drafts.useStore;
    return useSyncExternalStore(useIsFocused() ? subscribe : never, () => getState().value);
}
