import type { Reading } from "@mortgage/core/text/reading";
import { memo, type ReactElement, useId, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInput } from "react-native";
import { FieldFrame } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";
import { type FieldProps, useField } from "./useField";

/** How a field's text becomes its value, and back. */
export interface Notation {
    read: (text: string) => Reading<unknown>;
    /** Also gets the text that `read` could not read, and gives it back as it is. */
    show: (value: string | number) => string;
}

export interface InputFieldProps<Values extends FieldValues>
    extends FieldProps<Values>, Omit<TextBoxProps, "value" | "invalid" | "ref"> {
    /** For the last field: what the keyboard's return key does in place of "next". */
    onDone?: () => unknown;
}

interface TypedFieldProps<Values extends FieldValues> extends InputFieldProps<Values> {
    /** Without one, the value is the text. */
    notation?: Notation;
}

function valueOf(text: string, notation: Notation | undefined): unknown {
    if (!notation) return text;
    if (text.trim() === "") return null;
    const reading = notation.read(text);
    return "value" in reading ? reading.value : text;
}

function Field<Values extends FieldValues>({
    form,
    name,
    label,
    hint,
    optional,
    notation,
    onDone,
    onChangeText,
    onBlur,
    ...box
}: TypedFieldProps<Values>): ReactElement {
    const input = useRef<TextInput>(null);
    const { value, error, change, settle, viewRef } = useField({ form, name }, input);
    const [typed, setTyped] = useState<{ text: string; value: unknown } | null>(null);
    const noteId = useId();

    const kept = value === undefined || value === null ? "" : (value as string | number);
    const shown = notation && kept !== "" ? notation.show(kept) : String(kept);
    const text = typed && typed.value === value ? typed.text : shown;
    const reading = error && text.trim() !== "" ? notation?.read(text) : undefined;
    const message = reading && "problem" in reading ? reading.problem : error;

    return (
        <FieldFrame {...{ label, hint, optional, noteId }} error={message} ref={viewRef}>
            <TextBox
                aria-label={label}
                aria-describedby={(message ?? hint) ? noteId : undefined}
                accessibilityHint={message ?? hint}
                {...(!box.multiline && {
                    enterKeyHint: onDone ? "done" : "next",
                    submitBehavior: "submit",
                    blurOnSubmit: false,
                    onSubmitEditing() {
                        if (onDone) onDone();
                        else if (!form.fields.goToNext(name)) input.current?.blur();
                    },
                })}
                {...box}
                ref={input}
                value={text}
                invalid={Boolean(error)}
                onChangeText={(next) => {
                    const entry = { text: next, value: valueOf(next, notation) };
                    setTyped(entry);
                    change(entry.value);
                    onChangeText?.(next);
                }}
                onBlur={(event) => {
                    // Passing through a blank field is no mistake yet.
                    if (typed || text !== "") settle();
                    setTyped(null);
                    onBlur?.(event);
                }}
            />
        </FieldFrame>
    );
}

/**
 * Shows the text as it is typed, and tidies it only once the field is left. It is memoised because
 * react-hook-form draws a form's owner again as soon as it is mounted.
 */
export const TypedField = memo(Field) as typeof Field;
