import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { confirmDiscard } from "@/components/confirm";
import { StackHeader, type StackHeaderProps } from "@/components/Headers";
import { type Loadable, QueryState } from "@/components/QueryView";
import { Screen, type ScreenBodyProps } from "@/components/Screen";
import { goBack } from "@/navigation/navigate";
import { StatusBanners } from "./StatusBanners";

interface StackScreenProps extends Omit<StackHeaderProps, "onBack">, ScreenBodyProps {
    onBack?: () => void;
}

export function StackScreen({
    title,
    subtitle,
    action,
    onBack = goBack,
    ...body
}: StackScreenProps): ReactElement {
    const navigation = useNavigation();
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
    return (
        <Screen
            {...body}
            header={
                <StackHeader title={title} subtitle={subtitle} action={action} onBack={onBack} />
            }
            banners={<StatusBanners />}
        />
    );
}

interface QueryScreenProps<Data> {
    title: string;
    query: Loadable<Data>;
    /** Gives a whole StackScreen, whose title and footer can then depend on the data. */
    children: (data: Data) => ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return (
        <StackScreen title={title}>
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
