import type { Area } from "../area";

export type MessagesScreens = {
    Messages: undefined;
    News: undefined;
    Thread: { loanId: string };
    Attachment: { loanId: string; messageId: string };
    NewsList: undefined;
    NewsPost: { postId: string };
    NewsEditor: { postId?: string } | undefined;
    Unsent: undefined;
};

type News = typeof import("@/screens/news");

function news<Name extends keyof News>(name: Name): () => Promise<{ default: News[Name] }> {
    return async () => ({ default: (await import("@/screens/news"))[name] });
}

export const messagesArea: Area<MessagesScreens> = {
    Messages: { path: "messages", load: () => import("@/screens/messages/MessagesScreen") },
    Thread: {
        path: "loans/:loanId/messages",
        load: () => import("@/screens/messages/ThreadScreen"),
    },
    Attachment: {
        path: "loans/:loanId/messages/:messageId",
        load: () => import("@/screens/messages/AttachmentScreen"),
    },
    News: { path: "posts", roles: ["officer"], load: news("News") },
    NewsEditor: { path: "posts/write", roles: ["officer"], load: news("NewsEditor") },
    NewsList: { path: "news", load: news("NewsList") },
    NewsPost: { path: "news/:postId", load: news("NewsPost") },
    Unsent: { path: "unsent", load: () => import("@/screens/unsent/UnsentScreen") },
};
