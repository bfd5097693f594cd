import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type ReactNode } from "react";
import { confirmDiscard } from "@/components/confirm";
import { StackHeader, type StackHeaderProps } from "@/components/Headers";
import { type Loadable, QueryState } from "@/components/QueryView";
import { Screen, type ScreenBodyProps } from "@/components/Screen";
import { type Gone, GoneContext } from "@/components/States";
import { usePageTitle } from "@/device/system/pageTitle";
import { goBack } from "@/navigation/navigate";
import { StatusBanners } from "./StatusBanners";

interface StackScreenProps extends Omit<StackHeaderProps, "onBack">, ScreenBodyProps {
    onBack?: () => void;
    /** What to say if a query on it finds its subject gone. The way on is Back unless given. */
    gone?: Gone;
}

export function StackScreen({
    title,
    subtitle,
    excerpt,
    action,
    onBack = goBack,
    gone,
    ...body
}: StackScreenProps): ReactElement {
    usePageTitle(title);
    return (
        <GoneContext value={{ action: { label: "Take me back", onPress: onBack }, ...gone }}>
            <Screen
                {...body}
                header={
                    <StackHeader
                        title={title}
                        subtitle={subtitle}
                        excerpt={excerpt}
                        action={action}
                        onBack={onBack}
                        wide={body.wide}
                    />
                }
                banners={<StatusBanners />}
            />
        </GoneContext>
    );
}

interface QueryScreenProps<Data> {
    title: string;
    query: Loadable<Data>;
    gone?: Gone;
    /** Gives a whole StackScreen, whose title and footer can then depend on the data. */
    children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({
    title,
    query,
    gone,
    children,
}: QueryScreenProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return (
        <StackScreen title={title} gone={gone}>
            <QueryState query={query} />
        </StackScreen>
    );
}

/** Asks before a dirty screen closes, by whatever means. `saved` lets a save leave in the same tick. */
export function useLeaveGuard(dirty: boolean, saved: () => boolean = () => false): void {
    const navigation = useNavigation();
    usePreventRemove(dirty, async ({ data }) => {
        if (saved() || (await confirmDiscard())) navigation.dispatch(data.action);
    });
}
