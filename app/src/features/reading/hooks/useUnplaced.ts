import { type PagedQuery, usePagedQuery } from "@/data/api/queries";
import { type Upload, uploads } from "@/features/documents/storage/uploads";

interface Unplaced {
    files: PagedQuery<"GET /loans/:id/documents">;
    /** How many more are still on the phone. */
    queued: number;
}

export function isUnplacedOn(id: string): (upload: Upload) => boolean {
    return ({ loanId, unplaced }) => loanId === id && unplaced === true;
}

/** The files that were dropped in together, and have no condition yet. */
export function useUnplaced(loanId: string): Unplaced {
    const files = usePagedQuery("GET /loans/:id/documents", {
        params: { id: loanId },
        query: { only: "unplaced" },
    });
    return { files, queued: uploads.useJobs(isUnplacedOn(loanId)).length };
}
