import { WHO } from "@mortgage/core/loan/application/steps";
import type { Member, Part } from "@mortgage/core/loan/rights";
import { OPEN_STATUSES } from "@mortgage/core/loan/status";
import type { SelectQueryBuilder } from "kysely";
import type { UserRow } from "../accounts/tables";
import { lockUser } from "../accounts/users";
import { flag, type Db, type Tables } from "../platform/database/types";
import { newId } from "../platform/ids";
import type { Services, Tx } from "../platform/services";
import { loadLoan, type LoanRecord } from "./store";
import type { LoanRow, MemberRow } from "./tables";

/** An event must follow a change of members, which settles who can see what. */
export async function addMember(
    tx: Tx,
    loan: LoanRecord,
    part: Part,
    userId: string,
): Promise<void> {
    await tx.db
        .insertInto("loanMembers")
        .values({
            ...{ id: newId(), loanId: loan.id, userId, part, shares: 0, joinedAt: tx.now() },
            ...{ canTalk: 0, canFollow: 0, filesToReview: 0, status: loan.status },
            ...{ searchName: "", searchAddress: "" },
        })
        .execute();
    loan.members.push({ userId, part, shares: false });
    loan.changedForAll = true;
}

export async function dropMembers(
    tx: Tx,
    loan: LoanRecord,
    leaves: (member: Member) => boolean,
): Promise<void> {
    for (const { userId } of loan.members.filter(leaves)) {
        await tx.db
            .updateTable("loanMembers")
            .set({ leftAt: tx.now() })
            .where("loanId", "=", loan.id)
            .where("userId", "=", userId)
            .where("leftAt", "is", null)
            .execute();
        loan.changedForAll = true;
    }
    loan.members = loan.members.filter((member) => !leaves(member));
}

/** Gives a part to someone else, or to nobody. An event must follow. */
export async function setMember(
    tx: Tx,
    loan: LoanRecord,
    part: Part,
    userId: string | null,
): Promise<void> {
    await dropMembers(tx, loan, (member) => member.part === part || member.userId === userId);
    loan.changedForAll = true;
    if (userId) await addMember(tx, loan, part, userId);
}

/** Gives or ends a borrower's consent to share the loan with its agent. An event must follow. */
export async function setSharing(
    tx: Tx,
    loan: LoanRecord,
    userId: string,
    shares: boolean,
): Promise<void> {
    await tx.db
        .updateTable("loanMembers")
        .set({ shares: flag(shares) })
        .where("loanId", "=", loan.id)
        .where("userId", "=", userId)
        .where("leftAt", "is", null)
        .execute();
    loan.members.find((member) => member.userId === userId)!.shares = shares;
    loan.changedForAll = true;
}

/** The places that someone has on loans now, whatever rights come with them. */
export function placesOf(
    db: Db,
    userId: string,
): SelectQueryBuilder<Tables, "loanMembers", object> {
    return db.selectFrom("loanMembers").where("userId", "=", userId).where("leftAt", "is", null);
}

/** The places that co-borrowers left after Submit. One that is left keeps the loan's status of that time. */
export function leftAfterSubmit(db: Db): SelectQueryBuilder<Tables, "loanMembers", { id: string }> {
    return db
        .selectFrom("loanMembers")
        .select("id")
        .where("part", "=", "coBorrower")
        .where("leftAt", "is not", null)
        .where("status", "!=", "draft");
}

/** Locks a loan's borrowers, as must be done before the loan, and gives the first borrower. */
export async function lockBorrowers(tx: Tx, loanId: string): Promise<UserRow | undefined> {
    const places = await tx.db
        .selectFrom("loanMembers")
        .select(["userId", "part"])
        .where("loanId", "=", loanId)
        .where("part", "in", WHO)
        .where("leftAt", "is", null)
        .orderBy("userId")
        .execute();
    let borrower: UserRow | undefined;
    for (const { userId, part } of places) {
        const user = await lockUser(tx, userId);
        if (part === "borrower") borrower = user;
    }
    return borrower;
}

/** Every loan that someone is on, oldest first. In a transaction they stay locked. */
export async function loansOf(services: Services, userId: string): Promise<LoanRecord[]> {
    const places = await placesOf(services.db, userId).select("loanId").orderBy("loanId").execute();
    const loans: LoanRecord[] = [];
    for (const { loanId } of places) {
        const loan = await loadLoan(services, loanId);
        if (loan?.members.some((member) => member.userId === userId)) loans.push(loan);
    }
    return loans;
}

/** The open loans and drafts whose officer someone is. */
export function openLoansHeldBy(
    db: Db,
    officerId: string,
): Promise<Pick<LoanRow, "id" | "borrowerName" | "status">[]> {
    const held = placesOf(db, officerId)
        .where("part", "=", "officer")
        .where("status", "in", OPEN_STATUSES);
    return db
        .selectFrom("loans")
        .select(["id", "borrowerName", "status"])
        .where("id", "in", held.select("loanId"))
        .orderBy(({ fn }) => fn("lower", ["borrowerName"]))
        .orderBy("id")
        .execute();
}

/** A borrower has one open loan at a time. This locks nothing. */
export function openPlaceOf(
    db: Db,
    borrowerId: string,
): Promise<Pick<MemberRow, "loanId" | "status" | "part"> | undefined> {
    return placesOf(db, borrowerId)
        .select(["loanId", "status", "part"])
        .where("status", "in", OPEN_STATUSES)
        .executeTakeFirst();
}

/** In a transaction it stays locked, and may have ended during the wait for that lock. */
export async function openLoanOf(
    services: Services,
    borrowerId: string,
): Promise<LoanRecord | undefined> {
    const place = await openPlaceOf(services.db, borrowerId);
    const loan = place && (await loadLoan(services, place.loanId));
    return loan && OPEN_STATUSES.includes(loan.status) ? loan : undefined;
}
