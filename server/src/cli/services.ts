import { existsSync } from "node:fs";
import { SECOND } from "@mortgage/core/time/days";
import { MIGRATIONS } from "../migrations";
import { CommandError } from "../platform/errors";
import { closeServices, openServices, openStorage, sqliteFile } from "../platform/open";
import type { Services } from "../platform/services";
import { readSettings, type Settings } from "../platform/settings";

/** For a command that would otherwise go to work on a new, empty installation. */
export function settingsOfExistingData(): Settings {
    const settings = readSettings(process.env);
    if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings)))
        throw new CommandError(`There is no data in ${settings.DATA_DIR}. Check DATA_DIR.`);
    return settings;
}

const QUERY_TIMEOUT = 30 * SECOND;

function servicesFromEnvironment(queryTimeout?: number): Promise<Services> {
    const settings = readSettings(process.env);
    return openServices(settings, openStorage(settings, queryTimeout), MIGRATIONS);
}

/** Runs a command on the installation's data, whether or not the server is running. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
    const services = await servicesFromEnvironment();
    await work(services).finally(() => closeServices(services));
}

/** A request's query has a time limit. Migrations, like commands, take what they need, so they run first. */
export async function servicesToServe(): Promise<Services> {
    if (process.env.DATABASE_URL) await (await servicesFromEnvironment()).db.destroy();
    return servicesFromEnvironment(QUERY_TIMEOUT);
}
