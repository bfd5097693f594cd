import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { Section } from "@/components/Section";
import { useApiQuery } from "@/data/queries";
import { navigate } from "@/navigation/navigate";
import { byline } from "./byline";

/** The newest post's heading, or nothing. It loads no Markdown code. */
export function LatestNews(): ReactElement | null {
    const post = useApiQuery("GET /news/latest").data?.post;
    if (!post) return null;
    return (
        <Section
            title="News"
            action={{
                label: "See all",
                "aria-label": "See all news",
                onPress: () => navigate("NewsList"),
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
