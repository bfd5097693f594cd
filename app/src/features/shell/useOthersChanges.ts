import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type FieldValues, get, type UseFormReturn } from "react-hook-form";
import { ApiError } from "@/data/api/errors";

interface OthersChanges<Saved> {
    /** A sentence for each field that someone else has changed while the form was open. */
    changes: Record<string, string>;
    /** Runs a write. If it is refused as out of date, it rejects with a message for each field that both changed. */
    save: <Reply>(
        write: (baseRevision: number) => Promise<Reply>,
        reload: () => Promise<Saved>,
    ) => Promise<Reply>;
}

function isSame(one: unknown, other: unknown): boolean {
    return JSON.stringify(one) === JSON.stringify(other);
}

/**
 * For a form of something that others edit too. Fields that the user has left alone follow what is
 * saved, and typing stays. A field that both changed is written over only by a second Save.
 */
export function useOthersChanges<
    Saved extends { revision: number },
    Values extends FieldValues,
    Output,
>(
    typedForm: UseFormReturn<Values, unknown, Output>,
    saved: Saved | undefined,
    describe: Record<string, (value: never) => string>,
): OthersChanges<Saved> {
    const form = typedForm as unknown as UseFormReturn;
    const [changes, setChanges] = useState<Record<string, string>>({});
    const state = useRef({
        shown: saved,
        baseRevision: saved?.revision ?? 0,
        clashes: {} as Record<string, string>,
    });

    /** Gives whether it brought anything that the user has not typed themselves. */
    function takeIn(next: Saved): boolean {
        const { shown, clashes } = state.current;
        if (!shown || next.revision < shown.revision) return false;
        let isNew = false;
        for (const [name, sentenceFor] of Object.entries(describe)) {
            const [was, now, typed] = [shown, next, form.getValues()].map((all) => get(all, name));
            if (isSame(now, was) || isSame(now, typed)) continue;
            isNew = true;
            const sentence = sentenceFor(now as never);
            setChanges((earlier) => ({ ...earlier, [name]: sentence }));
            const isUntouched =
                isSame(typed, was) || isSame(typed, get(form.formState.defaultValues, name));
            if (isUntouched) form.resetField(name, { defaultValue: now });
            else clashes[name] = `${sentence} Save again to replace it with yours.`;
        }
        state.current.shown = next;
        if (Object.keys(clashes).length === 0) state.current.baseRevision = next.revision;
        return isNew;
    }
    const onArrival = useEffectEvent(takeIn);
    useEffect(() => void (saved && onArrival(saved)), [saved]);

    return {
        changes,
        async save(write, reload) {
            try {
                return await write(state.current.baseRevision);
            } catch (error) {
                if (!(error instanceof ApiError) || error.code !== "changed") throw error;
                const isNew = takeIn(await reload());
                const { shown, clashes: fields } = state.current;
                state.current = { shown, baseRevision: shown!.revision, clashes: {} };
                // The change was this form's own, whose reply was lost.
                if (!isNew && Object.keys(fields).length === 0) return write(shown!.revision);
                const message = `${error.message} Check the changes at the top, then save again.`;
                throw new ApiError(error.status, { code: error.code, message, fields });
            }
        },
    };
}
