import { amendedSince } from "@mortgage/core/finance/terms/basis";
import { ownCostsOf } from "@mortgage/core/finance/terms/figures";
import { type TimelineFacts, timelineOf } from "@mortgage/core/loan/clocks/timeline";
import { ruleOf, type EventType } from "@mortgage/core/loan/events/table";
import { isFinal } from "@mortgage/core/loan/status";
import { followClosing } from "../closing/alerts";
import { timelineFactsOf } from "../closing/timeline";
import { recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import type { Tx } from "../platform/services";
import { termsToConfirm } from "../reading/sentDisclosures";
import { disclosedOf, freezeDisclosed } from "../terms/disclosed";
import { figuresOn, loadBasis, readTerms, writeTerms } from "../terms/store";

function isSame(one: unknown, other: unknown): boolean {
    return JSON.stringify(one) === JSON.stringify(other);
}

/** Reading a disclosure raises the need. Later only taking one back can, by uncovering an earlier one. */
async function awaitsConfirming(tx: Tx, loan: LoanRecord, type: EventType): Promise<boolean> {
    const mayWait =
        loan.termsAmended === 1 || type === "noticeRemoved" || type === "signatureCancelled";
    return mayWait && (await termsToConfirm(tx, loan)) !== null;
}

async function followWithoutTerms(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    const termsAmended = flag(await awaitsConfirming(tx, loan, type));
    if (termsAmended === loan.termsAmended) return;
    await updateLoan(tx, loan, { termsAmended });
    await recordEvent(tx, loan, "termsFollowed", {});
}

/**
 * After any change to a loan with terms: freezes their figures for a disclosure that has gone out or
 * a loan that has ended, and keeps what Needs me, the timeline and qualifying read of them.
 */
async function followTerms(
    tx: Tx,
    loan: LoanRecord,
    type: EventType,
    readFacts: () => Promise<TimelineFacts>,
): Promise<void> {
    const stored = await readTerms(tx, loan);
    if (!stored) return followWithoutTerms(tx, loan, type);
    if (stored.final) return;
    const facts = await readFacts();
    const { fundingDate, lockTooShort } = timelineOf(facts);
    const { basis } = await loadBasis(tx, loan, fundingDate);
    const figures = figuresOn(stored, basis);
    const own = ownCostsOf(stored.terms, basis);
    if (isFinal(loan.status)) return writeTerms(tx, loan, { ...stored, own, final: figures });
    const earlier = (stored.daily ?? []).filter(({ on }) => on < facts.today);
    const isNew = !isSame(figures, earlier.at(-1)?.figures);
    const daily = isNew ? [...earlier, { on: facts.today, figures }] : earlier;
    const followed = { ...stored, own, daily };
    if (!isSame(followed, stored)) await writeTerms(tx, loan, followed);
    await freezeDisclosed(tx, loan, followed);

    const endsOn = loan.lockEndsOn;
    const locked = endsOn ? stored.locked : undefined;
    const isDisclosed =
        locked &&
        (await disclosedOf(tx, loan)).some(
            ({ counts, version, sentOn }) =>
                counts && version >= locked.version && sentOn >= locked.on,
        );
    const hasEnded = endsOn !== null && endsOn < facts.today;
    const kept = {
        changeKnownOn: locked && !isDisclosed ? locked.on : null,
        lockAlert: hasEnded ? "ended" : lockTooShort ? "tooShort" : null,
        termsAmended: flag(
            amendedSince(stored.pricedFor, basis).length ||
                (await awaitsConfirming(tx, loan, type)),
        ),
    } as const;
    if (Object.entries(kept).every(([name, value]) => loan[name as keyof typeof kept] === value))
        return;
    const isNewlyShort = kept.lockAlert === "tooShort" && loan.lockAlert !== "tooShort";
    await updateLoan(tx, loan, kept);
    if (!isNewlyShort) return recordEvent(tx, loan, "termsFollowed", {});
    await recordEvent(tx, loan, "lockTooShort", { endsOn: endsOn! }, { refId: `alert-${loan.id}` });
}

/** Both rest on the timeline, which is read at most once. Neither changes what the other reads of it. */
export async function followTermsAndClosing(
    tx: Tx,
    loan: LoanRecord,
    type: EventType,
): Promise<void> {
    if (!ruleOf(type).stale.includes("loan")) return;
    let facts: Promise<TimelineFacts> | undefined;
    const readFacts = (): Promise<TimelineFacts> => (facts ??= timelineFactsOf(tx, loan));
    await followTerms(tx, loan, type, readFacts);
    await followClosing(tx, loan, readFacts);
}
