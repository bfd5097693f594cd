import { PAGE_SIZE, type Page } from "@mortgage/core/api/fields";
import { MOST_UNREAD } from "@mortgage/core/api/limits";
import type { Message, Thread } from "@mortgage/core/api/messages";
import { membersWith, PARTS, rightsOf } from "@mortgage/core/loan/rights";
import { sql } from "kysely";
import type { Ctx } from "../http/call";
import { holderOf, loadLoans, type LoanRecord } from "../loan/store";
import { toPage } from "../platform/database/paging";
import { presentMessage, unreadBy, withSenders, type SignedRow } from "./store";

const PREVIEW = /^.{0,120}/su;

export function preview(
    ctx: Ctx,
    row: SignedRow,
): Omit<Message, "body" | "attachment"> & { preview: string } {
    const { body, attachment, ...message } = presentMessage(ctx, row);
    const text = (body || attachment!.name).replace(/\s+/g, " ");
    return { ...message, preview: PREVIEW.exec(text)![0] };
}

/** One query for each set of rights that the user has among these loans. */
async function unreadCounts({ db, user }: Ctx, loans: LoanRecord[]): Promise<Map<string, number>> {
    const counts = new Map<string, number>();
    const rightsOn = (loan: LoanRecord): string => rightsOf(user.id, loan).join();
    for (const first of loans) {
        if (counts.has(first.id)) continue;
        const alike = loans
            .filter((loan) => rightsOn(loan) === rightsOn(first))
            .map(({ id }) => id);
        const some = unreadBy(db, sql.ref("loans.id"), user.id, rightsOf(user.id, first))
            .select("messages.id")
            .limit(MOST_UNREAD);
        const rows = await db
            .selectFrom("loans")
            .select(["id", sql<number>`(select count(*) from ${some.as("unread")})`.as("count")])
            .where("id", "in", alike)
            .execute();
        for (const { id, count } of rows) counts.set(id, count);
    }
    return counts;
}

export async function describeThreads(ctx: Ctx, loans: LoanRecord[]): Promise<Thread[]> {
    if (loans.length === 0) return [];
    const { db, user } = ctx;
    const newest = db
        .selectFrom("loanMembers")
        .select("threadActivity")
        .where("userId", "=", user.id)
        .where(
            "loanId",
            "in",
            loans.map(({ id }) => id),
        );
    const latest = await withSenders(db.selectFrom("messages"))
        .where("messages.id", "in", newest)
        .execute();
    const unread = await unreadCounts(ctx, loans);
    const memberIds = loans.flatMap(({ members }) => members.map(({ userId }) => userId));
    const people = await db
        .selectFrom("users")
        .selectAll()
        .where("id", "in", memberIds)
        .where("removedAt", "is", null)
        .execute();

    return loans.map((loan) => {
        const last = latest.find(({ loanId }) => loanId === loan.id);
        return {
            loanId: loan.id,
            borrowerName: loan.borrowerName,
            coBorrowerName: loan.coBorrowerName,
            toJoin: holderOf(loan, "coBorrower") ? null : loan.coBorrowerName,
            status: loan.status,
            readers: membersWith(loan, "talk")
                .sort((a, b) => PARTS.indexOf(a.part) - PARTS.indexOf(b.part))
                .flatMap(({ userId }) => people.filter(({ id }) => id === userId)),
            rights: rightsOf(user.id, loan),
            unread: unread.get(loan.id) ?? 0,
            latest: last ? preview(ctx, last) : null,
        };
    });
}

/** Each member has their own order, so an agent's does not move for a message that is hidden from them. */
export async function listThreads(ctx: Ctx, cursor: string | undefined): Promise<Page<Thread>> {
    const rows = await ctx.db
        .selectFrom("loanMembers")
        .select(["loanId", "threadActivity"])
        .where("userId", "=", ctx.user.id)
        .where("threadActivity", cursor ? "<" : "is not", cursor || null)
        .orderBy("threadActivity", "desc")
        .limit(PAGE_SIZE + 1)
        .execute();
    const { items, nextCursor } = toPage(rows, (last) => last.threadActivity!);
    return {
        items: await describeThreads(
            ctx,
            await loadLoans(
                ctx.db,
                items.map(({ loanId }) => loanId),
            ),
        ),
        nextCursor,
    };
}
