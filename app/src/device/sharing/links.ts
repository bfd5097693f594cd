import { addEventListener, getLinkingURL } from "expo-linking";
import { create } from "zustand";

/** The last link that opened the app, which outlasts a sign-in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: getLinkingURL() }));

addEventListener("url", ({ url }) => useOpenedLink.setState({ url }));

/** A phone has none. */
export function addressBar(): string | null {
    return null;
}

/** For before a sign-in: the app then opens at this link. */
export function setOpenedLink(url: string): void {
    useOpenedLink.setState({ url });
}

export function forgetOpenedLink(): void {
    useOpenedLink.setState({ url: null });
}
