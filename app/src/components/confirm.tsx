import type { ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";
import { create } from "zustand";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { Button } from "./Button";
import { Stack } from "./Stack";
import { Txt } from "./Txt";

export interface Question {
    title: string;
    message?: string;
    /** The words on the button that says yes: "Withdraw loan", not "OK". */
    action: string;
    cancel?: string;
    danger?: boolean;
}

const useAsked = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
    asked: null,
}));

/** Answers the open question, if there is one. */
export function answerQuestion(yes: boolean): void {
    const { asked } = useAsked.getState();
    useAsked.setState({ asked: null });
    asked?.answer(yes);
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
    const { asked } = useAsked();
    if (!asked) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={asked.title}
            onRequestClose={() => answerQuestion(false)}
        >
            <View style={styles.scrim}>
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <Stack gap="sm">
                        <Txt variant="heading" level={2}>
                            {asked.title}
                        </Txt>
                        {asked.message ? <Txt tone="secondary">{asked.message}</Txt> : null}
                    </Stack>
                    {/* Cancel is first, so that the focus starts on the harmless answer. */}
                    <Stack gap="sm" style={styles.answers}>
                        <Button
                            kind="outline"
                            label={asked.cancel ?? "Cancel"}
                            onPress={() => answerQuestion(false)}
                        />
                        <Button
                            label={asked.action}
                            danger={asked.danger}
                            onPress={() => answerQuestion(true)}
                        />
                    </Stack>
                </ScrollView>
            </View>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    scrim: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: SPACE.xl,
        backgroundColor: colors.scrim,
    },
    dialog: {
        flexGrow: 0,
        width: "100%",
        maxWidth: 380,
        borderRadius: RADIUS.hero,
        backgroundColor: colors.card,
    },
    content: { padding: SPACE.xl, gap: SPACE.xl },
    answers: { flexDirection: "column-reverse" },
}));
