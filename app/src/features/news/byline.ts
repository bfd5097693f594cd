import type { NewsPost } from "@mortgage/core/api/news";
import { dayOf, formatDay } from "@mortgage/core/time/days";

export function byline({ publishedAt, officerName, editedAt }: Omit<NewsPost, "body">): string {
    return `${formatDay(dayOf(publishedAt))} · ${officerName}${editedAt ? " · Edited" : ""}`;
}
