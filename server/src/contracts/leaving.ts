import { DISCLOSURE_KINDS } from "@mortgage/core/loan/clocks/disclosures";
import { moveDates } from "../loan/clocks";
import { updateLoan, type LoanRecord } from "../loan/store";
import type { Tx } from "../platform/services";
import { releaseLockWithHome } from "../terms/lock";
import {
    type Arrival,
    contractsOf,
    deleteContract,
    recordOnContract,
    settleContract,
    type StoredContract,
} from "./store";

/**
 * Another home needs its own closing and disclosures, so those given before it arrived stop counting.
 * With no arrival the estimate's clock stops until the next address. An event must follow.
 */
export async function leaveHome(tx: Tx, loan: LoanRecord, arrival?: Arrival): Promise<void> {
    await tx.db
        .updateTable("disclosures")
        .set({ voidedAt: tx.now() })
        .where("loanId", "=", loan.id)
        .where("voidedAt", "is", null)
        .$if(arrival !== undefined, (query) => query.where("id", "<", arrival!.id))
        .execute();
    await tx.db
        .updateTable("documents")
        .set({ voidedAt: tx.now(), cancelledAt: tx.now() })
        .where("loanId", "=", loan.id)
        .where("notice", "in", DISCLOSURE_KINDS)
        .where("voidedAt", "is", null)
        .$if(arrival !== undefined, (query) => query.where("id", "<", arrival!.id))
        .execute();
    await tx.db
        .deleteFrom("intents")
        .where("loanId", "=", loan.id)
        .$if(arrival !== undefined, (query) => query.where("id", "<", arrival!.id))
        .execute();
    await tx.db.deleteFrom("closings").where("loanId", "=", loan.id).execute();
    const marked = loan.estimateMarkedAt;
    await updateLoan(tx, loan, {
        estimateClockAt: arrival?.at ?? null,
        estimateMarkedAt: arrival && marked && marked > arrival.at ? marked : null,
    });
}

/** For when the application no longer names the home being bought. Gives whether a contract ended. */
export async function resumeSearch(tx: Tx, loan: LoanRecord): Promise<boolean> {
    const { current, waiting } = await contractsOf(tx, loan);
    const next = waiting?.kind === "offer" && loan.purpose === "purchase" ? waiting : undefined;
    await leaveHome(tx, loan, next?.arrival);
    await releaseLockWithHome(tx, loan);
    if (waiting && !next) await deleteContract(tx, waiting);
    await moveDates(tx, loan, { closingDate: null, financingDate: null });
    if (current) await endContract(tx, loan, current, waiting?.kind === "end" ? waiting : null);
    return current !== null;
}

export async function endContract(
    tx: Tx,
    loan: LoanRecord,
    contract: StoredContract,
    report: StoredContract | null,
): Promise<void> {
    const ended = await settleContract(tx, contract, "fell_through", report?.reason);
    await recordOnContract(tx, loan, "contractAccepted", { ...ended, kind: "end" });
}
