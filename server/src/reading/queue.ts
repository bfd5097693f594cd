import { createHash } from "node:crypto";
import { membersWith } from "@mortgage/core/loan/rights";
import type { FileKind } from "@mortgage/core/documents/fileKind";
import { MEGABYTE } from "@mortgage/core/documents/limits";
import { READING_VERSION, type DocumentReading } from "@mortgage/core/reading/reading";
import { SECOND } from "@mortgage/core/time/days";
import type { Updateable } from "kysely";
import { uploadLane } from "../documents/media/lanes";
import { BACKLOG, uploads } from "../documents/toRead";
import { publish } from "../events/publish";
import { loadLoan } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { waitIsOver } from "../platform/database/waits";
import { codeOf, loggable } from "../platform/errors";
import { Spool } from "../platform/files/spool";
import { transact, type Services } from "../platform/services";
import { readFile, warmUpFor } from "./read";
import { askToConfirm, warnIfMissent } from "./sentDisclosures";
import { tellSenders } from "./tellSender";

/** A claim ends this long after its process last renewed it. */
const LEASE = 12 * SECOND;
const LOOK_EVERY = 2 * SECOND;
/** A file that was begun so often and never finished is what ends the reader. */
export const MOST_TRIES = 4;
/** Files in hand. */
const [AT_ONCE, AT_ONCE_FOR_A_LOAN] = [4, 2];
/** A larger one lets its loan's waiting uploads go first, so that their memory and its do not add up. */
const LARGE_FILE = 5 * MEGABYTE;

/** A file that this process has taken. It is still its own while the row has these `tries`. */
interface Claim {
    id: string;
    loanId: string;
    tries: number;
    storageKey: string;
    mime: FileKind;
    sizeBytes: number;
}

/**
 * The backlog is read one file at a time, and only when nothing else is in hand. With `scans`, it
 * takes only a new PDF that is not among them.
 */
async function claimNext(
    services: Services,
    inHand: Claim[],
    scans?: string[],
): Promise<Claim | undefined> {
    const { db, now } = services;
    let due = db
        .selectFrom("readings")
        .innerJoin("documents", "documents.id", "readings.id")
        .select(["readings.id", "readings.loanId", "tries", "storageKey", "mime", "sizeBytes"])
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
    if (scans)
        due = due
            .where("turn", "<", BACKLOG)
            .where("mime", "=", "application/pdf")
            .where("readings.id", "not in", scans);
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
        if (reading?.estimate) await askToConfirm(tx, loan);
        await tellSenders(tx, loan);
    });
}

async function read(
    services: Services,
    claim: Claim,
    stopped: AbortSignal,
    beforeOcr: () => void,
): Promise<void> {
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
    let file: Spool | undefined;
    try {
        if (claim.sizeBytes > LARGE_FILE) await uploadLane(loanId, async () => {});
        stopped.throwIfAborted();
        file = await Spool.of(await files.open(claim.storageKey));
        const hash = createHash("sha256");
        for await (const chunk of file) hash.update(chunk);
        const reading = await readFile(loanId, file, claim.mime, lost.signal, { beforeOcr });
        await finish(services, claim, reading, cipher.digest("file", loanId, hash.digest("hex")));
    } catch (error) {
        // Neither a shutdown nor an outage of the file store counts against the file.
        const isOutage = !file && ![undefined, "ENOENT"].includes(codeOf(error));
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
        await file?.close();
    }
}

class Reader {
    private readonly inHand = new Map<Claim, Promise<void>>();
    /** The files that were found to need OCR. */
    private readonly scans = new Set<string>();
    /** One more PDF, taken past those that wait for OCR. It is put back if it needs OCR too. */
    private passing?: { claim: Claim; putBack: AbortController };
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
        this.passing?.putBack.abort();
        return this.settled();
    }

    private readonly take = async (): Promise<void> => {
        this.willLook = false;
        const { services, stopping, scans } = this;
        if (this.inHand.size === 0) scans.clear();
        while (!stopping.signal.aborted) {
            const held = [...this.inHand.keys()].filter((claim) => claim !== this.passing?.claim);
            const next = held.length < AT_ONCE ? await claimNext(services, held) : undefined;
            const mayPass = !next && !this.passing && held.some(({ id }) => scans.has(id));
            const claim = mayPass ? await claimNext(services, [], [...scans]) : next;
            if (!claim) return;
            const putBack = mayPass && !stopping.signal.aborted ? new AbortController() : undefined;
            if (putBack) this.passing = { claim, putBack };
            this.begin(claim, putBack);
        }
    };

    private begin(claim: Claim, putBack?: AbortController): void {
        const beforeOcr = (): void => {
            this.scans.add(claim.id);
            putBack?.abort();
            this.look();
        };
        const work = read(this.services, claim, (putBack ?? this.stopping).signal, beforeOcr);
        const release = (): void => {
            this.inHand.delete(claim);
            if (putBack) this.passing = undefined;
            else this.scans.delete(claim.id);
            this.look();
        };
        this.inHand.set(claim, work.catch(this.complain).then(release));
    }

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
    // Once the upload's reply has gone.
    const lookSoon = (): void => void setImmediate(reader.look);
    const timer = setInterval(reader.look, LOOK_EVERY);
    uploads.on("begun", warmUpFor).on("queued", lookSoon);
    reader.look();
    return () => {
        clearInterval(timer);
        uploads.off("begun", warmUpFor).off("queued", lookSoon);
        return reader.stop();
    };
}
