import type { RouteTable } from "./contract";

export const messageRoutes = {} as const satisfies RouteTable;
