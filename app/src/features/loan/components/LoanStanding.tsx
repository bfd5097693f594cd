import type { LoanHome } from "@mortgage/core/api/home";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement, ReactNode } from "react";
import { Insight } from "@/components/Insight";
import { useLargeText } from "@/device/accessibility/largeText";
import { fromToday } from "@/features/closing/wording";
import { UnsentScans } from "@/features/scan/components/UnsentScans";
import { LoanHero } from "./LoanHero";
import { LoanTiles } from "./LoanTiles";

interface Standing extends Pick<
    LoanHome,
    "loan" | "milestones" | "validLetters" | "preApprovedUpTo" | "timeline"
> {
    /** Goes under the loan's card or, in large text, where that fills the screen, above it. */
    lead?: ReactNode;
    /** That card counts the days itself. */
    hasClosingCard?: boolean;
}

function GoodNews({ loan, preApprovedUpTo, timeline }: Standing): ReactElement | null {
    const { closingDate, finishedAt, purpose } = loan;
    if (timeline && closingDate) {
        if (finishedAt || closingDate < timeline.today) return null;
        return (
            <Insight
                tone={timeline.clash ? "warn" : "good"}
                icon={KeyRound}
            >{`Closing ${fromToday(closingDate, timeline.today)}`}</Insight>
        );
    }
    if (!preApprovedUpTo) return null;
    const what = purpose === "refinance" ? "on a home value " : "";
    return (
        <Insight
            tone="good"
            icon={BadgeCheck}
        >{`Pre-approved ${what}up to ${formatDollars(preApprovedUpTo)}`}</Insight>
    );
}

/** The top of a loan's screen, for everyone on it. */
export function LoanStanding(standing: Standing): ReactElement {
    const { loan, milestones, validLetters, lead, hasClosingCard } = standing;
    const isLarge = useLargeText();
    const card = (
        <>
            <LoanHero loan={loan} milestones={milestones} />
            {!hasClosingCard && <GoodNews {...standing} />}
        </>
    );
    return (
        <>
            {!isLarge && card}
            {lead}
            {isLarge && card}
            <LoanTiles loan={loan} validLetters={validLetters} />
            <UnsentScans loanId={loan.id} />
        </>
    );
}
