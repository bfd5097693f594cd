import type { Letter, LoanLetterLimits } from "@mortgage/core/api/letters";
import type { Loan } from "@mortgage/core/api/loans";
import { letterFileName, letterStanding } from "@mortgage/core/loan/letters";
import { type Day, dayOf } from "@mortgage/core/time/days";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Loadable } from "@/components/QueryView";
import { together } from "@/data/api/loadable";
import { shareFile } from "@/device/sharing/sharing";
import { useApiQuery } from "@/data/api/queries";
import { letterBytes } from "../storage/letterCopies";

export interface LetterTerms {
    loan: Loan;
    limits: LoanLetterLimits;
    today: Day;
    /** The reader issues letters and sets their limits. */
    approves: boolean;
}

/** What the rules for a loan's letters need, as one query. */
export function useLetterTerms(loanId: string): Loadable<LetterTerms> {
    const params = { id: loanId };
    return together(
        useApiQuery("GET /loans/:id", { params }),
        useApiQuery("GET /loans/:id/letter-limits", { params }),
        (loan, limits) => ({
            loan,
            limits,
            approves: loan.rights.includes("decide"),
            today: dayOf(new Date(), limits.timeZone),
        }),
    );
}

/** A letter that was valid when it was cached may have expired since. */
export function asOf(letter: Letter, today: Day): Letter {
    return letter.standing === "valid"
        ? { ...letter, standing: letterStanding(letter, today) }
        : letter;
}

export function useLetterPdf({ id, loanId }: Letter): UseQueryResult<Uint8Array> {
    return useQuery({
        queryKey: ["loan", loanId, "letter pdf", id],
        queryFn: () => letterBytes({ id, loanId }),
        // Equal bytes must stay the same object, or a reload would draw the page again.
        structuralSharing: (old, fresh) => old ?? fresh,
        gcTime: 0,
        meta: { persist: false },
    });
}

export async function shareLetter(letter: Letter): Promise<void> {
    const bytes = await letterBytes(letter);
    await shareFile({ name: letterFileName(letter), mime: "application/pdf", bytes });
}
