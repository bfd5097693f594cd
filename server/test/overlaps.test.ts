import { setTimeout as pause } from "node:timers/promises";
import { expect, test } from "vitest";
import { holdOfficer } from "../src/accounts/officers";
import { lockUser } from "../src/accounts/users";
import { removeOfficer } from "../src/workflows/team/staff";
import { changeAgent } from "../src/workflows/people/sharing";
import { transact, type Tx } from "../src/platform/services";
import { loanIn } from "./loans";
import { newTeam, serverForFile } from "./server";

const server = await serverForFile();

/** Sends a request while a change is made and not yet committed. Only PostgreSQL lets them overlap. */
async function during<Reply>(change: (tx: Tx) => Promise<unknown>, send: () => Promise<Reply>) {
    const { reply } = await transact(server.services, async (tx) => {
        await change(tx);
        const reply = send();
        await pause(400);
        return { reply };
    });
    return reply;
}

test("a draft that starts while an officer is removed goes to another", async () => {
    const { officer, agent } = await newTeam(server);
    const heir = await server.person("officer");
    const borrower = await server.person("borrower", { agentId: agent.user.id });
    const draft = await during(
        (tx) => removeOfficer(tx, officer.user.email),
        () => borrower.call("POST /loans"),
    );
    expect(draft.officerId).toBe(heir.user.id);
});

test("an agent's invite does not send a draft to an officer who is being removed", async () => {
    const { officer, agent } = await newTeam(server);
    const { borrower } = await newTeam(server);
    const { id, officerId } = await borrower.call("POST /loans");
    const params = await agent.call("POST /invites", { body: { kind: "client" } });
    await during(
        (tx) => removeOfficer(tx, officer.user.email),
        () => borrower.call("POST /invites/:code/redeem", { params }),
    );
    expect(await borrower.call("GET /loans/:id", { params: { id } })).toMatchObject({ officerId });
});

test("a client who changes agent while the old one leaves keeps the new one", async () => {
    const { borrower, agent } = await newTeam(server);
    const next = await server.person("agent");
    await during(
        async (tx) =>
            changeAgent(tx, await lockUser(tx, borrower.user.id), await lockUser(tx, next.user.id)),
        () => agent.call("DELETE /me"),
    );
    expect((await borrower.call("GET /me")).agentId).toBe(next.user.id);
});

test("a hand-over takes the borrower before the officer, as an invite does", async () => {
    const { borrower, officer, params } = await loanIn(server, "submitted");
    const officerId = (await server.person("officer")).user.id;
    const { reply } = await transact(server.services, async (tx) => {
        const locked = await lockUser(tx, borrower.user.id);
        const reply = officer.call("POST /loans/:id/handover", { params, body: { officerId } });
        await pause(400);
        await holdOfficer(tx, locked, officerId);
        return { reply };
    });
    expect(await reply).toEqual({ ok: true });
});
