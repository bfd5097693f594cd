import { sql } from "kysely";
import type { OldDb } from "./rows";

const OF_LOAN = "text not null references loans (id) on delete cascade";
const OF_USER = "text not null references users (id) on delete cascade";
const COUNT = "integer not null default 0";
const POSITION = "bigint not null default 0";

const NEW_COLUMNS = {
    loans: [
        `version ${COUNT}`,
        `"lastEventId" text not null default ''`,
        `"limitsLapsed" ${COUNT}`,
        `"waitingFiles" ${COUNT}`,
        `"finishedAt" text`,
        `"estimateMarkedAt" text`,
    ],
    users: [
        `"newsFrom" text`,
        `"newsSince" ${POSITION}`,
        `"newsRead" ${POSITION}`,
        `"newsMailed" ${POSITION}`,
    ],
    conditions: [`"openedAt" ${COUNT}`, `"clearedAt" integer`],
    documents: [`"begunAt" ${COUNT}`, `"rejectedAt" integer`],
    milestones: [`"formerDoneAt" text`, `"reopenedAt" text`],
    replies: [`"userId" text`, `"loanId" text`, `"contactId" text`],
};

/** A backup restores tables in the order of their creation, so each follows those that it names. */
const NEW_TABLES = {
    loanMembers: `id text primary key, "loanId" ${OF_LOAN}, "userId" text not null references users (id),
        part text not null, shares integer not null, "joinedAt" text not null, "leftAt" text,
        "canTalk" integer not null, "canFollow" integer not null, status text not null,
        "needsAction" integer not null, "searchName" text not null, "threadActivity" text`,
    events: `id text primary key, type text not null, sealed text not null, "refId" text not null,
        "loanId" text references loans (id) on delete cascade, position bigint not null,
        audience text, "mailAt" text, "actorId" text references users (id), at text not null`,
    notifications: `id text primary key, "userId" ${OF_USER}, position bigint not null,
        type text not null, "refId" text not null, "loanId" text,
        "eventId" text not null references events (id) on delete cascade,
        read integer not null, "mailAt" text, "createdAt" text not null`,
    newsReads: `"eventId" text not null references events (id) on delete cascade, "userId" ${OF_USER},
        primary key ("eventId", "userId")`,
    changes: `audience text not null, topic text not null, "loanId" text not null,
        position bigint not null, primary key (audience, topic, "loanId")`,
    sharedPosition: "id integer primary key, position bigint not null",
    deliveries: `"loanId" ${OF_LOAN}, "uploaderId" text not null, id text not null,
        "conditionId" text references conditions (id) on delete cascade, "firstId" text not null,
        size integer not null, arrived integer not null, "begunAt" integer not null,
        primary key ("loanId", "uploaderId", id)`,
    receipts: `"documentId" text not null references documents (id) on delete cascade,
        "userId" text not null references users (id), at text not null,
        primary key ("documentId", "userId")`,
};

const OLD_INDEXES = [
    "loansByBorrower",
    "loansByAgent",
    "loansByThread",
    "loansByOfficer",
    "loansByStatus",
    "loansByNeed",
    "oneOpenLoan",
];

const OLD_COLUMNS = {
    loans: [
        "borrowerId",
        "agentId",
        "agentConsent",
        "officerId",
        "searchName",
        "needsOfficer",
        "threadActivity",
    ],
    conditions: ["status"],
};

/** The pipeline's three also hold what a search compares, so that it reads no row that it skips. */
const NEW_INDEXES = {
    membersByLoan: `"loanMembers" ("loanId")`,
    membersByUser: `"loanMembers" ("userId", "canFollow", "loanId", "searchName")`,
    membersByStatus: `"loanMembers" ("userId", status, "canFollow", "loanId", "searchName")`,
    membersByNeed: `"loanMembers" ("userId", "needsAction", "canFollow", "loanId", "searchName")`,
    membersByThread: `"loanMembers" ("userId", "threadActivity")`,
    eventsByLoan: `events ("loanId", position)`,
    eventsByRef: `events ("refId")`,
    eventsByAudience: `events (audience, position) where audience is not null`,
    eventsToMail: `events ("mailAt") where "mailAt" is not null`,
    notificationsInOrder: `notifications ("userId", position)`,
    notificationsByRef: `notifications ("refId", "userId", "createdAt")`,
    notificationsByLoan: `notifications ("loanId")`,
    notificationsByEvent: `notifications ("eventId")`,
    notificationsUnread: `notifications ("userId", read, "mailAt")`,
    notificationsToMail: `notifications ("mailAt") where "mailAt" is not null`,
    changesInOrder: "changes (audience, position)",
    deliveriesByCondition: `deliveries ("conditionId")`,
    lettersWaiting: `letters (status, "loanId")`,
    repliesByUser: `replies ("userId")`,
    repliesByLoan: `replies ("loanId")`,
    repliesByContact: `replies ("contactId")`,
};

async function run(db: OldDb, statements: string[]): Promise<void> {
    for (const statement of statements) await sql.raw(statement).execute(db);
}

export function addNewShape(db: OldDb): Promise<void> {
    return run(db, [
        `alter table notifications rename to "wordedNotifications"`,
        ...Object.entries(NEW_COLUMNS).flatMap(([table, columns]) =>
            columns.map((column) => `alter table ${table} add column ${column}`),
        ),
        ...Object.entries(NEW_TABLES).map(
            ([table, columns]) => `create table "${table}" (${columns})`,
        ),
    ]);
}

export function dropOldShape(db: OldDb): Promise<void> {
    return run(db, [
        `drop table "wordedNotifications"`,
        "drop table history",
        ...OLD_INDEXES.map((index) => `drop index "${index}"`),
        ...Object.entries(OLD_COLUMNS).flatMap(([table, columns]) =>
            columns.map((column) => `alter table ${table} drop column "${column}"`),
        ),
        ...Object.entries(NEW_INDEXES).map(([index, on]) => `create index "${index}" on ${on}`),
        `create unique index "oneOpenLoan" on "loanMembers" ("userId")
            where part = 'borrower' and "leftAt" is null and status not in ('closed', 'withdrawn', 'denied')`,
    ]);
}
