import type { NewsPost } from "@mortgage/core/api/news";
import { isLicensed } from "@mortgage/core/loan/rights";
import Newspaper from "lucide-react-native/icons/newspaper";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import SquarePen from "lucide-react-native/icons/square-pen";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { byline } from "../byline";
import { PostCard } from "./PostCard";

export function PublishedPost({ post }: { post: NewsPost }): ReactElement {
    const edit = useUser().id === post.officerId && (
        <IconButton
            icon={Pencil}
            tone="neutral"
            label={`Edit ${post.title}`}
            onPress={() => navigate("NewsEditor", { postId: post.id })}
        />
    );
    return <PostCard title={post.title} detail={byline(post)} body={post.body} action={edit} />;
}

const NOTHING_YET = {
    officer:
        "Tell your borrowers and partner agents what may affect a loan, such as a move in rates.",
    agent: "Posts from the loan officer you partner with will appear here.",
    borrower: "Your loan officer's posts on rates and the market will appear here.",
};

/** For a header. */
export function WritePostButton(): ReactElement | null {
    if (!isLicensed(useUser())) return null;
    return (
        <IconButton
            kind="quiet"
            icon={SquarePen}
            label="Write a post"
            onPress={() => navigate("NewsEditor")}
        />
    );
}

export function PostList(): ReactElement {
    const { role } = useUser();
    const posts = usePagedQuery("GET /news");
    return (
        <PagedList
            cards
            query={posts}
            initialNumToRender={4}
            renderItem={(post) => <PublishedPost post={post} />}
            empty={<EmptyState icon={Newspaper} title="No news yet" message={NOTHING_YET[role]} />}
        />
    );
}
