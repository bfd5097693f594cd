import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { expect, test } from "vitest";
import type { Person } from "../../src/demo/caller";
import { newTeam, serverForFile, type Team } from "../server";
import { ACCESS_TABLE } from "./table";

const server = await serverForFile();

test("every route is in the table, and served", () => {
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(routes).sort());
    const unserved = Object.keys(routes).filter((key) => {
        const [method, url] = key.split(" ");
        return !server.app.hasRoute({ method, url });
    });
    expect(unserved).toEqual([]);
});

const CALLERS: Record<string, (team: Team) => Promise<Person> | Person | undefined> = {
    nobody: () => undefined,
    "another borrower": () => server.person("borrower"),
    "another agent": () => server.person("agent"),
    "another officer": () => server.person("officer"),
    borrower: (team) => team.borrower,
    agent: (team) => team.agent,
    officer: (team) => team.officer,
};

test.each(Object.entries(ACCESS_TABLE))(
    "%s",
    async (key, { prepare, stranger, nobody = 401, ...own }) => {
        const strangers = Array.isArray(stranger) ? stranger : [stranger, stranger, stranger];
        const wanted = [nobody, ...strangers, own.borrower, own.agent, own.officer];
        for (const [index, [who, pick]] of Object.entries(CALLERS).entries()) {
            const team = await newTeam(server);
            const caller = await pick(team);
            const input = await prepare?.({ ...team, server, caller });
            const reply = await (caller ?? server.nobody).attempt(key as RouteKey, input as never);
            expect
                .soft(reply.statusCode, `${who}: ${reply.body.slice(0, 200)}`)
                .toBe(wanted[index]);
        }
    },
);
