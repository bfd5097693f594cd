import { dayOf, MINUTE, type Day } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { loadLender } from "../accounts/lender";
import { ALL_STAFF, broadcast } from "../events/publish";
import type { Ctx } from "../http/call";
import { refreshCopies } from "../loan/listCopies";
import { changeEachLoan } from "../loan/store";
import type { Db, Tables } from "../platform/database/types";
import type { Job } from "../platform/jobs";
import { transact, type Services } from "../platform/services";
import { readValue, writeValue } from "../platform/storedValues";

const RANKED_FOR = "needsRankedFor";
const MOST_IN_A_REQUEST = 100;

type Places = SelectQueryBuilder<Tables, "loanMembers", { loanId: string }>;

function placesDue(db: Db, by: Day): Places {
    return db.selectFrom("loanMembers").select("loanId").where("rerankOn", "<=", by);
}

function rerank(services: Services, places: { loanId: string }[]): Promise<void> {
    const ids = places.map(({ loanId }) => loanId);
    return changeEachLoan(services, ids, (tx, loan) => refreshCopies(tx, loan, {}));
}

/** So that a list is right also before the job has had its turn. */
export async function rerankOwn(ctx: Ctx, today: Day): Promise<void> {
    const own = placesDue(ctx.db, today).where("userId", "=", ctx.user.id);
    await rerank(ctx, await own.limit(MOST_IN_A_REQUEST).execute());
}

/** Needs me follows the lender's midnight, a clock that is set back, and a change of its time zone or open days. */
export const newDay: Job = {
    name: "new day",
    every: MINUTE,
    async run(services) {
        const { db } = services;
        const { timeZone, openDays } = await loadLender(db);
        const now = {
            today: dayOf(services.now(), timeZone),
            calendar: JSON.stringify([timeZone, openDays]),
        };
        const last = await readValue<typeof now>(db, RANKED_FOR);
        const isSameCalendar = !last || last.calendar === now.calendar;
        if (isSameCalendar && last?.today === now.today) return;
        const all = db.selectFrom("loans").select("id as loanId").where("finishedAt", "is", null);
        const isOnward = !last || (isSameCalendar && last.today < now.today);
        await rerank(services, await (isOnward ? placesDue(db, now.today) : all).execute());
        await transact(services, async (tx) => {
            await writeValue(tx.db, RANKED_FOR, now);
            await broadcast(tx, ALL_STAFF, "dayTurned", {});
        });
    },
};
