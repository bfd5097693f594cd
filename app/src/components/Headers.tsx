import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TAKES_FOCUS } from "@/device/accessibility/screenFocus";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Txt } from "./Txt";

export interface TabHeaderProps {
    eyebrow: string;
    title: string;
    unread: number;
    onBell: () => void;
    /** Beside the bell: an IconButton of kind "raised" and size 48. */
    action?: ReactNode;
}

export function TabHeader({
    eyebrow,
    title,
    unread,
    onBell,
    action,
}: TabHeaderProps): ReactElement {
    return (
        <Row gap="sm" style={[layout.column, styles.tab]}>
            <View style={layout.grow}>
                <Txt variant="eyebrow" tone="accent" maxFontSizeMultiplier={1.5}>
                    {eyebrow}
                </Txt>
                <Txt variant="title" level={1}>
                    {title}
                </Txt>
            </View>
            {action}
            <IconButton
                icon={Bell}
                kind="raised"
                size={48}
                count={unread}
                label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
                onPress={onBell}
            />
        </Row>
    );
}

export interface StackHeaderProps {
    title: string;
    subtitle?: string;
    onBack: () => void;
    /** At the right: an IconButton or a small text Button. */
    action?: ReactNode;
}

export function StackHeader({ title, subtitle, onBack, action }: StackHeaderProps): ReactElement {
    return (
        <Row gap="xs" style={[layout.column, styles.stack]}>
            <IconButton icon={ArrowLeft} label="Go back" onPress={onBack} />
            <View style={layout.grow}>
                <Txt {...TAKES_FOCUS} variant="heading" level={1} maxFontSizeMultiplier={1.5}>
                    {title}
                </Txt>
                {subtitle ? (
                    <Txt variant="detail" tone="secondary" maxFontSizeMultiplier={1.5}>
                        {subtitle}
                    </Txt>
                ) : null}
            </View>
            {action}
        </Row>
    );
}

const styles = StyleSheet.create({
    tab: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
    stack: { minHeight: 60, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.sm },
});
