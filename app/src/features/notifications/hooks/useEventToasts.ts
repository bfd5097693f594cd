import type { Notification } from "@mortgage/core/api/notifications";
import { useEffect } from "react";
import { hideToast, toast } from "@/components/toast";
import { notificationChannel } from "@/data/changes/channel";
import { useSession } from "@/data/session/session";
import { navigationRef } from "@/navigation/navigate";
import { openNotification, TOPIC_ICONS } from "../topics";

/** The screens of a loan that show the news themselves. */
const SHOWN_ON: Partial<Record<Notification["type"], string[]>> = {
    message: ["Thread"],
    finding: ["Conditions", "PlaceFiles"],
};

function isOnScreen({ type, loanId }: Notification): boolean {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    const params = route?.params as { loanId?: string } | undefined;
    return params?.loanId === loanId && (SHOWN_ON[type] ?? []).includes(route!.name);
}

function raise(event: Notification): void {
    const { user } = useSession.getState();
    if (!user?.pushEnabled || event.read || isOnScreen(event)) return;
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
