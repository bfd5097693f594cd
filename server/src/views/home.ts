import type { LoanHome } from "@mortgage/core/api/home";
import { hasRight } from "@mortgage/core/loan/rights";
import { personOn } from "../accounts/users";
import { closingOutlook } from "../closing";
import { nextCondition } from "../conditions/store";
import { noticeToConfirm } from "../documents/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters, preApprovedPrice } from "../letters/limits";
import { followedBy, openLoan } from "../loan/access";
import { holderOf, loadLoan, presentLoan, type LoanRecord } from "../loan/store";
import { milestonesOf } from "../milestones/store";
import { latestPost } from "../news";

async function homeOf(ctx: Ctx, loan: LoanRecord): Promise<LoanHome> {
    const [milestones, officer, condition, disclosure, letters, preApprovedUpTo] =
        await Promise.all([
            milestonesOf(ctx.db, loan),
            personOn(ctx.db, holderOf(loan, "officer")),
            nextCondition(ctx, loan),
            noticeToConfirm(ctx, loan),
            countValidLetters(ctx, loan.id),
            preApprovedPrice(ctx, loan),
        ]);
    return {
        loan: presentLoan(ctx, loan),
        milestones,
        officerName: officer.name,
        condition,
        disclosure,
        ...(await closingOutlook(ctx, loan)),
        validLetters: letters,
        preApprovedUpTo,
        withdrawalAsked: hasRight(ctx.user.id, loan, "finances") && loan.withdrawalAskedAt !== null,
    };
}

export function homeRoutes(api: Api): void {
    api.on("GET /home", async (ctx) => {
        // An open loan is always the newest, since no other can start before it ends.
        const [newest, ...earlier] = await followedBy(ctx)
            .select("loanId")
            .orderBy("loanId", "desc")
            .execute();
        const latest = newest && (await loadLoan(ctx, newest.loanId));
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
