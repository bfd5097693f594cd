import { HOUR } from "@mortgage/core/time/days";
import type { Job } from "../jobs";
import type { Tx } from "../services";
import { forgetValue, namesStartingWith, writeValue } from "../storedValues";

const DISCARDED = "discarded/";

/** For a file whose row this transaction deletes. It goes after the commit, or else with the job. */
export async function discardFile(tx: Tx, key: string): Promise<void> {
    await writeValue(tx.db, DISCARDED + key, true);
    tx.afterCommit.push(() => tx.files.remove(key));
}

/** Makes up for a store that was away, or a process that was killed, just after such a commit. */
export const removeDiscardedFiles: Job = {
    name: "remove discarded files",
    every: HOUR,
    async run({ db, files }) {
        for (const name of await namesStartingWith(db, DISCARDED)) {
            await files.remove(name.slice(DISCARDED.length));
            await forgetValue(db, name);
        }
    },
};
