import { statSync } from "node:fs";
import { countOf } from "@mortgage/core/finance/money/format";
import { lostFiles } from "../backup/archive";
import { restoreBackup } from "../backup/read";
import { writeBackup } from "../backup/write";
import { CommandError } from "../platform/errors";
import { readSettings } from "../platform/settings";
import { settingsOfExistingData, withServices } from "./services";

function warnOfLost(keys: string[]): void {
    if (keys.length === 0) return;
    console.error(
        `Warning: ${lostFiles("this backup", keys)}\nTheir documents and letters are listed, but cannot be opened.`,
    );
}

export async function backup(file: string, options: { allowMissing?: boolean }): Promise<void> {
    const settings = settingsOfExistingData();
    if (statSync(file, { throwIfNoEntry: false })?.size)
        throw new CommandError(`${file} exists. Give a new name.`);
    await withServices(async (services) => {
        const { files, lost } = await writeBackup(services, file, options);
        console.log(`Wrote ${file}, with the database and ${countOf(files, "stored file")}.`);
        console.log(
            settings.DATA_KEY
                ? "The encryption key is NOT in it. Keep DATA_KEY apart: nothing can be restored without it."
                : "The encryption key is in it, so it alone restores everything. Guard it as you would the data.",
        );
        warnOfLost(lost);
    });
}

export async function restore(file: string): Promise<void> {
    const { createdAt, files, lost } = await restoreBackup(readSettings(process.env), file);
    console.log(
        `Restored the backup of ${createdAt}, with ${countOf(files.length, "stored file")}.`,
    );
    warnOfLost(lost);
}
