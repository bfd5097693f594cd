import { sql } from "kysely";
import type { OldDb } from "./loanRecord/rows";

const OF_LOAN = "text not null references loans (id) on delete cascade";

const DRAFT = `select "loanId" from "loanMembers"
    where "userId" = users.id and part = 'borrower' and status = 'draft' and "leftAt" is null`;

const UNFINISHED_STEPS = [1, 2, 3, 4, 5].map(
    (step) => `when not exists (select 1 from "applicationSteps" as saved
        where saved."loanId" = leads."loanId" and saved.step = ${step} and complete = 1) then ${step}`,
);

const STATEMENTS = [
    `create table verdicts (id text primary key, "loanId" ${OF_LOAN},
        "documentId" text not null references documents (id) on delete cascade,
        "userId" text not null references users (id), version integer not null,
        replaced text not null, at text not null)`,
    `create index "verdictsByDocument" on verdicts ("documentId")`,
    `create index "verdictsByLoan" on verdicts ("loanId")`,

    `alter table "loanMembers" add column "filesToReview" integer not null default 0`,
    `update "loanMembers"
        set "filesToReview" = (select "waitingFiles" from loans where loans.id = "loanMembers"."loanId")
        where part = 'officer' and "leftAt" is null
            and status not in ('draft', 'closed', 'withdrawn', 'denied')`,
    `create index "membersReviewing" on "loanMembers" ("userId", "loanId", "filesToReview")
        where "filesToReview" > 0`,

    `create table notes (id text primary key, "loanId" ${OF_LOAN},
        "authorId" text not null references users (id), sealed text not null, "createdAt" text not null)`,
    `create index "notesByLoan" on notes ("loanId", id)`,

    `create table leads ("userId" text primary key references users (id),
        "loanId" text references loans (id) on delete set null, step integer, "nudgedAt" text)`,
    `create index "leadsByLoan" on leads ("loanId")`,
    `insert into leads ("userId", "loanId") select id, (${DRAFT}) from users
        where role = 'borrower' and "removedAt" is null and (exists (${DRAFT})
            or not exists (select 1 from "loanMembers" where "userId" = users.id and status != 'draft'))`,
    `update leads set step = case ${UNFINISHED_STEPS.join(" ")} else 6 end where "loanId" is not null`,
];

export async function addDesk(db: OldDb): Promise<void> {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
