import type { ReactElement } from "react";
import { TabHeader, type TabHeaderProps } from "@/components/Headers";
import { Screen, type ScreenBodyProps } from "@/components/Screen";
import { useUnreadCount } from "@/data/changes/channel";
import { useUser } from "@/data/session/session";
import { linkTo } from "@/navigation/linkTo";
import { firstName } from "@/utils/names";
import { StatusBanners } from "./StatusBanners";

type HeaderProps = Omit<TabHeaderProps, "unread" | "bell">;

function LiveHeader(props: HeaderProps): ReactElement {
    return <TabHeader {...props} unread={useUnreadCount()} bell={linkTo("Notifications")} />;
}

/** The eyebrow of each role's first tab. */
export function useGreeting(): string {
    return `Hello, ${firstName(useUser().name)}`;
}

export function TabScreen({
    eyebrow,
    title,
    action,
    ...body
}: HeaderProps & ScreenBodyProps): ReactElement {
    return (
        <Screen
            {...body}
            header={<LiveHeader eyebrow={eyebrow} title={title} action={action} wide={body.wide} />}
            banners={<StatusBanners withRefused />}
        />
    );
}
