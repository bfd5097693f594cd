import { readFile, stat } from "node:fs/promises";
import { countOf } from "@mortgage/core/finance/money/format";
import { readListings, type ListingsFile } from "../listings/import/readListings";
import { storeHomes } from "../listings/import/storeHomes";
import { codeOf, CommandError } from "../platform/errors";
import { FILE_PROBLEMS } from "./fileProblems";
import { withServices } from "./services";

const LARGEST_MB = 400;
const HOMES_PER_REPORT = 10_000;

const PROBLEMS: Record<string, string> = {
    ...FILE_PROBLEMS,
    ERR_ENCODING_INVALID_ENCODED_DATA:
        'It is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
};

async function load(file: string): Promise<ListingsFile> {
    try {
        if ((await stat(file)).size > LARGEST_MB * 2 ** 20) {
            throw new CommandError(
                `It is larger than ${LARGEST_MB} MB. Split it, and import each part.`,
            );
        }
        console.error(`Reading ${file}`);
        return readListings(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(file)));
    } catch (error) {
        const problem =
            error instanceof CommandError ? error.message : PROBLEMS[codeOf(error) ?? ""];
        throw problem ? new CommandError(`Nothing was imported from ${file}. ${problem}`) : error;
    }
}

export async function listingsImport(file: string): Promise<void> {
    const listings = await load(file);
    const { homes, report, skipped } = listings;
    await withServices(async (services) => {
        const { added, updated, unchanged, removed, alerts } = await storeHomes(
            services,
            listings,
            (done) => {
                if (done % HOMES_PER_REPORT === 0)
                    console.error(`Stored ${done} of ${homes.length}`);
            },
        );
        if (report.length > 0) console.log(report.join("\n"));
        console.log(
            `${added} added, ${updated} updated, ${unchanged} unchanged, ${removed} removed, ${skipped} skipped. ${countOf(alerts, "alert")} sent.`,
        );
    });
}
