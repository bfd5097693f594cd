import type { RouteSpec } from "@mortgage/core/api/routeSpec";
import { errorBody } from "@mortgage/core/api/fields";
import { routes } from "@mortgage/core/api/routes";
import Fastify, { type FastifySchema } from "fastify";
import { z } from "zod";
import { version } from "../../../package.json";

type JsonSchema = z.core.JSONSchema.BaseSchema;

const BINARY: JsonSchema = { type: "string", format: "binary" };
const WRITE_HEADERS = z.object({ "Idempotency-Key": z.string().max(200).optional() });

function jsonSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
    const { $schema: _, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: "any" });
    return rest;
}

function withFile(form: z.ZodType): JsonSchema {
    const { properties, required = [] } = jsonSchema(form, "input");
    return {
        type: "object",
        properties: { ...properties, file: BINARY },
        required: [...required, "file"],
    };
}

function schemaOf(method: string, spec: RouteSpec): FastifySchema {
    const { summary, access, query, body, form, response, produces = "application/json" } = spec;
    const schema = response ? jsonSchema(response, "output") : BINARY;
    return {
        summary,
        description: Array.isArray(access) ? `For: ${access.join(", ")}.` : undefined,
        security: access === "public" ? [] : [{ session: [] }],
        querystring: query && jsonSchema(query, "input"),
        headers: method === "GET" ? undefined : jsonSchema(WRITE_HEADERS, "input"),
        consumes: form && ["multipart/form-data"],
        body: form ? withFile(form) : body && jsonSchema(body, "input"),
        response: {
            200: { description: "Done", content: { [produces]: { schema } } },
            default: {
                description: "Refused or failed, with a message fit to show",
                $ref: "Refusal#",
            },
        },
    };
}

/** Written on an instance of its own that never listens, so that the server starts without the plugin. */
export async function openApiDocument(): Promise<Record<string, unknown>> {
    const app = Fastify().addSchema({ ...jsonSchema(errorBody, "output"), $id: "Refusal" });
    await app.register(import("@fastify/swagger"), {
        convertConstToEnum: false,
        refResolver: { buildLocalReference: ({ $id }) => String($id) },
        openapi: {
            openapi: "3.1.0",
            info: { title: "Mortgage Lending", version },
            components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
        },
    });
    for (const [key, spec] of Object.entries(routes)) {
        const [method, url] = key.split(" ");
        const config = { swaggerTransform: () => ({ url, schema: schemaOf(method, spec) }) };
        app.route({ method, url, config, handler() {} });
    }
    await app.ready();
    const document = app.swagger();
    // The plugin leaves out an empty list, and requires a body where the server takes none for `{}`.
    for (const operation of Object.values(document.paths!).flatMap(Object.values)) {
        operation.parameters ??= [];
        delete operation.requestBody?.required;
    }
    return { ...document };
}
