import type { SystemTransfers } from "./transfers";

export const systemTransfers: SystemTransfers | null = null;
