import type { Milestone } from "@mortgage/core/api/milestones";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import type { ScreenProps } from "@/navigation/params";
import { SPACE } from "@/theme/tokens";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { MilestoneSheet } from "../components/MilestoneSheet";
import { TimelineRow } from "../components/TimelineRow";

function detailOf({ status, doneAt }: Milestone, finished: boolean): string {
    if (doneAt) return `Done ${formatDay(dayOf(doneAt))}`;
    return status === "current" ? "In progress" : finished ? "Not reached" : "To come";
}

function Controls({
    milestone,
    onEdit,
}: {
    milestone: Milestone;
    onEdit: () => void;
}): ReactElement {
    const { id: milestoneId, loanId: id, name, doneAt } = milestone;
    const change = useApiMutation("PATCH /loans/:id/milestones/:milestoneId", {
        onError: toastError,
    });
    return (
        <Row align="flex-start" style={{ gap: 0, marginTop: -SPACE.xs, marginRight: -SPACE.sm }}>
            <IconButton
                icon={doneAt ? SquareCheck : Square}
                tone={doneAt ? "good" : "neutral"}
                label={`${doneAt ? "Reopen" : "Complete"} ${name}`}
                disabled={!change.online}
                onPress={() => change.run({ params: { id, milestoneId }, body: { done: !doneAt } })}
            />
            <IconButton icon={Pencil} tone="neutral" label={`Edit ${name}`} onPress={onEdit} />
        </Row>
    );
}

export default function MilestonesScreen({ loanId }: ScreenProps<"Milestones">): ReactElement {
    const query = useApiQuery("GET /loans/:id/home", { params: { id: loanId } });
    const { role } = useUser();
    const [sheet, setSheet] = useState<{ open: boolean; key: number; milestone?: Milestone }>();
    const edit = (milestone?: Milestone): void =>
        setSheet((last) => ({ open: true, key: (last?.key ?? 0) + 1, milestone }));
    return (
        <QueryScreen title="Milestones" query={query}>
            {({ loan, milestones }) => {
                const editable = role === "officer" && !isFinal(loan.status);
                return (
                    <StackScreen
                        title="Milestones"
                        subtitle={
                            role === "borrower" ? STATUS_NAMES[loan.status] : loan.borrowerName
                        }
                        onRefresh={query.refetch}
                        footer={
                            editable && (
                                <Button
                                    kind="tinted"
                                    icon={Plus}
                                    label="Add milestone"
                                    onPress={() => edit()}
                                />
                            )
                        }
                    >
                        {milestones.length === 0 ? (
                            <EmptyState
                                icon={Flag}
                                title="No milestones yet"
                                message="They start when you submit your application."
                            />
                        ) : (
                            <Card style={{ gap: 0 }}>
                                {milestones.map((milestone) => (
                                    <TimelineRow
                                        key={milestone.id}
                                        number={milestone.order}
                                        title={milestone.name}
                                        detail={detailOf(milestone, isFinal(loan.status))}
                                        status={milestone.status}
                                        last={milestone.order === milestones.length}
                                    >
                                        {editable && (
                                            <Controls
                                                milestone={milestone}
                                                onEdit={() => edit(milestone)}
                                            />
                                        )}
                                    </TimelineRow>
                                ))}
                            </Card>
                        )}
                        {sheet && (
                            <MilestoneSheet
                                key={sheet.key}
                                open={sheet.open}
                                loanId={loanId}
                                milestones={milestones}
                                milestone={sheet.milestone}
                                onClose={() => setSheet({ ...sheet, open: false })}
                            />
                        )}
                    </StackScreen>
                );
            }}
        </QueryScreen>
    );
}
