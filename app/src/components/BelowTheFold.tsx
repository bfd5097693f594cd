import { type ReactNode, useDeferredValue } from "react";

/** The end of a long screen, drawn just after its top has been shown. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
    return useDeferredValue(true, false) && children;
}
