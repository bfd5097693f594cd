import { agendaOf, unansweredIn, type Agenda, type NeedsSince } from "@mortgage/core/loan/agenda";
import type { LenderCalendar } from "@mortgage/core/loan/clocks/deadlines";
import { pendingNeeds } from "@mortgage/core/loan/needs";
import { accountMay, hasRight, membersWith } from "@mortgage/core/loan/rights";
import { dayOf } from "@mortgage/core/time/days";
import type { Db } from "../platform/database/types";
import type { LoanRecord } from "./store";
import type { LoanRow } from "./tables";

const MESSAGES_LOOKED_AT = 50;

export async function unansweredOn(
    db: Db,
    loan: LoanRecord,
): Promise<Pick<LoanRow, "unansweredId" | "unansweredAt">> {
    const rows = await db
        .selectFrom("messages")
        .innerJoin("users", "users.id", "messages.senderId")
        .select(["messages.id", "senderId", "messages.agentId", "sentAt", "role"])
        .where("loanId", "=", loan.id)
        .where("messages.id", ">", loan.settledMessageId ?? "")
        .orderBy("messages.id", "desc")
        .limit(MESSAGES_LOOKED_AT)
        .execute();
    const last = unansweredIn(
        rows.map((row) => ({ ...row, byStaff: accountMay(row, "lend") })),
        membersWith(loan, "talk").map(({ userId }) => ({
            userId,
            readsAll: hasRight(userId, loan, "confide"),
        })),
    );
    return { unansweredId: last?.id ?? null, unansweredAt: last?.sentAt ?? null };
}

/** A need keeps its time for as long as it lasts. On an upgraded loan, it came up with the last change. */
export function needsSinceOf(loan: LoanRow, now: string): string {
    const known: NeedsSince = JSON.parse(loan.needsSince ?? "{}");
    const start = loan.needsSince === null ? loan.updatedAt : now;
    return JSON.stringify(
        Object.fromEntries(pendingNeeds(loan).map((need) => [need, known[need] ?? start])),
    );
}

export function agendaAt(
    now: string,
    loan: LoanRecord,
    lender: LenderCalendar,
    userId: string,
): Agenda {
    const since: NeedsSince = JSON.parse(loan.needsSince ?? "{}");
    return agendaOf(
        { ...loan, since },
        lender,
        dayOf(now, lender.timeZone),
        hasRight(userId, loan, "decide"),
    );
}
