import { type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import type { TypedForm } from "@/components/form";

/** Props for a Fold of these fields. It stays open while one is at fault, so that its message is seen. */
export function useFaultsInside<Values extends FieldValues, Output>(
    form: TypedForm<Values, Output>,
    names: readonly FieldPath<NoInfer<Values>>[],
): { forceOpen: boolean; onHeld: () => void } {
    useWatch({ control: form.control, name: names });
    const { problems } = form.check();
    const faults = names.filter((name) => problems?.[name]);
    return { forceOpen: faults.length > 0, onHeld: () => form.fields.goToFirst(faults) };
}
