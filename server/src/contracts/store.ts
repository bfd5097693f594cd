import type { Contract, ContractSummary } from "@mortgage/core/api/contracts";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatAddress } from "@mortgage/core/loan/application/applicants";
import { pickTerms, TERM_NAMES, termInWords, TERMS } from "@mortgage/core/loan/contracts";
import type { CONTRACT_EVENTS } from "@mortgage/core/loan/events/contracts";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { batches } from "../platform/database/paging";
import { conflict } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import type { ContractRow } from "./tables";

const EARLIER_SHOWN = 50;

/** When a home's address first came. Whatever was recorded for that home has a later id. */
export interface Arrival {
    id: string;
    at: string;
}

export interface StoredContract extends Contract {
    arrival: Arrival;
}

export interface Contracts {
    current: StoredContract | null;
    waiting: StoredContract | null;
    earlier: StoredContract[];
}

function unseal({ cipher }: Services, { sealed, ...row }: ContractRow): StoredContract {
    return { ...cipher.open<StoredContract>(sealed, row.id), ...row };
}

/** The loan's dates are the contract's, wherever they were moved, and a waiting change follows them. */
export async function contractsOf(services: Services, loan: LoanRecord): Promise<Contracts> {
    const rows = await services.db
        .selectFrom("contracts")
        .selectAll()
        .where("loanId", "=", loan.id)
        .orderBy("id", "desc")
        .execute();
    const [standing, proposed] = ["accepted", "waiting"].map((status) => {
        const row = rows.find((each) => each.status === status);
        return row ? unseal(services, row) : null;
    });
    const current = standing && {
        ...standing,
        closingDate: loan.closingDate ?? standing.closingDate,
        financingDate: loan.financingDate,
    };
    const unchanged = TERMS.filter((name) => !proposed?.changed.includes(name));
    const follows = current && proposed?.kind !== "offer";
    return {
        current,
        waiting: proposed && { ...proposed, ...(follows && pickTerms(current, unchanged)) },
        earlier: rows
            .filter(({ id }) => id !== standing?.id && id !== proposed?.id)
            .slice(0, EARLIER_SHOWN)
            .map((row) => unseal(services, row)),
    };
}

/** By loan, the home whose offer waits, or else the one under contract. */
export async function homesOf(
    services: Services,
    loanIds: string[],
): Promise<Map<string, Contract["address"]>> {
    const homes = new Map<string, Contract["address"]>();
    for (const some of batches(loanIds)) {
        const rows = await services.db
            .selectFrom("contracts")
            .selectAll()
            .where("loanId", "in", some)
            .where("status", "in", ["accepted", "waiting"])
            .orderBy("status")
            .execute();
        for (const row of rows) homes.set(row.loanId, unseal(services, row).address);
    }
    return homes;
}

/** What waits, or else what stands, or else the last one. */
export function summaryOfContracts({
    waiting,
    current,
    earlier,
}: Contracts): ContractSummary | null {
    const shown = waiting ?? current ?? earlier.at(0);
    return shown ? { kind: shown.kind, status: shown.status, street: shown.address.street } : null;
}

/** The same until something that a form starts from changes. */
export function contractRevisionOf({ current, waiting }: Contracts): string {
    return [current?.id, current?.closingDate, current?.financingDate, waiting?.id].join();
}

export function waitingOne({ waiting }: Contracts, shownId?: string): StoredContract {
    if (!waiting) throw conflict("nothing_waiting", "Nothing about the contract is waiting now.");
    if (shownId && shownId !== waiting.id)
        throw conflict("changed", `${waiting.proposedByName} has changed it. Check it again.`);
    return waiting;
}

/** An event must follow. */
export async function saveContract(tx: Tx, contract: StoredContract): Promise<StoredContract> {
    const { id, loanId, kind, status, createdAt, decidedAt, ...details } = contract;
    const row = { kind, status, createdAt, decidedAt, sealed: tx.cipher.seal(details, id) };
    await tx.db
        .insertInto("contracts")
        .values({ id, loanId, ...row })
        .onConflict((clash) => clash.column("id").doUpdateSet(row))
        .execute();
    return contract;
}

export function settleContract(
    tx: Tx,
    contract: StoredContract,
    status: Contract["status"],
    reason = contract.reason,
): Promise<StoredContract> {
    return saveContract(tx, { ...contract, status, reason, decidedAt: tx.now() });
}

export async function deleteContract({ db }: Tx, { id }: StoredContract): Promise<void> {
    await db.deleteFrom("contracts").where("id", "=", id).execute();
}

function summaryOf(contract: StoredContract): string {
    const { kind, address, price, changed, reason } = contract;
    const home = formatAddress(address);
    if (reason) return `${home}. ${reason}`;
    if (kind !== "change") return `${home}, for ${formatDollars(price)}.`;
    const terms = changed.map(
        (name) => `${TERM_NAMES[name]}: ${termInWords(contract, name) ?? "none"}.`,
    );
    return terms.join(" ") || "A file is added.";
}

export function recordOnContract(
    tx: Tx,
    loan: LoanRecord,
    type: keyof typeof CONTRACT_EVENTS,
    contract: StoredContract,
): Promise<void> {
    return recordEvent(tx, loan, type, { kind: contract.kind, summary: summaryOf(contract) });
}
