import Lock from "lucide-react-native/icons/lock";
import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { ConfirmTerms } from "./SentChecks";

type TermsNeed = "lockRequest" | "lockEnded" | "lockTooShort" | "terms" | "revisedEstimate";

function CheckTerms({ loanId }: { loanId: string }): ReactElement {
    const { data } = useApiQuery("GET /loans/:id/sent-checks", {
        params: { id: loanId },
        persist: false,
    });
    if (data?.toConfirm) return <ConfirmTerms loanId={loanId} offer={data.toConfirm} />;
    return (
        <ListCard
            icon={Percent}
            tone="warn"
            title="Check the terms"
            detail={data && "The application changed after they were set"}
            onPress={() => navigate(data ? "TermsEditor" : "Terms", { loanId })}
        />
    );
}

/** What a loan's terms can want of its officer. */
export function termsPrompts(loanId: string): Record<TermsNeed, ReactElement> {
    const lock = {
        icon: Lock,
        tone: "warn",
        ...linkTo("Terms", { loanId }),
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
        terms: <CheckTerms loanId={loanId} />,
        revisedEstimate: (
            <ListCard
                {...lock}
                title="Disclose the locked rate"
                detail="Send a revised Loan Estimate, or the Closing Disclosure"
                {...linkTo("Disclosures", { loanId })}
            />
        ),
    };
}
