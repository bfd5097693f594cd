import { openLoan, peopleWith } from "../loan/access";
import { fileReply, pageReply } from "../documents/downloads";
import type { Area } from "../http/call";
import { accessChanged, notifyLoan } from "../notifications/notify";
import { mapPage, newestFirst } from "../platform/database/paging";
import { flag } from "../platform/database/types";
import { forbidden } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Tx } from "../platform/services";
import { attach, attachedTo } from "./attachments";
import { type MessageContent, openMessage, presentMessage, withSenders } from "./store";
import type { MessageRow } from "./tables";
import { describeThreads, listThreads } from "./threads";

/** After a message is hidden: the agent's phone drops its copy, and news of it alone goes. */
async function takeBack(tx: Tx, loanId: string, agentId: string): Promise<void> {
    const read = await tx.db
        .selectFrom("threadReads")
        .select("messageId")
        .where("loanId", "=", loanId)
        .where("userId", "=", agentId)
        .executeTakeFirst();
    const stillUnread = tx.db
        .selectFrom("messages")
        .select("messages.id")
        .where("messages.loanId", "=", loanId)
        .where("messages.agentId", "=", agentId)
        .where("messages.senderId", "!=", agentId)
        .where("messages.id", ">", read?.messageId ?? "");
    await tx.db
        .deleteFrom("notifications")
        .where("refId", "=", loanId)
        .where("userId", "=", agentId)
        .where("type", "=", "message")
        .where("read", "=", 0)
        .where((eb) => eb.not(eb.exists(stillUnread)))
        .execute();
    accessChanged(tx, agentId);
}

export const messagesArea: Area = {
    routes(api) {
        api.on("GET /threads", (ctx, { query }) => listThreads(ctx, query.cursor));

        api.on("GET /loans/:id/thread", async (ctx, { params }) => {
            const [thread] = await describeThreads(ctx, [await openLoan(ctx, params.id, "talk")]);
            return thread;
        });

        api.on("GET /loans/:id/messages", async (ctx, { params, query }) => {
            const loan = await openLoan(ctx, params.id, "talk");
            const all = withSenders(ctx).where("messages.loanId", "=", loan.id);
            const page = await newestFirst(all, "messages.id", query.cursor);
            return mapPage(page, (row) => presentMessage(ctx, row));
        });

        api.on("POST /loans/:id/messages", async (tx, { params, body }) => {
            const { user } = tx;
            const { hiddenFromAgent, attachmentKey = null, clientId = null } = body;
            const loan = await openLoan(tx, params.id, "talk");
            if (hiddenFromAgent && user.role === "agent") throw forbidden();
            const agent = peopleWith(loan, "talk").find(({ role }) => role === "agent");
            const attachment = attachmentKey ? await attach(tx, loan, attachmentKey) : null;
            const id = newId();
            const row: MessageRow = {
                id,
                loanId: loan.id,
                senderId: user.id,
                agentId: agent && !hiddenFromAgent ? agent.id : null,
                hiddenFromAgent: flag(hiddenFromAgent),
                sealed: tx.cipher.seal(
                    { body: body.body, attachment } satisfies MessageContent,
                    id,
                ),
                attachmentKey,
                clientId,
                sentAt: tx.now(),
            };
            await tx.db.insertInto("messages").values(row).execute();
            // Not through `updateLoan`, whose time stamp would tell the agent of a hidden message.
            await tx.db
                .updateTable("loans")
                .set({ threadActivity: id })
                .where("id", "=", loan.id)
                .execute();

            // A notification quotes nothing, since the message can be hidden later.
            const title = `Message from ${user.name}`;
            const named =
                user.role === "borrower" ? undefined : `About ${loan.borrowerName}'s loan`;
            notifyLoan(
                tx,
                loan,
                { type: "message", refId: loan.id },
                {
                    borrower: { title },
                    officer: { title, body: named },
                    agent: row.agentId ? { title, body: named } : undefined,
                    [user.role]: { title: "You sent a message", body: named },
                },
            );
            return presentMessage(tx, { ...row, senderName: user.name, senderRole: user.role });
        });

        api.on("POST /loans/:id/messages/read", async (tx, { params, body: { messageId } }) => {
            const { loanId } = await openMessage(tx, { id: params.id, messageId });
            const userId = tx.user.id;
            await tx.db
                .insertInto("threadReads")
                .values({ loanId, userId, messageId })
                .onConflict((clash) =>
                    clash
                        .columns(["loanId", "userId"])
                        .doUpdateSet({ messageId })
                        .where("threadReads.messageId", "<", messageId),
                )
                .execute();
            const newer = withSenders(tx)
                .where("messages.loanId", "=", loanId)
                .where("messages.id", ">", messageId);
            await tx.db
                .updateTable("notifications")
                .set({ read: 1, mailAt: null })
                .where("refId", "=", loanId)
                .where("userId", "=", userId)
                .where("type", "=", "message")
                .where("read", "=", 0)
                .where((eb) => eb.not(eb.exists(newer)))
                .execute();
            return { ok: true };
        });

        api.on("POST /loans/:id/messages/:messageId/hide", async (tx, { params }) => {
            const row = await openMessage(tx, params);
            if (tx.user.role === "agent") throw forbidden();
            if (row.senderRole === "agent") throw forbidden("The agent wrote that message.");
            const hidden = { agentId: null, hiddenFromAgent: 1 } as const;
            await tx.db.updateTable("messages").set(hidden).where("id", "=", row.id).execute();
            if (row.agentId) await takeBack(tx, row.loanId, row.agentId);
            return presentMessage(tx, { ...row, ...hidden });
        });

        api.on("GET /loans/:id/messages/:messageId", async (ctx, { params }) =>
            presentMessage(ctx, await openMessage(ctx, params)),
        );

        api.on("GET /loans/:id/messages/:messageId/attachment", async (ctx, { params }) =>
            fileReply(ctx, await attachedTo(ctx, await openMessage(ctx, params))),
        );

        api.on(
            "GET /loans/:id/messages/:messageId/attachment/pages/:page",
            async (ctx, { params }) =>
                pageReply(ctx, await attachedTo(ctx, await openMessage(ctx, params)), params.page),
        );
    },
};
