import { createContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { hairlineCard } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS } from "@/theme/tokens";

/** True for a row of a group, where a Card draws no ground of its own. */
export const InGroup = createContext(false);

export const CELL_PADDING = { horizontal: 14, vertical: 6 } as const;

interface GroupCellProps {
    first: boolean;
    last: boolean;
    children: ReactNode;
}

/** One row's slice of the group's card, so that a virtualised list can draw any part of it. */
export function GroupCell({ first, last, children }: GroupCellProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.cell, first && styles.first, last && styles.last]}>
            {!first && <View style={styles.separator} />}
            <InGroup value>{children}</InGroup>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    cell: {
        ...hairlineCard(theme),
        borderTopWidth: 0,
        borderBottomWidth: 0,
        paddingHorizontal: CELL_PADDING.horizontal,
        paddingVertical: CELL_PADDING.vertical,
        overflow: "hidden",
    },
    first: {
        borderTopWidth: 1,
        borderTopLeftRadius: RADIUS.card,
        borderTopRightRadius: RADIUS.card,
    },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
    separator: {
        position: "absolute",
        top: 0,
        left: CELL_PADDING.horizontal,
        right: CELL_PADDING.horizontal,
        height: 1,
        backgroundColor: theme.colors.separator,
    },
}));
