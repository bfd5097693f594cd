import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetHandle,
    type BottomSheetHandleProps,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
    useBottomSheetInternal,
} from "@gorhom/bottom-sheet";
import {
    type PropsWithChildren,
    type ReactElement,
    type ReactNode,
    type Ref,
    type RefObject,
    useCallback,
    useLayoutEffect,
    useRef,
} from "react";
import {
    AccessibilityInfo,
    Keyboard,
    type LayoutChangeEvent,
    Pressable,
    type ScrollView,
    StyleSheet,
    type Text,
    TextInput,
    type TextInputProps,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/styles/layout";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useBackKey } from "../system/backKey";
import { useTopSheet } from "./openSheets";

/** Under a field, for its message. */
const NOTE_ROOM = 48;

export interface SheetFrameProps {
    open: boolean;
    label: string;
    /** Asks the owner to close it. */
    onClose: () => void;
    /** False while closing needs a question first, which a swipe cannot wait for. */
    swipeable: boolean;
    scrollRef: RefObject<ScrollView | null>;
    /** Where a screen reader starts. */
    headingRef: RefObject<Text | null>;
    children: ReactNode;
}

/** Each opening gets a new sheet: the library's, dismissed at the wrong moment, never opens again. */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
    return props.open ? <OpenSheet {...props} /> : null;
}

/** VoiceOver skips only the siblings of a modal view, and the screens are this one's. */
function OverScreens({ children }: PropsWithChildren): ReactElement {
    return (
        <View
            // A View ignores `aria-modal`.
            accessibilityViewIsModal
            collapsable={false}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
        >
            {children}
        </View>
    );
}

// The library's own are announced as sliders that do nothing.
function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
    return <View pointerEvents={pointerEvents} style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
    return (
        <View aria-hidden>
            <BottomSheetHandle {...props} />
        </View>
    );
}

function OpenSheet({
    label,
    onClose,
    swipeable,
    scrollRef,
    headingRef,
    children,
}: SheetFrameProps): ReactElement {
    const { colors } = usePalette();
    const insets = useSafeAreaInsets();
    const sheet = useRef<BottomSheetModal>(null);
    const content = useRef<View>(null);
    const room = useRef(0);
    const onTop = useTopSheet();
    // The sheet outlives this component while it slides away, and reports its dismissal only then.
    const owner = useRef<(() => void) | null>(null);
    const close = useCallback(() => owner.current?.(), []);

    useLayoutEffect(() => {
        owner.current = onClose;
        return () => void (owner.current = null);
    }, [onClose]);

    useLayoutEffect(() => {
        const presented = sheet.current!;
        Keyboard.dismiss();
        presented.present();
        return () => {
            presented.dismiss();
            Keyboard.dismiss();
        };
    }, []);

    useBackKey("sheet", onClose);

    function startReading(index: number): void {
        // The keyboard moves the sheet too, and must leave the reader on its field.
        if (index < 0 || !headingRef.current || TextInput.State.currentlyFocusedInput()) return;
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, "focus");
    }

    /** A sheet too tall to rise above the keyboard shrinks, and does not scroll to the field. */
    function keepFieldInView({ nativeEvent }: LayoutChangeEvent): void {
        const shrank = nativeEvent.layout.height < room.current;
        room.current = nativeEvent.layout.height;
        if (!shrank || !content.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(
            content.current,
            (_x, top, _width, height) => {
                const y = top + height + NOTE_ROOM - room.current;
                if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
            },
        );
    }

    const backdrop = useCallback(
        (props: BottomSheetBackdropProps): ReactElement => (
            <BottomSheetBackdrop
                {...props}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                pressBehavior="none"
                accessible={false}
            >
                <Pressable accessible={false} onPress={close} style={layout.fill} />
            </BottomSheetBackdrop>
        ),
        [close],
    );

    return (
        <BottomSheetModal
            ref={sheet}
            // As one accessible element, it would hide its contents from VoiceOver.
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + SPACE.lg}
            enablePanDownToClose={swipeable}
            keyboardBlurBehavior="restore"
            onChange={startReading}
            onDismiss={close}
            backgroundComponent={Background}
            handleComponent={Handle}
            containerComponent={OverScreens}
            backdropComponent={backdrop}
            backgroundStyle={{
                backgroundColor: colors.surfaceContainerLow,
                borderRadius: RADIUS.sheet,
            }}
            handleIndicatorStyle={{ backgroundColor: colors.outline }}
        >
            <BottomSheetScrollView
                ref={scrollRef as never}
                keyboardShouldPersistTaps="handled"
                onLayout={keepFieldInView}
            >
                <View
                    ref={content}
                    aria-label={label}
                    aria-hidden={!onTop}
                    onAccessibilityEscape={close}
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
