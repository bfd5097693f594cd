import type { Area } from "../http/call";

export const listingsArea: Area = { routes() {} };
