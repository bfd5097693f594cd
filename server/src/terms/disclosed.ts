import type { Disclosed } from "@mortgage/core/api/terms";
import type { Figures } from "@mortgage/core/finance/terms/schema";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { sendingsOf } from "../loan/sendings";
import type { LoanRecord } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import { figuresOfDay, readTerms, termsRevisionOf, type StoredTerms } from "./store";

/** `counts` is false for one that was sent in the app to people who must have it on paper. */
type Sending = Omit<Disclosed, "figures"> & { counts: boolean; termsOn?: Day | null };
export type FrozenSending = Sending & Disclosed & { version: number };

async function disclosureSendings({ db }: Services, loan: LoanRecord): Promise<Sending[]> {
    const { sent, given } = await sendingsOf(db, loan.id);
    const markedAt = loan.estimateMarkedAt;
    const markedOn = markedAt && dayOf(markedAt, (await loadLender(db)).timeZone);
    const all: Sending[] = [
        ...(markedOn
            ? [
                  {
                      sendingId: loan.id,
                      kind: "loan_estimate",
                      sentOn: markedOn,
                      counts: true,
                  } as const,
              ]
            : []),
        ...given.map((copy) => ({ ...copy, counts: true })),
        ...sent.flatMap(({ id, notice: kind, sentOn, voidedAt }) =>
            kind === "other" || voidedAt ? [] : { sendingId: id, kind, sentOn, counts: false },
        ),
    ];
    return all.filter(
        ({ sendingId }, index) => all.findIndex((one) => one.sendingId === sendingId) === index,
    );
}

function frozenRows({ db }: Services, loan: LoanRecord): Promise<Tables["disclosedTerms"][]> {
    return db.selectFrom("disclosedTerms").selectAll().where("loanId", "=", loan.id).execute();
}

/** Each Loan Estimate and Closing Disclosure with its figures, oldest first. */
export async function disclosedOf(ctx: Services, loan: LoanRecord): Promise<FrozenSending[]> {
    const rows = await frozenRows(ctx, loan);
    return (await disclosureSendings(ctx, loan))
        .map((sending) => {
            const row = rows.find(({ sendingId }) => sendingId === sending.sendingId);
            const figures = row ? ctx.cipher.open<Figures | null>(row.sealed, row.id) : null;
            return { ...sending, figures, version: row?.version ?? 0 };
        })
        .sort((a, b) => a.sentOn.localeCompare(b.sentOn) || a.version - b.version);
}

/** The last disclosure, unless the terms were confirmed from it, or they or the application have changed since. */
export async function unconfirmedDisclosure(
    ctx: Services,
    loan: LoanRecord,
): Promise<FrozenSending | undefined> {
    const last = (await disclosedOf(ctx, loan)).at(-1);
    const stored = await readTerms(ctx, loan);
    if (!last || !stored) return last;
    const isNewest = last.figures && last.version >= (await termsRevisionOf(ctx, loan));
    return isNewest && stored.confirmedFrom !== last.sendingId ? last : undefined;
}

/** With the next event it takes the figures that were confirmed from it. */
export async function thawDisclosed(
    { db }: Tx,
    loan: LoanRecord,
    sendingId: string,
): Promise<void> {
    await db
        .deleteFrom("disclosedTerms")
        .where("loanId", "=", loan.id)
        .where("sendingId", "=", sendingId)
        .execute();
}

/** Gives each new disclosure the figures of its day, and drops those that no longer count. */
export async function freezeDisclosed(
    tx: Tx,
    loan: LoanRecord,
    stored: StoredTerms | null,
): Promise<void> {
    const rows = await frozenRows(tx, loan);
    const sent = await disclosureSendings(tx, loan);
    const notIn = (some: { sendingId: string }[]) => (one: { sendingId: string }) =>
        !some.some(({ sendingId }) => sendingId === one.sendingId);
    for (const { id } of rows.filter(notIn(sent)))
        await tx.db.deleteFrom("disclosedTerms").where("id", "=", id).execute();
    for (const { sendingId, sentOn, termsOn } of sent.filter(notIn(rows))) {
        const id = newId();
        const confirmed = stored?.confirmedFrom === sendingId && stored.daily?.at(-1)?.figures;
        const figures = confirmed || (stored && figuresOfDay(stored, termsOn ?? sentOn));
        const sealed = tx.cipher.seal(figures, id);
        await tx.db
            .insertInto("disclosedTerms")
            .values({ id, loanId: loan.id, sendingId, version: loan.version, sealed })
            .execute();
    }
}
