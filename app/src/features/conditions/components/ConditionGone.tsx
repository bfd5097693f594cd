import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/States";
import { returnTo } from "@/navigation/navigate";
import { StackScreen } from "@/features/shell/StackScreen";

export function ConditionGone({ loanId }: { loanId: string }): ReactElement {
    return (
        <StackScreen title="Condition">
            <EmptyState
                icon={ListChecks}
                title="This is no longer on the list"
                message="The loan officer removed it. A file that had not gone yet waits in Unsent work, and can go as something else."
                action={{
                    label: "See the conditions",
                    onPress: () => returnTo("Conditions", { loanId }),
                }}
            />
        </StackScreen>
    );
}
