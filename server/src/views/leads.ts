import type { Lead } from "@mortgage/core/api/leads";
import type { SelectQueryBuilder } from "kysely";
import type { Api, Ctx } from "../http/call";
import { officersHelpedBy } from "../loan/teammates";
import { mapPage, newestFirst } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";

type Row = Omit<Lead, "unassigned"> & { officerId: string | null };

/**
 * Whoever has a draft that the caller is on. With no draft: the clients of the caller, of their
 * partners and of officers whose loans they are on, and people with no officer yet, unless they are on someone's draft or have applied before.
 */
export function leadsOf({ db, user }: Ctx): SelectQueryBuilder<Tables, "leads" | "users", Row> {
    return db
        .selectFrom("leads")
        .innerJoin("users", "users.id", "leads.userId")
        .select(["users.id", "users.name", "users.email", "users.phone", "leads.loanId"])
        .select(["users.createdAt as joinedAt", "users.newsFrom as officerId"])
        .select(["leads.step", "leads.nudgedAt"])
        .select((eb) =>
            eb
                .selectFrom("users as agent")
                .select("agent.name")
                .whereRef("agent.id", "=", "users.agentId")
                .as("referredBy"),
        )
        .where((eb) => {
            const places = eb.selectFrom("loanMembers as place").select("place.id");
            const onTheirDraft = places
                .whereRef("place.loanId", "=", "leads.loanId")
                .where("place.userId", "=", user.id)
                .where("place.canTalk", "=", 1);
            const onAnotherLoan = places
                .whereRef("place.userId", "=", "leads.userId")
                .where((each) => each("place.status", "!=", "draft").or("leftAt", "is", null));
            const hasJoined = eb.and([
                eb("users.newsFrom", "=", user.id)
                    .or("users.newsFrom", "is", null)
                    .or("users.newsFrom", "in", officersHelpedBy(db, user.id)),
                eb.not(eb.exists(onAnotherLoan)),
            ]);
            return eb.or([eb.exists(onTheirDraft), hasJoined]);
        });
}

export function leadsRoute(api: Api): void {
    api.on("GET /leads", async (ctx, { query }) =>
        mapPage(await newestFirst(leadsOf(ctx), "leads.userId", query.cursor), (row) => ({
            ...row,
            step: row.loanId ? row.step : null,
            unassigned: row.officerId === null,
        })),
    );
}
