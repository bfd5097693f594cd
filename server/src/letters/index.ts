import type { Area } from "../http/call";

export const lettersArea: Area = { routes() {} };
