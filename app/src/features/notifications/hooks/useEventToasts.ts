import type { Notification } from "@mortgage/core/api/notifications";
import { useEffect } from "react";
import { hideToast, toast } from "@/components/toast";
import { notificationChannel } from "@/data/changes/channel";
import { useSession } from "@/data/session/session";
import { navigationRef } from "@/navigation/navigate";
import { openNotification, TOPIC_ICONS } from "../topics";

function isInOpenThread({ type, loanId }: Notification): boolean {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    const params = route?.params as { loanId?: string } | undefined;
    return type === "message" && route?.name === "Thread" && params?.loanId === loanId;
}

function raise(event: Notification): void {
    const { user } = useSession.getState();
    if (!user?.pushEnabled || event.read || isInOpenThread(event)) return;
    toast({
        title: event.title,
        body: event.body,
        tone: "accent",
        icon: TOPIC_ICONS[event.type],
        onPress: () => openNotification(event, user.role),
    });
}

export function useEventToasts(): void {
    useEffect(() => {
        const stop = notificationChannel.onEvent(raise);
        return () => {
            stop();
            hideToast();
        };
    }, []);
}
