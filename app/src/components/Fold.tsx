import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable } from "react-native";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Glyph, type Icon, IconCircle } from "./Glyph";
import { CELL_PADDING } from "./GroupCell";
import { RowWords } from "./RowWords";
import { Stack } from "./Stack";

interface FoldProps {
    title: string;
    /** What is inside, in a line. */
    detail?: string;
    icon?: Icon;
    startOpen?: boolean;
    /** Holds it open, as while a field inside has an error. */
    forceOpen?: boolean;
    children: ReactNode;
}

/** Detail behind a row. Its children exist only while it is open. */
export function Fold({
    title,
    detail,
    icon,
    startOpen = false,
    forceOpen,
    children,
}: FoldProps): ReactElement {
    const styles = useStyles();
    const [open, setOpen] = useState(startOpen);
    if (forceOpen && !open) setOpen(true);
    return (
        <Stack>
            <Pressable
                role="button"
                aria-expanded={open}
                onPress={() => setOpen(!open)}
                style={({ pressed }) => [styles.row, pressed && layout.pressed]}
            >
                {icon && <IconCircle icon={icon} tone="neutral" />}
                <RowWords label={title} detail={detail} />
                <Glyph icon={open ? ChevronUp : ChevronDown} size={18} />
            </Pressable>
            {open && children}
        </Stack>
    );
}

const useStyles = themedStyles((theme) => ({
    row: {
        ...hairlineCard(theme),
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        minHeight: 56,
        paddingHorizontal: CELL_PADDING.horizontal,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.card,
    },
}));
