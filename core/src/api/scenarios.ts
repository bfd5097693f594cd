import type { RouteTable } from "./contract";

export const scenarioRoutes = {} as const satisfies RouteTable;
