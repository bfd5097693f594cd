import type { LoanHome } from "@mortgage/core/api/home";
import { hasRight, openLoan, visibleTo } from "../loan/access";
import { nextCondition } from "../conditions/store";
import { noticeToConfirm } from "../documents/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters } from "../letters/limits";
import { milestonesOf } from "../milestones/store";
import { latestPost } from "../news";
import { personOn, presentLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";

async function homeOf(ctx: Ctx, loan: LoanRow): Promise<LoanHome> {
    const [milestones, officer, condition, disclosure, letters] = await Promise.all([
        milestonesOf(ctx.db, loan),
        personOn(ctx.db, loan.officerId),
        nextCondition(ctx, loan),
        noticeToConfirm(ctx, loan),
        countValidLetters(ctx, loan.id),
    ]);
    return {
        loan: presentLoan(loan),
        milestones,
        officerName: officer.name,
        condition,
        disclosure,
        validLetters: letters,
        withdrawalAsked: hasRight(ctx.user, loan, "finances") && loan.withdrawalAskedAt !== null,
    };
}

export function homeRoutes(api: Api): void {
    api.on("GET /home", async (ctx) => {
        // An open loan is always the newest, since no other can start before it ends.
        const [latest, ...earlier] = await ctx.db
            .selectFrom("loans")
            .selectAll()
            .where(visibleTo(ctx.user))
            .orderBy("id", "desc")
            .execute();
        return {
            latest: latest ? await homeOf(ctx, latest) : null,
            earlierLoans: earlier.length,
            news: await latestPost(ctx),
        };
    });

    api.on("GET /loans/:id/home", async (ctx, { params }) =>
        homeOf(ctx, await openLoan(ctx, params.id, "follow")),
    );
}
