import { newsForm, type NewsPost } from "@mortgage/core/api/news";
import Trash from "lucide-react-native/icons/trash-2";
import {
    type ReactElement,
    useDeferredValue,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { onceFresh } from "@/data/api/loadable";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { unlessGone } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import { PostCard } from "../components/PostCard";
import { postPublisher, type PostWords } from "../publish";

const FORMATTING = "You can use **bold**, *italics*, ## headings, - lists and [links](https://…).";

const CHANGES = {
    title: (title: string) => `The title is now “${title}”.`,
    body: () => "The text has changed: see “As published” below.",
};

interface EditorProps {
    post?: NewsPost;
    /** The post has been deleted since the editor opened. */
    isGone?: boolean;
}

function Editor({ post: opened, isGone }: EditorProps): ReactElement {
    const { name } = useUser();
    const post = isGone ? undefined : opened;
    const form = useTypedForm(newsForm, { title: opened?.title ?? "", body: opened?.body ?? "" });
    const others = useOthersChanges(form, post, CHANGES);
    const preview = useDeferredValue(useWatch({ control: form.control }));
    const whenInFront = useWhenInFront();
    const finished = useRef(false);
    useLeaveGuard(form.formState.isDirty, () => finished.current);
    const [publish] = useState(postPublisher);

    function finish(words: string): void {
        finished.current = true;
        void catchUp();
        toast(words);
        whenInFront(() => navigate("News"));
    }

    function edit({ id, title, body }: NewsPost, words: PostWords): Promise<NewsPost> {
        const params = { id };
        const changed = {
            title: words.title === title ? undefined : words.title,
            body: words.body === body ? undefined : words.body,
        };
        return others.save(
            (baseRevision) =>
                request("PATCH /news/:id", { params, body: { ...changed, baseRevision } }),
            () => request("GET /news/:id", { params }),
        );
    }

    const save = useAction((words: PostWords) => (post ? edit(post, words) : publish(words)), {
        onSuccess: () => finish(post ? "Saved" : "Published"),
        onError(error) {
            void catchUp();
            if (error.status !== 404) form.showError(error);
        },
    });
    const remove = useAction(
        (id: string) => request("DELETE /news/:id", { params: { id } }).catch(unlessGone),
        { onSuccess: () => finish("Post deleted"), onError: toastError },
    );

    const onGone = useEffectEvent(() => {
        form.clearErrors();
        // It was this screen that deleted it, and only the reply was lost.
        if (remove.error) finish("Post deleted");
    });
    useEffect(() => {
        if (isGone) onGone();
    }, [isGone, remove.error]);

    async function askToDelete({ id }: NewsPost): Promise<void> {
        const message = "Your borrowers and partners will no longer see it.";
        if (
            await confirm({
                title: "Delete this post?",
                message,
                action: "Delete post",
                icon: Trash,
                danger: true,
            })
        ) {
            await remove.run(id);
        }
    }

    return (
        <StackScreen
            title={post ? "Edit post" : "New post"}
            subtitle={post ? undefined : "Your borrowers and partners are notified"}
            action={
                post && (
                    <IconButton
                        kind="quiet"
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
                    busy={save.pending}
                    disabled={!save.online}
                    onPress={form.submit(save.run)}
                />
            }
        >
            {isGone && !remove.pending && (
                <Banner
                    tone="warn"
                    title="This post was deleted on another device"
                    message="Your words are still here, and can be published as a new post."
                />
            )}
            {post && (
                <OthersChangesBanner
                    title="This post was changed while you had it open"
                    changes={others.changes}
                />
            )}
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
            {post && others.changes.body && (
                <Section quiet title="As published">
                    <PostCard title={post.title} detail={name} body={post.body} />
                </Section>
            )}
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
    const fresh = onceFresh(post).data;
    const [data, setData] = useState(fresh);
    if (fresh && fresh !== data) setData(fresh);
    return (
        <QueryScreen
            title="Edit post"
            query={{ ...post, data }}
            gone={{ title: "This post has been deleted", message: "It can no longer be edited." }}
        >
            {(last) => <Editor post={last} isGone={post.error?.status === 404} />}
        </QueryScreen>
    );
}

export default function NewsEditorScreen({ postId }: ScreenProps<"NewsEditor">): ReactElement {
    return postId ? <EditorOfPost id={postId} /> : <Editor />;
}
