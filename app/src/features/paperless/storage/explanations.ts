import type { ExplanationFields } from "@mortgage/core/api/paperless";
import { onLoanLost } from "@/data/changes/lostLoans";
import { createTypingState } from "@/data/storage/storedState";

export type BegunLetter = ExplanationFields & { loanId: string };

/** Letters of explanation that are not sent yet, by their condition. */
export const begunLetters = createTypingState<Record<string, BegunLetter | undefined>>(
    "explanations",
    {},
);

export function keepLetter(conditionId: string, letter: BegunLetter | undefined): Promise<boolean> {
    return begunLetters.update((all) => ({ ...all, [conditionId]: letter }));
}

export function useBegunLetter(conditionId: string): BegunLetter | undefined {
    return begunLetters.useStore(({ value }) => value[conditionId]);
}

export function useBegunLetterCount(): number {
    return begunLetters.useStore(
        ({ value }) => Object.values(value).filter((letter) => letter?.text.trim()).length,
    );
}

onLoanLost(async (loanId) => {
    await begunLetters.update((all) =>
        Object.fromEntries(Object.entries(all).filter(([, letter]) => letter?.loanId !== loanId)),
    );
});
