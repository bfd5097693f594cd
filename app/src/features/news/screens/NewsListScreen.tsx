import type { ReactElement } from "react";
import { StackScreen } from "@/features/shell/StackScreen";
import { PostList, WritePostButton } from "../components/PostList";

export default function NewsListScreen(): ReactElement {
    return (
        <StackScreen title="News" scroll={false} action={<WritePostButton />}>
            <PostList />
        </StackScreen>
    );
}
