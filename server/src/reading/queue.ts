import { subtle } from "node:crypto";
import { membersWith } from "@mortgage/core/loan/rights";
import type { FileKind } from "@mortgage/core/documents/fileKind";
import { READING_VERSION, type DocumentReading } from "@mortgage/core/reading/reading";
import { SECOND } from "@mortgage/core/time/days";
import type { Updateable } from "kysely";
import { BACKLOG, uploads } from "../documents/toRead";
import { publish } from "../events/publish";
import { loadLoan } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { waitIsOver } from "../platform/database/waits";
import { codeOf, loggable } from "../platform/errors";
import { transact, type Services } from "../platform/services";
import { readFile, textReaders } from "./read";
import { warnIfMissent } from "./sentDisclosures";

/** A claim ends this long after its process last renewed it. */
const LEASE = 12 * SECOND;
const LOOK_EVERY = 2 * SECOND;
/** A file that was begun so often and never finished is what ends the reader. */
export const MOST_TRIES = 4;
/** Files in hand, each whole in memory. */
const [AT_ONCE, AT_ONCE_FOR_A_LOAN] = [4, 2];

/** A file that this process has taken. It is still its own while the row has these `tries`. */
interface Claim {
    id: string;
    loanId: string;
    tries: number;
    storageKey: string;
    mime: FileKind;
}

/** The backlog is read one file at a time, and only when nothing else is in hand. */
async function claimNext(services: Services, inHand: Claim[]): Promise<Claim | undefined> {
    const { db, now } = services;
    let due = db
        .selectFrom("readings")
        .innerJoin("documents", "documents.id", "readings.id")
        .select(["readings.id", "readings.loanId", "tries", "storageKey", "mime"])
        .where("version", "<", READING_VERSION)
        .where(waitIsOver(services, "dueAt", LEASE))
        .orderBy("version")
        .orderBy("turn")
        .orderBy("readings.id")
        .limit(1);
    for (const { id, loanId } of inHand) {
        due = due.where("turn", "<", BACKLOG).where("readings.id", "<>", id);
        if (inHand.filter((each) => each.loanId === loanId).length >= AT_ONCE_FOR_A_LOAN)
            due = due.where("readings.loanId", "<>", loanId);
    }
    for (let next; (next = await due.executeTakeFirst());) {
        const tries = next.tries + 1;
        if (await update(services, next, { tries, dueAt: now(LEASE) })) return { ...next, tries };
    }
    return undefined;
}

/** False if the file is gone, or another process has taken or finished it. */
async function update(
    { db }: Services,
    { id, tries }: Claim,
    changes: Updateable<Tables["readings"]>,
): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable("readings")
        .set(changes)
        .where("id", "=", id)
        .where("tries", "=", tries)
        .where("version", "<", READING_VERSION)
        .executeTakeFirst();
    return numUpdatedRows > 0n;
}

/** The loan itself does not change, so that nothing that an agent gets does. */
function finish(
    services: Services,
    claim: Claim,
    reading: DocumentReading | null,
    fingerprint: string | null,
): Promise<void> {
    const { id, loanId } = claim;
    const sealed = reading ? services.cipher.seal(reading, id) : "";
    const done = {
        version: READING_VERSION,
        sealed,
        fingerprint,
        turn: BACKLOG,
        tries: 0,
        dueAt: "",
    };
    return transact(services, async (tx) => {
        const loan = await loadLoan(tx, loanId);
        if (!loan || !(await update(tx, claim, done))) return;
        const event = { type: "documentRead", data: {}, refId: id, loanId } as const;
        await publish(tx, event, membersWith(loan, "finances"));
        await warnIfMissent(tx, loan, id, reading);
    });
}

async function read(services: Services, claim: Claim, stopped: AbortSignal): Promise<void> {
    const { files, cipher, log, now } = services;
    const { id: documentId, loanId, tries } = claim;
    if (tries > MOST_TRIES) {
        log.warn({ documentId }, "a file is left unread");
        return finish(services, claim, null, null);
    }
    const lost = new AbortController();
    const abort = (): void => lost.abort();
    stopped.addEventListener("abort", abort);
    const renewal = setInterval(() => {
        update(services, claim, { dueAt: now(LEASE) }).then(
            (held) => held || abort(),
            () => {},
        );
    }, LEASE / 4);
    let bytes: Buffer | undefined;
    try {
        stopped.throwIfAborted();
        bytes = await files.read(claim.storageKey);
        const hash = Buffer.from(await subtle.digest("SHA-256", bytes)).toString("hex");
        const reading = await readFile(loanId, bytes, claim.mime, lost.signal);
        await finish(services, claim, reading, cipher.digest("file", loanId, hash));
    } catch (error) {
        // Neither a shutdown nor an outage of the file store counts against the file.
        const isOutage = !bytes && ![undefined, "ENOENT"].includes(codeOf(error));
        const changes = stopped.aborted
            ? { tries: tries - 1, dueAt: "" }
            : isOutage
              ? { tries: tries - 1, dueAt: now(LEASE) }
              : { dueAt: now(tries * SECOND) };
        if ((await update(services, claim, changes)) && !stopped.aborted)
            log.warn({ documentId, fault: loggable(error) }, "reading a file failed");
    } finally {
        clearInterval(renewal);
        stopped.removeEventListener("abort", abort);
    }
}

class Reader {
    private readonly inHand = new Map<Claim, Promise<void>>();
    private readonly stopping = new AbortController();
    private looking = Promise.resolve();
    private willLook = false;

    constructor(private readonly services: Services) {}

    /** Takes as many files as there is room for. */
    readonly look = (): void => {
        if (this.willLook) return;
        this.willLook = true;
        this.looking = this.looking.then(this.take).catch(this.complain);
    };

    /** Resolves when nothing is in hand and nothing more can be taken. */
    async settled(): Promise<void> {
        do await Promise.all([...this.inHand.values()]).then(() => this.looking);
        while (this.inHand.size > 0);
    }

    stop(): Promise<void> {
        this.stopping.abort();
        return this.settled();
    }

    private readonly take = async (): Promise<void> => {
        this.willLook = false;
        const { signal } = this.stopping;
        while (this.inHand.size < AT_ONCE && !signal.aborted) {
            const claim = await claimNext(this.services, [...this.inHand.keys()]);
            if (!claim) return;
            const work = read(this.services, claim, signal).catch(this.complain);
            this.inHand.set(
                claim,
                work.then(() => {
                    this.inHand.delete(claim);
                    this.look();
                }),
            );
        }
    };

    private readonly complain = (error: unknown): void =>
        this.services.log.error({ fault: loggable(error) }, "the queue of files to read failed");
}

/** Reads every file that is due, and no more. */
export function readWaiting(services: Services): Promise<void> {
    const reader = new Reader(services);
    reader.look();
    return reader.settled();
}

/** Reads uploads as they come, until the returned function is called. */
export function startReading(services: Services): () => Promise<void> {
    const reader = new Reader(services);
    const warmUp = (): void => textReaders.warmUp();
    // Once the upload's reply has gone.
    const lookSoon = (): void => void setImmediate(reader.look);
    const timer = setInterval(reader.look, LOOK_EVERY);
    uploads.on("begun", warmUp).on("queued", lookSoon);
    reader.look();
    return () => {
        clearInterval(timer);
        uploads.off("begun", warmUp).off("queued", lookSoon);
        return reader.stop();
    };
}
