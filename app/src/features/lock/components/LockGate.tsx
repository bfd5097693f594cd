import { Fragment, type ReactElement, type ReactNode, useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { useLockEnabled } from "@/data/storage/preferences";
import { useSession } from "@/data/session/session";
import { CAN_LOCK, hideFromSwitcher } from "@/device/lock/biometrics";
import { useCover, useShareSheet } from "@/device/lock/cover";
import { OverSystemSheets } from "@/device/lock/OverSystemSheets";
import { layout } from "@/styles/layout";
import { LockScreen } from "../screens/LockScreen";
import { unlock, useLock, watchAbsences } from "../lockState";

/** React Native never reports a share sheet that was left by cancelling its action, such as Print. */
function noteSheetGone(): void {
    useShareSheet.setState({ open: false });
}

/** Covers the app while it is locked or away. The app stays mounted, so unlocking keeps its place. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
    const status = useSession((session) => session.status);
    const guarding = useLockEnabled() && CAN_LOCK && status === "signedIn";
    const locked = useLock((lock) => lock.locked);
    const covered = useLock((lock) => guarding && (lock.locked || lock.away));
    const open = status === "signedOut" || (status === "signedIn" && !guarding);
    const Layer = useShareSheet((sheet) => sheet.open) ? OverSystemSheets : Fragment;

    useLayoutEffect(
        () => useCover.setState({ covered, locked: covered && locked }),
        [covered, locked],
    );

    useEffect(() => {
        if (open) unlock();
    }, [open]);

    useEffect(() => {
        if (!guarding) return undefined;
        const stop = watchAbsences();
        void hideFromSwitcher(true);
        return () => {
            stop();
            void hideFromSwitcher(false);
        };
    }, [guarding]);

    return (
        <View style={layout.fill}>
            <View
                aria-hidden={covered}
                collapsable={false}
                style={layout.fill}
                onTouchStart={noteSheetGone}
            >
                {children}
            </View>
            {covered && (
                <Layer>
                    <LockScreen locked={locked} />
                </Layer>
            )}
        </View>
    );
}
