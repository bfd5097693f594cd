import type { Area } from "../http/call";

export const conditionsArea: Area = { routes() {} };
