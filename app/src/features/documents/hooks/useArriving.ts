import { countOf } from "@mortgage/core/finance/money/format";
import { useApiQuery } from "@/data/api/queries";

/** `2 more files on the way`, for a condition, for none (`null`), or for the whole loan. */
export function useArriving(loanId: string, conditionId?: string | null): string | undefined {
    const { data } = useApiQuery("GET /loans/:id/deliveries", {
        params: { id: loanId },
        persist: false,
    });
    const files = (data?.items ?? [])
        .filter((delivery) => conditionId === undefined || delivery.conditionId === conditionId)
        .reduce((sum, { size, arrived }) => sum + size - arrived, 0);
    return files > 0 ? `${countOf(files, "more file")} on the way` : undefined;
}
