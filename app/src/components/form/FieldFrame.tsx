import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/device/accessibility/announce";
import { Row } from "../Stack";
import { Txt } from "../Txt";

interface FieldFrameProps {
    /** Left out for a control that carries its own. */
    label?: string;
    hint?: string;
    error?: string;
    optional?: boolean;
    /** The id of the hint or error, for the control's `aria-describedby`. */
    noteId?: string;
    ref?: Ref<View>;
    children: ReactNode;
}

const LONGEST_NAME = 36;

/** A sentence is hard to read in capitals. */
function isQuestion(label: string): boolean {
    return label.endsWith("?") || label.length > LONGEST_NAME;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
    label,
    hint,
    error,
    optional,
    noteId,
    ref,
    children,
}: FieldFrameProps): ReactElement {
    useAnnouncement(error && (label ? `${label}. ${error}` : error));
    const note = error ?? hint;
    const name = label ? (
        <Txt
            variant={isQuestion(label) ? "label" : "eyebrow"}
            tone={isQuestion(label) ? undefined : "secondary"}
            style={optional && styles.label}
        >
            {label}
        </Txt>
    ) : null;
    return (
        <View ref={ref} collapsable={false} style={styles.frame}>
            {optional && name ? (
                <Row spread align="baseline" gap="sm">
                    {name}
                    <Txt variant="caption" tone="secondary">
                        Optional
                    </Txt>
                </Row>
            ) : (
                name
            )}
            {children}
            {note ? (
                <Txt
                    key={error ? "error" : "hint"}
                    id={noteId}
                    role={error ? "alert" : undefined}
                    variant="caption"
                    tone={error ? "bad" : "secondary"}
                >
                    {note}
                </Txt>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { gap: 6 }, label: { flexShrink: 1 } });
