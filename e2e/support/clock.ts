import { renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DAY } from "@mortgage/core/time/days";
import { scratchFolder } from "../../server/test/process";

const PRELOAD = new URL("../../server/test/faults/shiftedClock.mjs", import.meta.url);
/** In UTC. It is noon or an hour later at the tests' lender. */
const MIDDAY = 0.75 * DAY;

export type ServerClock = ReturnType<typeof serverClock>;

/** For a server started with `env`. It begins at the next midday, so no day ends during a test. */
export function serverClock() {
    const folder = scratchFolder();
    const CLOCK_FILE = path.join(folder, "clock");
    let ahead = (DAY + MIDDAY - (Date.now() % DAY)) % DAY;
    function passDays(days: number): void {
        ahead += days * DAY;
        writeFileSync(`${CLOCK_FILE}.new`, String(ahead));
        renameSync(`${CLOCK_FILE}.new`, CLOCK_FILE);
    }
    passDays(0);
    return {
        env: { CLOCK_FILE, NODE_OPTIONS: `--import=${PRELOAD}` },
        passDays,
        dispose: () => rmSync(folder, { recursive: true }),
    };
}
