import { setImmediate } from "node:timers/promises";
import { MAIL_LINES } from "@mortgage/core/loan/events/topics";
import { MINUTE } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { loadLender } from "../accounts/lender";
import { lockUser } from "../accounts/users";
import { MAIL_AFTER } from "../events/deliver";
import { readersOf } from "../events/publish";
import { waitIsOver } from "../platform/database/waits";
import type { Job } from "../platform/jobs";
import { queueMail } from "../platform/mail";
import { locksRows, transact, type Services, type Tx } from "../platform/services";
import { unreadNews } from "./inbox";

async function mailUnread(tx: Tx, userId: string): Promise<void> {
    const { db } = tx;
    const user = await lockUser(tx, userId);
    if (locksRows(tx))
        await db
            .selectFrom("inboxes")
            .selectAll()
            .where("userId", "=", userId)
            .forUpdate()
            .execute();
    const unread = await db
        .updateTable("notifications")
        .set({ mailAt: null })
        .where("userId", "=", userId)
        .where("read", "=", 0)
        .where("mailAt", "is not", null)
        .returning("type")
        .execute();
    const post = await unreadNews(db, user)
        .select("position")
        .where("position", ">", user.newsMailed)
        .orderBy("position", "desc")
        .executeTakeFirst();
    if (post) {
        await db
            .updateTable("users")
            .set({ newsMailed: post.position })
            .where("id", "=", userId)
            .execute();
        unread.push({ type: "news" });
    }
    if (unread.length === 0 || !user.emailEnabled || user.removedAt) return;
    await queueMail(tx, {
        to: user.email,
        subject: `Updates from ${(await loadLender(db)).name}`,
        text: [
            ...new Set(unread.map(({ type }) => `- ${MAIL_LINES[type]}`)),
            `\nOpen the app to read more:\n${tx.publicUrl()}/app/\n`,
            "You can turn these e-mails off in the app, under More.\n",
        ].join("\n"),
    });
}

async function mailEach(services: Services, users: { userId: string }[]): Promise<void> {
    for (const userId of new Set(users.map((row) => row.userId))) {
        await transact(services, (tx) => mailUnread(tx, userId));
        // SQLite answers without yielding, so a long run would hold up every request.
        await setImmediate();
    }
}

export const unreadDigest: Job = {
    name: "mail what stays unread",
    every: MINUTE,
    async run(services) {
        const { db } = services;
        const isDue = waitIsOver(services, "mailAt", MAIL_AFTER);
        await mailEach(
            services,
            await db
                .selectFrom("notifications")
                .select("userId")
                .where(isDue)
                .limit(5000)
                .execute(),
        );
        for (const { id, audience } of await db
            .selectFrom("events")
            .select(["id", "audience"])
            .where(isDue)
            .execute()) {
            const readers = db
                .selectFrom("users")
                .select("id as userId")
                .where(sql<boolean>`${readersOf("")} || "newsFrom" = ${audience}`);
            await mailEach(services, await readers.execute());
            await db.updateTable("events").set({ mailAt: null }).where("id", "=", id).execute();
        }
    },
};
