import type { Client } from "@mortgage/core/api/partners";
import { countOf } from "@mortgage/core/finance/money/format";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { navigate } from "@/navigation/navigate";
import { loanLine } from "@/features/loan/wording";

export function ClientCard({ name, loan }: Client): ReactElement {
    const person = { leading: <Avatar name={name} />, title: name };
    if (!loan) return <ListCard {...person} detail="Hasn't applied or shared their loan yet" />;
    const { status, currentMilestone, openConditions, requestedLetters } = loan;
    return (
        <ListCard
            {...person}
            detail={loanLine(loan)}
            onPress={() => navigate("LoanHome", { loanId: loan.id })}
        >
            {isFinal(status) ? (
                <Badge
                    label={STATUS_NAMES[status]}
                    tone={status === "closed" ? "good" : "neutral"}
                />
            ) : (
                <Row wrap gap="sm">
                    <Badge label={currentMilestone ?? STATUS_NAMES[status]} />
                    <Badge
                        label={countOf(openConditions, "open condition")}
                        tone={openConditions > 0 ? "warn" : "good"}
                    />
                    {requestedLetters > 0 && (
                        <Badge
                            label={`${countOf(requestedLetters, "letter")} waiting`}
                            tone="neutral"
                        />
                    )}
                </Row>
            )}
        </ListCard>
    );
}
