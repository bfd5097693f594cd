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
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { formatRecentDay } from "@/utils/moments";
import { PendingBubble, SentBubble } from "./Bubble";

interface MessageListProps {
    loanId: string;
    onHide?: (message: Message) => unknown;
}

interface SentRowProps extends Pick<MessageListProps, "onHide"> {
    message: Message;
    earlier?: Message;
}

const SentRow = memo(function SentRow({ message, earlier, onHide }: SentRowProps): ReactElement {
    return (
        <View>
            {(!earlier || dayOf(earlier.sentAt) !== dayOf(message.sentAt)) && (
                <Txt center variant="caption" tone="secondary" style={styles.day}>
                    {formatRecentDay(message.sentAt)}
                </Txt>
            )}
            <SentBubble message={message} onHide={onHide} />
        </View>
    );
});

export function MessageList({ loanId, onHide }: MessageListProps): ReactElement {
    const { history, entries } = useThreadEntries(loanId);
    const list = useRef<FlatList<Entry>>(null);
    useMarkRead(loanId, history.items[0]?.id, useIsFocused());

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
            extraData={onHide}
            renderItem={({ item: { job, message }, index }) =>
                job ? (
                    <PendingBubble job={job} />
                ) : (
                    <SentRow
                        message={message}
                        earlier={entries[index + 1]?.message}
                        onHide={onHide}
                    />
                )
            }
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
    day: { paddingVertical: SPACE.md, fontWeight: "600" },
});
