import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Glyph } from "@/components/Glyph";
import { ListCard } from "@/components/ListCard";
import type { RowDetailProps } from "@/components/RowDetail";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";

export const PANEL_WIDTH = 360;

/** Where a panel stands. When `cramped`, there is room for either it or the page. */
export type Room = "beside" | "above" | "cramped";

export interface PanelProps {
    room: Room;
    /** Above all the rest. */
    lead?: ReactNode;
    /** The row that folds it. With none, it is always open. */
    head?: RowDetailProps & { title: string };
    startOpen?: boolean;
    children: ReactNode;
}

export function Panel({ room, lead, head, startOpen, children }: PanelProps): ReactElement {
    const [chosen, setChosen] = useState<boolean>();
    const open = !head || (chosen ?? (room === "beside" || (room === "above" && startOpen)));
    const [mark] = head?.marks ?? [];
    return (
        <ScrollView
            style={styles[room === "cramped" && !open ? "above" : room]}
            contentContainerStyle={[layout.column, styles.content]}
        >
            {lead}
            {head && (
                <ListCard
                    {...(room === "cramped" ? { title: mark?.label ?? head.title } : head)}
                    excerpt
                    icon={ScanText}
                    tone={mark?.tone ?? "neutral"}
                    trailing={<Glyph icon={open ? ChevronUp : ChevronDown} size={16} />}
                    aria-expanded={Boolean(open)}
                    onPress={() => setChosen(!open)}
                />
            )}
            {open && children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    beside: { flexGrow: 0, width: PANEL_WIDTH },
    above: { flexGrow: 0, maxHeight: "50%" },
    cramped: { flexGrow: 0, flexShrink: 0, height: "100%" },
    content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
