import type { SavedApplication } from "@mortgage/core/api/application";
import { reopenedIn } from "@mortgage/core/loan/application/applicable";
import { fullName } from "@mortgage/core/loan/application/applicants";
import { hasLapsed } from "@mortgage/core/loan/application/signatures";
import {
    applicantKeys,
    draftFrom,
    type Step,
    STEP_KEYS,
} from "@mortgage/core/loan/application/steps";
import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { notFound } from "../platform/errors";
import { transact, type Services } from "../platform/services";
import { presentStep } from "./masking";
import { qualifyingRoutes } from "./qualifying";
import { openDraft, reuseLastAnswers, saveStep, stepNumber } from "./steps";
import { loadApplication, readAmendments, readSteps, readSubmission } from "./store";

async function presentApplication(
    ctx: Services,
    { id, submittedAt }: LoanRecord,
    version: "current" | "signed" = "current",
): Promise<SavedApplication> {
    const submission = await readSubmission(ctx, id);
    const signed = version === "signed" ? submission : undefined;
    const steps = await readSteps(ctx, id);
    const draft = draftFrom(steps);
    const isReopened = (step: Step): boolean =>
        reopenedIn(step, draft).length > 0 ||
        (step === 6 && applicantKeys(draft).some((who) => hasLapsed(draft, who)));
    const items = steps.map((saved) =>
        presentStep({
            ...saved,
            payload: signed ? signed.original[STEP_KEYS[saved.step]] : saved.payload,
            complete: saved.complete && (submission !== undefined || !isReopened(saved.step)),
        }),
    );
    const amendments = await readAmendments(ctx, id);
    return {
        items,
        nextCursor: null,
        submittedAt,
        consents: submission?.consents ?? [],
        amendments,
        signedCopy: submission?.copy ?? null,
    };
}

export const applicationArea: Area = {
    routes(api) {
        qualifyingRoutes(api);

        api.on("GET /loans/:id/application", async (ctx, { params, query }) =>
            presentApplication(ctx, await openLoan(ctx, params.id, "finances"), query.version),
        );

        api.on("PUT /loans/:id/application/:step", async (tx, { params, body }) => {
            const loan = await openDraft(tx, params.id);
            const saved = await saveStep(tx, loan.id, stepNumber(params.step), body);
            await recordEvent(tx, loan, "draftSaved", {});
            return presentStep(saved);
        });

        api.on("POST /loans/:id/application/reuse", async (tx, { params }) => {
            const loan = await openDraft(tx, params.id);
            await reuseLastAnswers(tx, loan);
            await recordEvent(tx, loan, "draftSaved", {});
            return presentApplication(tx, loan);
        });

        // Staged, so that the number is not among the replies kept for an Idempotency-Key.
        api.staged("POST /loans/:id/application/ssn", async (ctx, { params, body }) =>
            transact(
                ctx,
                async (tx) => {
                    const loan = await openLoan({ ...ctx, ...tx }, params.id, "manage");
                    const person = (await loadApplication(tx, loan.id)).application.people[
                        body.who
                    ];
                    if (!person) throw notFound("co-borrower");
                    await recordEvent(tx, loan, "ssnViewed", { name: fullName(person) });
                    return { ssn: person.ssn };
                },
                ctx.user.id,
            ),
        );
    },
};
