import { create } from "zustand";

/** What the app's lock has over the screens. Dialogs, speech and the system's sheets get past a view, so they ask here. */
export const useCover = create<{ covered: boolean; locked: boolean }>(() => ({
    covered: false,
    locked: false,
}));
