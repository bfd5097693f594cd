import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TAKES_FOCUS } from "@/device/accessibility/screenFocus";
import { useTextScale } from "@/device/accessibility/textSize";
import { usePageChange } from "@/device/controls/strayTaps";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Txt } from "./Txt";

export interface TabHeaderProps {
    /** A quiet line under the title: a greeting, or what the tab holds. */
    eyebrow?: string;
    title: string;
    unread: number;
    bell: { onPress: () => void; onPressIn?: () => void };
    /** Beside the bell: an IconButton of kind "quiet". */
    action?: ReactNode;
    wide?: boolean;
}

export function TabHeader({
    eyebrow,
    title,
    unread,
    bell,
    action,
    wide,
}: TabHeaderProps): ReactElement {
    return (
        <Row gap="sm" style={[layout.column, wide && layout.wide, styles.tab]}>
            <View style={layout.grow}>
                <Txt variant="title" level={1}>
                    {title}
                </Txt>
                {eyebrow ? (
                    <Txt variant="detail" tone="secondary">
                        {eyebrow}
                    </Txt>
                ) : null}
            </View>
            {action}
            <IconButton
                icon={Bell}
                kind="quiet"
                count={unread}
                label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
                {...bell}
            />
        </Row>
    );
}

const LONGEST_TITLE = 20;

export interface StackHeaderProps {
    title: string;
    subtitle?: string;
    /** Cuts the title after two lines, where the screen gives all of it elsewhere. */
    excerpt?: boolean;
    onBack: () => void;
    /** At the right: an IconButton or a small text Button. */
    action?: ReactNode;
    wide?: boolean;
}

export function StackHeader({
    title,
    subtitle,
    excerpt,
    onBack,
    action,
    wide,
}: StackHeaderProps): ReactElement {
    usePageChange(title);
    const scale = useTextScale();
    const long = title.length > LONGEST_TITLE;
    const crowded = long || Boolean(subtitle) || scale > (action ? 1 : 1.25);
    // The header does not scroll, so enlarged text starts from a smaller size and leaves room below.
    const enlarged = long ? "label" : "section";
    const variant = scale > 1.5 ? enlarged : crowded ? "heading" : "title";
    return (
        <Row style={[layout.column, wide && layout.wide, styles.stack]}>
            <IconButton icon={ArrowLeft} kind="quiet" label="Go back" onPress={onBack} />
            <View style={layout.grow}>
                <Txt
                    {...TAKES_FOCUS}
                    variant={variant}
                    level={1}
                    {...(excerpt && { numberOfLines: 2, testID: "excerpt" })}
                >
                    {title}
                </Txt>
                {subtitle ? (
                    <Txt variant="detail" tone="secondary">
                        {subtitle}
                    </Txt>
                ) : null}
            </View>
            {action}
        </Row>
    );
}

const styles = StyleSheet.create({
    tab: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
    stack: { minHeight: 60, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
