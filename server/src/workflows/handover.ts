import { isLicensed } from "@mortgage/core/loan/rights";
import { holdOfficer, lockClients, lockStaff } from "../accounts/officers";
import type { UserRow } from "../accounts/tables";
import { activeUser } from "../accounts/users";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { lockBorrowers, openLoansHeldBy } from "../loan/members";
import { invalidField, notFound } from "../platform/errors";
import { finishTeamChanges, startTeamChange } from "./team/changes";
import { announceHandover, handOver } from "./team/follow";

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

function noHeir(): Error {
    return invalidField("officerId", "Choose another loan officer.");
}

export function handoverRoutes(api: Api): void {
    api.on("POST /loans/:id/handover", async (tx, { params, body }) => {
        const borrower = await lockBorrowers(tx, params.id);
        if (!borrower) throw notFound("loan");
        const heir = await holdHeir(tx, borrower, body.officerId);
        const loan = await openLoanToChange(tx, params.id, "assign");
        if (!heir) throw noHeir();
        await handOver(tx, loan, heir);
        return { ok: true };
    });

    api.staged("POST /me/handover", (ctx, { body, commit }) =>
        commit(async (tx) => {
            const officerId = tx.user.id;
            await lockStaff(tx);
            await lockClients(tx, officerId);
            const heir = await holdHeir(tx, undefined, body.officerId);
            if (!heir) throw noHeir();
            const held = (await openLoansHeldBy(tx.db, officerId)).map(({ id }) => id);
            const chosen = new Set(body.loanIds ?? held);
            const ids = held.filter((id) => chosen.has(id));
            await startTeamChange(tx, { kind: "handover", officerId, userId: heir.id }, ids);
            await announceHandover(tx, tx.user, heir, ids.length);
            return { handed: ids.length, skipped: chosen.size - ids.length };
        }).finally(() => finishTeamChanges(ctx)),
    );
}
