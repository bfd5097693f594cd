import type { Area } from "../http/call";

export const milestonesArea: Area = { routes() {} };
