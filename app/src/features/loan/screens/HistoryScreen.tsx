import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { usePagedQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { SPACE } from "@/theme/tokens";
import { formatDayAndTime } from "@/utils/moments";
import { StackScreen } from "@/features/shell/StackScreen";

export default function HistoryScreen({ loanId }: ScreenProps<"LoanHistory">): ReactElement {
    const query = usePagedQuery("GET /loans/:id/history", { params: { id: loanId } });
    return (
        <StackScreen title="History" scroll={false}>
            <PagedList
                query={query}
                renderItem={({ summary, actorName, at }) => (
                    <Card style={{ gap: SPACE.xs }}>
                        <Txt>{summary}</Txt>
                        <Txt variant="detail" tone="secondary">
                            {actorName ?? "The lender"} · {formatDayAndTime(at)}
                        </Txt>
                    </Card>
                )}
                empty={<EmptyState icon={History} title="Nothing has happened yet" />}
            />
        </StackScreen>
    );
}
