import type { LoanDocument } from "@mortgage/core/api/documents";
import { useQueries } from "@tanstack/react-query";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { pictureQuery } from "@/features/documents/hooks/usePagePicture";
import { useReading } from "@/features/reading/hooks/useReadings";

/** Holds all that a file's screen opens with. Keep it mounted as that file opens, or a fetch under way is dropped. */
export function FetchAhead({ document }: { document: LoanDocument }): null {
    const file = { route: "GET /documents/:id/pages/:page", params: { id: document.id } } as const;
    useQueries({ queries: [pictureQuery(file, 1)] });
    useLoanConditions(document.loanId);
    useReading(document);
    return null;
}
