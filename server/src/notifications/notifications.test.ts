import { MINUTE, SECOND } from "@mortgage/core/time/days";
import pLimit from "p-limit";
import { expect, test, vi } from "vitest";
import { serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { transact } from "../platform/services";
import { deliveryTo } from "../events/deliver";
import { tell as publish } from "../events/publish";

const server = await serverForFile();

function tell(person: Person, refId: string, title: string, actor?: Person) {
    return transact(
        server.services,
        (tx) =>
            publish(tx, [person.user.id], "storedNotice", { title, namesCondition: false }, refId),
        actor?.user.id,
    );
}

const poll = (person: Person, query = {}) => person.call("GET /notifications", { query });

test("within a minute the same subject is one notification, with the newest state, unread again", async () => {
    const person = await server.person("borrower");
    await tell(person, "stub", "Uploaded", person);
    const first = await poll(person);
    expect(first).toMatchObject({ unread: 0, items: [{ title: "Uploaded", read: true }] });

    await server.advance(10 * SECOND);
    await tell(person, "stub", "Rejected");
    const second = await poll(person, { since: first.nextCursor });
    expect(second).toMatchObject({
        unread: 1,
        items: [{ id: first.items[0].id, title: "Rejected", read: false }],
    });
    expect((await poll(person)).items).toHaveLength(1);

    await server.advance(MINUTE);
    await tell(person, "stub", "Accepted");
    expect((await poll(person)).items.map(({ title }) => title)).toEqual(["Rejected", "Accepted"]);
});

test("a change that fails notifies nobody", async () => {
    const person = await server.person("borrower");
    const failing = transact(server.services, async (tx) => {
        await publish(tx, [person.user.id], "clientJoined", { name: "Pat" }, "x");
        throw new Error("no");
    });
    await expect(failing).rejects.toThrow("no");
    expect((await poll(person)).items).toEqual([]);
});

test("a held poll answers when there is news or access changes, and is empty when time runs out", async () => {
    const person = await server.person("agent");
    const held = poll(person, { since: "0", wait: 30 });
    await tell(person, "a", "News");
    const { items, nextCursor } = await held;
    expect(items).toHaveLength(1);
    expect(await poll(person, { since: nextCursor, wait: 0.05 })).toMatchObject({
        items: [],
        nextCursor,
    });

    const next = poll(person, { since: nextCursor, wait: 30 });
    await transact(server.services, async (tx) => deliveryTo(tx, person.user.id).changeAccess("a"));
    expect(await next).toMatchObject({ items: [], accessVersion: 1 });
});

test("following the cursor during concurrent writes misses nothing", async () => {
    const person = await server.person("officer");
    // Fewer at once than the pool has connections, so that none times out waiting for one.
    const limit = pLimit(8);
    const written = Promise.all(
        Array.from({ length: 120 }, (_, n) => limit(() => tell(person, `ref${n}`, "News"))),
    );
    const seen = [];
    for (let since = "0"; seen.length < 120;) {
        const page = await poll(person, { since, wait: 30 });
        expect(page.items).not.toEqual([]);
        seen.push(...page.items.map(({ refId }) => refId));
        since = page.nextCursor;
    }
    await written;
    expect(new Set(seen).size).toBe(120);
    const { nextCursor } = await person.call("GET /notifications/inbox");
    expect(
        (await person.call("GET /notifications/inbox", { query: { cursor: nextCursor! } })).items,
    ).toHaveLength(50);
});

test("what stays unread is mailed once, in one batch, with no figures, unless that is off", async () => {
    const [reader, absent, optedOut] = [
        await server.person("agent"),
        await server.person("agent"),
        await server.person("agent"),
    ];
    await optedOut.call("PATCH /me", { body: { emailEnabled: false } });
    for (const person of [reader, absent, optedOut]) {
        await tell(person, "one", "Letter for $380,000");
        await tell(person, "two", "Pay stub");
    }
    await reader.call("POST /notifications/read");
    for (let round = 0; round < 2; round++) {
        await server.advance(16 * MINUTE);
        await server.runJobs();
    }
    expect([reader, absent, optedOut].map(({ user }) => server.mailTo(user.email).length)).toEqual([
        0, 1, 0,
    ]);
    expect(server.mailTo(absent.user.email)[0]).not.toMatch(/380,000|Pay stub/);
});

test("the text is not in the database as it is", async () => {
    const person = await server.person("borrower");
    await tell(person, "order", "Support order");
    const rows = await server.services.db.selectFrom("events").selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain("Support order");
    expect((await poll(person)).items).toMatchObject([{ title: "Support order", body: "" }]);
});

test("a poll that is held when its sign-in ends gets no more news", async () => {
    const person = await server.person("agent");
    const listen = vi.spyOn(server.services.signals, "listen");
    const held = person.attempt("GET /notifications", { query: { since: "0", wait: 30 } });
    await vi.waitFor(() => expect(listen).toHaveBeenCalled(), 30_000);
    await person.call("POST /auth/sign-out");
    await tell(person, "late", "News");
    expect((await held).statusCode).toBe(401);
});
