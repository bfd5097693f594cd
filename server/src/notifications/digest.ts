import { setImmediate } from "node:timers/promises";
import type { NotificationType } from "@mortgage/core/api/notifications";
import { MINUTE } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { activeUser } from "../accounts/users";
import type { Job } from "../platform/jobs";
import { queueMail } from "../platform/mail";
import { transact, type Tx } from "../platform/services";

/** Mail is not private, so it names only the kind of news: no figure, name or title. */
const KINDS: Record<NotificationType, string> = {
    milestone: "A loan has an update",
    condition: "A loan's list of conditions has changed",
    document: "There is news about a document",
    letter: "There is news about a pre-approval letter",
    message: "You have a new message",
    news: "Your loan officer posted news",
    listing: "New homes match your saved search",
    partner: "There is news about a partner",
    client: "There is news about a client",
};

async function mailUnread(tx: Tx, userId: string): Promise<void> {
    const unread = await tx.db
        .updateTable("notifications")
        .set({ mailAt: null })
        .where("userId", "=", userId)
        .where("read", "=", 0)
        .where("mailAt", "is not", null)
        .returning("type")
        .execute();
    const user = await activeUser(tx.db, userId);
    if (unread.length === 0 || !user?.emailEnabled) return;
    const lines = [...new Set(unread.map(({ type }) => `- ${KINDS[type]}`))];
    await queueMail(tx, {
        to: user.email,
        subject: `Updates from ${(await loadLender(tx.db)).name}`,
        text: [
            ...lines,
            `\nOpen the app to read more:\n${tx.publicUrl()}/app/\n`,
            "You can turn these e-mails off in the app, under More.\n",
        ].join("\n"),
    });
}

export const unreadDigest: Job = {
    name: "mail what stays unread",
    every: MINUTE,
    async run(services) {
        const due = await services.db
            .selectFrom("notifications")
            .select("userId")
            .where("mailAt", "<=", services.now())
            .limit(5000)
            .execute();
        for (const userId of new Set(due.map((row) => row.userId))) {
            await transact(services, (tx) => mailUnread(tx, userId));
            // SQLite answers without yielding, so a long run would hold up every request.
            await setImmediate();
        }
    },
};
