import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { Pressable, StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import type { TypedForm } from "@/components/form";
import { Glyph } from "@/components/Glyph";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";

interface MoreFieldsProps<Values extends FieldValues, Output> {
    form: TypedForm<Values, Output>;
    /** The fields inside. It stays open while one is at fault, so that its message is seen. */
    names: FieldPath<NoInfer<Values>>[];
    title: string;
    /** What is assumed while it is closed. */
    summary: ReactNode;
    children: ReactNode;
}

export function MoreFields<Values extends FieldValues, Output>({
    form,
    names,
    title,
    summary,
    children,
}: MoreFieldsProps<Values, Output>): ReactElement {
    const faults = (): string[] => names.filter((name) => form.check().problems?.[name]);
    const [open, setOpen] = useState(() => faults().length > 0);

    function toggle(): void {
        if (open && faults().length > 0) form.fields.goToFirst(faults());
        else setOpen(!open);
    }

    return (
        <Card style={styles.card}>
            <Pressable
                role="button"
                aria-expanded={open}
                onPress={toggle}
                style={({ pressed }) => [styles.head, pressed && layout.pressed]}
            >
                <View style={layout.grow}>
                    <Txt variant="label">{title}</Txt>
                    <Txt variant="detail" tone="secondary">
                        {summary}
                    </Txt>
                </View>
                <Glyph icon={open ? ChevronUp : ChevronDown} />
            </Pressable>
            {open && (
                <Stack gap="lg" style={styles.fields}>
                    {children}
                </Stack>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACE.md },
    head: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
    fields: { paddingBottom: SPACE.xs },
});
