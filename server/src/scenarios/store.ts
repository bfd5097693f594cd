import type { Page } from "@mortgage/core/api/fields";
import type { Scenario, ScenarioBody } from "@mortgage/core/api/scenarios";
import { calculate } from "@mortgage/core/finance/calculators/scenario";
import { tell } from "../events/publish";
import type { Ctx, UserTx } from "../http/call";
import { mapPage, newestFirst } from "../platform/database/paging";
import { notFound } from "../platform/errors";
import { newId } from "../platform/ids";
import type { ScenarioRow } from "./tables";

function placeOf(ownerId: string, id: string): string {
    return `scenario/${ownerId}/${id}`;
}

function present({ cipher }: Ctx, { ownerId, id, sealed, createdAt }: ScenarioRow): Scenario {
    return { ...cipher.open<Scenario>(sealed, placeOf(ownerId, id)), id, ownerId, createdAt };
}

/** A scenario that exists already keeps its date and its place in the list. */
export async function saveScenario(tx: UserTx, id: string, body: ScenarioBody): Promise<Scenario> {
    const ownerId = tx.user.id;
    const sealed = tx.cipher.seal({ ...body, result: calculate(body) }, placeOf(ownerId, id));
    const row = await tx.db
        .insertInto("scenarios")
        .values({ ownerId, id, position: newId(), sealed, createdAt: tx.now() })
        .onConflict((clash) => clash.columns(["ownerId", "id"]).doUpdateSet({ sealed }))
        .returningAll()
        .executeTakeFirstOrThrow();
    await tell(tx, [ownerId], "scenariosChanged", {});
    return present(tx, row);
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
    const row = await ctx.db
        .selectFrom("scenarios")
        .selectAll()
        .where("ownerId", "=", ctx.user.id)
        .where("id", "=", id)
        .executeTakeFirst();
    if (!row) throw notFound("scenario");
    return present(ctx, row);
}

export async function deleteScenario(tx: UserTx, id: string): Promise<void> {
    const { numDeletedRows } = await tx.db
        .deleteFrom("scenarios")
        .where("ownerId", "=", tx.user.id)
        .where("id", "=", id)
        .executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound("scenario");
    await tell(tx, [tx.user.id], "scenariosChanged", {});
}
