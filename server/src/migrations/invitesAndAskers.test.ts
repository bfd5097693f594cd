import { expect, test } from "vitest";
import { loanWithLimits } from "../../test/letters";
import { newTeam, serverForFile } from "../../test/server";
import { becomePartners, invite } from "../demo/partners";
import { COLUMNS, recordInvitesAndAskers } from "./invitesAndAskers";

const server = await serverForFile();

test("old invites get a last day, waiting requests their asker, and overtaken partner requests end", async () => {
    const { db, cipher } = server.services;
    const team = await newTeam(server);
    const { agent } = team;
    const [older, newer] = [await server.person("officer"), await server.person("officer")];
    const { lastDay } = await agent.call("POST /invites", { body: { kind: "client" } });
    const params = await (await loanWithLimits(team)).ask(agent, 450_000);
    await invite(older, "agent", agent);
    await becomePartners(team.officer, agent);
    await invite(newer, "agent", agent);
    await db
        .updateTable("partnerships")
        .set({ status: "pending" })
        .where("status", "=", "ended")
        .execute();
    for (const [table, column] of COLUMNS)
        await db.schema.alterTable(table).dropColumn(column).execute();

    await recordInvitesAndAskers(db, async () => cipher);
    expect((await agent.call("GET /invites")).items).toMatchObject([{ lastDay }]);
    expect((await agent.call("GET /letters/:id", { params })).requestedById).toBe(agent.user.id);
    expect((await agent.call("GET /partnerships")).items).toMatchObject([
        { officerId: newer.user.id, status: "pending" },
        { officerId: team.officer.user.id, status: "active" },
    ]);
});
