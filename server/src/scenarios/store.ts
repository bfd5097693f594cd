import { isDeepStrictEqual } from "node:util";
import type { Page } from "@mortgage/core/api/fields";
import type { Scenario, ScenarioEdit } from "@mortgage/core/api/scenarios";
import { FIRST_REVISION } from "@mortgage/core/api/limits";
import { calculate } from "@mortgage/core/finance/calculators/scenario";
import { lockUser } from "../accounts/users";
import { tell } from "../events/publish";
import type { Ctx, UserTx } from "../http/call";
import { mapPage, newestFirst } from "../platform/database/paging";
import { conflict, invalidField, notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import { placeIn } from "../platform/sealedRows";
import { loadRateSheet } from "./rateSheet";
import type { ScenarioRow } from "./tables";

function present({ cipher }: Ctx, { ownerId, id, sealed, createdAt }: ScenarioRow): Scenario {
    return {
        ...cipher.open<Scenario>(sealed, placeIn("scenarios", { ownerId, id })),
        id,
        ownerId,
        createdAt,
    };
}

async function findScenario(ctx: Ctx, id: string): Promise<Scenario | undefined> {
    const row = await ctx.db
        .selectFrom("scenarios")
        .selectAll()
        .where("ownerId", "=", ctx.user.id)
        .where("id", "=", id)
        .executeTakeFirst();
    return row && present(ctx, row);
}

/** A scenario that exists already keeps its date and its place in the list. */
async function store(tx: UserTx, id: string, contents: object): Promise<Scenario> {
    const ownerId = tx.user.id;
    const sealed = tx.cipher.seal(contents, placeIn("scenarios", { ownerId, id }));
    const row = await tx.db
        .insertInto("scenarios")
        .values({ ownerId, id, position: newId(), sealed, createdAt: tx.now() })
        .onConflict((clash) => clash.columns(["ownerId", "id"]).doUpdateSet({ sealed }))
        .returningAll()
        .executeTakeFirstOrThrow();
    await tell(tx, [ownerId], "scenariosChanged", {});
    return present(tx, row);
}

/** The result is worked out only for new figures: a saved one stands, whatever the rules have become. */
export async function saveScenario(tx: UserTx, id: string, edit: ScenarioEdit): Promise<Scenario> {
    await lockUser(tx, tx.user.id);
    const old = await findScenario(tx, id);
    const { baseRevision, newRevision, name = old?.name, ...figures } = edit;
    const isSame = old?.kind === edit.kind && isDeepStrictEqual(old.inputs, edit.inputs);
    const isUnchanged = isSame && (!edit.form || isDeepStrictEqual(old.form, edit.form));
    if (baseRevision && !old) throw notFound("scenario");
    if (baseRevision && !isUnchanged && baseRevision !== (old?.revision ?? FIRST_REVISION))
        throw conflict("changed", "That scenario has been changed on another device.");
    if (!name) throw invalidField("name", "Give it a name");
    const kept = isSame ? old : { result: calculate(edit), sheet: await loadRateSheet(tx.db) };
    const revision = newRevision ?? (isUnchanged ? old.revision : newId());
    return store(tx, id, { ...kept, ...figures, name, revision });
}

export async function renameScenario(tx: UserTx, id: string, name: string): Promise<Scenario> {
    await lockUser(tx, tx.user.id);
    return store(tx, id, { ...(await loadScenario(tx, id)), name });
}

export async function listScenarios(ctx: Ctx, cursor?: string): Promise<Page<Scenario>> {
    const own = ctx.db
        .selectFrom("scenarios")
        .select([
            "ownerId",
            "id as scenarioId",
            "position",
            "position as id",
            "sealed",
            "createdAt",
        ])
        .where("ownerId", "=", ctx.user.id);
    const page = await newestFirst(own, "position", cursor);
    return mapPage(page, (row) => present(ctx, { ...row, id: row.scenarioId }));
}

export async function loadScenario(ctx: Ctx, id: string): Promise<Scenario> {
    return (await findScenario(ctx, id)) ?? Promise.reject(notFound("scenario"));
}

export async function deleteScenario(tx: UserTx, id: string): Promise<void> {
    await lockUser(tx, tx.user.id);
    const { numDeletedRows } = await tx.db
        .deleteFrom("scenarios")
        .where("ownerId", "=", tx.user.id)
        .where("id", "=", id)
        .executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound("scenario");
    await tell(tx, [tx.user.id], "scenariosChanged", {});
}
