import { SIGNING_STATEMENT, type Signature, type Stroke } from "@mortgage/core/documents/signature";
import { type ReactElement, useRef } from "react";
import { type FieldValues, type UseFormReturn, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { FieldFrame, type FieldProps, TextField, useField } from "@/components/form";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { SignaturePad } from "./SignaturePad";

type SignatureFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, "form" | "name">;

const WAYS = [
    { value: "type", label: "Type" },
    { value: "draw", label: "Draw" },
] as const;

function DrawnSignature<Values extends FieldValues>(
    props: SignatureFieldProps<Values>,
): ReactElement {
    const { value, error, change, viewRef } = useField(props);
    const strokes = Array.isArray(value) ? (value as Stroke[]) : [];
    return (
        // An error takes the hint's place, so the pad does not move under the finger.
        <FieldFrame label="Your signature" hint="Sign above the line" error={error} ref={viewRef}>
            <SignaturePad
                strokes={strokes}
                invalid={Boolean(error)}
                onStroke={(stroke) => change([...props.form.getValues(props.name), stroke])}
            />
            <Row gap="sm">
                <Button
                    kind="text"
                    size="small"
                    label="Undo"
                    disabled={strokes.length === 0}
                    onPress={() => change(strokes.slice(0, -1))}
                />
                <Button
                    kind="text"
                    size="small"
                    label="Clear"
                    disabled={strokes.length === 0}
                    onPress={() => change([])}
                />
            </Row>
        </FieldFrame>
    );
}

/** Its value is what `signatureSchema` takes: text while typing, and strokes while drawing. */
export function SignatureField<Values extends FieldValues>({
    form,
    name,
}: SignatureFieldProps<Values>): ReactElement {
    const value: Signature | undefined = useWatch({ control: form.control, name });
    const way = Array.isArray(value) ? "draw" : "type";
    const putAside = useRef<Signature | undefined>(undefined);

    function switchTo(next: typeof way): void {
        if (next === way) return;
        const loose = form as unknown as UseFormReturn;
        loose.setValue(name as string, putAside.current ?? (next === "draw" ? [] : ""), {
            shouldDirty: true,
        });
        loose.clearErrors(name);
        putAside.current = value;
    }

    return (
        <Stack gap="sm">
            <FieldFrame label="How to sign">
                <Chips label="How to sign" options={WAYS} value={way} onChange={switchTo} />
            </FieldFrame>
            {way === "draw" ? (
                <DrawnSignature form={form} name={name} />
            ) : (
                <TextField
                    form={form}
                    name={name}
                    label="Your full name"
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                />
            )}
            <Txt variant="caption" tone="secondary">
                {SIGNING_STATEMENT}
            </Txt>
        </Stack>
    );
}
