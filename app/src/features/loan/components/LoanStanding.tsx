import type { LoanHome } from "@mortgage/core/api/home";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { fromToday } from "@/features/closing/wording";
import { UnsentScans } from "@/features/scan/components/UnsentScans";
import { LoanHero } from "./LoanHero";
import { LoanTiles } from "./LoanTiles";

type Standing = Pick<
    LoanHome,
    "loan" | "milestones" | "validLetters" | "preApprovedUpTo" | "timeline"
>;

/** The top of a loan's screen, for everyone on it. */
export function LoanStanding({
    loan,
    milestones,
    validLetters,
    preApprovedUpTo,
    timeline,
}: Standing): ReactElement {
    const closingDate = loan.finishedAt ? null : loan.closingDate;
    return (
        <>
            <LoanHero loan={loan} milestones={milestones} />
            {timeline && closingDate && closingDate >= timeline.today ? (
                <Banner
                    tone={timeline.clash ? "warn" : "good"}
                    icon={KeyRound}
                    title={`Closing ${fromToday(closingDate, timeline.today)}`}
                />
            ) : preApprovedUpTo ? (
                <Banner
                    tone="good"
                    title={`Pre-approved ${loan.purpose === "refinance" ? "on a home value " : ""}up to ${formatDollars(preApprovedUpTo)}`}
                />
            ) : null}
            <LoanTiles loan={loan} validLetters={validLetters} />
            <UnsentScans loanId={loan.id} />
        </>
    );
}
