import type { Area } from "../http/call";
import { startReading } from "./queue";

export const readingArea: Area = { routes() {}, start: startReading };
