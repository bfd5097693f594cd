import type { Thread } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { FeedRow } from "@/components/FeedRow";
import { IconCircle } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import { useUser } from "@/data/session/session";
import { linkTo } from "@/navigation/linkTo";
import { formatTimeOrDay } from "@/utils/moments";
import { firstName } from "@/utils/names";
import { formatUnread } from "@/utils/unread";
import { threadTitle } from "../wording";

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
    const user = useUser();
    const { loanId, status, unread, latest } = thread;
    const title = threadTitle(thread, user);
    const sender = latest && (latest.senderId === user.id ? "You" : firstName(latest.senderName));
    return (
        <FeedRow
            leading={
                accountMay(user, "apply") ? (
                    <IconCircle icon={MessageCircle} />
                ) : (
                    <Avatar name={thread.borrowerName} />
                )
            }
            title={isFinal(status) ? `${title} · ${STATUS_NAMES[status]}` : title}
            aside={
                latest && (
                    <Txt variant="caption" tone="secondary">
                        {formatTimeOrDay(latest.sentAt)}
                    </Txt>
                )
            }
            detail={latest ? `${sender}: ${latest.preview}` : "No messages yet. Tap to write one."}
            lines={1}
            mark={unread > 0 && <Badge label={`${formatUnread(unread)} unread`} />}
            {...linkTo("Thread", { loanId })}
        />
    );
}
