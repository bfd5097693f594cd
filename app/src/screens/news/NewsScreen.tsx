import type { ReactElement } from "react";
import { TabScreen } from "../shell/TabScreen";
import { PostList } from "./PostList";

export default function NewsScreen(): ReactElement {
    return (
        <TabScreen eyebrow="For clients and partners" title="News" scroll={false}>
            <PostList />
        </TabScreen>
    );
}
