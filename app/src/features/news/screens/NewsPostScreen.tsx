import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { PublishedPost } from "../components/PostList";

export default function NewsPostScreen({ postId }: ScreenProps<"NewsPost">): ReactElement {
    const post = useApiQuery("GET /news/:id", { params: { id: postId } });
    return (
        <StackScreen title="News" onRefresh={post.refetch}>
            <QueryView query={post}>{(data) => <PublishedPost post={data} />}</QueryView>
            <Button kind="tinted" label="All news" onPress={() => returnTo("NewsList")} />
        </StackScreen>
    );
}
