import type { Area } from "../http/call";

export const applicationArea: Area = { routes() {} };
