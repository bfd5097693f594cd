import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { AppState } from "react-native";
import { create } from "zustand";

/** The last link that opened the app. It outlasts a sign-in, and is `followed` only once. */
export const useOpenedLink = create<{ url: string | null; followed?: boolean }>(() => ({
    url: null,
}));

/** It only brings the app forward for a share, and must not displace a link that waits. */
const SHARE_LINK = "mortgage-lending://expo-sharing";

let onArrival: (() => void) | undefined;

/** The system holds the newest link until it is cleared, so each is taken from there once. */
function collectLink(): void {
    const url = getLinkingURL();
    if (!url) return;
    clearInitialURL();
    if (url === SHARE_LINK) return;
    setOpenedLink(url);
    onArrival?.();
}

collectLink();
addEventListener("url", collectLink);
// Android sends no event for a link that starts an activity, though this code may be running.
AppState.addEventListener("change", collectLink);

let startedWith: string | null = null;

function waitingLink(): string | null {
    const { url, followed } = useOpenedLink.getState();
    return followed ? null : url;
}

/** The navigator's linking options. */
export const LINK_SOURCE = {
    getInitialURL: (): string | null => (startedWith = waitingLink()),
    subscribe(open: (url: string) => void): () => void {
        function follow(): void {
            const url = waitingLink();
            if (!url) return;
            useOpenedLink.setState({ followed: true });
            if (url !== startedWith) open(url);
        }
        follow();
        startedWith = null;
        onArrival = follow;
        return () => {
            // A rebuilt navigator can start before the old one ends.
            if (onArrival === follow) onArrival = undefined;
        };
    },
};

/** Until then, an invite that met an expired sign-in is offered again after the next. */
export function leaveLinkedScreen(): void {
    if (useOpenedLink.getState().followed) forgetOpenedLink();
}

/** A phone has none. */
export function addressBar(): string | null {
    return null;
}

/** For before a sign-in: the app then opens at this link. */
export function setOpenedLink(url: string): void {
    useOpenedLink.setState({ url, followed: false });
}

export function forgetOpenedLink(): void {
    useOpenedLink.setState({ url: null });
}
