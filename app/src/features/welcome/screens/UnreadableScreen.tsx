import DatabaseZap from "lucide-react-native/icons/database-zap";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { signOut, startData } from "@/data/session/signIn";
import { READ_FAILED } from "@/data/storage/storage";

export function UnreadableScreen(): ReactElement {
    return (
        <Screen>
            <EmptyState
                icon={DatabaseZap}
                tone="bad"
                title="The app couldn't start"
                message={READ_FAILED}
                action={{ label: "Try again", onPress: () => startData() }}
            >
                <Button
                    kind="text"
                    label="Sign in again"
                    onPress={() => signOut().catch(toastError)}
                />
            </EmptyState>
        </Screen>
    );
}
