import type { SavedStep } from "@mortgage/core/api/application";
import { STEPS } from "@mortgage/core/loan/application/steps";
import { toast } from "@/components/toast";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { toApiError } from "@/data/api/errors";
import { deviceId } from "@/data/storage/deviceId";
import { answersOf, type DraftStep, withConflict, withReceipt } from "./drafts";
import { ensureLoan, type Hold, isError, takeIn } from "./hold";

/** Resolves to whether the step must go again, as it now stands. */
async function sendStep(hold: Hold, id: string, entry: DraftStep): Promise<boolean> {
    const { step, payload, version, complete, revision, unsent } = entry;
    const { yours } = hold.read();
    let saved: SavedStep;
    const signing = step === 6 && { deviceId: await deviceId() };
    try {
        saved = await request("PUT /loans/:id/application/:step", {
            params: { id, step: String(step) },
            body: { payload, version, complete, baseRevision: revision, edit: unsent, ...signing },
            signal: hold.signal,
        });
    } catch (error) {
        if (!isError(error, 409, "step_changed")) throw error;
        const theirs = (await takeIn(hold, id)).items.find((item) => item.step === step);
        if (!theirs) throw error;
        await hold.update((draft) => withConflict(draft, theirs));
        return true;
    }
    // What was sent was written for other borrowers than the draft now has.
    const isReseated = [saved.yours ?? undefined, hold.read().yours].some((now) => now !== yours);
    if (isReseated) await takeIn(hold, id);
    else await hold.update((draft) => withReceipt(draft, entry, saved));
    return isReseated;
}

async function sendInvite({ read, update, signal }: Hold): Promise<void> {
    const { inviteKey, loanId: id, yours } = read();
    if (!inviteKey || !id) return;
    const { separately, firstName, lastName, email } = answersOf(read()).people?.coBorrower ?? {};
    let inviteRefusal: string | undefined;
    if (separately && firstName && email && !yours) {
        const params = { id };
        const body = { name: `${firstName} ${lastName ?? ""}`, email };
        try {
            const input = { params, body, signal, idempotencyKey: inviteKey };
            const invited = await request("POST /loans/:id/co-borrower", input);
            setCached("GET /loans/:id/co-borrower", { params }, invited);
            toast(`Invite sent to ${invited.email}`);
        } catch (caught) {
            const error = toApiError(caught);
            if (
                error.code === "cancelled" ||
                error.status === 404 ||
                (error.temporary && error.status !== 429)
            )
                throw error;
            inviteRefusal = error.message;
            toast({ title: "The invite was not sent", body: inviteRefusal });
        }
    }
    await update((draft) =>
        draft.inviteKey === inviteKey ? { ...draft, inviteKey: undefined, inviteRefusal } : draft,
    );
}

export async function sendSteps(hold: Hold): Promise<void> {
    for (const step of STEPS) {
        if (!hold.read().steps[step]?.unsent) continue;
        const id = await ensureLoan(hold);
        for (let isDue = true; isDue;) {
            const entry = hold.read().steps[step];
            isDue = entry?.unsent && !entry.theirs ? await sendStep(hold, id, entry) : false;
        }
    }
    await sendInvite(hold);
}
