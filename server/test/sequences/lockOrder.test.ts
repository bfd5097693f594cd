import { setTimeout as pause } from "node:timers/promises";
import { describe, expect, test } from "vitest";
import { lockUser, updateUser } from "../../src/accounts/users";
import { transact, type Tx } from "../../src/platform/services";
import { ON_POSTGRES } from "../database";
import { loanIn } from "../loans";
import { say } from "../messages";
import { newTeam, serverForFile } from "../server";

const server = await serverForFile();

/** Sends a request between two steps of another transaction. Out of order, they would deadlock. */
async function between(
    first: (tx: Tx) => Promise<unknown>,
    send: () => Promise<unknown>,
    second: (tx: Tx) => Promise<unknown>,
) {
    const { reply } = await transact(server.services, async (tx) => {
        await first(tx);
        const reply = send().catch(String);
        await pause(300);
        await second(tx);
        return { reply };
    });
    expect(await reply).toBeTypeOf("object");
}

/** As a delivery does when it merges news into a recent notification. */
function duringDeliveryTo(userId: string, send: () => Promise<unknown>) {
    return between(
        ({ db }) =>
            db.selectFrom("inboxes").selectAll().where("userId", "=", userId).forUpdate().execute(),
        send,
        ({ db }) =>
            db.updateTable("notifications").set({ read: 0 }).where("userId", "=", userId).execute(),
    );
}

describe.runIf(ON_POSTGRES)("an inbox is locked before its notifications", () => {
    test("by reading them, reading a thread, hiding a message and ending a share", async () => {
        const { borrower, agent, id, params } = await loanIn(server, "submitted");
        const sends = [
            () => agent.call("POST /notifications/read", { body: {} }),
            (messageId: string) =>
                agent.call("POST /loans/:id/messages/read", { params, body: { messageId } }),
            (messageId: string) =>
                borrower.call("POST /loans/:id/messages/:messageId/hide", {
                    params: { id, messageId },
                }),
            () => borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } }),
        ];
        for (const send of sends) {
            const message = await say(borrower, id, "Hello");
            await duringDeliveryTo(agent.user.id, () => send(message.id));
        }
    });

    test("by discarding a draft and deleting an account", async () => {
        const { borrower, agent, officer } = await newTeam(server);
        const { id } = await borrower.call("POST /loans");
        await say(borrower, id, "Hello");
        await duringDeliveryTo(officer.user.id, () =>
            borrower.call("DELETE /loans/:id", { params: { id } }),
        );
        const params = await agent.call("POST /invites", { body: { kind: "client" } });
        await borrower.call("POST /invites/:code/redeem", { params });
        await duringDeliveryTo(agent.user.id, () => borrower.call("DELETE /me"));
    });
});

test.runIf(ON_POSTGRES)("an officer can change their name while another is removed", async () => {
    const [leaving, heir] = [await server.person("officer"), await server.person("officer")];
    await between(
        (tx) => updateUser(tx, leaving.user.id, { removedAt: tx.now() }),
        () => heir.call("PATCH /me", { body: { name: "Casey Hale" } }),
        (tx) => lockUser(tx, heir.user.id),
    );
});
