import type { Contact } from "@mortgage/core/api/accounts";
import type { Message } from "@mortgage/core/api/messages";
import { dayOf } from "@mortgage/core/time/days";
import { useIsFocused } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { QueryState } from "@/components/QueryView";
import { EmptyState, LoadingState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { type Entry, useMarkRead, useThreadEntries } from "../hooks/useThread";
import { useUser } from "@/data/session/session";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { formatRecentDay } from "@/utils/moments";
import { PendingBubble, SentBubble } from "./Bubble";

interface MessageListProps {
    loanId: string;
    /** The agent who reads the thread now, unless that is the user. */
    agent?: Contact;
    onHide?: (message: Message) => unknown;
}

interface SentRowProps extends Pick<MessageListProps, "onHide"> {
    message: Message;
    earlier?: Message;
    keptFrom?: string;
    explain: boolean;
}

const SentRow = memo(function SentRow({ message, earlier, ...rest }: SentRowProps): ReactElement {
    return (
        <View>
            {(!earlier || dayOf(earlier.sentAt) !== dayOf(message.sentAt)) && (
                <Txt center variant="eyebrow" tone="secondary" style={styles.day}>
                    {formatRecentDay(message.sentAt)}
                </Txt>
            )}
            <SentBubble message={message} {...rest} />
        </View>
    );
});

/** Whether the agent misses it only because its writer was not shown that they would read it. */
function missesAgent(entry: Entry | undefined, agent: Contact | undefined): boolean {
    if (!entry || !agent) return false;
    const { job, message } = entry;
    if (job) return !job.payload.hiddenFromAgent && !job.payload.readers.includes(agent.id);
    return !message.hiddenFromAgent && !message.sharedWithAgent;
}

export function MessageList({ loanId, agent, onHide }: MessageListProps): ReactElement {
    const { history, entries } = useThreadEntries(loanId);
    const list = useRef<FlatList<Entry>>(null);
    const user = useUser();
    const newestReceived = history.items.find(({ senderId }) => senderId !== user.id);
    useMarkRead(loanId, newestReceived?.id, useIsFocused());

    const justWritten = entries[0]?.job?.id;
    useEffect(() => {
        if (justWritten) list.current?.scrollToOffset({ offset: 0 });
    }, [justWritten]);

    if (entries.length === 0) {
        if (history.data === undefined) return <QueryState query={history} />;
        return (
            <EmptyState
                icon={MessageCircle}
                title="No messages yet"
                message="Write the first one below, at any hour."
            />
        );
    }
    return (
        <FlatList
            ref={list}
            inverted
            testID="thread"
            tabIndex={0}
            data={entries}
            renderItem={({ item, index }) => {
                const keptFrom = missesAgent(item, agent) ? agent?.name : undefined;
                const privacy = { keptFrom, explain: !missesAgent(entries[index - 1], agent) };
                return item.job ? (
                    <PendingBubble job={item.job} {...privacy} />
                ) : (
                    <SentRow
                        message={item.message}
                        earlier={entries[index + 1]?.message}
                        onHide={onHide}
                        {...privacy}
                    />
                );
            }}
            ListFooterComponent={
                history.isFetchingNextPage ? (
                    <LoadingState label="Loading earlier messages" />
                ) : history.hasNextPage ? (
                    <Button kind="text" label="Load earlier messages" onPress={history.loadMore} />
                ) : null
            }
            onEndReached={() => history.isFetchNextPageError || history.loadMore()}
            onEndReachedThreshold={1}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[layout.column, styles.rows]}
        />
    );
}

const styles = StyleSheet.create({
    rows: { paddingVertical: SPACE.md },
    day: { paddingVertical: SPACE.md },
});
