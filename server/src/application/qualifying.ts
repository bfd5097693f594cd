import { applicable } from "@mortgage/core/loan/application/applicable";
import { placeOf } from "@mortgage/core/loan/application/figures";
import { type ApplicationDraft, draftFrom, STEPS } from "@mortgage/core/loan/application/steps";
import type { Setting } from "@mortgage/core/loan/qualifying/qualify";
import { asToldAfterSubmit, standingOf } from "@mortgage/core/loan/qualifying/standing";
import { hasRight } from "@mortgage/core/loan/rights";
import { lenderToday } from "../accounts/lender";
import type { Api } from "../http/call";
import { openLoan } from "../loan/access";
import { countyLimits } from "../loanLimits/store";
import type { Services } from "../platform/services";
import { loadRateSheet } from "../scenarios/rateSheet";
import { readSteps } from "./store";

export async function loadSetting(ctx: Services, draft: ApplicationDraft): Promise<Setting> {
    const { state, county } = placeOf(draft);
    return {
        sheet: await loadRateSheet(ctx.db),
        today: await lenderToday(ctx),
        countyLimits: await countyLimits(ctx.db, state, county),
    };
}

export function qualifyingRoutes(api: Api): void {
    api.on("GET /loans/:id/qualification", async (ctx, { params }) => {
        const loan = await openLoan(ctx, params.id, "finances");
        const steps = await readSteps(ctx, loan.id);
        const draft = applicable(draftFrom(steps));
        const unfinished = steps.filter(({ complete }) => complete).length < STEPS.length;
        const standing = standingOf(draft, { ...(await loadSetting(ctx, draft)), unfinished });
        const isToldAll = loan.status === "draft" || hasRight(ctx.user.id, loan, "manage");
        return isToldAll ? standing : asToldAfterSubmit(standing);
    });
}
