import type { RouteTable } from "./contract";

export const applicationRoutes = {} as const satisfies RouteTable;
