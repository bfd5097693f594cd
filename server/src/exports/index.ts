import type { Area } from "../http/call";

export const exportsArea: Area = { routes() {} };
