import type { Message } from "@mortgage/core/api/messages";
import { rightsOf, type Right } from "@mortgage/core/loan/rights";
import type { SelectQueryBuilder } from "kysely";
import type { Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import { messagesFor } from "../loan/listCopies";
import type { LoanRecord } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { notFound } from "../platform/errors";
import type { MessageRow } from "./tables";

export type MessageContent = Pick<Message, "body" | "attachment">;
export type SignedRow = MessageRow & Pick<Message, "senderName" | "senderRole" | "senderNmls">;

type Messages = SelectQueryBuilder<Tables, "messages", object>;

export function readableBy({ db }: Ctx, userId: string, loan: LoanRecord): Messages {
    return messagesFor(db, loan.id, userId, rightsOf(userId, loan));
}

export function unreadBy(
    ...[db, loanId, userId, rights]: Parameters<typeof messagesFor>
): Messages {
    const read = db
        .selectFrom("threadReads")
        .select("messageId")
        .where("threadReads.loanId", "=", loanId)
        .where("userId", "=", userId);
    return messagesFor(db, loanId, userId, rights)
        .where((eb) => eb("messages.id", ">", eb.fn.coalesce(read, eb.val(""))))
        .where("senderId", "!=", userId);
}

export function withSenders(
    messages: Messages,
): SelectQueryBuilder<Tables, "messages" | "users", SignedRow> {
    return messages
        .innerJoin("users", "users.id", "messages.senderId")
        .selectAll("messages")
        .select([
            "users.name as senderName",
            "users.role as senderRole",
            "users.nmls as senderNmls",
        ]);
}

export async function openMessage(
    ctx: Ctx,
    { id, messageId }: { id: string; messageId: string },
    right: Right = "talk",
): Promise<{ loan: LoanRecord; row: SignedRow }> {
    const loan = await openLoan(ctx, id, right);
    const row = await withSenders(readableBy(ctx, ctx.user.id, loan))
        .where("messages.id", "=", messageId)
        .executeTakeFirstOrThrow(() => notFound("message"));
    return { loan, row };
}

export function presentMessage({ cipher }: Ctx, row: SignedRow): Message {
    return {
        ...row,
        ...cipher.open<MessageContent>(row.sealed, row.id),
        sharedWithAgent: row.agentId !== null,
        hiddenFromAgent: row.hiddenFromAgent === 1,
        pending: false,
    };
}
