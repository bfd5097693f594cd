import type { ReactElement } from "react";
import { Modal, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { themedStyles } from "@/styles/themedStyles";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/theme/tokens";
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
    if (!open) return null;
    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            <View style={styles.scrim}>
                <View
                    style={StyleSheet.absoluteFill}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <ScrollView ref={scrollRef} style={[styles.sheet, motion.rise]}>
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
    sheet: {
        flexGrow: 0,
        width: "100%",
        maxWidth: COLUMN_WIDTH,
        paddingTop: SPACE.lg,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: colors.card,
    },
}));
