export interface PostRow {
    id: string;
    officerId: string;
    title: string;
    body: string;
    publishedAt: string;
    editedAt: string | null;
    revision: number;
}

declare module "../platform/database/types" {
    interface Tables {
        newsPosts: PostRow;
    }
}
