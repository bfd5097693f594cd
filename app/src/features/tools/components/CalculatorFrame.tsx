import { ESTIMATE_DISCLAIMER } from "@mortgage/core/finance/calculators/disclaimer";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { type ControlFunctions, useDebouncedCallback } from "use-debounce";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import type { TypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { draftOf, fingerprint } from "../drafts";
import { useChanged } from "../hooks/useChanged";
import { useFilledIn } from "../hooks/useFilledIn";
import {
    calculatorDrafts,
    keepCalculatorDraft,
    LINKED_COMPARISON,
} from "../storage/calculatorDrafts";
import { navigate } from "@/navigation/navigate";
import { StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { SPACE } from "@/theme/tokens";
import { CALCULATORS, NO_FIGURE } from "../calculators";
import type { Start } from "./CalculatorStart";
import { ReopenedNotices } from "./ReopenedNotices";
import { SaveSheet } from "./SaveSheet";

const PAUSE_MS = 500;
const RATE_FIELDS = ["rate", "newRate"];

interface CalculatorFrameProps<Values extends FieldValues, Output> {
    start: Start<Output>;
    form: TypedForm<Values, Output>;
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
    { draftKey, filledIn, reopened }: Start<Output>,
    typed: Set<string>,
): ControlFunctions<void> {
    const settle = useDebouncedCallback((name: string = "") => {
        form.recheck(name, "settle");
        if (reopened) return;
        const draft = draftOf(form.getValues(), filledIn, typed);
        const kept = calculatorDrafts.useStore.getState().value[draftKey];
        if (fingerprint(draft) !== fingerprint(kept)) void keepCalculatorDraft(draftKey, draft);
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

/** A message can be out of sight, and there is then no figure. This leads to it from the figure's place. */
function FigureOrFault({
    form,
    children,
}: {
    form: TypedForm<FieldValues, FieldValues>;
    children: ReactNode;
}): ReactNode {
    const { errors } = useFormState({ control: form.control });
    if (Object.keys(errors).length === 0) return children;
    return (
        <Button
            danger
            kind="text"
            size="small"
            icon={CircleAlert}
            label="Show what to fix"
            onPress={() => form.fields.goToFirst(Object.keys(form.check().problems ?? {}))}
            style={styles.fault}
        />
    );
}

export function CalculatorFrame<Values extends FieldValues, Output>({
    start,
    form,
    live,
    footer,
    scrollKey,
    dropRates,
    children,
}: CalculatorFrameProps<Values, Output>): ReactElement {
    const [toSave, setToSave] = useState<Output | null>(null);
    const { reopened, sheet, filledIn, toScenario } = start;
    const typed = useFilledIn(form, start.filledIn, start.typed);
    const settle = useTypingPause(form, start, typed);
    // Tools leads back to a calculator's own figures, but not to changes in these.
    const isGuarded = Boolean(reopened) || start.draftKey === LINKED_COMPARISON;
    const { isChanged, markSaved } = useChanged(form, isGuarded);
    useLeaveGuard(isChanged);
    const loose = form as unknown as TypedForm<FieldValues, FieldValues>;

    function dropOwnRate(): void {
        for (const name of RATE_FIELDS.filter((each) => typed.delete(each)))
            loose.setValue(name, filledIn[name]);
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
                        <FigureOrFault form={loose}>{live}</FigureOrFault>
                        <Button kind="tinted" size="small" label="Save scenario" onPress={save} />
                    </Row>
                )
            }
        >
            {reopened && (
                <ReopenedNotices
                    start={start}
                    isChanged={isChanged}
                    dropRates={dropRates ?? dropOwnRate}
                />
            )}
            {children}
            {!footer && <Disclaimer />}
            <SaveSheet
                name={toSave && toScenario(toSave).name}
                figures={() => ({
                    ...toScenario(form.check().data ?? toSave!),
                    sheet,
                    form: { ...draftOf(form.getValues(), filledIn, typed) },
                })}
                reopened={reopened}
                onSaved={markSaved}
                onClose={() => setToSave(null)}
            />
        </StackScreen>
    );
}

export function LiveFigure({ label, figure }: { label: string; figure?: string }): ReactElement {
    return (
        <View accessible aria-live="polite" testID="live-figure" style={styles.live}>
            <Txt variant="caption" tone="secondary">
                {label}
            </Txt>
            <Txt variant="heading" tabular>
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
    fault: { marginLeft: -SPACE.md },
    live: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
