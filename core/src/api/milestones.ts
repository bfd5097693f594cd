import type { RouteTable } from "./contract";

export const milestoneRoutes = {} as const satisfies RouteTable;
