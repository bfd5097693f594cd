import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { MOST_COUNTED } from "@mortgage/core/loan/needs";
import { presentDocument } from "../documents/store";
import type { Api } from "../http/call";
import { loadLoans } from "../loan/store";
import { toPage } from "../platform/database/paging";

export function reviewQueueRoute(api: Api): void {
    api.on("GET /review-queue", async (ctx, { query: { loanId, cursor = "." } }) => {
        const { db, user } = ctx;
        const [afterLoan, afterFile] = cursor.split(".");
        const waiting = db
            .selectFrom("loanMembers")
            .where("userId", "=", user.id)
            // A parameter here would keep the engines from using the partial index.
            .where((eb) => eb("filesToReview", ">", eb.lit(0)))
            .$if(loanId !== undefined, (query) => query.where("loanId", "=", loanId!))
            .orderBy("loanId");
        const counted = waiting.select("filesToReview").limit(MOST_COUNTED + 1);
        const { total } = await db
            .selectFrom(counted.as("counted"))
            .select((eb) => eb.fn.sum("filesToReview").as("total"))
            .executeTakeFirstOrThrow();
        // Each has a file for the page, but perhaps the cursor's own.
        const loanIds = waiting
            .select("loanId")
            .where("loanId", ">=", afterLoan)
            .limit(PAGE_SIZE + 2);
        const rows = await db
            .selectFrom("documents")
            .selectAll()
            .where("loanId", "in", loanIds)
            .where((eb) => eb("loanId", ">", afterLoan).or("id", ">", afterFile))
            .where("status", "=", "uploaded")
            .where("notice", "is", null)
            .where("attachment", "=", 0)
            .orderBy("loanId")
            .orderBy("id")
            .limit(PAGE_SIZE + 1)
            .execute();
        const page = toPage(rows, (last) => `${last.loanId}.${last.id}`);
        const loans = await loadLoans(db, [...new Set(page.items.map((row) => row.loanId))]);
        const items = loans.flatMap((loan) =>
            page.items
                .filter((row) => row.loanId === loan.id)
                .map((row) => presentDocument(ctx, loan, row)),
        );
        return { ...page, items, total: Number(total) };
    });
}
