import type { Loan } from "@mortgage/core/api/loans";
import { unclearedConditions } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
import FileBadge from "lucide-react-native/icons/file-badge";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { Columns } from "@/components/Columns";
import { StatTile } from "@/components/StatTile";
import { navigate } from "@/navigation/navigate";
import type { Tone } from "@/theme/tokens";

function conditionsOf(loan: Loan): [value: string, tone: Tone] {
    if (isFinal(loan.status) && unclearedConditions(loan) > 0) return ["Not needed", "neutral"];
    if (loan.openConditions > 0) return [`${loan.openConditions} open`, "warn"];
    if (loan.submittedConditions > 0) return [`${loan.submittedConditions} in review`, "accent"];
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
    return (
        <Columns>
            <StatTile
                icon={ListChecks}
                tone={tone}
                label="Conditions"
                value={conditions}
                onPress={() => navigate("Conditions", { loanId })}
            />
            <StatTile
                icon={FileBadge}
                label="Letters"
                value={letters}
                onPress={() => navigate("Letters", { loanId })}
            />
        </Columns>
    );
}
