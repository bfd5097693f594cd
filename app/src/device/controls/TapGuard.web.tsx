import { type ReactNode, useEffect } from "react";
import { beginTap, isStrayTap } from "./strayTaps";

let isMouse = true;

function onPointerDown({ pointerType, clientX: x, clientY: y, timeStamp }: PointerEvent): void {
    isMouse = pointerType === "mouse";
    if (!isMouse) beginTap({ x, y, time: timeStamp });
}

function stopIfStray(event: UIEvent): void {
    const { type, detail, timeStamp: time } = event;
    if (type === "mousedown" && isMouse) beginTap({ x: NaN, y: NaN, time, repeats: detail > 1 });
    // A click that counts no press comes from a key, a screen reader or code.
    if (!isStrayTap() || (type === "click" && detail === 0)) return;
    event.stopPropagation();
    if (type !== "touchstart") event.preventDefault();
}

/** Listens on the window, since sheets and dialogs are drawn outside the app's root. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
    useEffect(() => {
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        addEventListener("pointerdown", onPointerDown, options);
        for (const type of ["touchstart", "mousedown", "click"] as const)
            addEventListener(type, stopIfStray, options);
        return () => listening.abort();
    }, []);
    return children;
}
