import { OWN_STEPS, ownAnswers, seenBy } from "@mortgage/core/loan/application/joint/ownParts";
import { draftFrom, STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { whoOf } from "@mortgage/core/loan/rights";
import { valueAt } from "@mortgage/core/text/typed";
import type { UserTx } from "../http/call";
import { loansOf } from "../loan/members";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { ownPartOf, readingAs, withPartState } from "./parts";
import { blankStep, readSteps, writeStep } from "./store";

/** Copied answers count as unfinished, so that the borrower passes each one before signing again. */
export async function reuseLastAnswers(tx: UserTx, draft: LoanRecord): Promise<void> {
    const last = (await loansOf(tx, tx.user.id)).findLast(({ submittedAt }) => submittedAt);
    if (!last) throw conflict("no_application", "You have no earlier application.");
    const [was, yours] = [whoOf(tx.user.id, last)!, ownPartOf(tx.user.id, draft)];
    const seen = seenBy(draftFrom(await readSteps(tx, last.id)), await readingAs(tx, last));
    const answers =
        was === "borrower" && !yours ? seen : ownAnswers(seen, was, yours ?? "borrower");
    const steps = await readSteps(tx, draft.id);
    for (const step of STEPS.filter((each) => each !== 6)) {
        const [begun, payload] = [
            steps.find((each) => each.step === step),
            answers[STEP_KEYS[step]]!,
        ];
        const stored = begun ?? blankStep(draft.id, step);
        const revision = stored.revision + 1;
        if (!yours || !OWN_STEPS.includes(step)) {
            if (!begun) await writeStep(tx, { ...stored, payload, revision });
            continue;
        }
        // An invite has given a name and an address, which begins nothing.
        if (valueAt(stored.payload, step === 2 ? [yours, "birthDate"] : [yours])) continue;
        const own = {
            ...(stored.payload[yours] as object),
            ...(valueAt(payload, [yours]) as object),
        };
        await writeStep(tx, {
            ...withPartState(stored, yours, { complete: false, revision, edit: undefined }),
            payload: { ...stored.payload, [yours]: own },
        });
    }
}
