import type { RouteTable } from "./contract";

export const listingRoutes = {} as const satisfies RouteTable;
