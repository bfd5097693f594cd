import { isFinal } from "@mortgage/core/loan/status";
import { visibleTo } from "../loan/access";
import { holdOfficer } from "../accounts/officers";
import type { UserRow } from "../accounts/tables";
import { updateUser } from "../accounts/users";
import type { Api } from "../http/call";
import { personOn, presentLoan, recordChange, updateLoan } from "../loan/store";
import { accessEnded, notify } from "../notifications/notify";
import { mapPage, newestFirst } from "../platform/database/paging";
import { conflict } from "../platform/errors";
import type { Tx } from "../platform/services";
import { changeAgent, lockLoansOf } from "./sharing";

async function invitedByOwnOfficer(tx: Tx, borrower: UserRow): Promise<boolean> {
    const invite = await tx.db
        .selectFrom("invites")
        .select("id")
        .where("usedBy", "=", borrower.id)
        .where("fromUserId", "=", borrower.officerId ?? "")
        .where("kind", "=", "client")
        .executeTakeFirst();
    return invite !== undefined;
}

/** Moves the borrower and their draft to an officer. False if a submitted loan holds them elsewhere. */
async function moveToOfficer(tx: Tx, borrower: UserRow, officerId: string): Promise<boolean> {
    const open = (await lockLoansOf(tx, borrower.id)).find((loan) => !isFinal(loan.status));
    if (open && open.officerId !== officerId) {
        if (open.status !== "draft") return false;
        await accessEnded(tx, open.officerId, open.id);
        await updateLoan(tx, open, { officerId });
        const { name } = await personOn(tx.db, officerId);
        await recordChange(tx, open.id, `Moved the application to ${name} with an invite`);
    }
    Object.assign(borrower, await updateUser(tx, borrower.id, { officerId }));
    return true;
}

/** Links a locked borrower to the agent or officer who invited them. */
export async function linkClient(tx: Tx, borrower: UserRow, sender: UserRow): Promise<UserRow> {
    notify(tx, [sender.id], {
        type: "client",
        refId: borrower.id,
        title: "A client accepted your invite",
        body: borrower.name,
    });
    if (sender.role === "agent") {
        const partnerId = !(await invitedByOwnOfficer(tx, borrower)) && sender.officerId;
        if (partnerId && (await holdOfficer(tx, borrower, partnerId))) {
            await moveToOfficer(tx, borrower, partnerId);
        }
        return changeAgent(tx, borrower, sender);
    }
    if (await moveToOfficer(tx, borrower, sender.id)) return borrower;
    throw conflict(
        "invite_other_officer",
        `Your loan is already with another officer. Ask them to hand it to ${sender.name}.`,
    );
}

export function clientRoutes(api: Api): void {
    api.on("GET /clients", async ({ db, user }, { query }) => {
        const linked = db
            .selectFrom("users")
            .select(["id", "name"])
            .where("agentId", "=", user.id)
            .where("removedAt", "is", null);
        const page = await newestFirst(linked, "id", query.cursor);
        if (page.items.length === 0) return { items: [], nextCursor: null };
        const loans = await db
            .selectFrom("loans")
            .selectAll()
            .where(
                "borrowerId",
                "in",
                page.items.map(({ id }) => id),
            )
            .where(visibleTo(user))
            .orderBy("id")
            .execute();
        const latest = new Map(loans.map((loan) => [loan.borrowerId, presentLoan(loan)]));
        return mapPage(page, (client) => ({ ...client, loan: latest.get(client.id) ?? null }));
    });
}
