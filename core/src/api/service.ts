import { z } from "zod";
import type { RouteTable } from "./routeSpec";
import { done } from "./fields";

export const serviceRoutes = {
    "GET /health": { summary: "200 when the server is ready", access: "public", response: done },
    "GET /openapi.json": {
        summary: "This document",
        access: "public",
        response: z.record(z.string(), z.unknown()),
    },
} as const satisfies RouteTable;
