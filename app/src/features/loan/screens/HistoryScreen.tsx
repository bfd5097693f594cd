import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { formatDayAndTime } from "@/utils/moments";
import { StackScreen } from "@/features/shell/StackScreen";

export default function HistoryScreen({ loanId }: ScreenProps<"LoanHistory">): ReactElement {
    const query = usePagedQuery("GET /loans/:id/history", { params: { id: loanId } });
    return (
        <StackScreen title="History" scroll={false}>
            <PagedList
                query={query}
                renderItem={({ summary, actorName, at }) => (
                    <ListCard
                        title={summary}
                        detail={`${actorName ?? "The lender"} · ${formatDayAndTime(at)}`}
                    />
                )}
                empty={<EmptyState icon={History} title="Nothing has happened yet" />}
            />
        </StackScreen>
    );
}
