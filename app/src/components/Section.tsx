import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { Row, Stack } from "./Stack";
import { Txt } from "./Txt";

interface SectionProps {
    title: string;
    detail?: string;
    /** A small uppercase title, as in settings. */
    quiet?: boolean;
    action?: Pick<ButtonProps, "label" | "onPress" | "onPressIn" | "aria-label">;
    children?: ReactNode;
}

export function Section({ title, detail, quiet, action, children }: SectionProps): ReactElement {
    return (
        <Stack gap={quiet ? "sm" : "md"} style={styles.section}>
            <Row wrap>
                <Stack gap="xs" style={[layout.grow, { flexBasis: 112 * useTextScale() }]}>
                    <Txt
                        level={2}
                        variant={quiet ? "eyebrow" : "section"}
                        tone={quiet ? "secondary" : undefined}
                    >
                        {title}
                    </Txt>
                    {detail ? (
                        <Txt variant="detail" tone="secondary">
                            {detail}
                        </Txt>
                    ) : null}
                </Stack>
                {action && <Button {...action} kind="text" size="small" style={styles.action} />}
            </Row>
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({
    section: { marginTop: SPACE.sm },
    action: { marginVertical: -10, marginHorizontal: -SPACE.md },
});
