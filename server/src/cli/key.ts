import { rmSync } from "node:fs";
import { countOf } from "@mortgage/core/finance/money/format";
import { rotateKey } from "../backup/rotate";
import { generatedKey, generatedKeyFile } from "../platform/dataKey";
import { CommandError } from "../platform/errors";
import { openStorage } from "../platform/open";
import { settingsOfExistingData } from "./services";

export async function keyRotate(): Promise<void> {
    const settings = settingsOfExistingData();
    const { DATA_KEY, NEW_DATA_KEY } = settings;
    const generated = generatedKey(settings);
    const oldKey = DATA_KEY ?? generated;
    if (!NEW_DATA_KEY || NEW_DATA_KEY === oldKey) {
        throw new CommandError(
            "Set NEW_DATA_KEY to a new key, and keep a copy of it first; `openssl rand -hex 32` makes one.",
        );
    }
    const storage = openStorage(settings);
    const damaged = await rotateKey(settings, storage, NEW_DATA_KEY).finally(() =>
        storage.db.destroy(),
    );
    console.log(
        `The data is ${damaged === undefined ? "already" : "now"} under NEW_DATA_KEY. Set DATA_KEY to it, and start the server.`,
    );
    if (generated !== undefined && generated === oldKey) {
        rmSync(generatedKeyFile(settings));
        console.log(`${generatedKeyFile(settings)} is removed, and new backups hold no key.`);
    }
    console.log("Earlier backups open only with the old key. Make a new one.");
    if (damaged)
        console.error(`Warning: ${countOf(damaged, "row")} did not open, and stayed as before.`);
}
