import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { SPACE } from "@/theme/tokens";
import type { Page } from "../questions/question";

/** It takes the focus, so that a keyboard or a screen reader starts each page at its top. */
export function PageTitle({
    title,
    intro,
    why,
}: Pick<Page, "title" | "intro" | "why">): ReactElement {
    const heading = useRef<View>(null);
    const [explained, setExplained] = useState(false);
    useEffect(() => {
        if (Platform.OS === "web") heading.current?.focus();
        else if (heading.current)
            AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus");
    }, []);
    return (
        <Stack gap="xs">
            <View
                ref={heading}
                accessible
                role="heading"
                aria-level={2}
                tabIndex={Platform.OS === "web" ? -1 : undefined}
                style={styles.heading}
            >
                <Txt variant="title">{title}</Txt>
            </View>
            {intro ? <Txt tone="secondary">{intro}</Txt> : null}
            {why ? (
                <Button
                    kind="text"
                    size="small"
                    icon={CircleHelp}
                    label="Why we ask"
                    onPress={() => setExplained(!explained)}
                    style={styles.why}
                />
            ) : null}
            {explained && <Banner message={why} />}
        </Stack>
    );
}

const styles = StyleSheet.create({
    heading: { outlineStyle: "solid", outlineWidth: 0 },
    why: { alignSelf: "flex-start", marginLeft: -SPACE.md, marginVertical: -SPACE.xs },
});
