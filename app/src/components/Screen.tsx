import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardDock, KeyboardFit, KeyboardScroll } from "@/device/controls/keyboard";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { OnTint } from "@/theme/ThemeScope";
import { RADIUS, SPACE } from "@/theme/tokens";
import { RevealContext, useRevealer } from "./reveal";
import { usePullToRefresh } from "./usePullToRefresh";

export interface ScreenBodyProps {
    /** Stays under the header while the content scrolls: a search field, a progress bar. */
    pinned?: ReactNode;
    /** The docked bar: a Button, two in `Columns`, a composer. */
    footer?: ReactNode;
    /** False for a child that scrolls by itself, such as a PagedList. It then gets no gutter. */
    scroll?: boolean;
    /** The content goes back to its top when this changes. */
    scrollKey?: string | number;
    onRefresh?: () => unknown;
    children: ReactNode;
}

interface ScreenProps extends ScreenBodyProps {
    header?: ReactNode;
    banners?: ReactNode;
    /** Has the tinted backdrop. */
    backdrop?: boolean;
    /** Has the tab bar under it, which keeps clear of the home bar. */
    aboveTabs?: boolean;
}

export function Screen({
    header,
    banners,
    backdrop,
    aboveTabs,
    pinned,
    footer,
    scroll = true,
    scrollKey,
    onRefresh,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const refreshControl = usePullToRefresh(onRefresh);
    const { scroller, content, reveal } = useRevealer();
    const [dockHeight, setDockHeight] = useState(0);
    const homeBar = aboveTabs ? 0 : insets.bottom;

    useEffect(() => {
        if (scrollKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
    }, [scroller, scrollKey]);

    const top = (
        <View style={{ paddingTop: insets.top }}>
            {header ?? <View style={styles.headless} />}
            <View style={layout.column}>
                {banners}
                {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
            </View>
        </View>
    );
    const dock = footer ? (
        <View style={[styles.dock, { paddingBottom: homeBar }]}>
            <View
                style={[layout.column, styles.dockContent]}
                onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}
            >
                {footer}
            </View>
        </View>
    ) : null;
    const clearOfHomeBar = { paddingBottom: footer ? 0 : homeBar };

    const body = scroll ? (
        <>
            {top}
            <KeyboardScroll
                ref={scroller}
                clearance={(footer ? dockHeight : 0) + 56}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                refreshControl={refreshControl}
                contentContainerStyle={[styles.scrolled, clearOfHomeBar]}
            >
                <View ref={content} style={[layout.page, styles.spaced]}>
                    <RevealContext value={reveal}>{children}</RevealContext>
                </View>
            </KeyboardScroll>
            {dock && <KeyboardDock padded={!aboveTabs}>{dock}</KeyboardDock>}
        </>
    ) : (
        <KeyboardFit padded={!aboveTabs}>
            {top}
            <View style={[layout.fill, clearOfHomeBar]}>
                <View style={layout.fill}>{children}</View>
            </View>
            {dock}
        </KeyboardFit>
    );

    return (
        <View
            role="main"
            style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {backdrop && <View style={[styles.backdrop, { height: 240 + insets.top }]} />}
            {backdrop ? <OnTint>{body}</OnTint> : body}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    backdrop: {
        position: "absolute",
        top: 0,
        left: 0,
        right: 0,
        borderBottomLeftRadius: 40,
        borderBottomRightRadius: 40,
        backgroundColor: colors.backdrop,
    },
    headless: { height: SPACE.md },
    pinned: { gap: SPACE.md, paddingBottom: SPACE.sm },
    scrolled: { flexGrow: 1 },
    spaced: { gap: SPACE.lg },
    dock: {
        borderTopLeftRadius: RADIUS.hero,
        borderTopRightRadius: RADIUS.hero,
        backgroundColor: colors.card,
        boxShadow: "0 -4px 16px rgba(15, 23, 42, 0.08)",
    },
    dockContent: { gap: SPACE.sm, paddingVertical: SPACE.lg },
}));
