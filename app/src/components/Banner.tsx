import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/device/accessibility/announce";
import { useLargeText } from "@/device/accessibility/largeText";
import { layout } from "@/styles/layout";
import { RADIUS, SPACE, type Tone } from "@/theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Glyph, type Icon } from "./Glyph";
import { Row, Stack } from "./Stack";
import { Txt } from "./Txt";

export const TONE_ICONS: Record<Tone, Icon> = {
    accent: Info,
    neutral: Info,
    good: CircleCheck,
    warn: TriangleAlert,
    bad: CircleAlert,
};

interface BannerProps {
    title?: string;
    message?: string;
    /** A `bad` banner is announced when it appears. */
    tone?: Tone;
    icon?: Icon;
    action?: Pick<ButtonProps, "label" | "onPress" | "onPressIn" | "busy" | "disabled">;
}

export function Banner({
    title,
    message,
    tone = "accent",
    icon,
    action,
}: BannerProps): ReactElement {
    useAnnouncement(tone === "bad" ? (message ?? title) : undefined);
    return (
        <Card tone={tone} style={styles.banner}>
            <Row align="flex-start">
                <Glyph icon={icon ?? TONE_ICONS[tone]} tone={tone} />
                <Stack gap="sm" style={layout.grow}>
                    <View role={tone === "bad" ? "alert" : undefined}>
                        {title ? <Txt variant="label">{title}</Txt> : null}
                        {message ? <Txt style={styles.message}>{message}</Txt> : null}
                    </View>
                    {action && (
                        <Button {...action} kind="outline" size="small" style={styles.action} />
                    )}
                </Stack>
            </Row>
        </Card>
    );
}

export function OfflineBanner(): ReactElement {
    useAnnouncement("Offline");
    return (
        <Card tone="warn" style={styles.offline}>
            <Row role="status" gap="sm">
                <Glyph icon={WifiOff} tone="warn" size={16} />
                <Txt variant="label" tone="warn">
                    Offline
                </Txt>
                <Txt variant="detail" style={layout.grow}>
                    {useLargeText() ? "Saved copy" : "Showing what was last saved"}
                </Txt>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    banner: { padding: 14 },
    message: { fontSize: 14, lineHeight: 20 },
    action: { alignSelf: "flex-start" },
    offline: {
        paddingVertical: SPACE.sm,
        paddingHorizontal: SPACE.md,
        marginBottom: SPACE.sm,
        borderRadius: RADIUS.field,
    },
});
