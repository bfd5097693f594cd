import type { Area } from "../http/call";

export const partnersArea: Area = { routes() {} };
