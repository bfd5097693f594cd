import { create } from "zustand";

/** What the app's lock has over the screens. Dialogs, speech and the system's sheets get past a view, so they ask here. */
export const useCover = create<{ covered: boolean; locked: boolean }>(() => ({
    covered: false,
    locked: false,
}));

/** An iOS share sheet is open. It stays above the app's views, and no dialog can open over it. */
export const useShareSheet = create<{ open: boolean }>(() => ({ open: false }));
