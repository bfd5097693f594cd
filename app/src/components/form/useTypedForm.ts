import { type Checked, checkTyped } from "@mortgage/core/text/typed";
import { useEffect, useLayoutEffect, useState } from "react";
import {
    type DefaultValues,
    type FieldValues,
    get,
    set,
    useForm,
    type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { haptic } from "@/device/feel/haptics";
import { afterPaint } from "@/utils/afterPaint";
import { FieldOrder } from "./FieldOrder";

/** A form's starting values: any may be missing, blank, or text that could not be read. */
export type Unfinished<Value> = Value extends object
    ? { [Key in keyof Value]?: Unfinished<Value[Key]> | null }
    : Value | string;

export interface Refusal {
    message: string;
    fields?: Record<string, string>;
}

export interface TypedForm<Values extends FieldValues, Output = unknown> extends UseFormReturn<
    Values,
    unknown,
    Output
> {
    /** A handler for a button. It goes to the first error, or calls back with the checked values. */
    submit: (onValid: (values: Output) => unknown) => () => Promise<void>;
    /** Puts a server's messages beside their fields, and what is left in `FormError`. */
    showError: (error: Refusal) => void;
    check: () => Checked<Output>;
    /** For the fields: brings the messages on screen up to date after a change or a blur. */
    recheck: (name: string, moment: "change" | "settle") => void;
    fields: FieldOrder;
}

function isBlank(value: unknown): boolean {
    return value === undefined || value === null || value === "" || value === false;
}

function extend<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    check: () => Checked<Output>,
): TypedForm<Values, Output> {
    const fields = new FieldOrder();
    const loose = form as unknown as UseFormReturn;

    /** Messages for which there is no field on screen would otherwise be seen by nobody. */
    function show(problems: Record<string, string>, type: string, otherwise?: string): void {
        haptic("error");
        const names = Object.keys(problems);
        const shown = names.filter((name) => fields.has(name));
        const unseen = names.find((name) => !fields.has(name));
        for (const name of shown) loose.setError(name, { type, message: problems[name] });
        if (shown.length > 0) return fields.goToFirst(shown);
        const message = otherwise ?? (unseen === undefined ? undefined : problems[unseen]);
        loose.setError("root.form", { type, message });
    }

    function showError({ message, fields: problems = {} }: Refusal): void {
        show(problems, "server", message);
    }

    function recheck(changed: string, moment: "change" | "settle"): void {
        const errorOf = (name: string): { type: unknown; message?: string } | undefined =>
            loose.getFieldState(name).error;
        if (moment === "change" && errorOf("root.form")) loose.clearErrors("root.form");
        const names = fields.names().filter((name) => {
            const error = errorOf(name);
            if (error?.type === "server") return name === changed && moment === "change";
            if (error) return true;
            return moment === "settle" && (name === changed || !isBlank(loose.getValues(name)));
        });
        if (names.length === 0) return;
        const { problems = {} } = check();
        for (const name of names) {
            const message = problems[name];
            if (message === errorOf(name)?.message) continue;
            if (message) loose.setError(name, { type: "check", message });
            else loose.clearErrors(name);
        }
    }

    function submit(onValid: (values: Output) => unknown): () => Promise<void> {
        return form.handleSubmit(
            async (values) => {
                try {
                    await onValid(values);
                } catch (error) {
                    showError(error as Refusal);
                }
            },
            () => {
                // After react-hook-form has put its own errors in place.
                setTimeout(() => show(check().problems ?? {}, "check"));
            },
        );
    }

    // The same object, since react-hook-form replaces its `formState` on every render.
    return Object.assign(form, { submit, showError, check, recheck, fields });
}

/** react-hook-form, checked by the schema that the server uses. See `checkTyped` for its values. */
export function useTypedForm<Schema extends z.ZodType<unknown, FieldValues>>(
    schema: Schema,
    initial?: Unfinished<z.input<Schema>>,
): TypedForm<z.input<Schema>, z.output<Schema>> {
    const [latest] = useState(() => new Map([["schema", schema]]));
    useEffect(() => void latest.set("schema", schema), [latest, schema]);

    const form = useForm<z.input<Schema>, unknown, z.output<Schema>>({
        defaultValues: initial as DefaultValues<z.input<Schema>>,
        reValidateMode: "onSubmit",
        shouldFocusError: false,
        resolver(values) {
            const { data, problems } = checkTyped(schema, values);
            if (!problems) return { values: data, errors: {} };
            const errors = {};
            for (const [name, message] of Object.entries(problems)) {
                if (!get(errors, name)) set(errors, name || "form", { type: "check", message });
            }
            return { values: {}, errors };
        },
    });
    const [typed] = useState(() =>
        extend(form, () => checkTyped(latest.get("schema")!, form.getValues())),
    );
    return typed;
}

/**
 * What `read` makes of a form as it is typed. Call it in the component that shows the result, which
 * is drawn again just after the keystroke is painted. `read` must be the same function each time.
 */
export function useAfterTyping<Values extends FieldValues, Output, Result>(
    form: TypedForm<Values, Output>,
    read: (form: TypedForm<Values, Output>) => Result,
): Result {
    const [result, setResult] = useState(() => read(form));
    useLayoutEffect(() => {
        const update = (): void => setResult(read(form));
        let cancel: (() => void) | undefined;
        const stop = form.subscribe({
            formState: { values: true },
            callback({ name }) {
                cancel?.();
                if (name && form.fields.isTyped(name)) cancel = afterPaint(update);
                else update();
            },
        });
        return () => {
            stop();
            cancel?.();
        };
    }, [form, read]);
    return result;
}

function checkedValues<Output>(form: { check: () => Checked<Output> }): Output | undefined {
    return form.check().data;
}

/** The checked values as they are typed, or `undefined` while a field is at fault. */
export function useCheckedValues<Values extends FieldValues, Output>(
    form: TypedForm<Values, Output>,
): Output | undefined {
    return useAfterTyping(form, checkedValues<Output>);
}

/** A watched field's number, or `undefined` while it is blank or unreadable. */
export function asNumber(value: unknown): number | undefined {
    return typeof value === "number" ? value : undefined;
}
