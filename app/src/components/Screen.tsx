import { type ReactElement, type ReactNode, useContext, useEffect, useRef, useState } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardDock, KeyboardFit, KeyboardScroll } from "@/device/controls/keyboard";
import { usePageChange } from "@/device/controls/strayTaps";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { SPACE } from "@/theme/tokens";
import { BottomRoom, scrollClearOf, TabBarRoom } from "./bottomRoom";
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
    /** What is pinned takes the whole window, over a table that does. */
    wide?: boolean;
    /** It stands beside the screen that is open, which has the banners. */
    aside?: boolean;
    onRefresh?: () => unknown;
    children: ReactNode;
}

interface ScreenProps extends ScreenBodyProps {
    header?: ReactNode;
    banners?: ReactNode;
}

export function Screen({
    header,
    banners,
    pinned,
    footer,
    scroll = true,
    scrollKey,
    wide,
    aside,
    onRefresh,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const refreshControl = usePullToRefresh(onRefresh);
    const { scroller, content, reveal } = useRevealer();
    const [dockHeight, setDockHeight] = useState(0);
    const tabBar = useContext(TabBarRoom);
    const bottom = tabBar || insets.bottom;
    // Content scrolls on under the floating bar, and ends clear of it.
    const underBar = footer ? 0 : tabBar;

    usePageChange(`page ${scrollKey}`);
    const scrolledFor = useRef(scrollKey);
    useEffect(() => {
        if (scrollKey !== scrolledFor.current)
            scroller.current?.scrollTo({ y: 0, animated: false });
        scrolledFor.current = scrollKey;
    }, [scroller, scrollKey]);

    const top = (
        <View style={{ paddingTop: insets.top }}>
            {header ?? <View style={styles.headless} />}
            <View style={[layout.column, wide && layout.wide]}>
                {!aside && banners}
                {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
            </View>
        </View>
    );
    // Only a phone's keyboard needs to know the height.
    const measureDock = Platform.select<ViewProps["onLayout"]>({
        native: (event) => setDockHeight(event.nativeEvent.layout.height),
    });
    const dock = footer ? (
        <View style={[styles.dock, { paddingBottom: bottom }]}>
            <View style={[layout.column, styles.dockContent]} onLayout={measureDock}>
                {footer}
            </View>
        </View>
    ) : null;
    const endRoom = footer ? 0 : bottom;

    const body = scroll ? (
        <>
            {top}
            <KeyboardScroll
                ref={scroller}
                clearance={(footer ? dockHeight : 0) + 56}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                refreshControl={refreshControl}
                style={scrollClearOf(underBar)}
                contentContainerStyle={[styles.scrolled, { paddingBottom: endRoom }]}
            >
                <View ref={content} style={[layout.page, styles.spaced]}>
                    <RevealContext value={reveal}>{children}</RevealContext>
                </View>
            </KeyboardScroll>
            {dock && <KeyboardDock padding={bottom}>{dock}</KeyboardDock>}
        </>
    ) : (
        <KeyboardFit padding={bottom}>
            {top}
            <View style={[layout.fill, { paddingBottom: endRoom - underBar }]}>
                <View style={layout.fill}>
                    <BottomRoom value={underBar}>{children}</BottomRoom>
                </View>
            </View>
            {dock}
        </KeyboardFit>
    );

    return (
        <View
            role={aside ? "complementary" : "main"}
            style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {body}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    headless: { height: SPACE.md },
    pinned: { gap: SPACE.md, paddingBottom: SPACE.sm },
    scrolled: { flexGrow: 1 },
    spaced: { gap: SPACE.lg },
    dock: {
        borderTopWidth: 1,
        borderTopColor: colors.outlineVariant,
        backgroundColor: colors.background,
    },
    dockContent: { gap: SPACE.sm, paddingVertical: SPACE.md },
}));
