import { PAGE_SIZE } from "@mortgage/core/api/fields";
import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { formatAddress } from "@mortgage/core/loan/application/applicants";
import { summarize } from "@mortgage/core/loan/application/summary";
import { deadlinesOf } from "@mortgage/core/loan/deadlines";
import {
    MOST_COUNTED,
    needsOf,
    PIPELINE_VIEWS,
    type PipelineView,
} from "@mortgage/core/loan/needs";
import { dayOf } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { openLoan, peopleWith, visibleTo } from "../loan/access";
import { loadLender } from "../accounts/lender";
import { activeUser } from "../accounts/users";
import { loadApplication } from "../application/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters } from "../letters/limits";
import { milestonesOf } from "../milestones/store";
import { mapPage, toPage } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { loadRateSheet } from "../scenarios/rateSheet";
import { personOn, presentLoan, searchable } from "../loan/store";
import type { LoanRow } from "../loan/tables";

async function presenter(ctx: Ctx): Promise<(row: LoanRow) => PipelineLoan> {
    const { timeZone } = await loadLender(ctx.db);
    const today = dayOf(ctx.now(), timeZone);
    return (row) => ({
        ...presentLoan(row),
        ...deadlinesOf(row, timeZone),
        today,
        needs: needsOf(row),
        withdrawalAskedAt: row.withdrawalAskedAt,
    });
}

function inView(
    { db, user }: Ctx,
    view: PipelineView,
): SelectQueryBuilder<Tables, "loans", object> {
    const loans = db.selectFrom("loans").where(visibleTo(user));
    if (view === "needs_me") return loans.where("needsOfficer", "=", 1);
    return view === "all" ? loans : loans.where("status", "=", view);
}

export function pipelineRoutes(api: Api): void {
    api.on("GET /pipeline", async (ctx, { query: { view, search, cursor } }) => {
        const order = view === "needs_me" ? "asc" : "desc";
        let ids = inView(ctx, view).select("id");
        if (cursor) ids = ids.where("id", order === "asc" ? ">" : "<", cursor);
        for (const word of new Set(searchable(search).match(/\S+/g))) {
            ids = ids.where("searchName", "like", `%${word}%`);
        }
        const rows = await ctx.db
            .selectFrom("loans")
            .selectAll()
            .where("id", "in", ids.orderBy("id", order).limit(PAGE_SIZE + 1))
            .orderBy("id", order)
            .execute();
        return mapPage(
            toPage(rows, ({ id }) => id),
            await presenter(ctx),
        );
    });

    api.on("GET /pipeline/counts", async (ctx) => {
        const counts = PIPELINE_VIEWS.map((view) => {
            const first = inView(ctx, view)
                .select("id")
                .orderBy("id")
                .limit(MOST_COUNTED + 1);
            return ctx.db
                .selectFrom(first.as("first"))
                .select(ctx.db.fn.countAll().as("n"))
                .as(view);
        });
        const row = await ctx.db.selectNoFrom(counts).executeTakeFirstOrThrow();
        return row as Record<PipelineView, number>;
    });

    api.on("GET /loans/:id/overview", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "manage");
        const { application } = await loadApplication(ctx, loan.id);
        const agent = peopleWith(loan, "follow").find(({ role }) => role === "agent");
        const borrower = await personOn(ctx.db, loan.borrowerId);
        const { email, phone } = application.people.borrower;
        return {
            loan: (await presenter(ctx))(loan),
            validLetters: await countValidLetters(ctx, loan.id),
            milestones: await milestonesOf(ctx.db, loan),
            borrower: { ...borrower, name: loan.borrowerName, email, phone },
            agent: (await activeUser(ctx.db, agent?.id ?? null)) ?? null,
            address: formatAddress(application.property.address) || null,
            ratios: summarize(application, await loadRateSheet(ctx.db)),
        };
    });
}
