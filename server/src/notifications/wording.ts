import type { Notification } from "@mortgage/core/api/notifications";
import type { Services } from "../platform/services";
import type { NotificationRow } from "./tables";

export interface Wording {
    title: string;
    body?: string;
}

/** Tied to what it is about and not to its row, so that one text serves all of a post's readers. */
function placeOf(refId: string): string {
    return `notification/${refId}`;
}

export function sealWording(
    { cipher }: Services,
    refId: string,
    { title, body = "" }: Wording,
): string {
    return cipher.seal({ title, body }, placeOf(refId));
}

export function presentNotification({ cipher }: Services, row: NotificationRow): Notification {
    const wording = cipher.open<Required<Wording>>(row.sealed, placeOf(row.refId));
    return { ...row, ...wording, read: row.read === 1 };
}
