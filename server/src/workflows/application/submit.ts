import type { ConsentRecord } from "@mortgage/core/api/application";
import { toCents } from "@mortgage/core/finance/money/cents";
import { applicantsOf, formatAddress, shortName } from "@mortgage/core/loan/application/applicants";
import {
    CONSENT_TEXTS,
    type ConsentKind,
    type GivenFrom,
} from "@mortgage/core/loan/application/consents";
import { otherThan, partToFill, seenBy } from "@mortgage/core/loan/application/joint/ownParts";
import { leftInWords, problemsFor } from "@mortgage/core/loan/application/joint/progress";
import { isSameSsn } from "@mortgage/core/loan/application/ssn";
import { findProblems } from "@mortgage/core/loan/application/problems";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import type { Application } from "@mortgage/core/loan/application/schema";
import {
    draftFrom,
    STEP_KEYS,
    STEP_NAMES,
    STEPS,
    WHO,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { loanFigures } from "@mortgage/core/loan/application/figures";
import type { Day } from "@mortgage/core/time/days";
import { lenderToday } from "../../accounts/lender";
import { isCompleteFor, ownPartOf, partOf, progressIn } from "../../application/parts";
import { givenFrom } from "../../application/signers";
import { stepChanged } from "../../application/steps";
import { loadSetting } from "../../application/qualifying";
import { readSteps, writeStep, writeSubmission, type StoredStep } from "../../application/store";
import { writeOut } from "../../application/writtenCopy";
import { requestDocuments } from "../../conditions/checklist";
import type { Api, UserTx } from "../../http/call";
import { openLoanToChange } from "../../loan/access";
import { startEstimateClock } from "../../loan/clocks";
import { recordEvent } from "../../loan/events";
import { setSharing } from "../../loan/members";
import { holderOf, presentLoan, updateLoan, type LoanRecord } from "../../loan/store";
import type { LoanRow } from "../../loan/tables";
import { startMilestones } from "../../milestones/store";
import { Refusal } from "../../platform/errors";
import { followCoBorrower } from "../coBorrower/seat";

/** What the loan's own row says of the application. */
export function loanColumnsOf(
    { cipher }: UserTx,
    loanId: string,
    application: Application,
): Partial<LoanRow> {
    const { purpose, program } = application.property;
    const { borrower, coBorrower } = application.people;
    const { amount, price, downPayment } = loanFigures(application);
    const address = formatAddress(application.property.address);
    return {
        borrowerName: shortName(borrower),
        coBorrowerName: coBorrower ? shortName(coBorrower) : null,
        sealed: address ? cipher.seal(address, loanId) : null,
        purpose,
        program,
        amountCents: toCents(amount),
        priceCents: toCents(price),
        downPaymentCents: toCents(downPayment),
    };
}

/** `yours` is the sender's part, once both borrowers have signed in. */
function finishedApplication(steps: StoredStep[], day: Day, yours: Who | null): Application {
    const draft = draftFrom(steps);
    const part = partToFill(draft, yours);
    const problems = findProblems(seenBy(draft, yours), day);
    const own = problemsFor(part, problems);
    const unfinished = STEPS.filter(
        (step) =>
            !steps.some((saved) => saved.step === step && isCompleteFor(part, saved)) ||
            Object.keys(own).some((path) => path.split(".")[0] === STEP_KEYS[step]),
    );
    if (unfinished.length > 0) {
        const names = unfinished.map((step) => STEP_NAMES[step]).join(", ");
        throw new Refusal(400, "incomplete", `Finish these steps first: ${names}.`, own);
    }
    const left = part && leftInWords(progressIn(steps, otherThan(part), day));
    if (left) {
        const name = draft.people?.[otherThan(part)]?.firstName ?? "the other borrower";
        throw new Refusal(400, "incomplete", `This still needs ${name}'s ${left}.`);
    }
    // Only now, since each try at the other's number then needs their signature.
    if (isSameSsn(draft.people?.borrower?.ssn, draft.people?.coBorrower?.ssn)) {
        const message =
            "You both gave the same Social Security number. Each of you should check your own.";
        throw new Refusal(400, "incomplete", message);
    }
    return finishDraft(draft);
}

export function consentsOf(
    application: Application,
    timeOf: (who: Who) => string,
    coBorrowersFrom: GivenFrom | undefined,
): ConsentRecord[] {
    const version = application.statements.consentVersion;
    return applicantsOf(application).flatMap((applicant) => {
        const { who, signature: name } = applicant;
        const given = { ...applicant, shareWithAgent: hasTicked(application, who) };
        const signed = { who, name, version, givenAt: timeOf(who) };
        const from = who === "coBorrower" && coBorrowersFrom && { givenFrom: coBorrowersFrom };
        return (Object.entries(CONSENT_TEXTS[version]) as [ConsentKind, string][])
            .filter(([kind]) => given[kind])
            .map(([kind, text]) => ({ kind, text, ...signed, ...from }));
    });
}

function hasTicked(application: Application, who: Who): boolean {
    return seenBy(application, who).statements.shareWithAgent;
}

async function submit(tx: UserTx, loan: LoanRecord, reviewed?: number[]): Promise<void> {
    const yours = ownPartOf(tx.user.id, loan);
    const steps = await readSteps(tx, loan.id);
    const changed = reviewed && steps.find(({ step, revision }) => reviewed[step - 1] !== revision);
    if (changed) throw stepChanged(partOf(changed, yours ?? "borrower"));
    const application = finishedApplication(steps, await lenderToday(tx), yours);
    const submittedAt = tx.now();
    const signedAt = (who: Who): string => (yours && partOf(steps[5], who).signedAt) ?? submittedAt;
    const [first, second] = WHO.map((who) => partOf(steps[5], who).signer);
    const consents = consentsOf(application, signedAt, givenFrom(loan, second, first));
    const setting = await loadSetting(tx, application);
    const copy = writeOut(application, setting);
    const summaries = Object.fromEntries(
        (application.people.coBorrower ? WHO : []).map((who) => [
            who,
            writeOut(seenBy(application, who), setting).summary,
        ]),
    );
    await writeSubmission(tx, loan.id, {
        original: application,
        copy,
        summaries,
        consents,
        submittedAt,
    });
    for (const saved of steps) {
        await writeStep(tx, { ...saved, payload: application[STEP_KEYS[saved.step]] });
    }

    for (const who of WHO) {
        const userId = holderOf(loan, who);
        const shares = hasTicked(application, who) && holderOf(loan, "agent") !== null;
        if (userId) await setSharing(tx, loan, userId, shares);
    }
    const terms = loanColumnsOf(tx, loan.id, application);
    await updateLoan(tx, loan, { ...terms, status: "submitted", submittedAt });
    await followCoBorrower(tx, loan, application);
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
