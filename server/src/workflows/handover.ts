import { isLicensed, isStaffOn } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { holdOfficer, lockClients, lockStaff } from "../accounts/officers";
import type { UserRow } from "../accounts/tables";
import { activeUser, updateUser } from "../accounts/users";
import { tell } from "../events/publish";
import type { Api, UserTx } from "../http/call";
import { lapseLimits } from "../letters/limits";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { lockBorrowers, openLoansHeldBy } from "../loan/members";
import { holderOf, loadLoan, type LoanRecord } from "../loan/store";
import { setOfficer } from "../loan/teammates";
import { invalidField, notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import { followOfficer } from "./coBorrower/seat";

/** Of several open loans, the staff are told once and not for each. */
export async function handOver(
    tx: Tx,
    loans: LoanRecord[],
    from: UserRow,
    heir: UserRow,
): Promise<void> {
    const count = loans.filter(({ status }) => !isFinal(status)).length;
    for (const loan of loans) {
        const finished = isFinal(loan.status);
        await setOfficer(tx, loan, heir.id);
        await followOfficer(tx, loan);
        const only = (userId: string): boolean => count < 2 || !isStaffOn(userId, loan);
        await recordEvent(tx, loan, "handedOver", { name: heir.name, finished }, { only });
        if (!finished) await lapseLimits(tx, loan, only);
    }
    if (count > 1)
        await tell(tx, [heir.id], "loansHandedOver", { name: from.name, count }, newId());
}

/** Locks are taken in one order: the borrowers, an officer, the loans. */
async function holdHeir(
    tx: UserTx,
    borrower: UserRow | undefined,
    officerId: string,
): Promise<UserRow | undefined> {
    const heir = await activeUser(tx.db, officerId);
    if (!heir || !isLicensed(heir) || heir.id === tx.user.id) return undefined;
    return (await holdOfficer(tx, borrower, heir.id)) ? heir : undefined;
}

async function giveAway(tx: UserTx, loans: LoanRecord[], heir?: UserRow): Promise<void> {
    if (!heir) throw invalidField("officerId", "Choose another loan officer.");
    for (const loan of loans)
        await updateUser(tx, holderOf(loan, "borrower"), { officerId: heir.id });
    await handOver(tx, loans, tx.user, heir);
}

export function handoverRoutes(api: Api): void {
    api.on("POST /loans/:id/handover", async (tx, { params, body }) => {
        const borrower = await lockBorrowers(tx, params.id);
        if (!borrower) throw notFound("loan");
        const heir = await holdHeir(tx, borrower, body.officerId);
        await giveAway(tx, [await openLoanToChange(tx, params.id, "assign")], heir);
        return { ok: true };
    });

    api.on("POST /me/handover", async (tx, { body: { officerId, loanIds } }) => {
        await lockStaff(tx);
        await lockClients(tx, tx.user.id);
        const heir = await holdHeir(tx, undefined, officerId);
        const held = (await openLoansHeldBy(tx.db, tx.user.id)).map(({ id }) => id).sort();
        const chosen = new Set(loanIds ?? held);
        const loans: LoanRecord[] = [];
        for (const id of held.filter((each) => chosen.has(each))) {
            const loan = await loadLoan(tx, id);
            if (loan && !isFinal(loan.status)) loans.push(loan);
        }
        await giveAway(tx, loans, heir);
        return { handed: loans.length, skipped: chosen.size - loans.length };
    });
}
