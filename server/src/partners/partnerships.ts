import type { Partnership } from "@mortgage/core/api/partners";
import type { EventType } from "@mortgage/core/loan/events/table";
import { accountMay } from "@mortgage/core/loan/rights";
import type { UserRow } from "../accounts/tables";
import { lockUser, updateUser } from "../accounts/users";
import { tell } from "../events/publish";
import type { Api, Ctx, UserTx } from "../http/call";
import { newestFirst } from "../platform/database/paging";
import { conflict, forbidden, notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import type { PartnershipRow } from "./tables";

type Pair = Pick<PartnershipRow, "id" | "agentId" | "officerId">;

/** The column of a partnership that names this user. */
export function sideOf(user: UserRow): "agentId" | "officerId" {
    return accountMay(user, "refer") ? "agentId" : "officerId";
}

function otherOf(user: UserRow, row: Pair): string {
    return user.id === row.agentId ? row.officerId : row.agentId;
}

async function withPartners({ db, user }: Ctx, rows: PartnershipRow[]): Promise<Partnership[]> {
    if (rows.length === 0) return [];
    const ids = rows.map((row) => otherOf(user, row));
    const partners = await db.selectFrom("users").selectAll().where("id", "in", ids).execute();
    return rows.map((row, at) => ({ ...row, partner: partners.find(({ id }) => id === ids[at])! }));
}

async function tellPartner(
    tx: Tx,
    row: Pair,
    by: UserRow,
    type: Extract<EventType, `partner${string}`>,
): Promise<void> {
    await tell(tx, [otherOf(by, row)], type, { name: by.name }, row.id);
    await tell(tx, [by.id], "peopleChanged", {});
}

/** Call with the agent locked. */
export async function requestPartnership(tx: Tx, agent: UserRow, officer: UserRow): Promise<void> {
    const standing = await tx.db
        .selectFrom("partnerships")
        .select("status")
        .where("agentId", "=", agent.id)
        .where("officerId", "=", officer.id)
        .where("status", "!=", "ended")
        .executeTakeFirst();
    if (standing) {
        throw conflict(
            "invite_not_needed",
            standing.status === "active"
                ? `You are already partners with ${officer.name}.`
                : `Your request is already with ${officer.name}.`,
        );
    }
    const id = newId();
    await tx.db
        .insertInto("partnerships")
        .values({
            id,
            agentId: agent.id,
            officerId: officer.id,
            status: "pending",
            createdAt: tx.now(),
        })
        .execute();
    await tellPartner(
        tx,
        { id, agentId: agent.id, officerId: officer.id },
        agent,
        "partnerRequested",
    );
}

/** Loans that the two already share are untouched: only the borrower decides who sees those. */
export async function endPartnership(tx: Tx, row: PartnershipRow, by: UserRow): Promise<void> {
    await tx.db
        .updateTable("partnerships")
        .set({ status: "ended" })
        .where("id", "=", row.id)
        .execute();
    if (row.status === "active") await updateUser(tx, row.agentId, { officerId: null });
    const unanswered = by.id === row.agentId ? "partnerWithdrawn" : "partnerDeclined";
    await tellPartner(tx, row, by, row.status === "active" ? "partnerEnded" : unanswered);
}

/** An agent has one partner at a time, so accepting ends the one before, and their other requests. */
async function accept(tx: UserTx, row: PartnershipRow, agent: UserRow): Promise<void> {
    if (tx.user.id !== row.officerId) throw forbidden("Only the loan officer can accept.");
    const others = await tx.db
        .selectFrom("partnerships")
        .selectAll()
        .where("agentId", "=", agent.id)
        .where("status", "!=", "ended")
        .where("id", "!=", row.id)
        .execute();
    for (const other of others) await endPartnership(tx, other, agent);
    await tx.db
        .updateTable("partnerships")
        .set({ status: "active" })
        .where("id", "=", row.id)
        .execute();
    await updateUser(tx, agent.id, { officerId: row.officerId });
    await tellPartner(tx, row, tx.user, "partnerAccepted");
}

async function ownPartnership({ db, user }: Ctx, id: string): Promise<PartnershipRow> {
    const row = await db
        .selectFrom("partnerships")
        .selectAll()
        .where("id", "=", id)
        .where(sideOf(user), "=", user.id)
        .executeTakeFirst();
    if (!row) throw notFound("partnership");
    return row;
}

export function partnershipRoutes(api: Api): void {
    api.on("GET /partnerships", async (ctx, { query }) => {
        const own = ctx.db
            .selectFrom("partnerships")
            .selectAll()
            .where(sideOf(ctx.user), "=", ctx.user.id)
            .where("status", "in", query.status ? [query.status] : ["pending", "active"]);
        const page = await newestFirst(own, "id", query.cursor);
        return { ...page, items: await withPartners(ctx, page.items) };
    });

    api.on("PATCH /partnerships/:id", async (tx, { params, body: { status, seenStatus } }) => {
        const agent = await lockUser(tx, (await ownPartnership(tx, params.id)).agentId);
        const row = await ownPartnership(tx, params.id);
        if (row.status !== status) {
            if (row.status === "ended") {
                throw conflict("partnership_ended", "That request is no longer open.");
            }
            if (seenStatus && seenStatus !== row.status)
                throw conflict(
                    "changed",
                    "That request has just been accepted, so you are partners.",
                );
            if (status === "active") await accept(tx, row, agent);
            else await endPartnership(tx, row, tx.user);
        }
        return (await withPartners(tx, [{ ...row, status }]))[0];
    });
}
