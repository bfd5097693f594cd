import { newsForm, type NewsPost } from "@mortgage/core/api/news";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useDeferredValue, useRef } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { PostCard } from "../components/PostCard";

const FORMATTING = "You can use **bold**, *italics*, ## headings, - lists and [links](https://…).";

function Editor({ post }: { post?: NewsPost }): ReactElement {
    const { name } = useUser();
    const initial = { title: post?.title ?? "", body: post?.body ?? "" };
    const form = useTypedForm(newsForm, initial);
    const typed = useWatch({ control: form.control });
    const preview = useDeferredValue(typed);
    const finished = useRef(false);
    useLeaveGuard(
        typed.title !== initial.title || typed.body !== initial.body,
        () => finished.current,
    );

    function finish(words: string): void {
        finished.current = true;
        toast(words);
        navigate("News");
    }
    const onError = form.showError;
    const publish = useApiMutation("POST /news", { onSuccess: () => finish("Published"), onError });
    const edit = useApiMutation("PATCH /news/:id", { onSuccess: () => finish("Saved"), onError });
    const remove = useApiMutation("DELETE /news/:id", {
        onSuccess: () => finish("Post deleted"),
        onError: toastError,
    });

    async function askToDelete({ id }: NewsPost): Promise<void> {
        const message = "Your borrowers and partners will no longer see it.";
        if (
            await confirm({
                title: "Delete this post?",
                message,
                action: "Delete post",
                danger: true,
            })
        ) {
            await remove.run({ params: { id } });
        }
    }

    return (
        <StackScreen
            title={post ? "Edit post" : "New post"}
            subtitle={post ? undefined : "Your borrowers and partners are notified"}
            action={
                post && (
                    <IconButton
                        icon={Trash}
                        tone="bad"
                        label="Delete"
                        disabled={!remove.online}
                        onPress={() => askToDelete(post)}
                    />
                )
            }
            footer={
                <Button
                    label={post ? "Save changes" : "Publish"}
                    busy={publish.pending || edit.pending}
                    disabled={!publish.online}
                    onPress={() =>
                        form.submit((body) =>
                            post
                                ? edit.run({ params: { id: post.id }, body })
                                : publish.run({ body }),
                        )()
                    }
                />
            }
        >
            <TextField form={form} name="title" label="Title" />
            <TextField
                form={form}
                name="body"
                label="Post"
                hint={FORMATTING}
                multiline
                numberOfLines={10}
            />
            <FormError form={form} />
            {Boolean(preview.title || preview.body) && (
                <Section quiet title="Preview">
                    <PostCard
                        title={preview.title || "Untitled"}
                        detail={name}
                        body={preview.body ?? ""}
                    />
                </Section>
            )}
        </StackScreen>
    );
}

function EditorOfPost({ id }: { id: string }): ReactElement {
    const post = useApiQuery("GET /news/:id", { params: { id }, staleTime: 0 });
    // The form must not start from a cached text that has been edited since.
    const data = post.isFetchedAfterMount ? post.data : undefined;
    return (
        <QueryScreen title="Edit post" query={{ ...post, data }}>
            {(fresh) => <Editor post={fresh} />}
        </QueryScreen>
    );
}

export default function NewsEditorScreen({ postId }: ScreenProps<"NewsEditor">): ReactElement {
    return postId ? <EditorOfPost id={postId} /> : <Editor />;
}
