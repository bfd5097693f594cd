import type { Milestone } from "@mortgage/core/api/milestones";
import { MAX_MILESTONES } from "@mortgage/core/loan/milestones";
import { expect, test } from "vitest";
import { inboxOf, loanIn } from "../../test/loans";
import { serverForFile } from "../../test/server";
import { advanceLoan } from "../demo/loans";

const server = await serverForFile();
const EDIT = "PATCH /loans/:id/milestones/:milestoneId";
const REMOVE = "DELETE /loans/:id/milestones/:milestoneId";

function bar({ items }: { items: Milestone[] }) {
    return items.map(({ status }) => ({ done: "x", current: "o", pending: "." })[status]).join("");
}

test.each([
    ["submitted", "xo....", "First review"],
    ["processing", "xxo...", "Processing"],
    ["approved", "xxxxo.", "Final conditions"],
    ["clear_to_close", "xxxxxo", "Closing"],
    ["closed", "xxxxxx", null],
    ["denied", "x.....", null],
] as const)("in %s the list is %s", async (status, wanted, current) => {
    const { agent, params } = await loanIn(server, status);
    const list = await agent.call("GET /loans/:id/milestones", { params });
    expect(bar(list)).toBe(wanted);
    expect(list.items.every((one) => (one.doneAt !== null) === (one.status === "done"))).toBe(true);
    expect((await agent.call("GET /loans/:id", { params })).currentMilestone).toBe(current);
});

test("the officer adds, moves, renames, completes and reopens, and the others hear of it", async () => {
    const { officer, agent, id, params } = await loanIn(server, "processing");
    const added = await officer.call("POST /loans/:id/milestones", {
        params,
        body: { name: "Survey" },
    });
    expect(added.items.slice(-2).map(({ name }) => name)).toEqual(["Survey", "Closing"]);
    const own = { id, milestoneId: added.items[5].id };

    const moved = await officer.call(EDIT, { params: own, body: { order: 3, name: "Appraisal" } });
    expect(moved.items[2]).toMatchObject({ name: "Appraisal", order: 3, status: "current" });
    expect(bar(await officer.call(EDIT, { params: own, body: { done: true } }))).toBe("xxxo...");
    expect((await inboxOf(agent))[0].title).toBe("Completed the milestone “Appraisal”");
    expect(bar(await officer.call(EDIT, { params: own, body: { done: false } }))).toBe("xxo....");

    await advanceLoan(officer, id, "approved");
    expect(bar(await officer.call("GET /loans/:id/milestones", { params }))).toBe("xxoxx..");
    await advanceLoan(officer, id, "closed");
    expect(bar(await officer.call("GET /loans/:id/milestones", { params }))).toBe("xx.xxxx");
    expect((await officer.attempt(REMOVE, { params: own })).statusCode).toBe(409);
});

test("a list holds from one to twenty, and another loan's milestone is not found", async () => {
    const { officer, id, params } = await loanIn(server, "submitted");
    const other = await loanIn(server, "submitted");
    const adds = await Promise.all(
        Array.from({ length: MAX_MILESTONES }, () =>
            officer.attempt("POST /loans/:id/milestones", { params, body: { name: "More" } }),
        ),
    );
    expect(adds.filter((reply) => reply.statusCode === 409)).toHaveLength(6);
    const [first, ...rest] = (await officer.call("GET /loans/:id/milestones", { params })).items;
    const foreign = { id: other.id, milestoneId: first.id };
    expect((await other.officer.attempt(REMOVE, { params: foreign })).statusCode).toBe(404);
    for (const one of rest) await officer.call(REMOVE, { params: { id, milestoneId: one.id } });
    const last = await officer.attempt(REMOVE, { params: { id, milestoneId: first.id } });
    expect(last.json().code).toBe("last_milestone");
});
