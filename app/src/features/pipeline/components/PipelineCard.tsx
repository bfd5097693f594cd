import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { countOf } from "@mortgage/core/finance/money/format";
import { closingHold } from "@mortgage/core/loan/needs";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { memo, type ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { navigate } from "@/navigation/navigate";
import { loanLine } from "@/features/loan/wording";
import { notesOf } from "../wording";

export const PipelineCard = memo(function PipelineCard({
    loan,
}: {
    loan: PipelineLoan;
}): ReactElement {
    const { status, openConditions } = loan;
    const notes = notesOf(loan);
    const open =
        openConditions > 0 && !isFinal(status)
            ? ` · ${countOf(openConditions, "open condition")}`
            : "";
    return (
        <ListCard
            leading={<Avatar name={loan.borrowerName} />}
            title={loan.borrowerName}
            detail={`${loanLine(loan)}\n${closingHold(loan) ?? STATUS_NAMES[status] + open}`}
            onPress={() => navigate("LoanDetail", { loanId: loan.id })}
        >
            {notes.length > 0 && (
                <Row wrap gap="sm">
                    {notes.map((note) => (
                        <Badge key={note.label} {...note} />
                    ))}
                </Row>
            )}
        </ListCard>
    );
});
