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
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Glyph, type Icon } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();
    return (
        <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={[layout.column, styles.tabs]}>
                {state.routes.map(({ key, name }, index) => {
                    const chosen = index === state.index;
                    const tone = chosen ? "accent" : "neutral";
                    function open(): void {
                        navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                        navigation.navigate(name);
                    }
                    return (
                        <Pressable
                            key={key}
                            role="tab"
                            aria-selected={chosen}
                            onPress={open}
                            {...pressOnSpace(open)}
                            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
                        >
                            <View style={[styles.pill, chosen && styles.chosen]}>
                                <Glyph icon={ICONS[name as TabName]} size={22} tone={tone} />
                            </View>
                            <Txt
                                variant="caption"
                                tone={tone}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.15}
                                style={styles.label}
                            >
                                {name}
                            </Txt>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
    tabs: { flexDirection: "row", paddingHorizontal: 0 },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACE.sm, paddingBottom: 6 },
    pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
    chosen: { backgroundColor: tones.accent.tint },
    label: { fontSize: 11, fontWeight: "600" },
}));
