import type { Loan } from "@mortgage/core/api/loans";
import { countOf } from "@mortgage/core/finance/money/format";
import { unclearedConditions } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
import FileBadge from "lucide-react-native/icons/file-badge";
import FileClock from "lucide-react-native/icons/file-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { StatTile, StatTiles } from "@/components/StatTile";
import { linkTo } from "@/navigation/linkTo";
import type { Tone } from "@/theme/tokens";
import { canManage } from "../wording";

function conditionsOf(loan: Loan): [value: string, tone: Tone] {
    const uncleared = unclearedConditions(loan);
    if (isFinal(loan.status) && uncleared > 0)
        return [loan.status === "closed" ? `${uncleared} not cleared` : "Not needed", "neutral"];
    if (loan.openConditions > 0) return [`${loan.openConditions} open`, "warn"];
    if (loan.submittedConditions > 0) return [`${loan.submittedConditions} submitted`, "accent"];
    return [loan.clearedConditions > 0 ? "All cleared" : "None", "good"];
}

interface LoanTilesProps {
    loan: Loan;
    validLetters: number;
}

export function LoanTiles({ loan, validLetters }: LoanTilesProps): ReactElement {
    const loanId = loan.id;
    const [conditions, tone] = conditionsOf(loan);
    const held = validLetters > 0 ? `${validLetters} valid` : "None";
    const letters = loan.requestedLetters > 0 ? `${loan.requestedLetters} requested` : held;
    const toReview = loan.waitingFiles > 0 && canManage(loan);
    return (
        <StatTiles>
            <StatTile
                icon={ListChecks}
                tone={tone}
                label="Conditions"
                value={conditions}
                {...linkTo("Conditions", { loanId })}
            />
            <StatTile
                icon={FileBadge}
                label="Letters"
                value={letters}
                {...linkTo("Letters", { loanId })}
            />
            {!isFinal(loan.status) && (
                <StatTile
                    icon={FileClock}
                    tone={toReview ? "warn" : "neutral"}
                    label="In review"
                    value={loan.waitingFiles > 0 ? countOf(loan.waitingFiles, "file") : "None"}
                    {...linkTo(toReview ? "Review" : "Documents", { loanId })}
                />
            )}
        </StatTiles>
    );
}
