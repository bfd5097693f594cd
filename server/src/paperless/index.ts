import type { Paperless } from "@mortgage/core/api/paperless";
import { loanNumberOf } from "@mortgage/core/loan/loanNumber";
import { hasRight } from "@mortgage/core/loan/rights";
import { loadLender } from "../accounts/lender";
import { currentApplication } from "../application/store";
import { conditionsOf, inTheirTime } from "../conditions/store";
import type { Area, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { presentExplanation, signExplanation } from "./explanations";
import { fileFromMessage } from "./filing";
import { giftLinkRoutes, giftsUnder } from "./giftLinks";
import { giverRoutes } from "./giver";

type Letters = Pick<Paperless, "explanations" | "gifts">;

async function lettersOn(ctx: Ctx, loan: LoanRecord): Promise<Letters> {
    if (!loan.submittedAt || !hasRight(ctx.user.id, loan, "finances")) return {};
    const letters: Required<Letters> = { explanations: [], gifts: [] };
    const application = await currentApplication(ctx, loan);
    for (const stored of await conditionsOf(ctx, loan.id)) {
        const condition = inTheirTime(ctx, loan, stored);
        letters.gifts.push(...(await giftsUnder(ctx, condition, application)));
        if (condition.template === "explanation")
            letters.explanations.push(await presentExplanation(ctx, loan, condition, application));
    }
    return letters;
}

export const paperlessArea: Area = {
    fileColumns: [["giftLinks", "storageKey"]],
    routes(api) {
        api.on("GET /loans/:id/paperless", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "follow");
            const { name, address } = await loadLender(ctx.db);
            return {
                loanNumber: loanNumberOf(loan.id),
                mortgageeClause: address ? `${name}, ISAOA/ATIMA\n${address}` : null,
                ...(await lettersOn(ctx, loan)),
            };
        });
        api.staged("POST /loans/:id/conditions/:conditionId/explanation", signExplanation);
        api.staged("POST /loans/:id/messages/:messageId/file", fileFromMessage);
        giftLinkRoutes(api);
        giverRoutes(api);
    },
};
