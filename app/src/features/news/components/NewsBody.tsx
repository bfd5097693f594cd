import type { ReactElement } from "react";
import { Linking, StyleSheet, Text } from "react-native";
import Markdown, { type RenderFunction, type RenderRules } from "react-native-markdown-display";
import { toastError } from "@/components/toast";
import { useScaledText } from "@/device/accessibility/textSize";
import { themedStyles } from "@/styles/themedStyles";
import { SPACE } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { newsMarkdown } from "../newsMarkdown";

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

const heading: RenderFunction = (node, children, _parents, styles) => (
    <Text key={node.key} role="heading" aria-level={3} style={styles.headingLine}>
        {children}
    </Text>
);

const rules: RenderRules = {
    ...Object.fromEntries(HEADINGS.map((name) => [name, heading])),
    link: (node, children, _parents, styles) => (
        <Text
            key={node.key}
            role="link"
            style={styles.link}
            onPress={() => Linking.openURL(node.attributes.href).catch(toastError)}
        >
            {children}
        </Text>
    ),
};

export function NewsBody({ children }: { children: string }): ReactElement {
    const styles = useStyles();
    const body = StyleSheet.flatten(useScaledText(styles.body));
    const heading = StyleSheet.flatten(useScaledText(styles.heading));
    const headings = Object.fromEntries(HEADINGS.map((name) => [name, heading]));
    return (
        <Markdown markdownit={newsMarkdown} rules={rules} style={{ ...styles, ...headings, body }}>
            {children}
        </Markdown>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    heading: { fontSize: 16, fontFamily: FONT.bold },
    body: {
        fontFamily: FONT.regular,
        color: colors.onSurface,
        fontSize: 15,
        lineHeight: 22,
        gap: SPACE.md,
    },
    strong: { fontFamily: FONT.bold, fontWeight: undefined },
    headingLine: { marginTop: SPACE.xs },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { flexShrink: 1, minWidth: 0 },
    bullet_list: { gap: SPACE.xs },
    ordered_list: { gap: SPACE.xs },
    link: { color: tones.accent.ink, textDecorationLine: "underline" },
}));
