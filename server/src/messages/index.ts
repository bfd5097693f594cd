import type { Message } from "@mortgage/core/api/messages";
import type { Received } from "@mortgage/core/api/routes";
import { hasRight, membersWith, rightsOf } from "@mortgage/core/loan/rights";
import { fileReply, pageReply } from "../documents/downloads";
import { afterDelivery, deliveryTo } from "../events/deliver";
import { publish } from "../events/publish";
import type { Area, UserTx } from "../http/call";
import { openLoan } from "../loan/access";
import { recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import { mapPage, newestFirst } from "../platform/database/paging";
import { flag } from "../platform/database/types";
import { forbidden } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { attach, attachedTo } from "./attachments";
import {
    type MessageContent,
    openMessage,
    presentMessage,
    readableBy,
    type SignedRow,
    unreadBy,
    withSenders,
} from "./store";
import type { MessageRow } from "./tables";
import { describeThreads, listThreads } from "./threads";

function mayRead(loan: LoanRecord, { agentId }: MessageRow): (userId: string) => boolean {
    return (userId) => userId === agentId || hasRight(userId, loan, "confide");
}

async function send(
    tx: UserTx,
    loan: LoanRecord,
    given: Received<"POST /loans/:id/messages", "body">,
): Promise<Message> {
    const { user } = tx;
    const { body, hiddenFromAgent, readers, attachmentKey = null, clientId = null } = given;
    if (hiddenFromAgent && !hasRight(user.id, loan, "confide")) throw forbidden();
    const agentId = membersWith(loan, "talk").find(({ part }) => part === "agent")?.userId;
    // An agent gets only what its writer was shown that they would.
    const isShown = agentId && (agentId === user.id || (readers?.includes(agentId) ?? true));
    const attachment = attachmentKey ? await attach(tx, loan, attachmentKey) : null;
    const id = idAfter(loan.lastEventId);
    const row: MessageRow = {
        id,
        loanId: loan.id,
        senderId: user.id,
        agentId: isShown && !hiddenFromAgent ? agentId : null,
        hiddenFromAgent: flag(hiddenFromAgent),
        sealed: tx.cipher.seal({ body, attachment } satisfies MessageContent, id),
        attachmentKey,
        clientId,
        loanVersion: loan.version,
        sentAt: tx.now(),
    };
    await tx.db.insertInto("messages").values(row).execute();
    const sender = { senderName: user.name, byBorrower: hasRight(user.id, loan, "own") };
    await recordEvent(tx, loan, "messageSent", sender, { only: mayRead(loan, row) });
    return presentMessage(tx, {
        ...row,
        senderName: user.name,
        senderRole: user.role,
        senderNmls: user.nmls,
    });
}

/** The ids of a user's unread notifications of a thread, once it has no unread message for them. */
async function spentNotices(tx: UserTx, loan: LoanRecord, userId: string): Promise<string[]> {
    const rows = await tx.db
        .selectFrom("notifications")
        .select("id")
        .where("refId", "=", loan.id)
        .where("userId", "=", userId)
        .where("type", "=", "message")
        .where("read", "=", 0)
        .where((eb) =>
            eb.not(
                eb.exists(
                    unreadBy(tx.db, loan.id, userId, rightsOf(userId, loan)).select("messages.id"),
                ),
            ),
        )
        .execute();
    return rows.map(({ id }) => id);
}

async function markRead(tx: UserTx, loan: LoanRecord, messageId: string): Promise<void> {
    const { db } = tx;
    const userId = tx.user.id;
    const moved = await db
        .insertInto("threadReads")
        .values({ loanId: loan.id, userId, messageId })
        .onConflict((clash) =>
            clash
                .columns(["loanId", "userId"])
                .doUpdateSet({ messageId })
                .where("threadReads.messageId", "<", messageId),
        )
        .returning("messageId")
        .executeTakeFirst();
    const spent = await spentNotices(tx, loan, userId);
    const read = db.updateTable("notifications").set({ read: 1, mailAt: null });
    if (spent.length > 0) afterDelivery(tx, () => read.where("id", "in", spent).execute());
    if (moved || spent.length > 0)
        await publish(tx, { type: "threadRead", data: {}, refId: loan.id, loanId: loan.id }, [
            { userId, part: "named" },
        ]);
}

/** The agent's phone drops its copy, and news of that message alone goes. */
async function hide(tx: UserTx, loan: LoanRecord, row: SignedRow): Promise<Message> {
    if (!hasRight(tx.user.id, loan, "confide")) throw forbidden();
    if (row.senderId === row.agentId) throw forbidden("The agent wrote that message.");
    const hidden = { agentId: null, hiddenFromAgent: 1 } as const;
    await tx.db.updateTable("messages").set(hidden).where("id", "=", row.id).execute();
    await recordEvent(tx, loan, "messageHidden", {}, { only: mayRead(loan, row) });
    if (row.agentId && hasRight(row.agentId, loan, "talk")) {
        const spent = await spentNotices(tx, loan, row.agentId);
        if (spent.length > 0)
            afterDelivery(tx, () =>
                tx.db.deleteFrom("notifications").where("id", "in", spent).execute(),
            );
        deliveryTo(tx, row.agentId).changeAccess(loan.id);
    }
    return presentMessage(tx, { ...row, ...hidden });
}

export const messagesArea: Area = {
    routes(api) {
        api.on("GET /threads", (ctx, { query }) => listThreads(ctx, query.cursor));

        api.on("GET /loans/:id/thread", async (ctx, { params }) => {
            const [thread] = await describeThreads(ctx, [await openLoan(ctx, params.id, "talk")]);
            return thread;
        });

        api.on("GET /loans/:id/messages", async (ctx, { params, query }) => {
            const all = withSenders(
                readableBy(ctx, ctx.user.id, await openLoan(ctx, params.id, "talk")),
            );
            return mapPage(await newestFirst(all, "messages.id", query.cursor), (row) =>
                presentMessage(ctx, row),
            );
        });

        api.on("POST /loans/:id/messages", async (tx, { params, body }) =>
            send(tx, await openLoan(tx, params.id, "talk"), body),
        );

        api.on("POST /loans/:id/messages/read", async (tx, { params, body: { messageId } }) => {
            await markRead(
                tx,
                (await openMessage(tx, { id: params.id, messageId })).loan,
                messageId,
            );
            return { ok: true };
        });

        api.on("POST /loans/:id/messages/:messageId/hide", async (tx, { params }) => {
            const { loan, row } = await openMessage(tx, params);
            return hide(tx, loan, row);
        });

        api.on("POST /loans/:id/messages/:messageId/settle", async (tx, { params }) => {
            const { loan, row } = await openMessage(tx, params, "manage");
            if (row.id > (loan.settledMessageId ?? "")) {
                await updateLoan(tx, loan, { settledMessageId: row.id });
                await recordEvent(tx, loan, "messageSettled", {});
            }
            return { ok: true };
        });

        api.on("GET /loans/:id/messages/:messageId", async (ctx, { params }) =>
            presentMessage(ctx, (await openMessage(ctx, params)).row),
        );

        api.on("GET /loans/:id/messages/:messageId/attachment", async (ctx, { params }) =>
            fileReply(ctx, await attachedTo(ctx, await openMessage(ctx, params))),
        );

        api.on(
            "GET /loans/:id/messages/:messageId/attachment/pages/:page",
            async (ctx, { params, reply }) =>
                pageReply(
                    ctx,
                    await attachedTo(ctx, await openMessage(ctx, params)),
                    params.page,
                    reply,
                ),
        );
    },
};
