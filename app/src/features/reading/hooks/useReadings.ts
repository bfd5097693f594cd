import type { CheckedDocument, Finding } from "@mortgage/core/api/reading";
import type { LoanDocument } from "@mortgage/core/api/documents";
import { accountMay } from "@mortgage/core/loan/rights";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { uploads } from "@/features/documents/storage/uploads";

/** What was read from a loan's waiting files. It is never asked for an agent, nor kept on the phone. */
export function useReadings(loanId: string): CheckedDocument[] | undefined {
    const params = { id: loanId };
    const { data: loan } = useApiQuery("GET /loans/:id", { params });
    const enabled = Boolean(loan?.rights.includes("finances") && loan.waitingFiles > 0);
    const { data } = useApiQuery("GET /loans/:id/readings", { params, enabled, persist: false });
    return enabled ? data?.items : undefined;
}

export function useReading({ id, loanId }: LoanDocument): UseQueryResult<CheckedDocument> {
    return useApiQuery("GET /documents/:id/reading", { params: { id }, loanId, persist: false });
}

/** Those that no borrower has sent anyway. */
export function openFindings(reading: CheckedDocument | undefined): Finding[] {
    return reading?.findings.filter(({ sentAnyway }) => !sentAnyway) ?? [];
}

/** The waiting files that have something to tell this reader. Staff see what was sent anyway too. */
export function useFlagged(loanId: string): CheckedDocument[] {
    const seesAll = accountMay(useUser(), "lend");
    const replacing = uploads.useJobs().filter(({ state }) => state !== "refused");
    return (useReadings(loanId) ?? [])
        .filter(
            ({ documentId }) => !replacing.some(({ payload }) => payload.replaces === documentId),
        )
        .map((reading) => (seesAll ? reading : { ...reading, findings: openFindings(reading) }))
        .filter(({ findings }) => findings.length > 0);
}
