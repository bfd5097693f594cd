import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement, ReactNode } from "react";
import { EmptyState } from "@/components/States";
import { returnTo } from "@/navigation/navigate";
import { StackScreen } from "@/features/shell/StackScreen";

interface ConditionGoneProps {
    loanId: string;
    /** What this phone still holds for it. */
    children?: ReactNode;
}

export function ConditionGone({ loanId, children }: ConditionGoneProps): ReactElement {
    return (
        <StackScreen title="Condition">
            {children}
            <EmptyState
                icon={ListChecks}
                title="This is no longer on the list"
                message="The lender removed it. Anything that had not gone yet can be sent for another item."
                action={{
                    label: "See the conditions",
                    onPress: () => returnTo("Conditions", { loanId }),
                }}
            />
        </StackScreen>
    );
}
