import { create } from "zustand";
import { APP_NAME } from "@/utils/appName";

/** The navigator reads the link from the address bar, which keeps it through a sign-in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: location.href }));

export const LINK_SOURCE = {};

export function leaveLinkedScreen(): void {}

export function addressBar(): string | null {
    return location.href;
}

export function setOpenedLink(url: string): void {
    history.replaceState(null, "", url);
    useOpenedLink.setState({ url });
}

export function forgetOpenedLink(): void {
    history.replaceState(null, "", `${process.env.EXPO_BASE_URL}/`);
    document.title = APP_NAME;
    useOpenedLink.setState({ url: null });
}
