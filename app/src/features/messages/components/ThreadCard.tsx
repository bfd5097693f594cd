import type { Thread } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { formatTimeOrDay } from "@/utils/moments";
import { firstName } from "@/utils/names";
import { formatUnread } from "@/utils/unread";
import { threadTitle } from "../wording";

export function ThreadCard({ thread }: { thread: Thread }): ReactElement {
    const user = useUser();
    const { loanId, status, unread, latest } = thread;
    const title = threadTitle(thread, user);
    const sender = latest && (latest.senderId === user.id ? "You" : firstName(latest.senderName));
    return (
        <Card onPress={() => navigate("Thread", { loanId })}>
            <Row>
                {accountMay(user, "apply") ? (
                    <IconCircle icon={MessageCircle} />
                ) : (
                    <Avatar name={title} />
                )}
                <Stack gap="xs" style={layout.grow}>
                    <Row gap="sm" spread wrap>
                        <Txt variant="strong" style={{ flexShrink: 1 }}>
                            {title}
                        </Txt>
                        {latest && (
                            <Txt variant="caption" tone="secondary">
                                {formatTimeOrDay(latest.sentAt)}
                            </Txt>
                        )}
                    </Row>
                    <Txt
                        variant="detail"
                        tone={unread > 0 ? undefined : "secondary"}
                        numberOfLines={2}
                        testID="excerpt"
                    >
                        {latest
                            ? `${sender}: ${latest.preview}`
                            : "No messages yet. Tap to write one."}
                    </Txt>
                    {(unread > 0 || isFinal(status)) && (
                        <Row gap="sm" wrap>
                            {unread > 0 && <Badge label={`${formatUnread(unread)} unread`} />}
                            {isFinal(status) && (
                                <Badge tone="neutral" label={STATUS_NAMES[status]} />
                            )}
                        </Row>
                    )}
                </Stack>
            </Row>
        </Card>
    );
}
