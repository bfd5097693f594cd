import AppWindow from "lucide-react-native/icons/app-window";
import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { startData } from "@/data/session/signIn";

export function ElsewhereScreen(): ReactElement {
    return (
        <Screen>
            <EmptyState
                icon={AppWindow}
                title="The app is open in another tab"
                message="It works in one tab at a time. Your application and unsent work come along. Save any other open form there first."
                action={{ label: "Use it here", onPress: () => startData({ takeOver: true }) }}
            />
        </Screen>
    );
}
