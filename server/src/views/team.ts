import { accountMay, hasRight } from "@mortgage/core/loan/rights";
import { presentAmong } from "@mortgage/core/loan/team";
import { officerFor } from "../accounts/officers";
import { activeUser, personOn } from "../accounts/users";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { openLoanOf, openLoansHeldBy } from "../loan/members";
import { holderOf } from "../loan/store";
import { teammatesIn, teammatesOn } from "../loan/teammates";

export function teamRoute(api: Api): void {
    api.on("GET /me/team", async (ctx) => {
        const { db, user } = ctx;
        const loan = accountMay(user, "apply") ? await openLoanOf(ctx, user.id) : undefined;
        const officer = accountMay(user, "lend") ? undefined : await officerFor(db, user);
        const scope = officer && { officerId: officer.id, loanId: loan?.id };
        return {
            officer: officer ?? null,
            // While they are on an open loan, a co-borrower's agent is the loan's.
            agent: (await activeUser(db, loan ? holderOf(loan, "agent") : user.agentId)) ?? null,
            teammates: scope ? presentAmong(await teammatesIn(ctx, scope)) : [],
        };
    });

    api.on("GET /me/teammates", async (ctx) => ({
        items: await teammatesIn(ctx, { officerId: ctx.user.id }),
        nextCursor: null,
        helping: await teammatesIn(ctx, { userId: ctx.user.id }),
        managesStaff: ctx.user.managesStaff === 1,
    }));

    api.on("GET /loans/:id/teammates", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "follow");
        const all = await teammatesOn(ctx, loan);
        return {
            items: hasRight(ctx.user.id, loan, "manage") ? all : presentAmong(all),
            nextCursor: null,
            officer: await personOn(ctx.db, holderOf(loan, "officer")),
        };
    });

    api.on("GET /me/handover", async ({ db, user }) => ({
        items: await openLoansHeldBy(db, user.id),
        nextCursor: null,
    }));
}
