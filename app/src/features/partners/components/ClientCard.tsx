import type { Client } from "@mortgage/core/api/partners";
import { countOf } from "@mortgage/core/finance/money/format";
import { closingHold } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { navigate } from "@/navigation/navigate";
import { loanLine, statusMark } from "@/features/loan/wording";

export function ClientCard({ name, loan }: Client): ReactElement {
    const person = { leading: <Avatar name={name} />, title: name };
    if (!loan) return <ListCard {...person} detail="Hasn't applied or shared their loan yet" />;
    const { status, currentMilestone, openConditions, requestedLetters } = loan;
    const hold = closingHold(loan);
    return (
        <ListCard
            {...person}
            detail={loanLine(loan)}
            onPress={() => navigate("LoanHome", { loanId: loan.id })}
        >
            <Row wrap gap="sm">
                {isFinal(status) || hold || !currentMilestone ? (
                    <Badge {...statusMark(loan)} />
                ) : (
                    <Badge label={currentMilestone} />
                )}
                {!isFinal(status) && !hold && (
                    <Badge
                        label={countOf(openConditions, "open condition")}
                        tone={openConditions > 0 ? "warn" : "good"}
                    />
                )}
                {!isFinal(status) && requestedLetters > 0 && (
                    <Badge
                        label={`${countOf(requestedLetters, "letter")} waiting`}
                        tone="neutral"
                    />
                )}
            </Row>
            {hold ? (
                <Txt variant="detail" tone="secondary">
                    {hold}
                </Txt>
            ) : null}
        </ListCard>
    );
}
