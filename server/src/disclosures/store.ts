import { consentStateOf } from "@mortgage/core/documents/eConsent";
import { copiesOwed } from "@mortgage/core/documents/sent";
import type { Who } from "@mortgage/core/loan/application/steps";
import { isTooLateToRevise, type GivenDisclosure } from "@mortgage/core/loan/clocks/disclosures";
import { dayOf, latest } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import { disclosuresOf, sendingsOf } from "../loan/sendings";
import type { Borrower, LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { idAfter } from "../platform/ids";
import type { Tx } from "../platform/services";
import { hasConsented, consentsOn } from "./consents";
import type { DisclosureRow } from "./tables";

type Sending = Omit<GivenDisclosure, "who" | "receiptOn"> &
    Partial<Pick<DisclosureRow, "documentId" | "termsOn" | "receiptOn">>;

export async function checkNotTooLate(
    tx: Tx,
    loan: LoanRecord,
    to: Who[],
    { kind, sentOn }: Pick<Sending, "kind" | "sentOn">,
): Promise<void> {
    const given = await disclosuresOf(tx.db, loan.id);
    if (kind === "loan_estimate" && to.some((who) => isTooLateToRevise(given, who, sentOn))) {
        throw conflict(
            "estimate_too_late",
            "A revised Loan Estimate can't follow the Closing Disclosure. Send a corrected Closing Disclosure instead.",
        );
    }
}

/** Starts the clocks of a disclosure for these borrowers. An event must follow. */
export async function giveDisclosure(
    tx: Tx,
    loan: LoanRecord,
    to: Who[],
    sending: Sending,
): Promise<void> {
    await checkNotTooLate(tx, loan, to, sending);
    const restartsWait = flag(sending.restartsWait && sending.kind === "closing_disclosure");
    let id = loan.lastEventId;
    for (const who of to) {
        id = idAfter(id);
        await tx.db
            .insertInto("disclosures")
            .values({ ...sending, id, loanId: loan.id, who, restartsWait, createdAt: tx.now() })
            .execute();
    }
}

/**
 * What a consenting borrower is owed counts from the later of its sending and their consent. Gives
 * whether there was any. An event must follow.
 */
export async function deliverOwed(
    tx: Tx,
    loan: LoanRecord,
    { who, userId }: Borrower,
): Promise<boolean> {
    const consent = (await consentsOn(tx.db, loan.id)).get(userId);
    if (consentStateOf(consent) !== "given") return false;
    const { timeZone } = await loadLender(tx.db);
    const owed = copiesOwed(await sendingsOf(tx.db, loan.id), who);
    for (const { id, notice: kind, restartsWait, ...document } of owed) {
        const sentOn = latest([document.sentOn, dayOf(consent!.at, timeZone)])!;
        const receipt = await tx.db
            .selectFrom("receipts")
            .select("at")
            .where("documentId", "=", id)
            .where("userId", "=", userId)
            .executeTakeFirst();
        await giveDisclosure(tx, loan, [who], {
            ...{ sendingId: id, documentId: id, kind, sentOn, restartsWait },
            by: "app",
            receiptOn: receipt && latest([sentOn, dayOf(receipt.at, timeZone)]),
        });
    }
    return owed.length > 0;
}

/** With consent, confirming a document is also proof of a copy that is still in the mail. */
export async function markReceived(
    tx: Tx,
    loan: LoanRecord,
    documentId: string,
    { who, userId }: Borrower,
): Promise<void> {
    const column = (await hasConsented(tx.db, loan.id, userId)) ? "sendingId" : "documentId";
    await tx.db
        .updateTable("disclosures")
        .set({ receiptOn: await lenderToday(tx) })
        .where("loanId", "=", loan.id)
        .where(column, "=", documentId)
        .where("who", "=", who)
        .execute();
}
