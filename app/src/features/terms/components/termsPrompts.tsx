import Lock from "lucide-react-native/icons/lock";
import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { navigate } from "@/navigation/navigate";

type TermsNeed = "lockRequest" | "lockEnded" | "lockTooShort" | "terms" | "revisedEstimate";

/** What a loan's terms can want of its officer. */
export function termsPrompts(loanId: string): Record<TermsNeed, ReactElement> {
    const lock = {
        icon: Lock,
        tone: "warn",
        onPress: () => navigate("Terms", { loanId }),
    } as const;
    return {
        lockRequest: <ListCard {...lock} title="Answer the request to lock" />,
        lockEnded: <ListCard {...lock} title="The lock has ended" detail="Lock again, or float" />,
        lockTooShort: (
            <ListCard
                {...lock}
                title="Extend the lock"
                detail="It ends before the loan can close"
            />
        ),
        terms: (
            <ListCard
                icon={Percent}
                tone="warn"
                title="Check the terms"
                detail="The application changed after they were set"
                onPress={() => navigate("TermsEditor", { loanId })}
            />
        ),
        revisedEstimate: (
            <ListCard
                {...lock}
                title="Disclose the locked rate"
                detail="Send a revised Loan Estimate, or the Closing Disclosure"
                onPress={() => navigate("Disclosures", { loanId })}
            />
        ),
    };
}
