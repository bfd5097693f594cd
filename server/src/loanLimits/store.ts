import type { County, LimitFile } from "@mortgage/core/api/loanLimits";
import { toCents, toDollars } from "@mortgage/core/finance/money/cents";
import {
    type CountyLimits,
    floorOf,
    LIMIT_NAMES,
    LOAN_LIMITS,
} from "@mortgage/core/finance/programs/loanLimits";
import { batches } from "../platform/database/paging";
import { loanLimitsChanged } from "./changed";
import { broadcast, EVERYONE } from "../events/publish";
import type { Db } from "../platform/database/types";
import { conflict, invalidField } from "../platform/errors";
import type { Tx } from "../platform/services";
import { lockValue } from "../platform/storedValues";
import { countyName, isDissolved } from "./countyNames";
import type { HudFile } from "./readHudFile";
import type { CountyLimitRow } from "./tables";

/** The floor is applied on reading, so that a release with a higher one raises what is stored. */
function limitsOf(rows: CountyLimitRow[]): CountyLimits {
    const limits: CountyLimits = {
        fha: null,
        conforming: null,
        fhaYear: null,
        conformingYear: null,
    };
    for (const { kind, state, year, centsByUnits } of rows) {
        limits[kind] = (JSON.parse(centsByUnits) as number[]).map((cents, index) =>
            Math.max(toDollars(cents), floorOf(kind, index + 1, state)),
        );
        limits[`${kind}Year`] = year;
    }
    return limits;
}

/** All null without a state and a county that a loaded file has. */
export async function countyLimits(
    db: Db,
    state?: string | null,
    county?: string | null,
): Promise<CountyLimits> {
    if (!state || !county) return limitsOf([]);
    return limitsOf(
        await db
            .selectFrom("countyLimits")
            .selectAll()
            .where((eb) => eb.and({ state, county }))
            .execute(),
    );
}

export async function listCounties(db: Db, state: string): Promise<County[]> {
    const rows = await db
        .selectFrom("countyLimits")
        .selectAll()
        .where("state", "=", state)
        .orderBy("year")
        .execute();
    const names = new Map(rows.map(({ county, name }) => [county, name]));
    return [...names]
        .filter(([code]) => !isDissolved(state, code))
        .map(([code, name]) => ({
            code,
            name: countyName(state, name),
            limits: limitsOf(rows.filter(({ county }) => county === code)),
        }))
        .sort((a, b) => a.name.localeCompare(b.name, "en"));
}

export function listLimitFiles(db: Db): Promise<LimitFile[]> {
    return db
        .selectFrom("countyLimits")
        .select((eb) => ["kind", "year", eb.fn.countAll<number>().as("counties")])
        .groupBy(["kind", "year"])
        .orderBy("kind")
        .execute();
}

/** Puts a file in place of the last of its kind. */
export async function storeLimits(tx: Tx, { kind, year, counties }: HudFile): Promise<LimitFile> {
    // A wrong year far ahead would keep out every real file until then.
    if (year > Math.max(Number(tx.now().slice(0, 4)), LOAN_LIMITS.year) + 1)
        throw invalidField("file", `The file is dated ${year}, for which HUD has no limits yet.`);
    await lockValue(tx.db, "countyLimitsLock", null);
    const loaded = (await listLimitFiles(tx.db)).find((file) => file.kind === kind);
    if (loaded && loaded.year > year) {
        throw conflict(
            "older_file",
            `The file holds ${year}'s ${LIMIT_NAMES[kind]} limits, which are older than those already loaded, for ${loaded.year}.`,
        );
    }
    await tx.db.deleteFrom("countyLimits").where("kind", "=", kind).execute();
    const rows = counties.map(({ state, county, name, limits }) => {
        const centsByUnits = JSON.stringify(limits.map(toCents));
        return { state, county, kind, year, name, centsByUnits };
    });
    for (const some of batches(rows)) await tx.db.insertInto("countyLimits").values(some).execute();
    await loanLimitsChanged(tx);
    await broadcast(tx, EVERYONE, "loanLimitsLoaded", {});
    return { kind, year, counties: rows.length };
}
