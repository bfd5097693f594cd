import type { Message } from "@mortgage/core/api/messages";
import type { SelectQueryBuilder } from "kysely";
import { openLoan } from "../loan/access";
import type { Ctx } from "../http/call";
import type { Tables } from "../platform/database/types";
import { notFound } from "../platform/errors";
import type { MessageRow } from "./tables";

export type MessageContent = Pick<Message, "body" | "attachment">;
export type SignedRow = MessageRow & Pick<Message, "senderName" | "senderRole">;

/** The messages that the user may read, on loans whose thread they may read. */
export function readable({ db, user }: Ctx): SelectQueryBuilder<Tables, "messages", object> {
    const all = db.selectFrom("messages");
    return user.role === "agent" ? all.where("messages.agentId", "=", user.id) : all;
}

export function withSenders(ctx: Ctx): SelectQueryBuilder<Tables, "messages" | "users", SignedRow> {
    return readable(ctx)
        .innerJoin("users", "users.id", "messages.senderId")
        .selectAll("messages")
        .select(["users.name as senderName", "users.role as senderRole"]);
}

export async function openMessage(
    ctx: Ctx,
    { id, messageId }: { id: string; messageId: string },
): Promise<SignedRow> {
    await openLoan(ctx, id, "talk");
    return withSenders(ctx)
        .where("messages.id", "=", messageId)
        .where("messages.loanId", "=", id)
        .executeTakeFirstOrThrow(() => notFound("message"));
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
