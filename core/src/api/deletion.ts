import type { RouteTable } from "./contract";

export const deletionRoutes = {} as const satisfies RouteTable;
