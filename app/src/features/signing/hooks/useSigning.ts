import type { Signing } from "@mortgage/core/api/signing";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/data/api/queries";

/** An agent gets none of it, so pass `enabled` where one may be looking. */
export function useSigning(id: string, enabled = true): UseQueryResult<Signing> {
    return useApiQuery("GET /loans/:id/signing", { params: { id }, enabled });
}
