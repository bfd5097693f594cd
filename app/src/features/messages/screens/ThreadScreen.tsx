import type { Message } from "@mortgage/core/api/messages";
import EyeOff from "lucide-react-native/icons/eye-off";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { IconButton } from "@/components/IconButton";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryState } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { toastError } from "@/components/toast";
import { composers } from "../storage/composer";
import { useThread } from "../hooks/useThread";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { Composer } from "../components/Composer";
import { ContactCard } from "../components/ContactCard";
import { MessageList } from "../components/MessageList";
import { agentAmong, othersIn, threadTitle } from "../wording";

export default function ThreadScreen({ loanId }: ScreenProps<"Thread">): ReactElement {
    const user = useUser();
    const query = useThread(loanId);
    const thread = query.data;
    const isLoading = composers.useStore(({ status }) => status === "loading");
    const [mode, setMode] = useState<"talking" | "people" | "hiding">("talking");
    const hide = useApiMutation("POST /loans/:id/messages/:messageId/hide", {
        manyAtOnce: true,
        onError: toastError,
    });
    const others = othersIn(thread, user);
    const agent = agentAmong(others);

    async function askToHide({ id }: Message): Promise<void> {
        const yes = await confirm({
            title: "Hide this message from the agent?",
            message: "They may have read it already. It can't be shown to them again.",
            action: "Hide message",
            icon: EyeOff,
        });
        if (yes) await hide.run({ params: { id: loanId, messageId: id } });
    }

    if (query.error?.status === 404) {
        return (
            <StackScreen title="Messages">
                <QueryState query={query} />
            </StackScreen>
        );
    }
    return (
        <StackScreen
            title={thread ? threadTitle(thread, user) : "Messages"}
            scroll={false}
            action={
                thread && (
                    <IconButton
                        icon={Users}
                        kind="quiet"
                        label="People in this conversation"
                        onPress={() => setMode("people")}
                    />
                )
            }
            pinned={
                mode === "hiding" && (
                    <Banner
                        icon={EyeOff}
                        message="Choose the messages to hide from the agent."
                        action={{ label: "Done", onPress: () => setMode("talking") }}
                    />
                )
            }
            footer={!isLoading && <Composer loanId={loanId} thread={thread} />}
        >
            <MessageList
                loanId={loanId}
                agent={agent}
                onHide={mode === "hiding" ? askToHide : undefined}
            />
            <Sheet
                open={mode === "people"}
                onClose={() => setMode((now) => (now === "people" ? "talking" : now))}
                title="In this conversation"
            >
                <MenuGroup>
                    {others.map((contact) => (
                        <ContactCard key={contact.id} contact={contact} />
                    ))}
                </MenuGroup>
                {agent && (
                    <Button
                        kind="tinted"
                        icon={EyeOff}
                        label="Hide a sent message from the agent"
                        disabled={!hide.online}
                        onPress={() => setMode("hiding")}
                    />
                )}
            </Sheet>
        </StackScreen>
    );
}
