import { readFile, stat } from "node:fs/promises";
import {
    describeLimitFile,
    LIMIT_NAMES,
    LOAN_LIMITS,
    outdatedLimitsNotice,
} from "@mortgage/core/finance/programs/loanLimits";
import { MOST_BYTES, notHudFile, readHudFile } from "../loanLimits/readHudFile";
import { storeLimits } from "../loanLimits/store";
import { codeOf, CommandError, Refusal } from "../platform/errors";
import { transact } from "../platform/services";
import { FILE_PROBLEMS } from "./fileProblems";
import { withServices } from "./services";

async function load(path: string): Promise<void> {
    if ((await stat(path)).size > MOST_BYTES) throw notHudFile();
    const file = readHudFile(await readFile(path));
    await withServices(async (services) => {
        const loaded = await transact(services, (tx) => storeLimits(tx, file));
        console.log(`Loaded ${LIMIT_NAMES[loaded.kind]} limits: ${describeLimitFile(loaded)}.`);
        if (loaded.year < LOAN_LIMITS.year)
            console.log(`Where one is below ${LOAN_LIMITS.year}'s floor, the floor applies.`);
        const notice = outdatedLimitsNotice(services.now());
        if (notice) console.log(notice);
    });
}

export async function limitsImport(path: string): Promise<void> {
    await load(path).catch((error: unknown) => {
        const cause = error instanceof Refusal ? error.message : FILE_PROBLEMS[codeOf(error) ?? ""];
        throw cause ? new CommandError(`Nothing was imported from ${path}. ${cause}`) : error;
    });
}
