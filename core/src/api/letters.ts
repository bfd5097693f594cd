import type { RouteTable } from "./contract";

export const letterRoutes = {} as const satisfies RouteTable;
