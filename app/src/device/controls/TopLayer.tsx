import type { ReactNode } from "react";

/** Draws above sheets. On a phone, coming later in the tree is enough. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
    return children;
}
