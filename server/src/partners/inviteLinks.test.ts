import { inviteKeyIn } from "@mortgage/core/loan/invites";
import { DAY, HOUR } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { readPdf } from "../../test/pdf";
import { newTeam, serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";

const server = await serverForFile();
const SCAN = "POST /invite-links/:key/invite";

async function linkOf(host: Person) {
    const key = inviteKeyIn((await host.call("GET /me/invite-link")).link)!;
    const attempt = (held?: string) =>
        server.nobody.attempt(SCAN, { params: { key }, body: { held } });
    return { key, attempt, scan: async (held?: string) => (await attempt(held)).json().code };
}

function preview(code: string) {
    return server.nobody.attempt("GET /invites/:code", { params: { code } });
}

test("each guest gets a one-use invite, which a reload keeps and the host's list leaves out", async () => {
    const { agent, officer } = await newTeam(server);
    const { key, scan } = await linkOf(agent);
    const [code, other] = [await scan(), await scan()];
    expect(other).not.toBe(code);
    expect([await scan(code), (await linkOf(agent)).key]).toEqual([code, key]);
    expect((await agent.call("GET /invites")).items).toEqual([]);

    const guest = await server.person("borrower");
    const { user } = await guest.call("POST /invites/:code/redeem", { params: { code } });
    expect(user).toMatchObject({ agentId: agent.user.id, officerId: officer.user.id });
    expect((await preview(code)).json().code).toBe("invite_used");
    const params = { code: await scan(code) };
    expect((await preview(params.code)).statusCode).toBe(200);
    expect((await guest.call("GET /me/invites/:code", { params })).joined).toBe(true);

    await server.advance(31 * DAY);
    await server.runJobs();
    expect([(await preview(other)).statusCode, (await preview(code)).statusCode]).toEqual([
        404, 409,
    ]);
});

test("a replaced link stops with its unused invites, and so does that of an account that has gone", async () => {
    const { agent } = await newTeam(server);
    const old = await linkOf(agent);
    const scanned = await old.scan();
    const sent = await agent.call("POST /invites", { body: { kind: "client" } });
    await agent.call("POST /me/invite-link");
    expect((await old.attempt(scanned)).json().message).toMatch(/no longer works/);
    expect((await preview(scanned)).json().code).toBe("invite_cancelled");
    expect((await preview(sent.code)).statusCode).toBe(200);

    const next = await linkOf(agent);
    expect((await next.attempt()).statusCode).toBe(200);
    await agent.call("DELETE /me");
    expect((await next.attempt()).statusCode).toBe(404);
});

test("200 guests on one Wi-Fi get in within an hour, and reloads do not count", async () => {
    const { attempt, scan } = await linkOf(await server.person("officer"));
    const codes = new Set<string>();
    for (let guests = 0; guests < 200; guests++) codes.add(await scan());
    expect(codes.size).toBe(200);
    expect((await attempt()).statusCode).toBe(429);
    expect((await attempt([...codes][199])).statusCode).toBe(200);
    await server.advance(HOUR);
    expect((await attempt()).statusCode).toBe(200);
});

test("the sign to print names its host and holds the link", async () => {
    const agent = await server.person("agent");
    const { pages, qr } = await readPdf(await agent.call("GET /me/invite-link/pdf"), { qr: true });
    expect(pages).toEqual([expect.stringContaining(agent.user.name)]);
    expect(qr).toBe((await agent.call("GET /me/invite-link")).link);
});
