import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useContext, useState } from "react";
import { Pressable, View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE, type Tone, TOUCH_TARGET } from "@/theme/tokens";
import { Glyph, type Icon, IconCircle } from "./Glyph";
import { CELL_PADDING, InGroup } from "./GroupCell";
import { RowWords } from "./RowWords";
import { Stack } from "./Stack";

interface FoldProps {
    title: string;
    /** What is inside, in a line. */
    detail?: string;
    icon?: Icon;
    tone?: Tone;
    startOpen?: boolean;
    /** Holds it open, as while a field inside has an error. */
    forceOpen?: boolean;
    /** A press while it is held open. */
    onHeld?: () => void;
    children: ReactNode;
}

/** Detail behind a row. Its children exist only while it is open. In a group they unfold inside its card. */
export function Fold({
    title,
    detail,
    icon,
    tone = "neutral",
    startOpen = false,
    forceOpen,
    onHeld,
    children,
}: FoldProps): ReactElement {
    const styles = useStyles();
    const isRow = useContext(InGroup);
    const hasRoom = useTextScale() <= 1.5;
    const [open, setOpen] = useState(startOpen);
    if (forceOpen && !open) setOpen(true);
    return (
        <Stack>
            <Pressable
                role="button"
                aria-expanded={open}
                onPress={() => (forceOpen ? onHeld?.() : setOpen(!open))}
                style={({ pressed }) => [
                    styles.head,
                    !isRow && styles.alone,
                    pressed && layout.pressed,
                ]}
            >
                {icon && hasRoom && <IconCircle icon={icon} tone={tone} />}
                <RowWords label={title} detail={detail} />
                <Glyph icon={open ? ChevronUp : ChevronDown} size={18} />
            </Pressable>
            {open &&
                (isRow ? (
                    <View style={styles.inside}>
                        <InGroup value={false}>{children}</InGroup>
                    </View>
                ) : (
                    children
                ))}
        </Stack>
    );
}

const useStyles = themedStyles((theme) => ({
    head: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH_TARGET },
    alone: {
        ...hairlineCard(theme),
        minHeight: 56,
        paddingHorizontal: CELL_PADDING.horizontal,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
    },
    inside: { gap: SPACE.lg, paddingBottom: SPACE.md },
}));
