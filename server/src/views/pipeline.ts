import { PAGE_SIZE } from "@mortgage/core/api/fields";
import type { LoanOverview, PipelineLoan } from "@mortgage/core/api/pipeline";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { deadlinesOf } from "@mortgage/core/loan/clocks/deadlines";
import {
    CLOSING_WEEK_DAYS,
    MOST_COUNTED,
    NEEDS,
    PIPELINE_VIEWS,
    type PipelineView,
} from "@mortgage/core/loan/needs";
import { membersWith } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { folded } from "@mortgage/core/text/folding";
import { formatPhone } from "@mortgage/core/text/phone";
import { dayOf, shiftDay, type Day } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { lenderToday, loadLender } from "../accounts/lender";
import type { UserRow } from "../accounts/tables";
import { activeUser, personOn } from "../accounts/users";
import { additionOn } from "../application/addedPart";
import { loadLenderSetting } from "../application/qualifying";
import { loadApplication, type SubmittedApplication } from "../application/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters, preApprovedPrice } from "../letters/limits";
import { followedBy, openLoan } from "../loan/access";
import { addressOf } from "../loan/address";
import { agendaAt } from "../loan/agenda";
import { holderOf, loadLoans, presentLoan, type LoanRecord } from "../loan/store";
import { withSenders } from "../messages/store";
import { preview } from "../messages/threads";
import { milestonesOf } from "../milestones/store";
import { toPage } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { rerankOwn } from "./newDay";
import { outlookOf } from "./terms";

async function presentAll(ctx: Ctx, loans: LoanRecord[]): Promise<PipelineLoan[]> {
    const [lender, now] = [await loadLender(ctx.db), ctx.now()];
    const today = dayOf(now, lender.timeZone);
    const ids = loans.flatMap((loan) => (isFinal(loan.status) ? [] : (loan.unansweredId ?? [])));
    const messages = withSenders(ctx.db.selectFrom("messages")).where("messages.id", "in", ids);
    const unanswered = ids.length > 0 ? await messages.execute() : [];
    return loans.map((loan) => {
        const { due } = agendaAt(now, loan, lender, ctx.user.id);
        const message = unanswered.find(({ loanId }) => loanId === loan.id);
        return {
            ...presentLoan(ctx, loan),
            ...deadlinesOf(loan, lender),
            today,
            due,
            needs: NEEDS.filter((need) => due.some((each) => each.need === need)),
            unanswered: message ? preview(ctx, message) : null,
            address: addressOf(ctx.cipher, loan),
            incompleteNoticeAt: loan.incompleteNoticeAt,
            estimateMarkedAt: loan.estimateMarkedAt,
            withdrawalAskedAt: loan.withdrawalAskedAt,
        };
    });
}

interface View {
    loans: SelectQueryBuilder<Tables, "loanMembers", object>;
    /** What it is sorted and paged by. */
    key: "needsRank" | "closingRank" | "loanId";
    order: "asc" | "desc";
}

function viewOf(ctx: Ctx, view: PipelineView, today: Day): View {
    const loans = followedBy(ctx);
    if (view === "needs_me")
        return { loans: loans.where("needsRank", "is not", null), key: "needsRank", order: "asc" };
    if (view === "closing_this_week") {
        const soon = loans
            .where("closingRank", ">", today)
            .where("closingRank", "<", shiftDay(today, CLOSING_WEEK_DAYS));
        return { loans: soon, key: "closingRank", order: "asc" };
    }
    const some = view === "all" ? loans : loans.where("status", "=", view);
    return { loans: some, key: "loanId", order: "desc" };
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
        const today = await lenderToday(ctx);
        if (view === "needs_me") await rerankOwn(ctx, today);
        const { loans, key, order } = viewOf(ctx, view, today);
        let places = loans.select(["loanId", `${key} as key`]);
        if (cursor) places = places.where(key, order === "asc" ? ">" : "<", cursor);
        for (const word of new Set(folded(search).match(/\S+/g))) {
            const digest = ctx.cipher.searchDigest(word);
            places = places.where((eb) =>
                eb("searchName", "like", `%${word}%`).or("searchAddress", "like", `%${digest}%`),
            );
        }
        const { items, nextCursor } = toPage(
            await places
                .orderBy(key, order)
                .limit(PAGE_SIZE + 1)
                .execute(),
            (last) => last.key!,
        );
        const ids = items.map(({ loanId }) => loanId);
        return { items: await presentAll(ctx, await loadLoans(ctx.db, ids)), nextCursor };
    });

    api.on("GET /pipeline/counts", async (ctx) => {
        const today = await lenderToday(ctx);
        await rerankOwn(ctx, today);
        const counts = PIPELINE_VIEWS.map((view) => {
            const { loans, key } = viewOf(ctx, view, today);
            const first = loans
                .select("loanId")
                .orderBy(key)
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
            loan: (await presentAll(ctx, [loan]))[0],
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
            address: addressOf(ctx.cipher, loan),
            ratios: qualify(application, await loadLenderSetting(ctx, loan.id, application)),
        };
    });
}
