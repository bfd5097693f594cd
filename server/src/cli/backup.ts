import { existsSync, statSync } from "node:fs";
import { countOf } from "@mortgage/core/finance/money/format";
import { restoreBackup } from "../backup/read";
import { writeBackup } from "../backup/write";
import { CommandError } from "../platform/errors";
import { sqliteFile } from "../platform/open";
import { readSettings } from "../platform/settings";
import { withServices } from "./services";

export async function backup(file: string): Promise<void> {
    const settings = readSettings(process.env);
    if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings))) {
        throw new CommandError(
            `There is nothing to back up in ${settings.DATA_DIR}. Check DATA_DIR.`,
        );
    }
    if (statSync(file, { throwIfNoEntry: false })?.size)
        throw new CommandError(`${file} exists. Give a new name.`);
    await withServices(async (services) => {
        const { files, lost } = await writeBackup(services, file);
        console.log(`Wrote ${file}, with the database and ${countOf(files, "stored file")}.`);
        console.log(
            settings.DATA_KEY
                ? "The encryption key is NOT in it. Keep DATA_KEY apart: nothing can be restored without it."
                : "The encryption key is in it, so it alone restores everything. Guard it as you would the data.",
        );
        if (lost.length > 0)
            throw new CommandError(
                `The store has lost these files, so the backup lacks them: ${lost.join(", ")}`,
            );
    });
}

export async function restore(file: string): Promise<void> {
    const { createdAt, files } = await restoreBackup(readSettings(process.env), file);
    console.log(
        `Restored the backup of ${createdAt}, with ${countOf(files.length, "stored file")}.`,
    );
}
