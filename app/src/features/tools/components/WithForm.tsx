import { type ReactElement, useMemo } from "react";
import type { FieldValues } from "react-hook-form";
import type { z } from "zod";
import { type TypedForm, type Unfinished, useTypedForm } from "@/components/form";

interface WithFormProps<Schema extends z.ZodType<unknown, FieldValues>> {
    schema: Schema;
    initial: Unfinished<z.input<Schema>>;
    children: (form: TypedForm<z.input<Schema>, z.output<Schema>>) => ReactElement;
}

/** react-hook-form draws a form's owner again as soon as it is mounted. This spares a whole calculator that. */
export function WithForm<Schema extends z.ZodType<unknown, FieldValues>>({
    schema,
    initial,
    children,
}: WithFormProps<Schema>): ReactElement {
    const form = useTypedForm(schema, initial);
    return useMemo(() => children(form), [children, form]);
}
