import { useId, useLayoutEffect } from "react";
import { create } from "zustand";

/** The lowest first. */
const useOpenSheets = create<string[]>(() => []);

export function useAnySheetOpen(): boolean {
    return useOpenSheets((sheets) => sheets.length > 0);
}

/** Counts its caller as an open sheet, and says whether none covers it. */
export function useTopSheet(): boolean {
    const id = useId();
    useLayoutEffect(() => {
        useOpenSheets.setState((sheets) => [...sheets, id], true);
        return () => useOpenSheets.setState((sheets) => sheets.filter((each) => each !== id), true);
    }, [id]);
    return useOpenSheets((sheets) => sheets.at(-1) === id);
}
