import { useConnection } from "@/data/api/connection";
import { useApiQuery } from "@/data/api/queries";
import { type Job, mayRetry } from "@/data/outbox/kinds";

/** Whether another try could work. One for a loan that the user lost must wait for it to come back. */
export function useMayRetry(job: Job): boolean {
    const { loanId } = (job.payload ?? {}) as { loanId?: string };
    const wasLost = loanId !== undefined && job.problem?.code === "not_found";
    const thread = useApiQuery("GET /loans/:id/thread", {
        params: { id: loanId ?? "" },
        enabled: wasLost,
    });
    const connected = useConnection((connection) => connection.connected);
    return connected && mayRetry(job) && (!wasLost || thread.data !== undefined);
}
