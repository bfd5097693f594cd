import { accountMay } from "@mortgage/core/loan/rights";
import type { UserRow } from "../../accounts/tables";
import { lockUser, presentUser, updateUser } from "../../accounts/users";
import type { Api } from "../../http/call";
import { recordEvent } from "../../loan/events";
import { refreshCopies } from "../../loan/listCopies";
import { loansOf, openLoanOf } from "../../loan/members";
import { holderOf, updateLoan } from "../../loan/store";
import { flag } from "../../platform/database/types";
import type { Tx } from "../../platform/services";

/** A draft goes by the account's name. From Submit on, a loan goes by the application's. */
async function renameDraft(tx: Tx, { id, name }: UserRow): Promise<void> {
    const loan = await openLoanOf(tx, id);
    if (loan?.status !== "draft" || holderOf(loan, "borrower") !== id || loan.borrowerName === name)
        return;
    await updateLoan(tx, loan, { borrowerName: name });
    await recordEvent(tx, loan, "draftRenamed", {});
}

export function profileChangeRoute(api: Api): void {
    api.on("PATCH /me", async (tx, { body }) => {
        const user = await lockUser(tx, tx.user.id);
        const pushEnabled = flag(body.pushEnabled ?? user.pushEnabled);
        const emailEnabled = flag(body.emailEnabled ?? user.emailEnabled);
        const phoneSetAt = body.phone === undefined ? user.phoneSetAt : tx.now();
        const changes = { ...body, pushEnabled, emailEnabled, phoneSetAt };
        const updated = await updateUser(tx, user.id, changes);
        if (accountMay(user, "apply")) await renameDraft(tx, updated);
        // Staff search their loans by the agent's name.
        if (accountMay(user, "refer") && updated.name !== user.name)
            for (const loan of await loansOf(tx, user.id)) await refreshCopies(tx, loan, {});
        return presentUser(updated);
    });
}
