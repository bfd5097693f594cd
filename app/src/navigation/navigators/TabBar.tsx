import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Calculator from "lucide-react-native/icons/calculator";
import Handshake from "lucide-react-native/icons/handshake";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import MapPinHouse from "lucide-react-native/icons/map-pin-house";
import Menu from "lucide-react-native/icons/menu";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Newspaper from "lucide-react-native/icons/newspaper";
import Users from "lucide-react-native/icons/users";
import { memo, type ReactElement, type ReactNode } from "react";
import { Animated, Platform, Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glyph, type Icon } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import { useLargeText } from "@/device/accessibility/largeText";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { useSpring } from "@/device/feel/useSpring";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { inverseOf, RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import type { TabName } from "../tabs";

const ICONS: Record<TabName, Icon> = {
    Loan: House,
    Tools: Calculator,
    Listings: MapPinHouse,
    Messages: MessageCircle,
    More: Menu,
    Clients: Users,
    Pipeline: Layers,
    Partners: Handshake,
    News: Newspaper,
};

const HEIGHT = 64;
const PADDING = (HEIGHT - TOUCH_TARGET) / 2;
const WIDEST = 420;
/** Below this, the bar comes nearer the edges, so that each tab keeps 44 points. */
const NARROW = 360;
const DOT = 4;

function liftOver(homeBar: number): number {
    return Math.max(homeBar, SPACE.md);
}

/** How much of the screen's bottom the bar takes. */
export function tabBarRoom(homeBar: number): number {
    return HEIGHT + liftOver(homeBar);
}

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
    routeKey: string;
    name: string;
    chosen: boolean;
}

const Tab = memo(function Tab({ routeKey, name, chosen, navigation }: TabProps): ReactElement {
    const styles = useStyles();
    const { colors } = inverseOf(usePalette());
    // The name would not fit its tab then, and the screen's title gives it.
    const large = useLargeText();
    function open(): void {
        navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
        navigation.navigate(name);
    }
    return (
        <Pressable
            role="tab"
            aria-label={name}
            aria-selected={chosen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={open}
            {...pressOnSpace(open)}
            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
        >
            <Glyph
                icon={ICONS[name as TabName]}
                size={21}
                color={chosen ? colors.onSurface : colors.onSurfaceVariant}
            />
            {chosen && !large && (
                <Txt center variant="caption" style={styles.name}>
                    {name}
                </Txt>
            )}
        </Pressable>
    );
});

interface TabBarProps extends Pick<BottomTabBarProps, "state" | "navigation"> {
    /** The round button at its right end. */
    action: ReactNode;
}

export function TabBar({ state, navigation, action }: TabBarProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    const room = useWindowDimensions().width;
    const width = Math.min(room - 2 * (room < NARROW ? SPACE.md : SPACE.gutter), WIDEST);
    const tabWidth = (width - TOUCH_TARGET - 2 * PADDING) / state.routes.length;
    const dotLeft = useSpring(PADDING + (state.index + 0.5) * tabWidth - DOT / 2);
    return (
        <View role="navigation" style={[styles.holder, { bottom: liftOver(insets.bottom) }]}>
            <View style={[styles.bar, { width }]}>
                <View role="tablist" style={styles.tabs}>
                    {state.routes.map(({ key, name }, index) => (
                        <Tab
                            key={key}
                            {...{ name, navigation }}
                            routeKey={key}
                            chosen={index === state.index}
                        />
                    ))}
                </View>
                {action}
                <Animated.View style={[styles.dot, { transform: [{ translateX: dotLeft }] }]} />
            </View>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    holder: {
        position: Platform.select({ web: "fixed" as "absolute", default: "absolute" }),
        left: 0,
        right: 0,
        alignItems: "center",
        pointerEvents: "box-none",
    },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        height: HEIGHT,
        paddingHorizontal: PADDING,
        borderRadius: RADIUS.pill,
        backgroundColor: theme.colors.inverseSurface,
        boxShadow: "0 2px 8px rgba(21, 19, 15, 0.2)",
    },
    tabs: { flex: 1, flexDirection: "row", alignSelf: "stretch", userSelect: "none" },
    tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.large },
    // Wider than its tab, whose neighbours show no name.
    name: {
        width: 80,
        marginBottom: 5,
        fontSize: 11,
        lineHeight: 15,
        fontFamily: FONT.semibold,
        color: theme.colors.inverseOnSurface,
        pointerEvents: "none",
    },
    dot: {
        position: "absolute",
        left: 0,
        bottom: 8,
        width: DOT,
        height: DOT,
        borderRadius: RADIUS.pill,
        backgroundColor: inverseOf(theme).tones.accent.bar,
    },
}));
