import type { Amendment } from "@mortgage/core/api/application";
import type { Received } from "@mortgage/core/api/routes";
import { findChanges } from "@mortgage/core/loan/application/changes";
import { amendmentProblems, withAmendedStep } from "@mortgage/core/loan/application/amendment";
import { finishDraft } from "@mortgage/core/loan/application/problems";
import type { Application } from "@mortgage/core/loan/application/schema";
import { draftFrom, STEP_KEYS, STEP_NAMES } from "@mortgage/core/loan/application/steps";
import { lenderToday } from "../accounts/lender";
import { requestDocuments } from "../conditions/checklist";
import type { UserTx } from "../http/call";
import { startEstimateClock } from "../loan/clocks";
import { recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { notifyLoan } from "../notifications/notify";
import { Refusal } from "../platform/errors";
import { newId } from "../platform/ids";
import { readPayload, stepChanged } from "../application/steps";
import { readSteps, writeAmendment, writeStep } from "../application/store";
import { loanTerms } from "./submit";

type Correction = Received<"POST /loans/:id/amendments", "body">;

export async function amend(tx: UserTx, loan: LoanRow, correction: Correction): Promise<Amendment> {
    const { step, baseRevision, note } = correction;
    const steps = await readSteps(tx, loan.id);
    const stored = steps[step - 1];
    if (baseRevision !== undefined && baseRevision !== stored.revision) throw stepChanged();

    const before = draftFrom(steps) as Application;
    const draft = withAmendedStep(before, step, readPayload(step, correction.payload, stored));
    const problems = amendmentProblems(before, step, draft, await lenderToday(tx));
    const [problem] = Object.values(problems);
    if (problem) throw new Refusal(400, "invalid", problem, problems);
    const application = finishDraft(draft);
    const changes = findChanges(step, before, application);
    if (changes.length === 0) throw new Refusal(400, "unchanged", "Nothing has been changed.");

    const payload = application[STEP_KEYS[step]];
    await writeStep(tx, { ...stored, payload, revision: stored.revision + 1 });
    const amendment = {
        id: newId(),
        step,
        officerName: tx.user.name,
        note,
        changes,
        createdAt: tx.now(),
    };
    await writeAmendment(tx, loan.id, amendment);
    await updateLoan(tx, loan, loanTerms(application));
    await startEstimateClock(tx, loan, application);
    await requestDocuments(tx, loan, application);
    await recordChange(tx, loan.id, `Amended the application: ${STEP_NAMES[step]}`);
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: amendment.id },
        {
            borrower: {
                title: "Your application was amended",
                body: `${tx.user.name} changed "${STEP_NAMES[step]}". Your copy shows how.`,
            },
        },
    );
    return amendment;
}
