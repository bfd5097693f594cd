import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { PublishedPost } from "../components/PostList";

const GONE = {
    title: "This post is no longer here",
    message: "It was deleted, or is by a loan officer you no longer work with.",
};

export default function NewsPostScreen({ postId }: ScreenProps<"NewsPost">): ReactElement {
    const post = useApiQuery("GET /news/:id", { params: { id: postId } });
    const allNews = { label: "All news", onPress: () => returnTo("NewsList") };
    return (
        <StackScreen title="News" onRefresh={post.refetch} gone={{ ...GONE, action: allNews }}>
            <QueryView query={post}>
                {(data) => (
                    <>
                        <PublishedPost post={data} />
                        <Button kind="tinted" {...allNews} />
                    </>
                )}
            </QueryView>
        </StackScreen>
    );
}
