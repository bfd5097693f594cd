import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { useIsWide } from "@/features/shell/useIsWide";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { LazyScreen } from "./LazyScreen";
import type { AnyEntry } from "./registry";

const PANE_WIDTH = 420;

interface BesideListProps {
    list: NonNullable<AnyEntry["beside"]>;
    params?: object;
    children?: ReactNode;
}

/** The screen keeps its place in the tree, so that a resize loses nothing that is open or typed on it. */
function Panes({ list, params, children }: BesideListProps): ReactElement {
    const styles = useStyles();
    const isWide = useIsWide();
    const minWidth = PANE_WIDTH * useTextScale();
    return (
        <View style={styles.panes}>
            {isWide && (
                <View style={layout.grow}>
                    <LazyScreen source={list} params={params} />
                </View>
            )}
            <View style={isWide ? [styles.pane, { minWidth }] : layout.grow}>{children}</View>
        </View>
    );
}

export function BesideList({ list, ...rest }: Partial<BesideListProps>): ReactNode {
    return list ? <Panes list={list} {...rest} /> : rest.children;
}

const useStyles = themedStyles(({ colors }) => ({
    panes: { flex: 1, flexDirection: "row" },
    pane: { width: "33%", borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
}));
