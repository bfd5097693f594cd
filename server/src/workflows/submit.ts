import type { ConsentRecord } from "@mortgage/core/api/application";
import { toCents } from "@mortgage/core/finance/money/cents";
import { applicantsOf, shortName } from "@mortgage/core/loan/application/applicants";
import { CONSENT_TEXTS, type ConsentKind } from "@mortgage/core/loan/application/consents";
import { findProblems } from "@mortgage/core/loan/application/problems";
import { finishDraft } from "@mortgage/core/loan/application/applicable";
import type { Application } from "@mortgage/core/loan/application/schema";
import { draftFrom, STEP_KEYS, STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { loanFigures } from "@mortgage/core/loan/application/figures";
import type { Day } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { stepChanged } from "../application/steps";
import { loadSetting } from "../application/qualifying";
import { readSteps, writeStep, writeSubmission, type StoredStep } from "../application/store";
import { writeOut } from "../application/writtenCopy";
import { requestDocuments } from "../conditions/checklist";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { startEstimateClock } from "../loan/clocks";
import { recordEvent } from "../loan/events";
import { setSharing } from "../loan/members";
import { holderOf, presentLoan, updateLoan, type LoanRecord } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { startMilestones } from "../milestones/store";
import { Refusal } from "../platform/errors";

/** What the loan's own row says of the application. */
export function loanTerms(application: Application): Partial<LoanRow> {
    const { purpose, program } = application.property;
    const { borrower, coBorrower } = application.people;
    const { amount, price, downPayment } = loanFigures(application);
    return {
        borrowerName: shortName(borrower),
        coBorrowerName: coBorrower ? shortName(coBorrower) : null,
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

async function submit(tx: UserTx, loan: LoanRecord, reviewed?: number[]): Promise<void> {
    const steps = await readSteps(tx, loan.id);
    const changed = reviewed && steps.find(({ step, revision }) => reviewed[step - 1] !== revision);
    if (changed) throw stepChanged(changed);
    const application = finishedApplication(steps, await lenderToday(tx));
    const submittedAt = tx.now();
    const consents = consentsOf(application, submittedAt);
    const copy = writeOut(application, await loadSetting(tx, application));
    await writeSubmission(tx, loan.id, { original: application, copy, consents, submittedAt });
    for (const saved of steps) {
        await writeStep(tx, { ...saved, payload: application[STEP_KEYS[saved.step]] });
    }

    await setSharing(
        tx,
        loan,
        tx.user.id,
        Boolean(application.statements.shareWithAgent && holderOf(loan, "agent")),
    );
    await updateLoan(tx, loan, { ...loanTerms(application), status: "submitted", submittedAt });
    await startMilestones(tx, loan);
    await startEstimateClock(tx, loan, application);
    await requestDocuments(tx, loan, application);
    await recordEvent(tx, loan, "submitted", {});
}

export function submitRoute(api: Api): void {
    api.on("POST /loans/:id/submit", async (tx, { params, body }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        if (loan.status === "draft") await submit(tx, loan, body.revisions);
        return presentLoan(tx, loan);
    });
}
