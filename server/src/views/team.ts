import { accountMay } from "@mortgage/core/loan/rights";
import { officerFor } from "../accounts/officers";
import { activeUser } from "../accounts/users";
import type { Api, Ctx } from "../http/call";
import { openLoanOf } from "../loan/members";
import { holderOf } from "../loan/store";

/** While they are on an open loan, a co-borrower's agent is the loan's. Their own comes back afterwards. */
async function agentIdOf(ctx: Ctx): Promise<string | null> {
    const loan = accountMay(ctx.user, "apply") ? await openLoanOf(ctx, ctx.user.id) : undefined;
    return loan ? holderOf(loan, "agent") : ctx.user.agentId;
}

export function teamRoute(api: Api): void {
    api.on("GET /me/team", async (ctx) => ({
        officer: (!accountMay(ctx.user, "lend") && (await officerFor(ctx.db, ctx.user))) || null,
        agent: (await activeUser(ctx.db, await agentIdOf(ctx))) ?? null,
    }));
}
