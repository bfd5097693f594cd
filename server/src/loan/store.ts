import type { Loan } from "@mortgage/core/api/loans";
import { toDollars, type Cents } from "@mortgage/core/finance/money/cents";
import { WHO, type Who } from "@mortgage/core/loan/application/steps";
import {
    consentMissing,
    isShared,
    rightsOf,
    type Member,
    type Part,
} from "@mortgage/core/loan/rights";
import type { SelectQueryBuilder } from "kysely";
import { lookup } from "../platform/database/lookup";
import type { Db, Tables } from "../platform/database/types";
import { invalidField } from "../platform/errors";
import { locksRows, type Services, transact, type Tx } from "../platform/services";
import type { LoanRow, MemberRow } from "./tables";

/** A loan's row, with the members who are on it now. */
export interface LoanRecord extends LoanRow {
    members: Member[];
    /** What every member sees of it has changed since its last event. */
    changedForAll?: boolean;
}

type Place = Pick<MemberRow, "userId" | "part" | "shares">;

function withMembers(db: Db): SelectQueryBuilder<Tables, "loans" | "loanMembers", LoanRow & Place> {
    return db
        .selectFrom("loans")
        .innerJoin("loanMembers", "loanMembers.loanId", "loans.id")
        .selectAll("loans")
        .select(["userId", "part", "shares"])
        .where("leftAt", "is", null);
}

function toRecord(row: LoanRow, places: Place[]): LoanRecord {
    const members = places.map(({ userId, part, shares }) => ({
        userId,
        part,
        shares: shares === 1,
    }));
    return Object.assign(row, { members });
}

const rowsOfLoan = lookup(withMembers, "id", "loans.id");

/** In a transaction the loan stays locked, so that changes to it happen one at a time. */
export async function loadLoan(services: Services, id: string): Promise<LoanRecord | undefined> {
    const { db } = services;
    if (locksRows(services)) {
        // Its members are read once the lock is held.
        await db.selectFrom("loans").select("id").where("id", "=", id).forNoKeyUpdate().execute();
        return (await loadLoans(db, [id]))[0];
    }
    const rows = await rowsOfLoan(services, id);
    return rows[0] && toRecord(rows[0], rows);
}

/** For a job: each loan that is still there, locked, in a transaction of its own. */
export async function changeEachLoan(
    services: Services,
    ids: string[],
    change: (tx: Tx, loan: LoanRecord) => Promise<void>,
): Promise<void> {
    for (const id of new Set(ids)) {
        await transact(services, async (tx) => {
            const loan = await loadLoan(tx, id);
            if (loan) await change(tx, loan);
        });
    }
}

/** A page of loans, in the order of their ids. */
export async function loadLoans(db: Db, ids: string[]): Promise<LoanRecord[]> {
    if (ids.length === 0) return [];
    const rows = await db.selectFrom("loans").selectAll().where("id", "in", ids).execute();
    const places = await db
        .selectFrom("loanMembers")
        .select(["loanId", "userId", "part", "shares"])
        .where("loanId", "in", ids)
        .where("leftAt", "is", null)
        .execute();
    return ids.flatMap((id) => {
        const row = rows.find((each) => each.id === id);
        const members = places.filter(({ loanId }) => loanId === id);
        // A draft that is discarded between the two reads has no members.
        return row && members.length > 0 ? toRecord(row, members) : [];
    });
}

/** Who has that part now. A loan always has a borrower and an officer. */
export function holderOf(loan: LoanRecord, part: "borrower" | "officer"): string;
export function holderOf(loan: LoanRecord, part: Part): string | null;
export function holderOf({ members }: LoanRecord, part: Part): string | null {
    return members.find((member) => member.part === part)?.userId ?? null;
}

export function isBeingAdded(userId: string, loan: LoanRecord): boolean {
    return loan.addedPart !== null && holderOf(loan, "coBorrower") === userId;
}

export interface Borrower {
    who: Who;
    name: string;
    /** Null for a co-borrower who has not signed in. */
    userId: string | null;
}

/** The people who borrow on a submitted loan. */
export function borrowersOf(loan: LoanRecord): Borrower[] {
    const names = { borrower: loan.borrowerName, coBorrower: loan.coBorrowerName };
    return WHO.flatMap((who) => {
        const name = names[who];
        return name === null ? [] : { who, name, userId: holderOf(loan, who) };
    });
}

/** The borrower whom a request's field names. */
export function namedBorrower(loan: LoanRecord, who: Who, field = "who"): Borrower {
    const borrower = borrowersOf(loan).find((each) => each.who === who);
    if (!borrower) throw invalidField(field, "This loan has no co-borrower.");
    return borrower;
}

function dollars(cents: Cents | null): number | null {
    return cents === null ? null : toDollars(cents);
}

export function presentLoan({ user }: { user: { id: string } }, loan: LoanRecord): Loan {
    return {
        ...loan,
        borrowerId: holderOf(loan, "borrower"),
        coBorrowerId: holderOf(loan, "coBorrower"),
        officerId: holderOf(loan, "officer"),
        agentId: holderOf(loan, "agent"),
        agentConsent: isShared(loan),
        consentMissing: consentMissing(loan),
        amount: dollars(loan.amountCents),
        price: dollars(loan.priceCents),
        downPayment: dollars(loan.downPaymentCents),
        letterMaxPrice: dollars(loan.letterMaxPriceCents),
        letterMinDown: dollars(loan.letterMinDownCents),
        rights: rightsOf(user.id, loan),
    };
}

/** A change to these alone leaves `updatedAt` be, which would tell the agent of it. */
const PRIVATE_COLUMNS = [
    "version",
    "lastEventId",
    "sealed",
    "listedEmailHash",
    "formerTimeEnd",
    "addedPart",
    "withdrawalAskedAt",
    "estimateClockAt",
    "estimateMarkedAt",
    ...["hasTerms", "termsAmended", "lockAskedAt", "lockEndsOn", "lockAlert", "changeKnownOn"],
    "estimateGiven",
    "paperOwed",
    "closingAlert",
    ...["conditionDue", "fileWaitsSince", "needsSince", "incompleteNoticeAt", "completedAt"],
    ...["unansweredId", "unansweredAt", "settledMessageId"],
];

/** Stores the changes and applies them to `loan` too. An event must follow. */
export async function updateLoan(
    tx: Tx,
    loan: LoanRecord,
    changes: Partial<LoanRow>,
): Promise<void> {
    loan.changedForAll ||= Object.entries(changes).some(
        ([name, value]) => value !== loan[name as keyof LoanRow] && !PRIVATE_COLUMNS.includes(name),
    );
    const stamped = loan.changedForAll ? { ...changes, updatedAt: tx.now() } : changes;
    await tx.db.updateTable("loans").set(stamped).where("id", "=", loan.id).execute();
    Object.assign(loan, stamped);
}
