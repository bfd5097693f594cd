import type { RouteSpec } from "@mortgage/core/api/contract";
import { errorBody } from "@mortgage/core/api/fields";
import { routes } from "@mortgage/core/api/routes";
import { z } from "zod";
import { version } from "../../../package.json";

type JsonSchema = z.core.JSONSchema.BaseSchema;

const BINARY: JsonSchema = { type: "string", format: "binary" };

function jsonSchema(schema: z.ZodType, io: "input" | "output"): JsonSchema {
    return { ...z.toJSONSchema(schema, { io, unrepresentable: "any" }), $schema: undefined };
}

function parameters(method: string, path: string, { query }: RouteSpec): object[] {
    const { properties = {}, required = [] } = query ? jsonSchema(query, "input") : {};
    return [
        ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
            name,
            in: "path",
            required: true,
            schema: { type: "string" },
        })),
        ...Object.entries(properties).map(([name, schema]) => ({
            name,
            in: "query",
            required: required.includes(name),
            schema,
        })),
        ...(method === "GET"
            ? []
            : [
                  {
                      name: "Idempotency-Key",
                      in: "header",
                      schema: { type: "string", maxLength: 200 },
                  },
              ]),
    ];
}

function requestBody({ body, form }: RouteSpec): object | undefined {
    if (!form)
        return body && { content: { "application/json": { schema: jsonSchema(body, "input") } } };
    const { properties, required = [] } = jsonSchema(form, "input");
    const schema = {
        type: "object",
        properties: { ...properties, file: BINARY },
        required: [...required, "file"],
    };
    return { content: { "multipart/form-data": { schema } } };
}

function operation(method: string, path: string, spec: RouteSpec): object {
    const { summary, access, response, produces = "application/json" } = spec;
    return {
        summary,
        description: Array.isArray(access) ? `For: ${access.join(", ")}.` : undefined,
        security: access === "public" ? [] : [{ session: [] }],
        parameters: parameters(method, path, spec),
        requestBody: requestBody(spec),
        responses: {
            200: {
                description: "Done",
                content: {
                    [produces]: { schema: response ? jsonSchema(response, "output") : BINARY },
                },
            },
            default: { $ref: "#/components/responses/refusal" },
        },
    };
}

export function openApiDocument(): Record<string, unknown> {
    const paths: Record<string, Record<string, object>> = {};
    for (const [key, spec] of Object.entries(routes)) {
        const [method, path] = key.split(" ");
        (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {})[method.toLowerCase()] = operation(
            method,
            path,
            spec,
        );
    }
    return {
        openapi: "3.1.0",
        info: { title: "Mortgage Lending", version },
        paths,
        components: {
            securitySchemes: { session: { type: "http", scheme: "bearer" } },
            responses: {
                refusal: {
                    description: "Refused or failed, with a message fit to show",
                    content: { "application/json": { schema: jsonSchema(errorBody, "output") } },
                },
            },
        },
    };
}
