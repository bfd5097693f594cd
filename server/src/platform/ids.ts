import { randomBytes } from "node:crypto";

let last = 0;

/** An unguessable id. Ids sort by when they were made, so lists page by them. */
export function newId(): string {
    last = Math.max(last + 1, Date.now() * 1000);
    return last.toString(16).padStart(14, "0") + randomBytes(8).toString("hex");
}

export function newToken(): string {
    return randomBytes(32).toString("base64url");
}
