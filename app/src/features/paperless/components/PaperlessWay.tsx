import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import { takesFiles, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { type ReactElement, useEffect } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";
import { keepLetter, useBegunLetter } from "../storage/explanations";
import { ExplanationCard } from "./ExplanationCard";
import { GiftCard } from "./GiftCard";
import { InsuranceCard } from "./InsuranceCard";

interface PaperlessWayProps {
    loan: Loan;
    condition: Condition;
}

/** It can be answered by a signature, so a file is the second choice. */
export function isSignedInApp({ template }: Condition): boolean {
    return template === "explanation" || template === "giftLetter";
}

function Way({ loan, condition }: PaperlessWayProps): ReactElement | null {
    const { id, template, status } = condition;
    const query = useApiQuery("GET /loans/:id/paperless", { params: { id: loan.id } });
    const { data, error } = query;
    const explanation = data?.explanations?.find(({ conditionId }) => conditionId === id);
    const begun = useBegunLetter(id);
    const isOpen = takesFiles(loan, condition);
    // The reply to its sending may have been lost, and the app closed.
    const hasArrived = explanation?.inReview && explanation.lastText === begun?.text.trim();
    const isSpent = Boolean(begun) && (hasArrived || !isOpen);
    useEffect(() => void (isSpent && keepLetter(id, undefined)), [isSpent, id]);

    // An insurer can still ask for the clause after the condition is cleared.
    if (template === "insurance" && data) return <InsuranceCard loan={loan} {...data} />;
    if (!isOpen) return null;
    const mayWriteUnseen = error && loan.rights.includes("own");
    if (template === "explanation" && (explanation || mayWriteUnseen))
        return <ExplanationCard condition={condition} explanation={explanation} />;
    if (!data) {
        const retry = { label: "Try again", onPress: () => query.refetch() };
        return error && <Banner tone="warn" message={error.message} action={retry} />;
    }
    const gifts = data.gifts?.filter(({ conditionId }) => conditionId === id) ?? [];
    if (template === "giftLetter" && gifts.length === 0 && waitsForBorrower(status))
        return (
            <Banner message="The application lists no gift for this item, so there is no letter to fill in. A signed letter can still be sent as a file." />
        );
    return (
        <>
            {gifts.map((gift) => (
                <GiftCard key={gift.giftId} loanId={loan.id} gift={gift} status={status} />
            ))}
        </>
    );
}

/** The way to answer a condition with no paper, if its kind has one. */
export function PaperlessWay(props: PaperlessWayProps): ReactElement | null {
    const { condition } = props;
    return isSignedInApp(condition) || condition.template === "insurance" ? (
        <Way {...props} />
    ) : null;
}
