import type { ReactNode } from "react";
import { FullWindowOverlay } from "react-native-screens";

/** iOS only. It also draws above the app's own dialogs. */
export function OverSystemSheets({ children }: { children: ReactNode }): ReactNode {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
