import { HOUR } from "@mortgage/core/time/days";
import { sql } from "kysely";
import type { Area } from "./call";
import { openApiDocument } from "./openapi";
import { REPLY_LIFE } from "./replays";

let document: Promise<Record<string, unknown>> | undefined;

export const serviceArea: Area = {
    routes(api) {
        api.on("GET /health", async ({ db }) => {
            await sql`select 1`.execute(db);
            return { ok: true };
        });
        api.on("GET /openapi.json", () => (document ??= openApiDocument()));
    },
    jobs: [
        {
            name: "forget old replies and attempts",
            every: HOUR,
            async run({ db, now }) {
                await db.deleteFrom("replies").where("createdAt", "<", now(-REPLY_LIFE)).execute();
                await db.deleteFrom("attempts").where("resetAt", "<", now()).execute();
            },
        },
    ],
};
