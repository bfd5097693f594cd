import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { onLoanLost } from "@/data/changes/lostLoans";
import { createTypingState } from "@/data/storage/storedState";

/** What is being signed: a document's id, or a name for something that has none yet. */
export interface Subject {
    loanId: string;
    key: string;
}

const unsigned = createTypingState<(Subject & { values: FieldValues })[]>("unsigned", []);

function isAbout({ loanId, key }: Subject): (kept: Subject) => boolean {
    return (kept) => kept.loanId === loanId && kept.key === key;
}

export function forgetUnsigned(subject: Subject): void {
    void unsigned.update((all) => all.filter((kept) => !isAbout(subject)(kept)));
}

export function useHasUnsigned(subject: Subject): boolean {
    return unsigned.useStore(({ value }) => value.some(isAbout(subject)));
}

/** Keeps what is typed or drawn on the phone, and puts it back, until `forgetUnsigned`. */
export function useKeptUntilSigned<Values extends FieldValues>(
    form: Pick<UseFormReturn<Values>, "reset" | "subscribe">,
    { loanId, key }: Subject,
): void {
    const isLoaded = unsigned.useStore(({ status }) => status === "ready");
    useEffect(() => {
        if (!isLoaded) return;
        const isOwn = isAbout({ loanId, key });
        const kept = unsigned.useStore.getState().value.find(isOwn);
        if (kept) form.reset(kept.values as Values);
        return form.subscribe({
            formState: { values: true },
            callback({ name, values }) {
                if (!name) return;
                const entry = { loanId, key, values: { ...values } };
                void unsigned.update((all) => [...all.filter((each) => !isOwn(each)), entry]);
            },
        });
    }, [form, isLoaded, loanId, key]);
}

onLoanLost((lost) => void unsigned.update((all) => all.filter(({ loanId }) => loanId !== lost)));
