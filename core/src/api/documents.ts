import type { RouteTable } from "./contract";

export const documentRoutes = {} as const satisfies RouteTable;
