import type { ReactNode } from "react";
// @ts-expect-error -- react-dom ships no types, and this is its only use
import { createPortal } from "react-dom";

/** react-native-web puts a Modal outside the app's root, at 9999. */
const ABOVE_MODALS = { position: "fixed", top: 0, left: 0, right: 0, zIndex: 10_000 } as const;

export function TopLayer({ children }: { children: ReactNode }): ReactNode {
    return createPortal(<div style={ABOVE_MODALS}>{children}</div>, document.body);
}
