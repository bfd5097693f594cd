import type { LoanHome } from "@mortgage/core/api/home";
import { hasRight } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { personOn } from "../accounts/users";
import { additionOn } from "../application/addedPart";
import { nextCondition } from "../conditions/store";
import { contractsOf, summaryOfContracts } from "../contracts/store";
import type { Api, Ctx } from "../http/call";
import { countValidLetters, preApprovedPrice } from "../letters/limits";
import { followedBy, openLoan } from "../loan/access";
import { holderOf, loadLoan, presentLoan, type LoanRecord } from "../loan/store";
import { presentTeammatesOn } from "../loan/teammates";
import { milestonesOf } from "../milestones/store";
import { latestPost } from "../news";
import { invitationsOf } from "../partners/coBorrowerInvites";
import { signingOnHome } from "../signing/overview";
import { signingRecordsOf } from "../signing/records";
import { outlookOf } from "./terms";

async function homeOf(ctx: Ctx, loan: LoanRecord): Promise<LoanHome> {
    const records = loan.submittedAt ? await signingRecordsOf(ctx, loan) : undefined;
    const [milestones, officer, condition, signing, letters, preApprovedUpTo] = await Promise.all([
        milestonesOf(ctx.db, loan),
        personOn(ctx.db, holderOf(loan, "officer")),
        nextCondition(ctx, loan),
        signingOnHome(ctx, loan, records),
        countValidLetters(ctx, loan.id),
        preApprovedPrice(ctx, loan),
    ]);
    const contracts = loan.purpose === "purchase" ? await contractsOf(ctx, loan) : undefined;
    return {
        loan: presentLoan(ctx, loan),
        milestones,
        officerName: officer.name,
        teammates: await presentTeammatesOn(ctx, loan),
        condition,
        ...signing,
        ...(await outlookOf(ctx, loan, { contracts, records })),
        contract: contracts ? summaryOfContracts(contracts) : null,
        addition: await additionOn(ctx, loan),
        validLetters: letters,
        preApprovedUpTo,
        withdrawalAsked: hasRight(ctx.user.id, loan, "finances") && loan.withdrawalAskedAt !== null,
    };
}

export function homeRoutes(api: Api): void {
    api.on("GET /home", async (ctx) => {
        const places = await followedBy(ctx)
            .select(["loanId", "status"])
            .orderBy("loanId", "desc")
            .execute();
        const shown = places.find(({ status }) => !isFinal(status)) ?? places.at(0);
        const latest = shown && (await loadLoan(ctx, shown.loanId));
        return {
            latest: latest ? await homeOf(ctx, latest) : null,
            earlierLoans: Math.max(places.length - 1, 0),
            invitations: await invitationsOf(ctx, ctx.user),
            news: await latestPost(ctx),
        };
    });

    api.on("GET /loans/:id/home", async (ctx, { params }) =>
        homeOf(ctx, await openLoan(ctx, params.id, "follow")),
    );
}
