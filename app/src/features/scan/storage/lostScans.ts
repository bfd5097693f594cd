import { countOf } from "@mortgage/core/finance/money/format";
import { request } from "@/data/api/client";
import { ApiError, toApiError } from "@/data/api/errors";
import { onLoanLost } from "@/data/changes/lostLoans";
import { defineJob, type JobQueue } from "@/data/outbox/jobs";
import { handOverScans, removePages, type ScannedPage } from "./scannedPages";

function refuse(): never {
    throw new ApiError(400, { code: "loan_lost", message: "You are no longer on this loan." });
}

/** Pages scanned for a loan that the user has since lost. No screen of that loan can show them. */
const lostScans: JobQueue<ScannedPage[]> = defineJob<ScannedPage[]>("lostScan", {
    async send(pages, { idempotencyKey }) {
        // Nobody has pressed Upload on these, so only "Try again" may send them.
        if (!lostScans.list().find(({ id }) => id === idempotencyKey)?.failures) refuse();
        const { loanId, conditionId } = pages[0];
        await request("GET /loans/:id", { params: { id: loanId } }).catch((error) => {
            if (toApiError(error).status === 404) refuse();
            throw error;
        });
        const { sendPages } = await import("./sendPages");
        await sendPages({ loanId, conditionId }, 1, pages);
    },
    describe: (pages) => ({ title: countOf(pages.length, "scanned page"), detail: "Scan" }),
    release: (pages) => removePages(pages),
});

function setAside(pages: ScannedPage[]): Promise<string> {
    const { id } = pages[0];
    return lostScans.enqueue(pages, { lane: `lostScan/${id}`, mergeKey: id });
}

onLoanLost((loanId) => void handOverScans(loanId, setAside).catch(() => {}));
