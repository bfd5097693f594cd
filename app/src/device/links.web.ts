import { create } from "zustand";

export const useOpenedLink = create<{ url: string | null }>(() => ({ url: location.href }));

export function forgetOpenedLink(options?: { keepAddress: boolean }): void {
    if (!options?.keepAddress) history.replaceState(null, "", `${process.env.EXPO_BASE_URL}/`);
    useOpenedLink.setState({ url: null });
}

/** The address bar keeps the link until the navigator reads it from there. */
export function takeOpenedLink(): string {
    return location.href;
}
