import { rule } from "./rule";

export const READER_EVENTS = {
    documentRead: rule({ seenBy: "finances", stale: ["readings"] }),
    sentAnyway: rule({ seenBy: "finances", stale: ["readings"] }),
};
