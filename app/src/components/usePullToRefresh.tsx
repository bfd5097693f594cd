import { type ReactElement, useState } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { usePalette } from "@/theme/ThemeScope";

/** A scroll view's `refreshControl`. It spins for a pull only, not for reloads in the background. */
export function usePullToRefresh(
    onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
    const [refreshing, setRefreshing] = useState(false);
    const { ink } = usePalette().tones.accent;
    if (!onRefresh || Platform.OS === "web") return undefined;

    function pull(): void {
        const stop = (): void => setRefreshing(false);
        setRefreshing(true);
        Promise.resolve(onRefresh?.()).then(stop, stop);
    }
    return (
        <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={ink} colors={[ink]} />
    );
}
