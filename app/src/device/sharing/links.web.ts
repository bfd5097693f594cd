import { create } from "zustand";

/** The navigator reads the link from the address bar, which keeps it through a sign-in. */
export const useOpenedLink = create<{ url: string | null }>(() => ({ url: location.href }));

export function forgetOpenedLink(options?: { keepAddress: boolean }): void {
    if (!options?.keepAddress) history.replaceState(null, "", `${process.env.EXPO_BASE_URL}/`);
    useOpenedLink.setState({ url: null });
}
