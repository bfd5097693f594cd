import type { ContractFields } from "@mortgage/core/api/contracts";
import type { Unfinished } from "@/components/form";
import { onLoanLost } from "@/data/changes/lostLoans";
import { createTypingState } from "@/data/storage/storedState";
import { dropKeptFile, type KeptFile } from "@/features/documents/storage/keptFiles";

/** With `documentId` once it has been uploaded. */
export type ChosenFile = KeptFile & { documentId?: string };

export interface ContractTyping {
    /** Only the fields that differ from what the form started with. */
    typed: Unfinished<ContractFields>;
    files: ChosenFile[];
    letterId?: string;
}

const NOTHING: ContractTyping = { typed: {}, files: [] };

/** By loan. Typing outlasts its screen only if the app is killed. */
export const contractTyping = createTypingState<Record<string, ContractTyping | undefined>>(
    "contracts",
    {},
);

export function typingOf(loanId: string): ContractTyping {
    return contractTyping.useStore.getState().value[loanId] ?? NOTHING;
}

export function useChosenFiles(loanId: string): ChosenFile[] {
    return contractTyping.useStore(({ value }) => (value[loanId] ?? NOTHING).files);
}

export function hasTyping({ typed, files }: ContractTyping = NOTHING): boolean {
    return Object.keys(typed).length + files.length > 0;
}

export async function keepTyping(loanId: string, changes: Partial<ContractTyping>): Promise<void> {
    await contractTyping.update((all) => ({
        ...all,
        [loanId]: { ...(all[loanId] ?? NOTHING), ...changes },
    }));
}

export async function forgetTyping(loanId: string): Promise<void> {
    const { files } = typingOf(loanId);
    if (await contractTyping.update((all) => ({ ...all, [loanId]: undefined })))
        await Promise.allSettled(files.map(async (file) => dropKeptFile(file)));
}

onLoanLost(forgetTyping);
