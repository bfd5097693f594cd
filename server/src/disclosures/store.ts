import type { Who } from "@mortgage/core/loan/application/steps";
import { isTooLateToRevise, type GivenDisclosure } from "@mortgage/core/loan/clocks/disclosures";
import { lenderToday } from "../accounts/lender";
import type { LoanRecord } from "../loan/store";
import { flag, type Db } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { idAfter } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { DisclosureRow } from "./tables";

export type StoredDisclosure = Omit<DisclosureRow, "restartsWait"> & GivenDisclosure;
type Sending = Omit<GivenDisclosure, "who" | "receiptOn"> & { documentId?: string };

export async function disclosuresOf(db: Db, loanId: string): Promise<StoredDisclosure[]> {
    const rows = await db
        .selectFrom("disclosures")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("voidedAt", "is", null)
        .orderBy("id")
        .execute();
    return rows.map((row) => ({ ...row, restartsWait: row.restartsWait === 1 }));
}

/** Starts the clocks of a disclosure for these borrowers. An event must follow. */
export async function giveDisclosure(
    tx: Tx,
    loan: LoanRecord,
    to: Who[],
    sending: Sending,
): Promise<void> {
    const { kind, sentOn } = sending;
    const given = await disclosuresOf(tx.db, loan.id);
    if (kind === "loan_estimate" && to.some((who) => isTooLateToRevise(given, who, sentOn))) {
        throw conflict(
            "estimate_too_late",
            "A revised Loan Estimate can't follow the Closing Disclosure. Send a corrected Closing Disclosure instead.",
        );
    }
    const restartsWait = flag(sending.restartsWait && kind === "closing_disclosure");
    let id = loan.lastEventId;
    for (const who of to) {
        id = idAfter(id);
        await tx.db
            .insertInto("disclosures")
            .values({ ...sending, id, loanId: loan.id, who, restartsWait, createdAt: tx.now() })
            .execute();
    }
}

export async function markReceived(tx: Tx, documentId: string, who: Who): Promise<void> {
    await tx.db
        .updateTable("disclosures")
        .set({ receiptOn: await lenderToday(tx) })
        .where("documentId", "=", documentId)
        .where("who", "=", who)
        .execute();
}
