import type { RouteKey } from "@mortgage/core/api/routes";
import { expect, test } from "vitest";
import { ACCESS_TABLE } from "../access/table";
import { seededRandom } from "../random";
import { newTeam, serverForFile } from "../server";
import { valuesFrom } from "./schemaValues";

const REQUESTS = Number(process.env.FUZZ_REQUESTS ?? 2000);
const REQUESTS_A_TEAM = 50;

const server = await serverForFile();
const { paths } = (await server.nobody.call("GET /openapi.json")) as any;
const operations = Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, operation]) => ({
        key: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}` as RouteKey,
        operation,
    })),
);

// Each request starts from a valid one, so that it gets past the ids and reaches the rules.
test(
    `${REQUESTS} requests made from the OpenAPI document get no 500`,
    { timeout: 900_000 },
    async () => {
        const random = seededRandom(Number(process.env.FUZZ_SEED ?? 1));
        const { vary, oddText } = valuesFrom(random);
        const each = Math.ceil(REQUESTS / operations.length);
        const faults = new Map<string, string>();
        const counts = { accepted: 0, refused: 0 };

        for (const { key, operation } of operations) {
            const row = ACCESS_TABLE[key]!;
            const allowed = (["borrower", "agent", "officer"] as const).filter(
                (role) => row[role] === 200,
            );
            const content = operation.requestBody?.content ?? {};
            const queried = operation.parameters.filter((parameter) => parameter.in === "query");
            const querySchema = {
                type: "object",
                properties: Object.fromEntries(queried.map(({ name, schema }) => [name, schema])),
            };
            let caller, valid;
            let wasAccepted = false;
            for (let sent = 0; sent < each; sent++) {
                if (sent % REQUESTS_A_TEAM === 0) {
                    const team = await newTeam(server);
                    caller = team[allowed[(sent / REQUESTS_A_TEAM) % allowed.length] ?? "officer"];
                    valid = (await row.prepare?.({ ...team, server, caller })) ?? {};
                }
                const params = Object.entries(valid.params ?? {}).map(([name, value]) => [
                    name,
                    random() < 0.15 ? oddText() : value,
                ]);
                const input = {
                    params: Object.fromEntries(params),
                    query: {
                        ...asText(vary(querySchema, valid.query ?? {})),
                        ...(key === "GET /notifications" && { wait: 0 }),
                    },
                    body:
                        content["application/json"] &&
                        JSON.stringify(vary(content["application/json"].schema, valid.body ?? {})),
                    form: valid.form && {
                        ...asText(vary(content["multipart/form-data"].schema, valid.form)),
                        file: await damaged(valid.form.file, random),
                    },
                    headers: content["application/json"] && { "content-type": "application/json" },
                };
                const reply = await caller.attempt(key, input);
                counts[reply.statusCode < 400 ? "accepted" : "refused"]++;
                wasAccepted ||= reply.statusCode < 400;
                const isJson = reply.headers["content-type"]?.includes("json");
                if (
                    reply.statusCode >= 500 ||
                    (reply.statusCode >= 400 && isJson && !reply.json().message)
                ) {
                    faults.set(key, JSON.stringify(input).slice(0, 600));
                }
            }
            // So that every route's queries run on this engine.
            if (!wasAccepted && allowed.length > 0) {
                const { statusCode, body } = await caller.attempt(key, valid);
                if (statusCode >= 400) faults.set(key, `The valid request got ${body}`);
            }
        }
        console.log(counts);
        expect(Object.fromEntries(faults)).toEqual({});
        expect(Math.min(counts.accepted, counts.refused)).toBeGreaterThan(REQUESTS / 10);
    },
);

function asText(fields: unknown) {
    const text = (value) =>
        typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
    return Object.fromEntries(
        Object.entries(fields ?? {})
            .slice(0, 20)
            .map(([name, value]) => [name, text(value)]),
    );
}

async function damaged(file: File, random: () => number) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    for (let flips = 0; flips < 8 && random() < 0.6; flips++)
        bytes[Math.floor(random() * bytes.length)] = random() * 256;
    return new File(
        [random() < 0.2 ? bytes.subarray(0, random() * bytes.length) : bytes],
        file.name,
    );
}
