import type { ConsentRecord } from "@mortgage/core/api/application";
import { toCents } from "@mortgage/core/finance/money/cents";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { CONSENT_TEXTS, type ConsentKind } from "@mortgage/core/loan/application/consents";
import { findProblems, finishDraft } from "@mortgage/core/loan/application/problems";
import type { Application } from "@mortgage/core/loan/application/schema";
import { draftFrom, STEP_KEYS, STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { loanFigures } from "@mortgage/core/loan/application/summary";
import type { Day } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { requestDocuments } from "../conditions/checklist";
import type { UserTx } from "../http/call";
import { startEstimateClock } from "../loan/clocks";
import { recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { startMilestones } from "../milestones/store";
import { accessChanged, notifyLoan } from "../notifications/notify";
import { flag } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { stepChanged } from "../application/steps";
import { readSteps, type StoredStep, writeStep, writeSubmission } from "../application/store";

/** What the loan's own row says of the application. */
export function loanTerms(application: Application): Partial<LoanRow> {
    const { purpose, program } = application.property;
    const { amount, price, downPayment } = loanFigures(application);
    const { firstName, lastName } = application.people.borrower;
    return {
        borrowerName: `${firstName} ${lastName}`,
        purpose,
        program,
        amountCents: toCents(amount),
        priceCents: toCents(price),
        downPaymentCents: toCents(downPayment),
    };
}

function finishedApplication(steps: StoredStep[], day: Day): Application {
    const draft = draftFrom(steps);
    const problems = findProblems(draft, day);
    const unfinished = STEPS.filter(
        (step) =>
            !steps.some((saved) => saved.step === step && saved.complete) ||
            Object.keys(problems).some((path) => path.split(".")[0] === STEP_KEYS[step]),
    );
    if (unfinished.length === 0) return finishDraft(draft);
    const names = unfinished.map((step) => STEP_NAMES[step]).join(", ");
    throw new Refusal(400, "incomplete", `Finish these steps first: ${names}.`, problems);
}

function consentsOf(application: Application, givenAt: string): ConsentRecord[] {
    const { consentVersion: version, shareWithAgent } = application.statements;
    return applicantsOf(application).flatMap((applicant) => {
        const { who, signature } = applicant;
        const given = { ...applicant, shareWithAgent: shareWithAgent && who === "borrower" };
        return (Object.entries(CONSENT_TEXTS[version]) as [ConsentKind, string][])
            .filter(([kind]) => given[kind])
            .map(([kind, text]) => ({ kind, who, name: signature, version, text, givenAt }));
    });
}

export async function submit(tx: UserTx, loan: LoanRow, reviewed?: number[]): Promise<void> {
    const steps = await readSteps(tx, loan.id);
    if (reviewed && steps.some(({ step, revision }) => reviewed[step - 1] !== revision)) {
        throw stepChanged();
    }
    const application = finishedApplication(steps, await lenderToday(tx));
    const submittedAt = tx.now();
    const consents = consentsOf(application, submittedAt);
    await writeSubmission(tx, loan.id, { original: application, consents, submittedAt });
    for (const saved of steps) {
        await writeStep(tx, { ...saved, payload: application[STEP_KEYS[saved.step]] });
    }

    const agentId = application.statements.shareWithAgent ? loan.agentId : null;
    await updateLoan(tx, loan, {
        ...loanTerms(application),
        status: "submitted",
        submittedAt,
        agentConsent: flag(agentId),
        threadActivity: loan.threadActivity ?? loan.id,
    });
    await startMilestones(tx, loan);
    await startEstimateClock(tx, loan, application);
    await requestDocuments(tx, loan, application);
    await recordChange(tx, loan.id, "Signed and submitted the application");
    if (agentId) accessChanged(tx, agentId);
    const title = `${loan.borrowerName} submitted an application`;
    notifyLoan(
        tx,
        loan,
        { type: "milestone", refId: loan.id },
        {
            borrower: { title: "Application submitted", body: "Your loan officer has it now." },
            officer: { title },
            agent: { title },
        },
    );
}
