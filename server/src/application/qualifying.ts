import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { placeOf } from "@mortgage/core/loan/application/figures";
import { seenBy } from "@mortgage/core/loan/application/joint/ownParts";
import {
    applicantKeys,
    type ApplicationDraft,
    draftFrom,
} from "@mortgage/core/loan/application/steps";
import { hasItsFigures } from "@mortgage/core/loan/qualifying/prompts";
import type { Setting, Verified } from "@mortgage/core/loan/qualifying/qualify";
import { asToldAfterSubmit, standingOf } from "@mortgage/core/loan/qualifying/standing";
import { hasRight } from "@mortgage/core/loan/rights";
import { lenderToday } from "../accounts/lender";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { countyLimits } from "../loanLimits/store";
import type { Services } from "../platform/services";
import { loadRateSheet } from "../scenarios/rateSheet";
import { isCompleteFor, readingAs } from "./parts";
import { readSteps, readVerified } from "./store";

export async function loadSetting(ctx: Services, draft: ApplicationDraft): Promise<Setting> {
    const { state, county } = placeOf(draft);
    return {
        sheet: await loadRateSheet(ctx.db),
        today: await lenderToday(ctx),
        countyLimits: await countyLimits(ctx.db, state, county),
    };
}

export async function readOwnCosts(ctx: Services, loanId: string): Promise<Setting["own"]> {
    const row = await ctx.db
        .selectFrom("loanTerms")
        .select("sealed")
        .where("id", "=", loanId)
        .executeTakeFirst();
    return row && ctx.cipher.open<Pick<Setting, "own">>(row.sealed, loanId).own;
}

/** With the loan's terms and all that the lender has verified, scores included. */
export async function loadLenderSetting(
    ctx: Services,
    loanId: string,
    draft: ApplicationDraft,
): Promise<Setting & { verified: Verified }> {
    return {
        ...(await loadSetting(ctx, draft)),
        verified: await readVerified(ctx, loanId),
        own: await readOwnCosts(ctx, loanId),
    };
}

export function qualifyingRoutes(api: Api): void {
    api.on("GET /loans/:id/qualification", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const steps = await readSteps(ctx, loan.id);
        const draft = applicable(seenBy(draftFrom(steps), await readingAs(ctx, loan)));
        const unfinished =
            loan.status === "draft" &&
            !hasItsFigures(
                steps.flatMap((each) =>
                    applicantKeys(draft).every((who) => isCompleteFor(who, each)) ? each.step : [],
                ),
            );
        const setting = { ...(await loadLenderSetting(ctx, loan.id, draft)), unfinished };
        if (loan.status === "draft" || hasRight(ctx.user.id, loan, "manage"))
            return standingOf(draft, setting);
        // A verdict that rested on a real score would give it away.
        const verified = { ...setting.verified, scores: undefined };
        return asToldAfterSubmit(standingOf(draft, { ...setting, verified }));
    });
}
