import type { Area } from "../http/call";

export const scenariosArea: Area = { routes() {} };
