import type { Received } from "@mortgage/core/api/routes";
import {
    formatPricing,
    isSamePricing,
    LOCK_REMINDER_DAYS,
    lockStateOf,
    LONGEST_LOCK_DAYS,
    type Pricing,
} from "@mortgage/core/finance/terms/lock";
import { daysBetween, shiftDay, type Day } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { nextVersion, recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import { conflict, invalidField, Refusal } from "../platform/errors";
import type { Tx } from "../platform/services";
import { checkRevision, readTerms, writeTerms, type StoredTerms } from "./store";

export async function isLocked(tx: Tx, { lockEndsOn }: LoanRecord): Promise<boolean> {
    return lockStateOf(lockEndsOn, false, await lenderToday(tx)) === "locked";
}

async function recordedTerms(tx: Tx, loan: LoanRecord): Promise<StoredTerms> {
    const stored = await readTerms(tx, loan);
    if (!stored) throw conflict("no_terms", "The loan's terms have not been recorded yet.");
    return stored;
}

export async function remindOn(tx: Tx, loanId: string, day: Day | null): Promise<void> {
    await tx.db.updateTable("loanTerms").set({ remindOn: day }).where("id", "=", loanId).execute();
}

export async function setLockEnd(tx: Tx, loan: LoanRecord, lockEndsOn: Day | null): Promise<void> {
    await updateLoan(tx, loan, { lockEndsOn });
    await remindOn(tx, loan.id, lockEndsOn && shiftDay(lockEndsOn, -LOCK_REMINDER_DAYS));
}

async function saveRequest(tx: Tx, loan: LoanRecord, stored: StoredTerms): Promise<void> {
    await writeTerms(tx, loan, stored);
    await updateLoan(tx, loan, { lockAskedAt: stored.request?.askedAt ?? null });
}

function pricingOf({ rate, points }: Pricing): Pricing {
    return { rate, points };
}

/** Stores terms that change a lock in force. That takes a reason, which the borrowers are told. */
export async function changeLock(
    tx: Tx,
    loan: LoanRecord,
    stored: StoredTerms,
    { was, endsOn, reason }: { was: Pricing; endsOn: Day; reason?: string },
): Promise<void> {
    if (!reason) {
        const message = `The rate is locked at ${formatPricing(was)}. Tell the borrower why that changes.`;
        throw new Refusal(409, "rate_locked", message, { lockChangeReason: message });
    }
    const before = { ...pricingOf(was), endsOn: loan.lockEndsOn! };
    const locked = isSamePricing(was, stored.terms)
        ? stored.locked
        : { on: await lenderToday(tx), version: nextVersion(loan) };
    await writeTerms(tx, loan, { ...stored, locked });
    if (endsOn !== loan.lockEndsOn) await setLockEnd(tx, loan, endsOn);
    const change = { ...pricingOf(stored.terms), endsOn, was: before, reason };
    await recordEvent(tx, loan, "lockChanged", change, { refId: `lock-${loan.id}` });
}

async function releaseLock(tx: Tx, loan: LoanRecord, reason: string): Promise<void> {
    await setLockEnd(tx, loan, null);
    await recordEvent(tx, loan, "lockReleased", { reason });
}

/** A lock is for one home, so it ends when the loan leaves that home. */
export async function releaseLockWithHome(tx: Tx, loan: LoanRecord): Promise<void> {
    if (await isLocked(tx, loan))
        await releaseLock(tx, loan, "The lock was for a home that is no longer being bought.");
    else if (loan.lockEndsOn) await setLockEnd(tx, loan, null);
}

function requestGone(): Refusal {
    return conflict("request_gone", "That request to lock was taken back or answered.");
}

async function lock(
    tx: UserTx,
    loan: LoanRecord,
    body: Received<"PUT /loans/:id/lock", "body">,
): Promise<void> {
    const { request, declinedFor: _, ...stored } = await recordedTerms(tx, loan);
    const { rate, points = stored.terms.points, endsOn } = body;
    const today = await lenderToday(tx);
    const wasLocked = await isLocked(tx, loan);
    const isSame = isSamePricing(stored.terms, { rate, points });
    if (wasLocked && isSame && endsOn === loan.lockEndsOn) return;
    await checkRevision(tx, loan, body.baseRevision);
    if (body.askedAt && body.askedAt !== request?.askedAt) throw requestGone();
    if (endsOn < today) throw invalidField("endsOn", "That day has passed");
    if (daysBetween(today, endsOn) > LONGEST_LOCK_DAYS)
        throw invalidField("endsOn", "A lock lasts a year at most");

    const next = {
        ...stored,
        terms: { ...stored.terms, rate, points },
        setAt: isSame ? stored.setAt : tx.now(),
    };
    if (wasLocked && (!isSame || endsOn < loan.lockEndsOn!)) {
        const change = { was: stored.terms, endsOn, reason: body.lockChangeReason };
        return changeLock(tx, loan, next, change);
    }
    const locked = wasLocked ? stored.locked : { on: today, version: nextVersion(loan) };
    await saveRequest(tx, loan, { ...next, locked });
    await setLockEnd(tx, loan, endsOn);
    const data = { rate, points, endsOn, asked: request && pricingOf(request) };
    await recordEvent(tx, loan, wasLocked ? "lockExtended" : "rateLocked", data);
}

export function lockRoutes(api: Api): void {
    api.on("POST /loans/:id/lock-request", async (tx, { params, body }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        const { declinedFor: _, ...stored } = await recordedTerms(tx, loan);
        if (await isLocked(tx, loan)) throw conflict("rate_locked", "The rate is already locked.");
        if (!isSamePricing(body, stored.terms))
            throw conflict("changed", `The rate is now ${formatPricing(stored.terms)}.`);
        if (stored.request && isSamePricing(body, stored.request)) return { ok: true };
        const asked = { ...body, name: tx.user.name };
        await saveRequest(tx, loan, { ...stored, request: { ...asked, askedAt: tx.now() } });
        await recordEvent(tx, loan, "lockAsked", asked);
        return { ok: true };
    });

    api.on("DELETE /loans/:id/lock-request", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "own");
        const { request, ...stored } = await recordedTerms(tx, loan);
        if (await isLocked(tx, loan))
            throw conflict("rate_locked", "The rate is already locked. Talk to your loan officer.");
        if (!request) return { ok: true };
        await saveRequest(tx, loan, stored);
        await recordEvent(tx, loan, "lockUnasked", { name: tx.user.name });
        return { ok: true };
    });

    api.on("POST /loans/:id/lock-request/decline", async (tx, { params, body }) => {
        const loan = await openLoanToChange(tx, params.id, "decide");
        const { request, ...stored } = await recordedTerms(tx, loan);
        if (!request) throw requestGone();
        await saveRequest(tx, loan, { ...stored, declinedFor: body.reason });
        await recordEvent(tx, loan, "lockDeclined", body);
        return { ok: true };
    });

    api.on("PUT /loans/:id/lock", async (tx, { params, body }) => {
        await lock(tx, await openLoanToChange(tx, params.id, "decide"), body);
        return { ok: true };
    });

    api.on("POST /loans/:id/lock/release", async (tx, { params, body }) => {
        const loan = await openLoanToChange(tx, params.id, "decide");
        if (!loan.lockEndsOn) throw conflict("not_locked", "The rate is not locked.");
        await checkRevision(tx, loan, body.baseRevision);
        await releaseLock(tx, loan, body.reason);
        return { ok: true };
    });
}
