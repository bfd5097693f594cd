import type { Api } from "../http/call";
import { followedBy, openLoan } from "../loan/access";
import { loadLoans, presentLoan } from "../loan/store";
import { mapPage, newestFirst } from "../platform/database/paging";

export function loanListRoutes(api: Api): void {
    api.on("GET /loans", async (ctx, { query }) => {
        const page = await newestFirst(
            followedBy(ctx).select("loanId as id"),
            "loanId",
            query.cursor,
        );
        const loans = await loadLoans(
            ctx.db,
            page.items.map(({ id }) => id),
        );
        return mapPage({ ...page, items: loans }, (loan) => presentLoan(ctx, loan));
    });

    api.on("GET /loans/:id", async (ctx, { params }) =>
        presentLoan(ctx, await openLoan(ctx, params.id, "follow")),
    );

    api.on("GET /clients", async (ctx, { query }) => {
        const { db, user } = ctx;
        const linked = db
            .selectFrom("users")
            .select(["id", "name"])
            .where("agentId", "=", user.id)
            .where("removedAt", "is", null);
        const page = await newestFirst(linked, "id", query.cursor);
        if (page.items.length === 0) return { items: [], nextCursor: null };
        const theirs = db
            .selectFrom("loanMembers")
            .select("loanId")
            .where(
                "userId",
                "in",
                page.items.map(({ id }) => id),
            );
        const shared = await followedBy(ctx)
            .select("loanId")
            .where("loanId", "in", theirs)
            .orderBy("loanId")
            .execute();
        const loans = (
            await loadLoans(
                db,
                shared.map(({ loanId }) => loanId),
            )
        ).map((loan) => presentLoan(ctx, loan));
        return mapPage(page, (client) => ({
            ...client,
            loan:
                loans.findLast(({ borrowerId, coBorrowerId }) =>
                    [borrowerId, coBorrowerId].includes(client.id),
                ) ?? null,
        }));
    });
}
