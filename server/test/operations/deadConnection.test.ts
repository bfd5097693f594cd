import { EventEmitter, once } from "node:events";
import net, { type AddressInfo, type Socket } from "node:net";
import { SECOND } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { openPostgres } from "../../src/platform/database/postgres";
import type { Db } from "../../src/platform/database/types";
import { Signals } from "../../src/platform/signals";
import { ON_POSTGRES, scratchDatabase } from "../database";

/** A way to the database whose connections can die as a firewall kills them: with no word to either end. */
async function unreliableLink() {
    const database = await scratchDatabase();
    const url = new URL(database.url!);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    const pairs: Socket[][] = [];
    const events = new EventEmitter();
    const proxy = net.createServer((near) => {
        const far = net.connect(target);
        for (const end of [near, far]) end.on("error", () => {});
        near.pipe(far).pipe(near);
        pairs.push([near, far]);
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] });
    onTestFinished(async () => {
        vi.useRealTimers();
        proxy.close();
        for (const end of pairs.flat()) end.destroy();
        await database.drop();
    });
    return {
        url: url.href,
        /** Resolves when something has been sent into the void. */
        die() {
            for (const [near, far] of pairs) {
                far.unpipe();
                near.unpipe()
                    .on("data", () => events.emit("lost"))
                    .resume();
            }
            return once(events, "lost");
        },
    };
}

const ask = (db: Db) => sql`select 1`.execute(db);

describe.runIf(ON_POSTGRES)("a connection that died in silence", () => {
    test.each([
        ["a query", ask],
        ["a transaction", (db: Db) => db.transaction().execute(ask)],
    ])("fails %s in time, and is not used again", async (_, work) => {
        const link = await unreliableLink();
        const db = openPostgres(link.url, 30 * SECOND);
        await ask(db);
        const lost = link.die();
        const failed = expect(work(db)).rejects.toThrow(/Query read timeout|not queryable/);
        await lost;
        vi.advanceTimersByTime(30 * SECOND);
        await failed;
        expect((await ask(db)).rows).toHaveLength(1);
        await db.destroy();
    });

    test("is replaced by the listener, which then wakes every held poll", async () => {
        const link = await unreliableLink();
        const [signals, polls] = [new Signals("postgres"), new EventEmitter()];
        signals.listen("someone", () => polls.emit("woken"));
        signals.watchPostgres(link.url);
        await once(polls, "woken");

        const lost = link.die();
        vi.advanceTimersByTime(10 * SECOND);
        await lost;
        const reconnects = vi.spyOn(signals, "watchPostgres");
        const woken = once(polls, "woken");
        while (reconnects.mock.calls.length === 0) await vi.advanceTimersToNextTimerAsync();
        await woken;
        expect(reconnects).toHaveBeenCalledOnce();
        await signals.close();
    });
});
