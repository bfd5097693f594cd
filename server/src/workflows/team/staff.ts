import type { Staff } from "@mortgage/core/api/team";
import { accountMay, isLicensed } from "@mortgage/core/loan/rights";
import { OPEN_STATUSES } from "@mortgage/core/loan/status";
import { staffTitle } from "@mortgage/core/loan/team";
import { announceLeads } from "../../accounts/leads";
import { loadLender } from "../../accounts/lender";
import {
    activeStaff,
    addOfficer,
    keepStaffManaged,
    leastBusyOfficer,
    lockClients,
    lockStaff,
    removalsUnderWay,
} from "../../accounts/officers";
import { forgetAuthenticator } from "../../accounts/secondStep/authenticator";
import { endSessions } from "../../accounts/sessions";
import type { UserRow } from "../../accounts/tables";
import { lockUser, personOn, updateUser, userByEmail } from "../../accounts/users";
import { broadcast, EVERYONE } from "../../events/publish";
import type { Api, UserTx } from "../../http/call";
import { placesOf } from "../../loan/members";
import { flag } from "../../platform/database/types";
import { CommandError, conflict, forbidden, invalidField, notFound } from "../../platform/errors";
import { queueMail } from "../../platform/mail";
import type { Tx } from "../../platform/services";
import { releasePartners } from "../people/releasePartners";
import { finishTeamChanges, startTeamChange } from "./changes";
import { announceHandover } from "./follow";

export interface Removal {
    name: string;
    heirName?: string;
    loans: number;
}

async function countHeldBy({ db }: Tx, id: string): Promise<{ all: number; open: number }> {
    const { all, open } = await placesOf(db, id)
        .where("part", "=", "officer")
        .select(({ fn }) => [
            fn.countAll().as("all"),
            fn.countAll().filterWhere("status", "in", OPEN_STATUSES).as("open"),
        ])
        .executeTakeFirstOrThrow();
    return { all: Number(all), open: Number(open) };
}

/** Their sign-ins end with this transaction. Call `finishTeamChanges` after it, for their loans. */
async function removeStaff(tx: Tx, leaver: UserRow, named?: UserRow): Promise<Removal> {
    const { id, name } = await lockUser(tx, leaver.id);
    if (named && (named.id === id || !isLicensed(named)))
        throw invalidField("to", "Name another loan officer to take their loans.");
    await releasePartners(tx, leaver);
    await updateUser(tx, id, { removedAt: tx.now(), passwordHash: null, managesStaff: 0 });
    await endSessions(tx, id);
    await forgetAuthenticator(tx, id);
    const heir = named ?? (await leastBusyOfficer(tx.db));
    if (heir) await lockUser(tx, heir.id);
    await keepStaffManaged(tx, heir);
    await lockClients(tx, id);
    const held = await countHeldBy(tx, id);
    const isHeir = await removalsUnderWay(tx.db).where("userId", "=", id).executeTakeFirst();
    if (!heir && (held.all > 0 || isHeir))
        throw conflict("no_officer", `${name} has loans. Add another officer to take them.`);
    await tx.db
        .deleteFrom("teammates")
        .where((eb) => eb("userId", "=", id).or("officerId", "=", id))
        .execute();
    await announceLeads(tx);
    const userId = heir?.id ?? id;
    // What they had yet to inherit goes to their own heir.
    const inherited = tx.db.updateTable("teamChanges").where("kind", "=", "removal");
    await inherited.set({ userId }).where("userId", "=", id).execute();
    await startTeamChange(tx, { kind: "removal", officerId: id, userId }, [], held.open);
    if (heir) await announceHandover(tx, leaver, heir, held.open);
    return { name, heirName: heir?.name, loans: held.all };
}

/** What is left of a removal that was interrupted. */
async function removalOf(tx: Tx, email: string): Promise<Removal | undefined> {
    const leaver = await userByEmail(tx.db, email);
    if (!leaver) return undefined;
    const row = await removalsUnderWay(tx.db).where("officerId", "=", leaver.id).executeTakeFirst();
    if (!row) return undefined;
    const heirName = (await personOn(tx.db, row.userId)).name;
    return { name: leaver.name, heirName, loans: (await countHeldBy(tx, leaver.id)).all };
}

export async function staffByEmail({ db }: Tx, email: string): Promise<UserRow> {
    const user = await userByEmail(db, email);
    if (!user || !accountMay(user, "lend"))
        throw new CommandError(`No loan officer or processor has the address ${email}.`);
    if (user.removedAt)
        throw new CommandError(`${user.name} has already been removed from the staff.`);
    return user;
}

export async function removeOfficer(tx: Tx, email: string, heirEmail?: string): Promise<Removal> {
    await lockStaff(tx);
    const underWay = await removalOf(tx, email);
    if (underWay) return underWay;
    const leaver = await staffByEmail(tx, email);
    return removeStaff(tx, leaver, heirEmail ? await staffByEmail(tx, heirEmail) : undefined);
}

function staffById({ db }: Tx, id: string): Promise<UserRow | undefined> {
    return activeStaff(db).where("id", "=", id).executeTakeFirst();
}

async function checkManages(tx: UserTx): Promise<void> {
    await lockStaff(tx);
    if (!(await staffById(tx, tx.user.id))?.managesStaff)
        throw forbidden("Only an officer who manages the staff can do that.");
}

/** Nobody changes their own standing, so whoever makes a change is left to manage the staff. */
async function openColleague(tx: UserTx, id: string): Promise<UserRow> {
    await checkManages(tx);
    if (id === tx.user.id)
        throw conflict("not_yourself", "Another officer who manages the staff must do that.");
    const colleague = await staffById(tx, id);
    if (!colleague) throw notFound("colleague");
    return colleague;
}

function presentStaff(row: UserRow): Staff {
    return { ...row, managesStaff: row.managesStaff === 1 };
}

export function staffRoutes(api: Api): void {
    api.on("GET /officers", async ({ db, user }) => {
        const others = await activeStaff(db).where("id", "!=", user.id).orderBy("name").execute();
        return { items: others.map(presentStaff), nextCursor: null };
    });

    api.on("POST /officers", async (tx, { body }) => {
        await checkManages(tx);
        const added = await addOfficer(tx, body);
        const { name } = await loadLender(tx.db);
        await queueMail(tx, {
            to: added.email,
            subject: `You have been added to ${name}`,
            text: `You are now a ${staffTitle(added).toLowerCase()} at ${name}. Sign in with this address:\n${tx.publicUrl()}/app/\n`,
        });
        return presentStaff(added);
    });

    api.on("PATCH /officers/:id", async (tx, { params, body }) => {
        const colleague = await openColleague(tx, params.id);
        if (body.managesStaff && !isLicensed(colleague))
            throw invalidField("managesStaff", "Only a loan officer can manage the staff.");
        await broadcast(tx, EVERYONE, "peopleChanged", {});
        return presentStaff(
            await updateUser(tx, colleague.id, { managesStaff: flag(body.managesStaff) }),
        );
    });

    api.staged("DELETE /officers/:id", (ctx, { params, query: { to }, commit }) =>
        commit(async (tx) => {
            const leaver = await openColleague(tx, params.id);
            const heir = to ? await staffById(tx, to) : undefined;
            if (to && !heir) throw invalidField("to", "That officer is no longer on the staff.");
            await removeStaff(tx, leaver, heir);
            return { ok: true as const };
        }).finally(() => finishTeamChanges(ctx)),
    );
}
