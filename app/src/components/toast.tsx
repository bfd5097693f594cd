import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { useAnnouncement } from "@/device/accessibility/announce";
import { useTextScale } from "@/device/accessibility/textSize";
import { TopLayer } from "@/device/controls/TopLayer";
import { haptic } from "@/device/feel/haptics";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { ThemeScope, usePalette } from "@/theme/ThemeScope";
import { inverseOf, RADIUS, SPACE, type Tone, TOUCH_TARGET } from "@/theme/tokens";
import { TONE_ICONS } from "./Banner";
import { type Icon, IconCircle } from "./Glyph";
import { Txt } from "./Txt";

export interface ToastContent {
    title: string;
    body?: string;
    /** `good` if left out. */
    tone?: Tone;
    icon?: Icon;
    onPress?: () => void;
}

export function toast(content: ToastContent | string): void {
    const props = typeof content === "string" ? { title: content } : content;
    const lingers = props.onPress ?? props.body ?? props.tone === "bad";
    if (props.tone === "bad") haptic("error");
    if ((props.tone ?? "good") === "good") haptic("success");
    Toast.show({ type: "app", props, visibilityTime: lingers ? 6000 : 3000 });
}

/** For an action that failed where there is no form to show it in. */
export function toastError({ message }: { message: string }): void {
    toast({ title: message, tone: "bad" });
}

export function hideToast(): void {
    Toast.hide();
}

const LEAST_WIDTH_FOR_ICON = 350;

function ToastCard({ title, body, tone = "good", icon, onPress }: ToastContent): ReactElement {
    const styles = useStyles();
    const inverse = inverseOf(usePalette());
    const scale = useTextScale();
    const hasRoom = useWindowDimensions().width / scale >= LEAST_WIDTH_FOR_ICON;
    useAnnouncement(body ? `${title}. ${body}` : title);
    const content = (
        <ThemeScope value={inverse}>
            {hasRoom && <IconCircle icon={icon ?? TONE_ICONS[tone]} tone={tone} size={32} solid />}
            <View style={styles.words}>
                <Txt variant="label">{title}</Txt>
                {body ? (
                    <Txt variant="detail" tone="secondary" numberOfLines={Math.round(4 * scale)}>
                        {body}
                    </Txt>
                ) : null}
            </View>
        </ThemeScope>
    );
    if (!onPress) return <View style={[styles.card, styles.passive]}>{content}</View>;
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.card, pressed && layout.pressed]}
            onPress={() => {
                hideToast();
                onPress();
            }}
        >
            {content}
        </Pressable>
    );
}

const config: ToastConfig = {
    app: ({ isVisible, props }) => (
        <View
            aria-live="polite"
            testID="toast"
            style={{ maxWidth: "100%", pointerEvents: "box-none" }}
        >
            {isVisible && <ToastCard {...props} />}
        </View>
    ),
};

export function ToastHost(): ReactElement {
    const { top } = useSafeAreaInsets();
    return (
        <TopLayer>
            <Toast type="app" config={config} topOffset={top + SPACE.sm} />
        </TopLayer>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        maxWidth: 440,
        // Leaves the back button and the bell within reach.
        marginHorizontal: SPACE.gutter + TOUCH_TARGET + SPACE.xs,
        paddingVertical: 10,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.lg,
        borderRadius: RADIUS.large,
        backgroundColor: colors.inverseSurface,
        boxShadow: "0 2px 8px rgba(21, 19, 15, 0.2)",
    },
    passive: { pointerEvents: "none" },
    words: { flexShrink: 1 },
}));
