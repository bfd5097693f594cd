import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { useApiQuery } from "@/data/queries";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "../shell/StackScreen";
import { PublishedPost } from "./PostList";

export default function NewsPostScreen({ postId }: ScreenProps<"NewsPost">): ReactElement {
    const post = useApiQuery("GET /news/:id", { params: { id: postId } });
    return (
        <StackScreen title="News" onRefresh={post.refetch}>
            <QueryView query={post}>{(data) => <PublishedPost post={data} />}</QueryView>
            <Button kind="tinted" label="All news" onPress={() => returnTo("NewsList")} />
        </StackScreen>
    );
}
