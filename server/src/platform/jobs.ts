import { SECOND } from "@mortgage/core/time/days";
import { waitIsOver } from "./database/waits";
import { loggable } from "./errors";
import type { Services } from "./services";

/** Periodic work. One process takes each turn, but a slow turn can overlap the next: claim rows. */
export interface Job {
    name: string;
    /** Milliseconds. */
    every: number;
    run(services: Services): Promise<void>;
}

const TICK = 2 * SECOND;

async function takeTurn(services: Services, job: Job): Promise<boolean> {
    const { db, now } = services;
    const turn = { name: job.name, dueAt: now(job.every) };
    const taken = await db
        .insertInto("jobRuns")
        .values(turn)
        .onConflict((clash) =>
            clash
                .column("name")
                .doUpdateSet(turn)
                .where(waitIsOver(services, "jobRuns.dueAt", job.every)),
        )
        .returning("name")
        .executeTakeFirst();
    return taken !== undefined;
}

export async function runDueJobs(services: Services, jobs: Job[]): Promise<void> {
    const runs = await services.db.selectFrom("jobRuns").selectAll().execute();
    for (const job of jobs) {
        // Only saves a write: `takeTurn` decides.
        const dueAt = runs.find(({ name }) => name === job.name)?.dueAt ?? "";
        if (dueAt > services.now() && dueAt <= services.now(job.every)) continue;
        if (!(await takeTurn(services, job))) continue;
        await job.run(services).catch((error) => {
            services.log.error({ job: job.name, fault: loggable(error) }, "a job failed");
        });
    }
}

/** Runs jobs and retries mail until the returned function is called. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
    let running: Promise<void> | undefined;
    const timer = setInterval(() => {
        void services.sendMail();
        running ??= runDueJobs(services, jobs)
            .catch((error) =>
                services.log.error({ fault: loggable(error) }, "jobs could not start"),
            )
            .finally(() => (running = undefined));
    }, TICK);
    return async () => {
        clearInterval(timer);
        await running;
    };
}
