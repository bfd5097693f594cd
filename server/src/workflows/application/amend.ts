import { isDeepStrictEqual } from "node:util";
import type { Amendment } from "@mortgage/core/api/application";
import type { Received } from "@mortgage/core/api/routes";
import {
    amendmentProblems,
    withAmendedStep,
} from "@mortgage/core/loan/application/amending/amendment";
import { undoesApproval } from "@mortgage/core/loan/qualifying/approvalBasis";
import { verifiedAfter } from "@mortgage/core/loan/qualifying/verified";
import { amendedChanges, findChanges } from "@mortgage/core/loan/application/amending/changes";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import {
    type ApplicationDraft,
    draftFrom,
    STEP_KEYS,
    STEPS,
} from "@mortgage/core/loan/application/steps";
import { lenderToday } from "../../accounts/lender";
import { unmask } from "../../application/masking";
import { readPayload, stepChanged } from "../../application/steps";
import { loadLenderSetting } from "../../application/qualifying";
import { readSteps, writeAmendment, writeStep, writeVerified } from "../../application/store";
import { requestDocuments } from "../../conditions/checklist";
import { unlistContractPapers } from "../../contracts/filing";
import { resumeSearch } from "../../contracts/leaving";
import type { Api, UserTx } from "../../http/call";
import { refuseProblems } from "../../http/input";
import { issueCovered } from "../../letters/issuing";
import { lapseLimits, loadRules } from "../../letters/limits";
import { openLoanToChange } from "../../loan/access";
import { startEstimateClock } from "../../loan/clocks";
import { recordEvent } from "../../loan/events";
import { updateLoan, type LoanRecord } from "../../loan/store";
import { Refusal } from "../../platform/errors";
import { newId } from "../../platform/ids";

import { followCoBorrower } from "../coBorrower/seat";
import { loanColumnsOf } from "./submit";

type Correction = Received<"POST /loans/:id/amendments", "body">;

function buysHome({ property }: ApplicationDraft): boolean {
    return property?.purpose === "purchase" && Boolean(property.address);
}

/**
 * Replaces a submitted application, in any number of steps, as one recorded amendment. Conditions,
 * limits, verified figures, the contract and the clocks follow. Null if no answer differs.
 * The caller checks the answers first, and calls `issueCovered` once the transaction has committed.
 */
export async function amendApplication(
    tx: UserTx,
    loan: LoanRecord,
    draft: ApplicationDraft,
    { note = "", step: named, consents = [] }: Partial<Amendment> = {},
): Promise<Amendment | null> {
    const steps = await readSteps(tx, loan.id);
    const before = finishDraft(draftFrom(steps));
    const application = finishDraft(draft);
    const changed = STEPS.find((each) => findChanges(each, before, application).length > 0);
    if (!changed) return null;
    const step = named ?? changed;
    const changes = amendedChanges(step, before, application);

    const { bands } = await loadRules(tx, loan);
    for (const saved of steps) {
        const payload = application[STEP_KEYS[saved.step]];
        if (!isDeepStrictEqual(payload, saved.payload))
            await writeStep(tx, { ...saved, payload, revision: saved.revision + 1 });
    }
    const amendment = {
        id: newId(),
        step,
        officerName: tx.user.name,
        note,
        changes,
        createdAt: tx.now(),
        consents,
    };
    await writeAmendment(tx, loan.id, amendment);
    await updateLoan(tx, loan, loanColumnsOf(tx, loan.id, application));
    await followCoBorrower(tx, loan, application, before);
    const leavesHome = buysHome(before) && !buysHome(application);
    const endsContract = leavesHome && (await resumeSearch(tx, loan));
    await startEstimateClock(tx, loan, application);
    await requestDocuments(tx, loan, application, before);
    if (endsContract) await unlistContractPapers(tx, loan, before);
    const limits = await loadRules(tx, loan);
    loan.changedForAll ||= !isDeepStrictEqual(bands, limits.bands);
    const event = { step, officerName: tx.user.name };
    await recordEvent(tx, loan, "amended", event, { refId: amendment.id });
    const setting = await loadLenderSetting(tx, loan.id, application);
    const { verified, dropped } = verifiedAfter(before, application, setting);
    if (dropped.length > 0) {
        await writeVerified(tx, loan.id, verified);
        await recordEvent(tx, loan, "verifiedDropped", { dropped });
    }
    if (undoesApproval(before, application, { ...setting, verified, limits }))
        await lapseLimits(tx, loan);
    return amendment;
}

async function correctStep(
    tx: UserTx,
    loan: LoanRecord,
    correction: Correction,
): Promise<Amendment> {
    const { step, baseRevision, note } = correction;
    const steps = await readSteps(tx, loan.id);
    const stored = steps[step - 1];
    if (baseRevision !== undefined && baseRevision !== stored.revision) throw stepChanged();

    const before = finishDraft(draftFrom(steps));
    const sent = readPayload(step, correction, stored);
    const draft = withAmendedStep(before, step, step === 2 ? unmask(sent, stored.payload) : sent);
    refuseProblems(amendmentProblems(before, step, draft, await lenderToday(tx)));
    const amendment = await amendApplication(tx, loan, draft, { note, step });
    if (!amendment) throw new Refusal(400, "unchanged", "Nothing has been changed.");
    return amendment;
}

export function amendRoute(api: Api): void {
    api.staged("POST /loans/:id/amendments", async (ctx, { params, body, commit }) => {
        const amendment = await commit(async (tx) =>
            correctStep(tx, await openLoanToChange(tx, params.id, "manage"), body),
        );
        await issueCovered(ctx, params.id);
        return amendment;
    });
}
