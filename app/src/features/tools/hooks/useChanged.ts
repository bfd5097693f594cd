import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { fingerprint } from "../drafts";

/**
 * Whether the figures differ from those that were opened or last saved. react-hook-form's `isDirty`
 * also counts a field that has only been unfolded.
 */
export function useChanged<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    isWatched: boolean,
): { isChanged: boolean; markSaved: () => void } {
    const [saved, setSaved] = useState(() => fingerprint(form.getValues()));
    const [isChanged, setChanged] = useState(false);
    useEffect(() => {
        if (!isWatched) return;
        const callback = (): void => setChanged(fingerprint(form.getValues()) !== saved);
        return form.subscribe({ formState: { values: true }, callback });
    }, [form, saved, isWatched]);

    function markSaved(): void {
        setSaved(fingerprint(form.getValues()));
        setChanged(false);
    }
    return { isChanged, markSaved };
}
