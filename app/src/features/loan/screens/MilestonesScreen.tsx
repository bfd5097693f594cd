import type { Milestone } from "@mortgage/core/api/milestones";
import { statusLabel } from "@mortgage/core/loan/needs";
import { isFinal } from "@mortgage/core/loan/status";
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
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";

import type { ScreenProps } from "@/navigation/params";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { MilestoneSheet } from "../components/MilestoneSheet";
import { TimelineRow } from "../components/TimelineRow";
import { canManage, whoseLoan } from "../wording";

function detailOf({ status, doneAt }: Milestone, finished: boolean): string {
    if (doneAt) return `Done ${formatDay(dayOf(doneAt))}`;
    return status === "current" ? "In progress" : finished ? "Not done" : "To come";
}

/** Completing it again gives it back the date that it had. */
function UndoReopening({ milestone }: { milestone: Milestone }): ReactElement {
    const { id: milestoneId, loanId: id, name } = milestone;
    const undo = useApiMutation("PATCH /loans/:id/milestones/:milestoneId", {
        onError: toastError,
    });
    return (
        <Row>
            <Txt variant="detail" role="status" style={layout.grow}>
                “{name}” is open again.
            </Txt>
            <Button
                kind="outline"
                size="small"
                label="Undo"
                busy={undo.pending}
                disabled={!undo.online}
                onPress={() => undo.run({ params: { id, milestoneId }, body: { done: true } })}
            />
        </Row>
    );
}

interface ControlsProps {
    milestone: Milestone;
    onEdit: () => void;
    onReopened: () => void;
}

function Controls({ milestone, onEdit, onReopened }: ControlsProps): ReactElement {
    const { id: milestoneId, loanId: id, name, doneAt } = milestone;
    const change = useApiMutation("PATCH /loans/:id/milestones/:milestoneId", {
        onSuccess: (_, { body }) => body?.done || onReopened(),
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
    const [reopenedId, setReopenedId] = useState<string>();
    const [sheet, setSheet] = useState<{ open: boolean; key: number; milestone?: Milestone }>();
    const edit = (milestone?: Milestone): void =>
        setSheet((last) => ({ open: true, key: (last?.key ?? 0) + 1, milestone }));
    return (
        <QueryScreen title="Milestones" query={query}>
            {({ loan, milestones }) => {
                const editable = canManage(loan);
                const reopened = milestones.find(({ id, doneAt }) => id === reopenedId && !doneAt);
                return (
                    <StackScreen
                        title="Milestones"
                        subtitle={whoseLoan(loan) ?? statusLabel(loan)}
                        onRefresh={query.refetch}
                        footer={
                            editable && (
                                <>
                                    {reopened && <UndoReopening milestone={reopened} />}
                                    <Button
                                        kind="tinted"
                                        icon={Plus}
                                        label="Add milestone"
                                        onPress={() => edit()}
                                    />
                                </>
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
                                                onReopened={() => setReopenedId(milestone.id)}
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
