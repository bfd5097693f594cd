import type { Area } from "../http/call";

export const messagesArea: Area = { routes() {} };
