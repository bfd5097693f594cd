import type { Area } from "../http/call";

export const documentsArea: Area = { routes() {} };
