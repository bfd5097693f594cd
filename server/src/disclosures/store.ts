import type { Who } from "@mortgage/core/loan/application/steps";
import { isTooLateToRevise, type GivenDisclosure } from "@mortgage/core/loan/clocks/disclosures";
import type { Day } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { disclosuresOf } from "../loan/sendings";
import type { LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { idAfter } from "../platform/ids";
import type { Tx } from "../platform/services";

type Sending = Omit<GivenDisclosure, "who" | "receiptOn"> & { documentId?: string; termsOn?: Day };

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

export async function markReceived(tx: Tx, documentId: string, who: Who): Promise<void> {
    await tx.db
        .updateTable("disclosures")
        .set({ receiptOn: await lenderToday(tx) })
        .where("documentId", "=", documentId)
        .where("who", "=", who)
        .execute();
}
