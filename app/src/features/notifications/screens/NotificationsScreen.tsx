import type { Notification } from "@mortgage/core/api/notifications";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FeedRow } from "@/components/FeedRow";
import { IconCircle } from "@/components/Glyph";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { markNotificationsRead, useUnreadCount } from "@/data/changes/channel";
import { useAction } from "@/data/api/mutations";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { themedStyles } from "@/styles/themedStyles";
import { formatMoment, formatTimeOrDay } from "@/utils/moments";
import { StackScreen } from "@/features/shell/StackScreen";
import { openNotification, TOPIC_ICONS } from "../topics";

function NotificationRow({ notification }: { notification: Notification }): ReactElement {
    const styles = useStyles();
    const { role } = useUser();
    const { type, title, body, read, createdAt } = notification;
    const when = formatMoment(createdAt);
    return (
        <FeedRow
            aria-label={[read ? "" : "Unread", title, body, when].filter(Boolean).join(". ")}
            leading={<IconCircle icon={TOPIC_ICONS[type]} tone={read ? "neutral" : "accent"} />}
            title={title}
            aside={!read && <View style={styles.dot} />}
            detail={[formatTimeOrDay(createdAt), body].filter(Boolean).join(" · ")}
            lines={2}
            onPress={() => openNotification(notification, role)}
        />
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
                        kind="quiet"
                        label="Mark all read"
                        disabled={readAll.pending}
                        onPress={() => readAll.run()}
                    />
                )
            }
        >
            <PagedList
                query={query}
                renderItem={(notification) => <NotificationRow notification={notification} />}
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
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: tones.accent.ink },
}));
