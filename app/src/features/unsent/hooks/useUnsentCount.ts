import { useOutbox } from "@/data/outbox/outbox";
import { useUnsentScans } from "@/features/scan/storage/scannedPages";

/** How many things Unsent work lists. */
export function useUnsentCount(): number {
    return useOutbox(({ jobs }) => jobs.length) + useUnsentScans().length;
}
