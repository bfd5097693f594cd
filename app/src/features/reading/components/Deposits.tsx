import type { LargeDeposit } from "@mortgage/core/api/reading";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { formatDay } from "@mortgage/core/time/days";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import type { LoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { CONDITION_LOOKS } from "@/features/conditions/wording";
import { canManage } from "@/features/loan/wording";

interface DepositProps extends LoanConditions {
    documentId: string;
    deposit: LargeDeposit;
}

const ASKED = { open: "Asked", submitted: "Answered", rejected: "Asked again", cleared: "Cleared" };

function Deposit({ loan, conditions, documentId, deposit }: DepositProps): ReactElement {
    const { id: depositId, date, description, page, conditionId } = deposit;
    const amount = formatDollars(deposit.amount);
    const ask = useApiMutation("POST /documents/:id/deposits/:depositId/ask", {
        onSuccess: () => toast("The borrower is asked to explain it"),
        onError: toastError,
    });
    const status = conditions.find(({ id }) => id === conditionId)?.status;
    return (
        <ListCard
            title={[amount, date && formatDay(date)].filter(Boolean).join(" on ")}
            detail={`${description} · page ${page}`}
            trailing={
                status ? (
                    <Badge label={ASKED[status]} tone={CONDITION_LOOKS[status].tone} />
                ) : (
                    canManage(loan) && (
                        <Button
                            kind="tinted"
                            size="small"
                            label="Ask why"
                            aria-label={`Ask why ${amount} was deposited`}
                            busy={ask.pending}
                            disabled={!ask.online}
                            onPress={() => ask.run({ params: { id: documentId, depositId } })}
                        />
                    )
                )
            }
        />
    );
}

export function Deposits({
    deposits,
    ...rest
}: Omit<DepositProps, "deposit"> & { deposits: LargeDeposit[] }): ReactElement {
    return (
        <Section quiet title="Large deposits">
            <MenuGroup>
                {deposits.map((deposit) => (
                    <Deposit key={deposit.id} deposit={deposit} {...rest} />
                ))}
            </MenuGroup>
        </Section>
    );
}
