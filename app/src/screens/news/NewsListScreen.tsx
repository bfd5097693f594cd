import type { ReactElement } from "react";
import { StackScreen } from "../shell/StackScreen";
import { PostList } from "./PostList";

export default function NewsListScreen(): ReactElement {
    return (
        <StackScreen title="News" scroll={false}>
            <PostList />
        </StackScreen>
    );
}
