import { fullName } from "@mortgage/core/loan/application/applicants";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { Area, Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import { recordEvent } from "../loan/events";
import { dropInvite } from "../loan/invite";
import { notFound } from "../platform/errors";
import { transact } from "../platform/services";
import { ownPartOf, readingAs } from "./parts";
import { keptStepSeenBy, presentApplication, presentStep } from "./present";
import { qualifyingRoutes } from "./qualifying";
import { reuseLastAnswers } from "./reuse";
import { openDraft, saveStep, stepNumber } from "./steps";
import { currentApplication } from "./store";
import { nudge, tellOfTurn } from "./otherBorrower";

async function readerOf(ctx: Ctx, loanId: string): Promise<Who | null> {
    return readingAs(ctx, await openLoan(ctx, loanId, "own"));
}

export const applicationArea: Area = {
    routes(api) {
        qualifyingRoutes(api);

        api.on("GET /loans/:id/application", async (ctx, { params, query }) =>
            presentApplication(ctx, await openLoan(ctx, params.id, "finances"), query.version),
        );

        api.on(
            "PUT /loans/:id/application/:step",
            async (tx, { params, body }) => {
                const loan = await openDraft(tx, params.id);
                const yours = ownPartOf(tx.user.id, loan);
                const saved = await saveStep(tx, loan.id, stepNumber(params.step), body, yours);
                if (saved.step === 2 && !saved.payload.coBorrower) await dropInvite(tx, loan);
                await recordEvent(tx, loan, "draftSaved", {});
                await tellOfTurn(tx, loan);
                return presentStep(saved, yours);
            },
            async (ctx, { params }, kept) => keptStepSeenBy(await readerOf(ctx, params.id), kept),
        );

        api.on(
            "POST /loans/:id/application/reuse",
            async (tx, { params }) => {
                const loan = await openDraft(tx, params.id);
                await reuseLastAnswers(tx, loan);
                await recordEvent(tx, loan, "draftSaved", {});
                await tellOfTurn(tx, loan);
                return presentApplication(tx, loan);
            },
            async (ctx, { params }, kept) => {
                const yours = await readerOf(ctx, params.id);
                return {
                    ...kept,
                    yours: yours ?? kept.yours,
                    items: kept.items.map((each) => keptStepSeenBy(yours, each)),
                };
            },
        );

        api.on("POST /loans/:id/application/nudge", async (tx, { params }) => {
            await nudge(tx, await openDraft(tx, params.id));
            return { ok: true };
        });

        // Staged, so that the number is not among the replies kept for an Idempotency-Key.
        api.staged("POST /loans/:id/application/ssn", async (ctx, { params, body }) =>
            transact(
                ctx,
                async (tx) => {
                    const loan = await openLoan({ ...ctx, ...tx }, params.id, "manage");
                    const person = (await currentApplication(tx, loan)).people[body.who];
                    if (!person) throw notFound("co-borrower");
                    await recordEvent(tx, loan, "ssnViewed", { name: fullName(person) });
                    return { ssn: person.ssn };
                },
                ctx.user.id,
            ),
        );
    },
};
