import type { LoanHome } from "@mortgage/core/api/home";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { UnsentScans } from "@/features/scan/components/UnsentScans";
import { LoanHero } from "./LoanHero";
import { LoanTiles } from "./LoanTiles";

type Standing = Pick<LoanHome, "loan" | "milestones" | "validLetters" | "preApprovedUpTo">;

/** The top of a loan's screen, for everyone on it. */
export function LoanStanding({
    loan,
    milestones,
    validLetters,
    preApprovedUpTo,
}: Standing): ReactElement {
    return (
        <>
            <LoanHero loan={loan} milestones={milestones} />
            {preApprovedUpTo ? (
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
