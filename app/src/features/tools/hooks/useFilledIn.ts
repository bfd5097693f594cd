import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** What a calculator fills in by itself, by the field's name. */
export type FilledIn = Record<string, unknown>;

/** For values that don't say what was typed: the fields that hold something other than their figure. */
export function differingFrom(values: object, filledIn: FilledIn): string[] {
    return Object.keys(filledIn).filter((name) => (values as FilledIn)[name] !== filledIn[name]);
}

/** Keeps each of these fields at its figure until the user types in it. Gives the names of those typed in. */
export function useFilledIn<Values extends FieldValues, Output>(
    typedForm: UseFormReturn<Values, unknown, Output>,
    filledIn: FilledIn,
    typedAtStart: string[],
): Set<string> {
    const form = typedForm as unknown as UseFormReturn;
    const [typed] = useState(() => new Set(typedAtStart));
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                // Only a control's own change has a type: `setValue` gives none.
                callback: ({ name, type }) => void (name && type === "change" && typed.add(name)),
            }),
        [form, typed],
    );
    useEffect(() => {
        for (const name of differingFrom(form.getValues(), filledIn)) {
            if (!typed.has(name)) form.setValue(name, filledIn[name]);
        }
    }, [form, typed, filledIn]);
    return typed;
}
