import type { Signing } from "@mortgage/core/api/signing";
import {
    isReplaced,
    waiverStands,
    withoutOutdated,
    type Copy,
    type Sendings,
} from "@mortgage/core/documents/sent";
import type { LenderCalendar } from "@mortgage/core/loan/clocks/deadlines";
import { dayOf, latest, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { signaturesOn } from "../documents/store";
import type { SignatureRow } from "../documents/tables";
import { sendingsOf, type StoredDisclosure, type StoredSending } from "../loan/sendings";
import { borrowersOf, type LoanRecord } from "../loan/store";
import type { Services } from "../platform/services";
import type { IntentRow, WaiverRow } from "./tables";

type Waiver = NonNullable<Signing["waiver"]>;

export interface SigningRecords extends Sendings<StoredSending, StoredDisclosure> {
    today: Day;
    lender: LenderCalendar;
    /** The copies that the clocks go by. */
    counted: Copy[];
    signatures: SignatureRow[];
    intent: IntentRow | undefined;
    waivers: Waiver[];
}

/** An estimate that is only marked as sent counts as mailed on that day, unless a record says more. */
function withMark(given: Copy[], loan: LoanRecord, timeZone: string): Copy[] {
    if (!loan.estimateMarkedAt) return given;
    const sentOn = dayOf(loan.estimateMarkedAt, timeZone);
    if (given.some((each) => each.kind === "loan_estimate" && each.sentOn <= sentOn)) return given;
    const marked = {
        id: loan.id,
        sentOn,
        receiptOn: null,
        restartsWait: false,
        sendingId: loan.id,
    };
    return [{ ...marked, kind: "loan_estimate", who: "borrower", by: "mail" }, ...given];
}

function judgeWaiver(
    { id, signedOn }: WaiverRow,
    loan: LoanRecord,
    { sent, counted, signatures, lender }: Omit<SigningRecords, "waivers">,
): Waiver {
    const document = sent.find((each) => each.id === id);
    const borrowers = borrowersOf(loan);
    const days = borrowers.map(({ userId }) => {
        const own = signatures.find(
            (each) => each.documentId === id && each.userId === userId && each.storageKey,
        );
        return signedOn ?? (own ? dayOf(own.at, lender.timeZone) : null);
    });
    if (
        !document ||
        document.cancelledAt ||
        !waiverStands({ id, on: signedOn ?? document.sentOn }, counted, borrowers)
    )
        return { documentId: id, state: "lapsed", waivedOn: null };
    const waivedOn = days.includes(null) ? null : latest(days);
    return { documentId: id, state: waivedOn ? "counts" : "waiting", waivedOn };
}

export async function signingRecordsOf(
    { db, now }: Services,
    loan: LoanRecord,
): Promise<SigningRecords> {
    const lender = await loadLender(db);
    const sendings = await sendingsOf(db, loan.id);
    const takesSignatures = sendings.sent.some(({ asks }) => asks !== "receipt");
    const records = {
        ...sendings,
        lender,
        today: dayOf(now(), lender.timeZone),
        counted: withMark(withoutOutdated(sendings), loan, lender.timeZone),
        signatures: takesSignatures ? await signaturesOn(db, loan.id) : [],
        intent: await db
            .selectFrom("intents")
            .selectAll()
            .where("loanId", "=", loan.id)
            .executeTakeFirst(),
    };
    const waivers = takesSignatures
        ? await db
              .selectFrom("waivers")
              .selectAll()
              .where("loanId", "=", loan.id)
              .orderBy("id")
              .execute()
        : [];
    return { ...records, waivers: waivers.map((row) => judgeWaiver(row, loan, records)) };
}

export function currentWaiver({ waivers }: SigningRecords): Waiver | undefined {
    return waivers.find(({ state }) => state === "counts") ?? waivers.at(-1);
}

/** Nobody is asked to sign or confirm it any more. */
export function isCancelled(
    { waivers, sent }: SigningRecords,
    { id, cancelledAt }: { id: string; cancelledAt: string | null },
): boolean {
    return (
        cancelledAt !== null ||
        sent.some((each) => each.id === id && isReplaced(each, sent)) ||
        waivers.some(({ documentId, state }) => documentId === id && state === "lapsed")
    );
}
