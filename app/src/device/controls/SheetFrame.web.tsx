import type { ReactElement } from "react";
import { Modal, ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { themedStyles } from "@/styles/themedStyles";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/theme/tokens";
import { useBrowserBack } from "../system/browserBack";
import type { SheetFrameProps } from "./SheetFrame";

/** Modal traps the focus, gives it back, and closes on Escape. */
export function SheetFrame({
    open,
    label,
    onClose,
    scrollRef,
    children,
}: SheetFrameProps): ReactElement | null {
    const styles = useStyles();
    const wide = useWindowDimensions().width > COLUMN_WIDTH;
    useBrowserBack(open ? onClose : undefined);
    if (!open) return null;
    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            <View style={[styles.scrim, wide && styles.centred]}>
                <View
                    style={StyleSheet.absoluteFill}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <ScrollView
                    ref={scrollRef}
                    style={[styles.sheet, wide && styles.floating, motion.rise]}
                >
                    {children}
                </ScrollView>
            </View>
        </Modal>
    );
}

export const SheetAwareInput = TextInput;

const motion = StyleSheet.create({
    rise: {
        animationKeyframes: { from: { transform: "translateY(48px)" } },
        animationDuration: "160ms",
        animationTimingFunction: "ease-out",
    } as object,
});

const useStyles = themedStyles(({ colors }) => ({
    scrim: {
        flex: 1,
        alignItems: "center",
        justifyContent: "flex-end",
        paddingTop: SPACE.xxl,
        backgroundColor: colors.scrim,
    },
    centred: { justifyContent: "center", paddingBottom: SPACE.xxl },
    floating: { maxWidth: 520, borderRadius: RADIUS.sheet },
    sheet: {
        flexGrow: 0,
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        paddingTop: SPACE.lg,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.surfaceContainerLow,
    },
}));
