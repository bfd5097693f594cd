import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
    useBottomSheetInternal,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, type Ref, useEffect, useRef } from "react";
import {
    BackHandler,
    Keyboard,
    Pressable,
    type ScrollView,
    TextInput,
    type TextInputProps,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/styles/layout";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE } from "@/theme/tokens";

export interface SheetFrameProps {
    open: boolean;
    label: string;
    /** Asks the owner to close it. */
    onClose: () => void;
    /** False while closing needs a question first, which a swipe cannot wait for. */
    swipeable: boolean;
    scrollRef: Ref<ScrollView>;
    children: ReactNode;
}

export function SheetFrame({
    open,
    label,
    onClose,
    swipeable,
    scrollRef,
    children,
}: SheetFrameProps): ReactElement {
    const { colors } = usePalette();
    const insets = useSafeAreaInsets();
    const sheet = useRef<BottomSheetModal>(null);
    const presented = useRef(false);

    useEffect(() => {
        // Dismissing a sheet that is not presented leaves it unable to open.
        if (open === presented.current) return;
        presented.current = open;
        Keyboard.dismiss();
        if (open) sheet.current?.present();
        else sheet.current?.dismiss();
    }, [open]);

    useEffect(() => {
        if (!open) return undefined;
        const listener = BackHandler.addEventListener("hardwareBackPress", () => {
            onClose();
            return true;
        });
        return () => listener.remove();
    }, [open, onClose]);

    function onDismiss(): void {
        if (!presented.current) return;
        presented.current = false;
        onClose();
    }

    function backdrop(props: BottomSheetBackdropProps): ReactElement {
        return (
            <BottomSheetBackdrop
                {...props}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                pressBehavior="none"
                accessible={false}
            >
                <Pressable accessible={false} onPress={onClose} style={layout.fill} />
            </BottomSheetBackdrop>
        );
    }

    return (
        <BottomSheetModal
            ref={sheet}
            // As one accessible element, it would hide its contents from VoiceOver.
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + SPACE.lg}
            enablePanDownToClose={swipeable}
            keyboardBlurBehavior="restore"
            onDismiss={onDismiss}
            backdropComponent={backdrop}
            backgroundStyle={{ backgroundColor: colors.card, borderRadius: RADIUS.sheet }}
            handleIndicatorStyle={{ backgroundColor: colors.outline }}
        >
            <BottomSheetScrollView ref={scrollRef as never} keyboardShouldPersistTaps="handled">
                <View
                    aria-modal
                    aria-label={label}
                    onAccessibilityEscape={onClose}
                    style={{ paddingBottom: insets.bottom }}
                >
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

export type SheetAwareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet rises above the keyboard only for its own kind of input. */
export function SheetAwareInput(props: SheetAwareInputProps): ReactElement {
    const Input = useBottomSheetInternal(true) ? (BottomSheetTextInput as never) : TextInput;
    return <Input {...props} />;
}
