import type { SavedApplication } from "@mortgage/core/api/application";
import { fullName } from "@mortgage/core/loan/application/applicants";
import { STEP_KEYS } from "@mortgage/core/loan/application/steps";
import { openLoan, openLoanToChange } from "../loan/access";
import type { Area } from "../http/call";
import { presentLoan, recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { notFound } from "../platform/errors";
import { type Services, transact } from "../platform/services";
import { amend } from "../workflows/amend";
import { presentStep } from "./masking";
import { openDraft, reuseLastAnswers, saveStep, stepNumber } from "./steps";
import { loadApplication, readAmendments, readSteps, readSubmission } from "./store";
import { submit } from "../workflows/submit";

async function presentApplication(
    ctx: Services,
    { id, submittedAt }: LoanRow,
    version: "current" | "signed" = "current",
): Promise<SavedApplication> {
    const submission = await readSubmission(ctx, id);
    const signed = version === "signed" ? submission : undefined;
    const items = (await readSteps(ctx, id)).map((saved) =>
        presentStep(signed ? { ...saved, payload: signed.original[STEP_KEYS[saved.step]] } : saved),
    );
    const amendments = await readAmendments(ctx, id);
    return {
        items,
        nextCursor: null,
        submittedAt,
        consents: submission?.consents ?? [],
        amendments,
    };
}

export const applicationArea: Area = {
    routes(api) {
        api.on("GET /loans/:id/application", async (ctx, { params, query }) =>
            presentApplication(ctx, await openLoan(ctx, params.id, "finances"), query.version),
        );

        api.on("PUT /loans/:id/application/:step", async (tx, { params, body }) => {
            const loan = await openDraft(tx, params.id);
            return presentStep(await saveStep(tx, loan.id, stepNumber(params.step), body));
        });

        api.on("POST /loans/:id/application/reuse", async (tx, { params }) => {
            const loan = await openDraft(tx, params.id);
            await reuseLastAnswers(tx, loan);
            return presentApplication(tx, loan);
        });

        api.on("POST /loans/:id/submit", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "own");
            if (loan.status === "draft") await submit(tx, loan, body.revisions);
            return presentLoan(loan);
        });

        api.on("POST /loans/:id/amendments", async (tx, { params, body }) =>
            amend(tx, await openLoanToChange(tx, params.id, "manage"), body),
        );

        // Staged, so that the number is not among the replies kept for an Idempotency-Key.
        api.staged("POST /loans/:id/application/ssn", async (ctx, { params, body }) =>
            transact(
                ctx,
                async (tx) => {
                    const loan = await openLoan({ ...tx, user: ctx.user }, params.id, "manage");
                    const person = (await loadApplication(tx, loan.id)).application.people[
                        body.who
                    ];
                    if (!person) throw notFound("co-borrower");
                    await recordChange(tx, loan.id, `Viewed the SSN of ${fullName(person)}`);
                    return { ssn: person.ssn };
                },
                ctx.user.id,
            ),
        );
    },
};
