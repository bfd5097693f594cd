import type { PageText } from "./page";
import { READING_VERSION, type DocumentReading } from "./reading";

export function readDocument(_pages: PageText[]): DocumentReading {
    return { version: READING_VERSION, kind: "other", papers: [] };
}
