import type { RouteTable } from "./contract";

export const partnerRoutes = {} as const satisfies RouteTable;
