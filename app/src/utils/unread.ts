import { MOST_UNREAD } from "@mortgage/core/api/limits";

/** `7`, or `99+` where the server stopped counting. */
export function formatUnread(count: number): string {
    return count < MOST_UNREAD ? String(count) : `${MOST_UNREAD - 1}+`;
}
