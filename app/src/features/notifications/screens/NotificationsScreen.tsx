import type { Notification } from "@mortgage/core/api/notifications";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/Glyph";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Row, Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { markNotificationsRead, useUnreadCount } from "@/data/changes/channel";
import { useAction } from "@/data/api/mutations";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { formatMoment } from "@/utils/moments";
import { StackScreen } from "@/features/shell/StackScreen";
import { FONT } from "@/theme/typography";
import { openNotification, TOPIC_ICONS } from "../topics";

function NotificationCard({ notification }: { notification: Notification }): ReactElement {
    const styles = useStyles();
    const { role } = useUser();
    const { type, title, body, read, createdAt } = notification;
    const when = formatMoment(createdAt);
    return (
        <Card
            aria-label={[read ? "" : "Unread", title, body, when].filter(Boolean).join(". ")}
            onPress={() => openNotification(notification, role)}
        >
            <Row align="flex-start">
                <IconCircle icon={TOPIC_ICONS[type]} tone={read ? "neutral" : "accent"} size={40} />
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="strong" style={read && styles.read}>
                        {title}
                    </Txt>
                    {body ? (
                        <Txt variant="detail" tone="secondary">
                            {body}
                        </Txt>
                    ) : null}
                    <Txt variant="caption" tone="secondary">
                        {when}
                    </Txt>
                </Stack>
                {!read && <View style={styles.dot} />}
            </Row>
        </Card>
    );
}

export default function NotificationsScreen(): ReactElement {
    const query = usePagedQuery("GET /notifications/inbox");
    const unread = useUnreadCount();
    const readAll = useAction(() => markNotificationsRead(), { onError: toastError });
    return (
        <StackScreen
            title="Notifications"
            scroll={false}
            action={
                unread > 0 && (
                    <IconButton
                        icon={CheckCheck}
                        label="Mark all read"
                        disabled={readAll.pending}
                        onPress={() => readAll.run()}
                    />
                )
            }
        >
            <PagedList
                query={query}
                renderItem={(notification) => <NotificationCard notification={notification} />}
                empty={
                    <EmptyState
                        icon={Bell}
                        title="Nothing yet"
                        message="When a loan moves, a document is reviewed or a message comes, you will see it here."
                    />
                }
            />
        </StackScreen>
    );
}

const useStyles = themedStyles(({ tones }) => ({
    read: { fontFamily: FONT.regular },
    dot: {
        width: 10,
        height: 10,
        marginTop: 6,
        borderRadius: 5,
        backgroundColor: tones.accent.ink,
    },
}));
