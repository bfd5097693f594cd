import type { LoanHome } from "@mortgage/core/api/home";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement, ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { fromToday } from "@/features/closing/wording";
import { UnsentScans } from "@/features/scan/components/UnsentScans";
import { LoanHero } from "./LoanHero";
import { LoanTiles } from "./LoanTiles";

interface Standing extends Pick<
    LoanHome,
    "loan" | "milestones" | "validLetters" | "preApprovedUpTo" | "timeline"
> {
    /** Goes straight under the loan's card. */
    lead?: ReactNode;
    /** That card counts the days itself. */
    hasClosingCard?: boolean;
}

function GoodNews({ loan, preApprovedUpTo, timeline }: Standing): ReactElement | null {
    const { closingDate, finishedAt, purpose } = loan;
    if (timeline && closingDate) {
        if (finishedAt || closingDate < timeline.today) return null;
        const title = `Closing ${fromToday(closingDate, timeline.today)}`;
        return <Banner tone={timeline.clash ? "warn" : "good"} icon={KeyRound} title={title} />;
    }
    if (!preApprovedUpTo) return null;
    const what = purpose === "refinance" ? "on a home value " : "";
    return (
        <Banner tone="good" title={`Pre-approved ${what}up to ${formatDollars(preApprovedUpTo)}`} />
    );
}

/** The top of a loan's screen, for everyone on it. */
export function LoanStanding(standing: Standing): ReactElement {
    const { loan, milestones, validLetters, lead, hasClosingCard } = standing;
    return (
        <>
            <LoanHero loan={loan} milestones={milestones} />
            {lead}
            {!hasClosingCard && <GoodNews {...standing} />}
            <LoanTiles loan={loan} validLetters={validLetters} />
            <UnsentScans loanId={loan.id} />
        </>
    );
}
