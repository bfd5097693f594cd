import type { ReactElement } from "react";
import { TabScreen } from "@/features/shell/TabScreen";
import { PostList, WritePostButton } from "../components/PostList";

export default function NewsScreen(): ReactElement {
    return (
        <TabScreen
            eyebrow="For clients and partners"
            title="News"
            scroll={false}
            action={<WritePostButton />}
        >
            <PostList />
        </TabScreen>
    );
}
