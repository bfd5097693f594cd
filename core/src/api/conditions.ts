import type { RouteTable } from "./contract";

export const conditionRoutes = {} as const satisfies RouteTable;
