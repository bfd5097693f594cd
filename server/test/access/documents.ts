import type { AccessCases } from "./cases";

export default {} satisfies AccessCases;
