import type { NewsPost } from "@mortgage/core/api/news";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { Section } from "@/components/Section";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { byline } from "../byline";

/** The newest post's heading. It loads no Markdown code. */
export function LatestNews({ post }: { post: Omit<NewsPost, "body"> }): ReactElement {
    return (
        <Section
            title="News"
            action={{
                label: "See all",
                "aria-label": "See all news",
                ...linkTo("NewsList"),
            }}
        >
            <ListCard
                icon={Newspaper}
                title={post.title}
                detail={byline(post)}
                onPress={() => navigate("NewsPost", { postId: post.id })}
            />
        </Section>
    );
}
