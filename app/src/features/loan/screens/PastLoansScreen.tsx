import { formatDollars } from "@mortgage/core/finance/money/cents";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import KeyRound from "lucide-react-native/icons/key-round";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { StackScreen } from "@/features/shell/StackScreen";

export default function PastLoansScreen(): ReactElement {
    const query = usePagedQuery("GET /loans");
    return (
        <StackScreen title="Past loans" scroll={false}>
            <PagedList
                query={query}
                items={query.items.filter(({ status }) => isFinal(status))}
                renderItem={(loan) => (
                    <ListCard
                        icon={loan.status === "closed" ? KeyRound : Archive}
                        tone={loan.status === "closed" ? "good" : "neutral"}
                        title={PROGRAM_NAMES[loan.program]}
                        value={formatDollars(loan.amount ?? 0)}
                        detail={[
                            STATUS_NAMES[loan.status],
                            loan.finishedAt && formatDay(dayOf(loan.finishedAt)),
                        ]
                            .filter(Boolean)
                            .join(" ")}
                        {...linkTo("LoanHome", { loanId: loan.id })}
                    />
                )}
                empty={
                    <EmptyState
                        icon={Archive}
                        title="No finished loans"
                        message="A loan stays here to read once it has closed or ended."
                    />
                }
            />
        </StackScreen>
    );
}
