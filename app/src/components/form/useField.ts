import { type RefObject, useContext, useEffect, useRef } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";
import type { TextInput, View } from "react-native";
import { showWholeField } from "@/device/controls/keyboard";
import { RevealContext } from "../reveal";
import type { TypedForm } from "./useTypedForm";

export interface FieldProps<Values extends FieldValues> {
    // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field never sees the output
    form: TypedForm<Values, any>;
    name: NoInfer<FieldPath<Values>>;
    label: string;
    /** Small print under the field. An error takes its place. */
    hint?: string;
    /** Says "Optional" beside the label. The schema decides whether it is. */
    optional?: boolean;
}

export interface Field {
    value: unknown;
    error: string | undefined;
    change: (value: unknown) => void;
    /** The user is done with it, so its message may be shown. */
    settle: () => void;
    /** For the view that holds the whole field. */
    viewRef: RefObject<View | null>;
}

/** Ties a control to a form. Only the component that calls it is drawn again on a change. */
export function useField<Values extends FieldValues>(
    { form, name }: Pick<FieldProps<Values>, "form" | "name">,
    input?: RefObject<TextInput | null>,
): Field {
    const { field, fieldState } = useController({ control: form.control, name });
    const reveal = useContext(RevealContext);
    const viewRef = useRef<View>(null);

    useEffect(() => {
        const view = viewRef.current!;
        function goTo(): void {
            if (input) input.current?.focus();
            else reveal?.(view);
            showWholeField(view);
        }
        return form.fields.add(name, { view, typed: Boolean(input), goTo });
    }, [form, name, input, reveal]);

    const error = fieldState.error?.message;
    useEffect(() => {
        if (error) showWholeField(viewRef.current!);
    }, [error]);

    return {
        value: field.value,
        error,
        change(value) {
            field.onChange(value);
            form.recheck(name, "change");
        },
        settle: () => form.recheck(name, "settle"),
        viewRef,
    };
}
