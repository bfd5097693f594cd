import { EXAMPLE_RATE_SHEET, type RateSheet } from "@mortgage/core/finance/programs/rateSheet";
import { useApiQuery } from "@/data/api/queries";

/** The lender's rate sheet as last seen, or the examples until one has arrived. */
export function useRateSheet(): RateSheet {
    return useApiQuery("GET /rate-sheet").data ?? EXAMPLE_RATE_SHEET;
}
