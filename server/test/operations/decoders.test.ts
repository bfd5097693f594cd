import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { slowDrawing } from "../awkwardPdfs";
import { loanWithCondition, pdfOf } from "../documents";
import { fileOf } from "../photos";
import type { ServerProcess } from "../process";
import { serve, teamOn, testFolder } from "./installation";

const HEIC = fileOf(readFileSync(new URL("../files/turned.heic", import.meta.url)), "a.heic");
/** Less than both the time that a page is given and the time that a process stays idle. */
const SOON = { timeout: 15_000 };

function decodersOf({ pid }: ServerProcess) {
    return String(spawnSync("pgrep", ["-P", String(pid), "-f", "decoderThread"]).stdout)
        .split("\n")
        .filter(Boolean)
        .map(Number);
}

function stateOf(pid: number) {
    return String(spawnSync("ps", ["-o", "stat=", "-p", String(pid)]).stdout).trim();
}

function secondsSpentBy(pid: number) {
    const time = String(execFileSync("ps", ["-o", "time=", "-p", String(pid)]));
    return time.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
}

/** A server whose one decoder is drawing a page that takes longer than any test. */
async function drawingServer() {
    const server = await serve({ DATA_DIR: testFolder() });
    const team = await teamOn(server);
    const loan = await loanWithCondition(team);
    const { id } = await loan.upload(await slowDrawing(150_000));
    const [decoder] = decodersOf(server);
    const before = secondsSpentBy(decoder);
    const leave = new AbortController();
    const view = fetch(`${server.url}/documents/${id}/pages/1`, {
        headers: { authorization: `Bearer ${team.officer.token}` },
        signal: leave.signal,
    });
    view.catch(() => {});
    // The count is in whole seconds, and the tidying after the upload alone can turn one.
    await expect
        .poll(() => secondsSpentBy(decoder), { timeout: 120_000, interval: 250 })
        .toBeGreaterThan(before + 1);
    return { server, team, loan, decoder, view, leave };
}

test("a slow drawing holds up nobody else, and stops once its viewer leaves", async () => {
    const { server, team, loan, decoder, view, leave } = await drawingServer();
    const other = await loanWithCondition({ ...team, borrower: await server.person("borrower") });
    const pageOf = ({ id }: { id: string }, who = team.officer) =>
        who.call("GET /documents/:id/pages/:page", { params: { id, page: "1" } });
    const sameLoan = await loan.upload();
    await pageOf(sameLoan, team.borrower);
    await pageOf(await other.upload(HEIC, team.officer));
    expect(await Promise.race([view, "still drawing"])).toBe("still drawing");

    leave.abort();
    await expect.poll(() => decodersOf(server), SOON).not.toContain(decoder);
    await pageOf(sameLoan);
});

test("a decoder that the system ends is no fault of the file's", async () => {
    const { loan, decoder, view } = await drawingServer();
    process.kill(decoder, "SIGKILL");
    expect((await view).status).toBe(503);
    expect(await loan.upload(await pdfOf(2))).toMatchObject({ pages: 2 });
});

test("a decoder at work ends with its server", async () => {
    const { server, decoder } = await drawingServer();
    await server.stop("SIGKILL");
    await expect.poll(() => stateOf(decoder), SOON).toMatch(/^(Z|$)/);
});
