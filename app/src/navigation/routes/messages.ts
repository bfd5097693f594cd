import type { MessagesScreens } from "../params";
import type { Area } from "./screenEntry";

type News = typeof import("@/features/news");

function news<Name extends keyof News>(name: Name): () => Promise<{ default: News[Name] }> {
    return async () => ({ default: (await import("@/features/news"))[name] });
}

export const messagesArea: Area<MessagesScreens> = {
    Messages: {
        path: "messages",
        load: () => import("@/features/messages/screens/MessagesScreen"),
    },
    Thread: {
        path: "loans/:loanId/messages",
        load: () => import("@/features/messages/screens/ThreadScreen"),
    },
    Attachment: {
        path: "loans/:loanId/messages/:messageId",
        load: () => import("@/features/messages/screens/AttachmentScreen"),
    },
    News: { path: "posts", roles: ["officer"], load: news("News") },
    NewsEditor: {
        path: "posts/write",
        roles: ["officer"],
        licensed: true,
        load: news("NewsEditor"),
    },
    NewsList: { path: "news", load: news("NewsList") },
    NewsPost: { path: "news/:postId", load: news("NewsPost") },
    Unsent: { path: "unsent", load: () => import("@/features/unsent/screens/UnsentScreen") },
};
