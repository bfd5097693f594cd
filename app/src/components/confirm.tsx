import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Modal, ScrollView } from "react-native";
import { Dialog } from "react-native-paper";
import { create } from "zustand";
import { usePageChange } from "@/device/controls/strayTaps";
import { useCover } from "@/device/lock/cover";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Button } from "./Button";
import { Columns } from "./Columns";
import { type Icon, IconCircle } from "./Glyph";
import { Stack } from "./Stack";
import { Txt } from "./Txt";

export interface Question {
    title: string;
    message?: string;
    /** The words on the button that says yes: "Withdraw loan", not "OK". */
    action: string;
    cancel?: string;
    danger?: boolean;
    icon?: Icon;
    /** It stays open when the screen changes. Any other question is then answered with no. */
    outlivesScreen?: boolean;
    /** It may be asked of someone who has not unlocked the app. Any other question waits. */
    overLock?: boolean;
}

const WIDEST = 380;

const useAsked = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
    asked: null,
}));

/** Answers the open question, if there is one. */
export function answerQuestion(yes: boolean): void {
    const { asked } = useAsked.getState();
    useAsked.setState({ asked: null });
    asked?.answer(yes);
}

export function dropScreenQuestion(): void {
    if (!useAsked.getState().asked?.outlivesScreen) answerQuestion(false);
}

export function confirm(question: Question): Promise<boolean> {
    answerQuestion(false);
    return new Promise((answer) => useAsked.setState({ asked: { ...question, answer } }));
}

export function confirmDiscard(): Promise<boolean> {
    return confirm({
        title: "Discard your changes?",
        message: "What you typed here has not been saved.",
        action: "Discard",
        cancel: "Keep editing",
        danger: true,
    });
}

export function ConfirmHost(): ReactElement | null {
    const styles = useStyles();
    const covered = useCover((cover) => cover.covered);
    const asked = useAsked(({ asked }) => (covered && !asked?.overLock ? null : asked));
    usePageChange(asked);
    if (!asked) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={asked.title}
            onRequestClose={() => answerQuestion(false)}
        >
            {/* Paper's dialog neither holds the focus nor rises above a sheet, so it is in a Modal. */}
            <Dialog
                visible
                onDismiss={() => answerQuestion(false)}
                dismissable={false}
                style={styles.dialog}
            >
                <ScrollView contentContainerStyle={styles.content}>
                    <Stack gap="sm" style={styles.words}>
                        <IconCircle
                            size={52}
                            tone={asked.danger ? "bad" : "accent"}
                            icon={asked.icon ?? (asked.danger ? TriangleAlert : CircleQuestionMark)}
                        />
                        <Txt center variant="heading" level={2} style={styles.title}>
                            {asked.title}
                        </Txt>
                        {asked.message ? (
                            <Txt center tone="secondary">
                                {asked.message}
                            </Txt>
                        ) : null}
                    </Stack>
                    {/* Cancel is first, so that the focus starts on the harmless answer. */}
                    <Columns>
                        <Button
                            kind="tinted"
                            label={asked.cancel ?? "Cancel"}
                            onPress={() => answerQuestion(false)}
                        />
                        <Button
                            label={asked.action}
                            danger={asked.danger}
                            onPress={() => answerQuestion(true)}
                        />
                    </Columns>
                </ScrollView>
            </Dialog>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    dialog: {
        alignSelf: "center",
        width: "88%",
        maxWidth: WIDEST,
        maxHeight: "88%",
        marginHorizontal: 0,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surfaceContainerLow,
    },
    // Paper leaves the room above.
    content: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl, gap: SPACE.xl },
    words: { alignItems: "center" },
    title: { marginTop: SPACE.sm },
}));
