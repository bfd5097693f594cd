import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import type { Thread } from "@mortgage/core/api/messages";
import { MOST_UNREAD } from "@mortgage/core/api/limits";
import { sql, type SelectQueryBuilder } from "kysely";
import { peopleWith, visibleTo } from "../loan/access";
import type { Ctx } from "../http/call";
import type { LoanRow } from "../loan/tables";
import { toPage } from "../platform/database/paging";
import type { Tables } from "../platform/database/types";
import { presentMessage, readable, type SignedRow, withSenders } from "./store";

const PREVIEW = /^.{0,120}/su;

function ofOuterLoan(ctx: Ctx): SelectQueryBuilder<Tables, "messages", object> {
    return readable(ctx).where("messages.loanId", "=", sql.ref<string>("loans.id"));
}

function latestId(ctx: Ctx): SelectQueryBuilder<Tables, "messages", { id: string }> {
    return ofOuterLoan(ctx).select("messages.id").orderBy("messages.id", "desc").limit(1);
}

function preview(ctx: Ctx, row: SignedRow): Thread["latest"] {
    const { body, attachment, ...message } = presentMessage(ctx, row);
    const text = (body || attachment!.name).replace(/\s+/g, " ");
    return { ...message, preview: PREVIEW.exec(text)![0] };
}

export async function describeThreads(ctx: Ctx, loans: LoanRow[]): Promise<Thread[]> {
    if (loans.length === 0) return [];
    const { db, user } = ctx;
    const unreadOnes = ofOuterLoan(ctx)
        .select("messages.id")
        .where("messages.id", ">", sql<string>`coalesce("threadReads"."messageId", '')`)
        .where("messages.senderId", "!=", user.id)
        .limit(MOST_UNREAD);
    const states = await db
        .selectFrom("loans")
        .leftJoin("threadReads", (join) =>
            join
                .onRef("threadReads.loanId", "=", "loans.id")
                .on("threadReads.userId", "=", user.id),
        )
        .select([
            "loans.id",
            latestId(ctx).as("latestId"),
            sql<number>`(select count(*) from ${unreadOnes.as("unread")})`.as("unread"),
        ])
        .where(
            "loans.id",
            "in",
            loans.map(({ id }) => id),
        )
        .execute();
    const latest = await withSenders(ctx)
        .where(
            "messages.id",
            "in",
            states.map((state) => state.latestId ?? ""),
        )
        .execute();
    const readerIds = loans.flatMap((loan) => peopleWith(loan, "talk").map(({ id }) => id));
    const people = await db.selectFrom("users").selectAll().where("id", "in", readerIds).execute();

    return loans.map((loan) => {
        const last = latest.find(({ loanId }) => loanId === loan.id);
        return {
            loanId: loan.id,
            borrowerName: loan.borrowerName,
            status: loan.status,
            readers: peopleWith(loan, "talk").flatMap(({ id }) =>
                people.filter((person) => person.id === id && !person.removedAt),
            ),
            unread: Number(states.find(({ id }) => id === loan.id)?.unread ?? 0),
            latest: last ? preview(ctx, last) : null,
        };
    });
}

/**
 * An officer's list comes from an index. An agent's must not move for a message that is hidden from
 * them, so it takes one look-up for each loan that they follow.
 */
export async function listThreads(ctx: Ctx, cursor: string | undefined): Promise<Page<Thread>> {
    const { db, user } = ctx;
    const activity =
        user.role === "officer"
            ? sql.ref<string>("loans.threadActivity")
            : sql<string>`coalesce(${latestId(ctx)}, "loans"."id")`;
    let query = db
        .selectFrom("loans")
        .selectAll()
        .select(activity.as("activity"))
        .where(visibleTo(user, "talk"));
    // The officer learns of a draft only when its borrower writes.
    if (user.role === "officer") query = query.where("threadActivity", "is not", null);
    if (cursor) query = query.where(activity, "<", cursor);
    const rows = await query
        .orderBy("activity", "desc")
        .limit(PAGE_SIZE + 1)
        .execute();
    const { items, nextCursor } = toPage(rows, (last) => last.activity);
    return { items: await describeThreads(ctx, items), nextCursor };
}
