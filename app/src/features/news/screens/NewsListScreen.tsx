import type { ReactElement } from "react";
import { StackScreen } from "@/features/shell/StackScreen";
import { PostList } from "../components/PostList";

export default function NewsListScreen(): ReactElement {
    return (
        <StackScreen title="News" scroll={false}>
            <PostList />
        </StackScreen>
    );
}
