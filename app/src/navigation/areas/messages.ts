import type { Area } from "../area";

export type MessagesScreens = {
    Messages: undefined;
    News: undefined;
    Thread: { loanId: string };
    NewsList: undefined;
    NewsPost: { postId: string };
    Unsent: undefined;
};

export const messagesArea: Area<MessagesScreens> = {};
