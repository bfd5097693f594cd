import type { Area } from "../http/call";

export const deletionArea: Area = { routes() {} };
