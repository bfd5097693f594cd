import { sql } from "kysely";
import { CLEARED } from "./paperwork";
import type { Part } from "./rows";

const LAST_MESSAGE = sql`select max(id) from messages where "loanId" = loans.id`;

/** A loan's three columns become its members, each with their place in their own lists. */
export const moveMembers: Part = async (db) => {
    await sql`
        update loans set
            version = ${sql.lit(CLEARED)} + (select count(*) from history where "loanId" = loans.id),
            "lastEventId" = (
                select max(id) from (
                    select loans.id as id
                    union all select max(id) from history where "loanId" = loans.id
                    union all ${LAST_MESSAGE}
                ) as ids),
            "waitingFiles" = (
                select count(*) from documents
                where "loanId" = loans.id and status = 'uploaded' and notice is null and attachment = 0)`.execute(
        db,
    );

    const submitted = sql`case when status = 'draft' then 0 else 1 end`;
    const shared = sql`"agentConsent" * ${submitted}`;
    const needsOfficer = sql`case
        when status in ('draft', 'closed', 'withdrawn', 'denied') then 0
        when "waitingFiles" > 0 then 1 when "limitsLapsed" = 1 then 1 else "needsOfficer" end`;
    const agentsThread = sql`case when ${shared} = 1
        then coalesce((${LAST_MESSAGE} and "agentId" = loans."agentId"), id) end`;
    const parts = {
        borrower: sql`"agentConsent", 1, 1, 0, coalesce("threadActivity", id)`,
        agent: sql`0, ${shared}, ${shared}, 0, ${agentsThread}`,
        officer: sql`0, 1, ${submitted}, ${needsOfficer}, "threadActivity"`,
    };
    for (const [part, copy] of Object.entries(parts)) {
        const person = sql.id(`${part}Id`);
        await sql`
            insert into "loanMembers" (id, "loanId", "userId", part, "joinedAt", status, "searchName",
                shares, "canTalk", "canFollow", "needsAction", "threadActivity")
            select id || ${sql.lit(part)}, id, ${person}, ${sql.lit(part)}, "createdAt", status, "searchName", ${copy}
            from loans where ${person} is not null`.execute(db);
    }
    await sql`
        update users set "newsFrom" = coalesce(
            "officerId", (select agent."officerId" from users as agent where agent.id = users."agentId"))`.execute(
        db,
    );
};
