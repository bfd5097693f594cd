import type { Area } from "../http/call";

export const newsArea: Area = { routes() {} };
