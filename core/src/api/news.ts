import type { RouteTable } from "./contract";

export const newsRoutes = {} as const satisfies RouteTable;
