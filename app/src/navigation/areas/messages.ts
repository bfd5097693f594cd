import type { Area } from "../area";

export type MessagesScreens = {
    Messages: undefined;
    News: undefined;
    Thread: { loanId: string };
    NewsList: undefined;
    NewsPost: { postId: string };
    NewsEditor: { postId?: string } | undefined;
    Unsent: undefined;
};

export const messagesArea: Area<MessagesScreens> = {
    News: { path: "posts", roles: ["officer"], load: () => import("@/screens/news/NewsScreen") },
    NewsEditor: {
        path: "posts/write",
        roles: ["officer"],
        load: () => import("@/screens/news/NewsEditorScreen"),
    },
    NewsList: { path: "news", load: () => import("@/screens/news/NewsListScreen") },
    NewsPost: { path: "news/:postId", load: () => import("@/screens/news/NewsPostScreen") },
    Unsent: { path: "unsent", load: () => import("@/screens/unsent/UnsentScreen") },
};
