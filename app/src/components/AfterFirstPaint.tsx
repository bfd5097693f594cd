import { type ReactNode, useDeferredValue } from "react";

/** For what can wait until the rest has been shown, such as the end of a long screen. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
    return useDeferredValue(true, false) && children;
}
