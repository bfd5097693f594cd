import { addEventListener, getLinkingURL } from "expo-linking";
import { create } from "zustand";

/** The last link that opened the app, which outlasts a sign-in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: getLinkingURL() }));

addEventListener("url", ({ url }) => useOpenedLink.setState({ url }));

export function forgetOpenedLink(_options?: { keepAddress: boolean }): void {
    useOpenedLink.setState({ url: null });
}
