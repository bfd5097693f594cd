import { PAGE_SIZE } from "@mortgage/core/api/fields";
import type { LoanOverview, PipelineLoan } from "@mortgage/core/api/pipeline";
import { formatAddress } from "@mortgage/core/loan/application/applicants";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { deadlinesOf } from "@mortgage/core/loan/clocks/deadlines";
import {
    MOST_COUNTED,
    needsOf,
    PIPELINE_VIEWS,
    type PipelineView,
} from "@mortgage/core/loan/needs";
import { membersWith } from "@mortgage/core/loan/rights";
import { folded } from "@mortgage/core/text/folding";
import { formatPhone } from "@mortgage/core/text/phone";
import { dayOf } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { loadLender } from "../accounts/lender";
import type { UserRow } from "../accounts/tables";
import { activeUser, personOn } from "../accounts/users";
import { additionOn } from "../application/addedPart";
import { loadLenderSetting } from "../application/qualifying";
import { loadApplication, type SubmittedApplication } from "../application/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters, preApprovedPrice } from "../letters/limits";
import { followedBy, openLoan } from "../loan/access";
import { holderOf, loadLoans, presentLoan, type LoanRecord } from "../loan/store";
import { milestonesOf } from "../milestones/store";
import { mapPage, toPage } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { outlookOf } from "./terms";

async function presenter(ctx: Ctx): Promise<(row: LoanRecord) => PipelineLoan> {
    const lender = await loadLender(ctx.db);
    const today = dayOf(ctx.now(), lender.timeZone);
    return (row) => ({
        ...presentLoan(ctx, row),
        ...deadlinesOf(row, lender),
        today,
        needs: needsOf(row),
        estimateMarkedAt: row.estimateMarkedAt,
        withdrawalAskedAt: row.withdrawalAskedAt,
    });
}

function inView(ctx: Ctx, view: PipelineView): SelectQueryBuilder<Tables, "loanMembers", object> {
    const loans = followedBy(ctx);
    if (view === "needs_me") return loans.where("needsAction", "=", 1);
    return view === "all" ? loans : loans.where("status", "=", view);
}

/** Of the profile's number and the application's, the one that was given last. */
function currentPhone(borrower: UserRow, phone: string, submitted: SubmittedApplication): string {
    const { amendments, submittedAt } = submitted;
    const amended = amendments.findLast(({ changes }) =>
        changes.some(({ after }) => after === formatPhone(phone)),
    );
    const isNewer = (borrower.phoneSetAt ?? submittedAt) >= (amended?.createdAt ?? submittedAt);
    return (isNewer && borrower.phone) || phone;
}

async function coBorrowerContact(
    { db }: Ctx,
    loan: LoanRecord,
    submitted: SubmittedApplication,
): Promise<LoanOverview["coBorrower"]> {
    const listed = submitted.application.people.coBorrower;
    if (!listed) return null;
    const user = await activeUser(db, holderOf(loan, "coBorrower"));
    return {
        ...{ role: "borrower", nmls: null, name: loan.coBorrowerName! },
        email: user?.email ?? listed.email,
        phone: user ? currentPhone(user, listed.phone, submitted) : listed.phone,
    };
}

export function pipelineRoutes(api: Api): void {
    api.on("GET /pipeline", async (ctx, { query: { view, search, cursor } }) => {
        const order = view === "needs_me" ? "asc" : "desc";
        let ids = inView(ctx, view).select("loanId");
        if (cursor) ids = ids.where("loanId", order === "asc" ? ">" : "<", cursor);
        for (const word of new Set(folded(search).match(/\S+/g))) {
            ids = ids.where("searchName", "like", `%${word}%`);
        }
        const page = toPage(
            await ids
                .orderBy("loanId", order)
                .limit(PAGE_SIZE + 1)
                .execute(),
            ({ loanId }) => loanId,
        );
        const items = await loadLoans(
            ctx.db,
            page.items.map(({ loanId }) => loanId),
        );
        return mapPage({ ...page, items }, await presenter(ctx));
    });

    api.on("GET /pipeline/counts", async (ctx) => {
        const counts = PIPELINE_VIEWS.map((view) => {
            const first = inView(ctx, view)
                .select("loanId")
                .orderBy("loanId")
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
        const submitted = await loadApplication(ctx, loan.id);
        const { application } = submitted;
        const agent = membersWith(loan, "follow").find(({ part }) => part === "agent");
        const borrower = await personOn(ctx.db, holderOf(loan, "borrower"));
        const { email, phone } = application.people.borrower;
        return {
            loan: (await presenter(ctx))(loan),
            ...(await outlookOf(ctx, loan)),
            validLetters: await countValidLetters(ctx, loan.id),
            preApprovedUpTo: await preApprovedPrice(ctx, loan),
            milestones: await milestonesOf(ctx.db, loan),
            borrower: {
                ...borrower,
                name: loan.borrowerName,
                email,
                phone: currentPhone(borrower, phone, submitted),
            },
            addition: await additionOn(ctx, loan),
            coBorrower: await coBorrowerContact(ctx, loan, submitted),
            agent: (await activeUser(ctx.db, agent?.userId ?? null)) ?? null,
            address: formatAddress(application.property.address) || null,
            ratios: qualify(application, await loadLenderSetting(ctx, loan.id, application)),
        };
    });
}
