import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { DAY, MINUTE, SECOND } from "@mortgage/core/time/days";
import pLimit from "p-limit";
import { waitIsOver } from "./database/waits";
import { codeOf, loggable } from "./errors";
import { newId } from "./ids";
import type { Services, Tx } from "./services";
import { isLoopback, type Settings } from "./settings";

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

/** Longer than the relay's time-outs add up to, so that no two processes send one mail. */
const LEASE = 2 * MINUTE;

/** Queues plain-text mail with the change that it tells of. Unsent after `keepFor`, it is dropped. */
export async function queueMail(tx: Tx, mail: Mail, keepFor = 7 * DAY): Promise<void> {
    const id = newId();
    await tx.db
        .insertInto("mail")
        .values({
            id,
            sealed: tx.cipher.seal(mail, id),
            tries: 0,
            dueAt: tx.now(),
            expiresAt: tx.now(keepFor),
        })
        .execute();
    // The outbox is written before the reply. A relay is never waited for.
    tx.afterCommit.push(() => (tx.settings.SMTP_URL ? void tx.sendMail() : tx.sendMail()));
}

export function outboxFolder(settings: Settings): string {
    return path.join(settings.DATA_DIR, "outbox");
}

async function deliver({ settings, publicUrl }: Services, id: string, mail: Mail): Promise<void> {
    const { default: nodemailer } = await import("nodemailer");
    const host = new URL(publicUrl()).hostname;
    const message = {
        ...mail,
        to: { name: "", address: mail.to },
        from: settings.MAIL_FROM ?? `no-reply@${isLoopback(host) ? "localhost" : host}`,
        messageId: `<${id}@${host}>`,
    };
    if (settings.SMTP_URL) {
        const nearby = isLoopback(new URL(settings.SMTP_URL).hostname);
        const timeouts = {
            connectionTimeout: 10 * SECOND,
            greetingTimeout: 10 * SECOND,
            socketTimeout: 20 * SECOND,
        };
        await nodemailer
            .createTransport({
                url: settings.SMTP_URL,
                requireTLS: !nearby,
                ignoreTLS: nearby,
                ...timeouts,
            })
            .sendMail(message);
        return;
    }
    const written = await nodemailer.createTransport({ streamTransport: true }).sendMail(message);
    const file = path.join(outboxFolder(settings), id);
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await writeFile(file, written.message, { mode: 0o600 });
    await rename(file, `${file}.eml`);
}

/** What nodemailer adds to an error when the relay answered. */
interface RelayError {
    command?: string;
    responseCode?: number;
}

/**
 * Whether the relay refused this one mail. A refused greeting, password or sender concerns all mail
 * and can be put right, as can 530, "sign in first", at any step.
 */
function isAboutThisMail({ command, responseCode }: RelayError): boolean {
    return (command === "RCPT TO" || command === "DATA") && responseCode !== 530;
}

/**
 * Sends the due mail that expires first, so a sign-in code goes ahead of every digest. False when none
 * is left, or the relay takes none.
 */
async function sendNext(services: Services): Promise<boolean> {
    const { db, cipher, now, log } = services;
    const due = await db
        .selectFrom("mail")
        .selectAll()
        .where(waitIsOver(services, "dueAt", LEASE))
        .orderBy("expiresAt")
        .limit(1)
        .executeTakeFirst();
    if (!due) return false;
    const update = db.updateTable("mail").where("id", "=", due.id);
    const claim = await update
        .where("tries", "=", due.tries)
        .set({ tries: due.tries + 1, dueAt: now(LEASE) })
        .executeTakeFirst();
    if (claim.numUpdatedRows === 0n) return true;
    try {
        if (due.expiresAt > now()) await deliver(services, due.id, cipher.open(due.sealed, due.id));
        else log.warn({ mailId: due.id }, "mail expired unsent");
    } catch (error) {
        const { command, responseCode = 0 } = error as RelayError;
        // The relay's own words are left out, since they quote the address.
        const details = { mailId: due.id, code: codeOf(error), command, responseCode };
        const isOwnFault = isAboutThisMail(error as RelayError);
        if (!isOwnFault || responseCode < 500) {
            log.warn(details, "mail delayed");
            await update.set({ dueAt: now(Math.min(2 ** due.tries * SECOND, MINUTE)) }).execute();
            return isOwnFault;
        }
        log.error(details, "mail refused");
    }
    await db.deleteFrom("mail").where("id", "=", due.id).execute();
    return true;
}

/** Makes `Services.sendMail`: one round at a time, and one more for whatever came during it. */
export function mailSender(services: () => Services): () => Promise<void> {
    const oneAtATime = pLimit(1);
    let next: Promise<void> | undefined;
    async function round(): Promise<void> {
        next = undefined;
        try {
            while ((await sendNext(services())) && !services().signals.closed);
        } catch (error) {
            services().log.error({ fault: loggable(error) }, "the mail queue could not be read");
        }
    }
    return () => (next ??= oneAtATime(round));
}
