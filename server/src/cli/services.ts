import { MIGRATIONS } from "../migrations";
import { closeServices, openServices, openStorage } from "../platform/open";
import type { Services } from "../platform/services";
import { readSettings } from "../platform/settings";

export function servicesFromEnvironment(): Promise<Services> {
    const settings = readSettings(process.env);
    return openServices(settings, openStorage(settings), MIGRATIONS);
}

/** Runs a command on the installation's data, whether or not the server is running. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
    const services = await servicesFromEnvironment();
    await work(services).finally(() => closeServices(services));
}
