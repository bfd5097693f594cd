import { formatDollars } from "@mortgage/core/finance/money/cents";
import {
    describeLeastDown,
    offerWords,
    whyNoLetters,
    whyNotInstant,
} from "@mortgage/core/loan/letters";
import { formatDay } from "@mortgage/core/time/days";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";

import type { LetterTerms } from "../hooks/useLetters";
import { navigate } from "@/navigation/navigate";
import { WHY_LAPSED } from "../wording";

export function LimitsCard({ loan, limits, today, approves }: LetterTerms): ReactElement {
    const onPress = (): void => navigate("LetterLimits", { loanId: loan.id });
    const closed = whyNoLetters(loan.status);
    if (closed) return <Banner tone="neutral" message={closed} />;
    const waiting = whyNotInstant(loan.status, limits, today);
    if (waiting) {
        return (
            <Banner
                title={approves ? "Every request comes to you" : "Requests go to the loan officer"}
                message={approves && limits.lapsed ? WHY_LAPSED : waiting}
                action={
                    approves
                        ? { label: limits.lapsed ? "Confirm limits" : "Set limits", onPress }
                        : undefined
                }
            />
        );
    }
    const least = describeLeastDown(limits, loan.purpose);
    const down = least ? `With at least ${least}, through` : "Through";
    return (
        <HeroCard
            eyebrow="Instant letters up to"
            title={formatDollars(limits.maxPrice!)}
            detail={`${down} ${formatDay(limits.expiresOn!)}. A letter shows the ${offerWords(loan.purpose).price} asked for, never this limit.`}
        >
            {approves && (
                <Button kind="light" size="small" label="Change limits" onPress={onPress} />
            )}
        </HeroCard>
    );
}
