import { ESTIMATE_DISCLAIMER } from "@mortgage/core/finance/calculators/disclaimer";
import type { Calculation } from "@mortgage/core/finance/calculators/scenario";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { type ControlFunctions, useDebouncedCallback } from "use-debounce";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import type { TypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useFilledIn } from "../hooks/useFilledIn";
import { calculatorDrafts, keepCalculatorDraft } from "../storage/calculatorDrafts";
import { navigate } from "@/navigation/navigate";
import { StackScreen } from "@/features/shell/StackScreen";
import { CALCULATORS, NO_FIGURE } from "../calculators";
import type { Start } from "./CalculatorStart";
import { ReopenedNotices } from "./ReopenedNotices";
import { SaveSheet } from "./SaveSheet";

const PAUSE_MS = 500;
const RATE_FIELDS = ["rate", "newRate"];

interface CalculatorFrameProps<Values extends FieldValues, Output> {
    start: Start<unknown>;
    form: TypedForm<Values, Output>;
    /** What to save, and a name for it. */
    toScenario: (checked: Output) => Calculation & { name: string };
    /** Docked beside the Save button, so that it shows above the keyboard: a `LiveFigure`. */
    live: ReactNode;
    /** In place of both and of the disclaimer, until there is a result. */
    footer?: ReactNode;
    /** The screen goes back to its top when this changes. */
    scrollKey?: string;
    /** Makes the rates follow the sheet again, for a form that has more than one. */
    dropRates?: () => void;
    children: ReactNode;
}

/** After a pause in typing, shows what is at fault and keeps the values for the next visit. */
function useTypingPause<Values extends FieldValues, Output>(
    form: TypedForm<Values, Output>,
    { kind, reopened }: Start<unknown>,
    typed: Set<string>,
): ControlFunctions<void> {
    const settle = useDebouncedCallback((name: string = "") => {
        form.recheck(name, "settle");
        if (reopened) return;
        const draft = JSON.stringify({ ...form.getValues(), typed: [...typed] });
        const kept = JSON.stringify(calculatorDrafts.useStore.getState().value[kind]);
        if (draft !== kept) void keepCalculatorDraft(kind, JSON.parse(draft));
    }, PAUSE_MS);
    useEffect(() => {
        settle();
        settle.flush();
        const stop = form.subscribe({
            formState: { values: true },
            callback: ({ name }) => settle(name),
        });
        return () => {
            stop();
            settle.flush();
        };
    }, [form, settle]);
    return settle;
}

export function CalculatorFrame<Values extends FieldValues, Output>({
    start,
    form,
    toScenario,
    live,
    footer,
    scrollKey,
    dropRates,
    children,
}: CalculatorFrameProps<Values, Output>): ReactElement {
    const [toSave, setToSave] = useState<Output | null>(null);
    const { reopened, sheet } = start;
    const typed = useFilledIn(form, start.filledIn, start.typed);
    const settle = useTypingPause(form, start, typed);
    const loose = form as unknown as TypedForm<FieldValues, FieldValues>;

    function dropOwnRate(): void {
        for (const name of RATE_FIELDS.filter((each) => typed.delete(each)))
            loose.setValue(name, start.filledIn[name], { shouldDirty: true });
    }

    async function restart(): Promise<void> {
        const question = { title: "Clear these figures?", action: "Clear", danger: true };
        if (await confirm({ ...question, icon: RotateCcw })) {
            settle.cancel();
            start.restart();
        }
    }

    const save = form.submit(setToSave);
    return (
        <StackScreen
            title={CALCULATORS[start.kind].title}
            subtitle={reopened?.scenario.name}
            action={
                !reopened && (
                    <IconButton
                        kind="quiet"
                        icon={RotateCcw}
                        label="Start over"
                        onPress={restart}
                    />
                )
            }
            scrollKey={scrollKey}
            footer={
                footer || (
                    <Row wrap spread gap="sm" style={styles.dock}>
                        {live}
                        <Button kind="tinted" size="small" label="Save scenario" onPress={save} />
                    </Row>
                )
            }
        >
            {reopened && (
                <ReopenedNotices
                    start={start}
                    control={loose.control}
                    dropRates={dropRates ?? dropOwnRate}
                />
            )}
            {children}
            {!footer && <Disclaimer />}
            <SaveSheet
                name={toSave && toScenario(toSave).name}
                figures={() => ({ ...toScenario(form.check().data ?? toSave!), sheet })}
                reopened={reopened}
                onSaved={() => form.reset(form.getValues(), { keepValues: true })}
                onClose={() => setToSave(null)}
            />
        </StackScreen>
    );
}

export function LiveFigure({ label, figure }: { label: string; figure?: string }): ReactElement {
    return (
        <View accessible aria-live="polite" testID="live-figure" style={styles.live}>
            <Txt variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
                {label}
            </Txt>
            <Txt variant="heading" tabular maxFontSizeMultiplier={1.2}>
                {figure ?? NO_FIGURE}
            </Txt>
        </View>
    );
}

export function Disclaimer(): ReactElement {
    return (
        <Stack>
            <Txt center variant="detail" tone="secondary">
                {ESTIMATE_DISCLAIMER}
            </Txt>
            <Button
                kind="outline"
                icon={MessageCircle}
                label="Contact your loan officer"
                onPress={() => navigate("Messages")}
            />
        </Stack>
    );
}

const styles = StyleSheet.create({
    dock: { marginVertical: -6 },
    live: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
