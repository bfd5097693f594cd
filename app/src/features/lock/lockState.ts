import { MINUTE } from "@mortgage/core/time/days";
import { AppState, type AppStateStatus } from "react-native";
import { create } from "zustand";

const LOCK_AFTER = 5 * MINUTE;

interface LockState {
    /** True from a cold start, until the owner is recognised or signs in. */
    locked: boolean;
    /** Not in front: in the app switcher, in the background or under a system prompt. */
    away: boolean;
    leftAt: number | null;
}

export const useLock = create<LockState>(() => ({ locked: true, away: false, leftAt: null }));

export function unlock(): void {
    useLock.setState({ locked: false, leftAt: null });
}

function follow(status: AppStateStatus): void {
    const { locked, leftAt } = useLock.getState();
    // The Face ID prompt itself makes the app `inactive`, so only `background` starts the timer.
    if (status === "background")
        return useLock.setState({ away: true, leftAt: leftAt ?? Date.now() });
    if (status !== "active") return useLock.setState({ away: true });
    const absence = leftAt === null ? 0 : Date.now() - leftAt;
    // One change, so that no frame has the cover off and the lock not yet on. A clock set back locks.
    useLock.setState({
        away: false,
        leftAt: null,
        locked: locked || absence >= LOCK_AFTER || absence < 0,
    });
}

export function watchAbsences(): () => void {
    // Android can rebuild the app's views while it is away, and its return then goes unheard.
    follow(useLock.getState().leftAt === null ? "active" : AppState.currentState);
    const listener = AppState.addEventListener("change", follow);
    return () => listener.remove();
}
