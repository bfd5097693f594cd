import type { LoanOverview, PipelineLoan } from "@mortgage/core/api/pipeline";
import { dateListOf, type DateName } from "@mortgage/core/loan/clocks/dateList";
import { isUndecided } from "@mortgage/core/loan/clocks/deadlines";
import { formatDayAt } from "@mortgage/core/loan/closing";
import { type Day, dayOf, formatDay } from "@mortgage/core/time/days";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import KeyRound from "lucide-react-native/icons/key-round";
import Send from "lucide-react-native/icons/send";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Divider } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { ValueRow } from "@/components/ValueRow";
import { useApiMutation } from "@/data/api/mutations";
import { usePageChange } from "@/device/controls/strayTaps";
import { ClashBanner } from "@/features/closing/components/ClashBanner";
import { LinkRow } from "@/features/shell/LinkRow";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { dueNote } from "../wording";

function DueRow({ what, due, today }: { what: string; due: Day; today: Day }): ReactElement {
    const { label, tone } = dueNote(due, today);
    return (
        <ValueRow
            label={`${what} ${label}`}
            value={formatDay(due)}
            tone={tone === "neutral" ? undefined : tone}
        />
    );
}

function Estimate({ loan }: { loan: PipelineLoan }): ReactElement {
    const { id, estimateDue, estimateSentAt, estimateMarkedAt, today } = loan;
    const mark = useApiMutation("POST /loans/:id/estimate-sent", { onError: toastError });
    const unmark = useApiMutation("DELETE /loans/:id/estimate-sent", { onError: toastError });
    async function markIfSure(): Promise<void> {
        const sure = await confirm({
            title: "Was the Loan Estimate sent?",
            message: "Use this if it went out some other way. Today is recorded as its date.",
            action: "Mark as sent",
            icon: Send,
        });
        if (sure) await mark.run({ params: { id } });
    }
    async function unmarkIfSure(): Promise<void> {
        const sure = await confirm({
            title: "Take back “sent”?",
            message:
                "Unless a Loan Estimate went through the app, it is due again by its first deadline. The borrower is told.",
            action: "Mark as not sent",
            icon: Undo2,
        });
        if (sure) await unmark.run({ params: { id } });
    }
    if (estimateSentAt) {
        return (
            <>
                <ValueRow label="Loan Estimate sent" value={formatDay(dayOf(estimateSentAt))} />
                {estimateMarkedAt && (
                    <Button
                        kind="outline"
                        size="small"
                        label="Mark as not sent"
                        busy={unmark.pending}
                        disabled={!unmark.online}
                        onPress={unmarkIfSure}
                    />
                )}
            </>
        );
    }
    if (!estimateDue) {
        const note = "It is due three business days after the application names a property.";
        return <ValueRow label="Loan Estimate" value="Not due yet" note={note} />;
    }
    return (
        <>
            <DueRow what="Loan Estimate" due={estimateDue} today={today} />
            <Columns>
                <Button
                    kind="outline"
                    size="small"
                    label="Mark as sent"
                    busy={mark.pending}
                    disabled={!mark.online}
                    onPress={markIfSure}
                />
                <Button
                    kind="tinted"
                    size="small"
                    label="Send it"
                    {...linkTo("Disclosures", { loanId: id })}
                />
            </Columns>
        </>
    );
}

function Decision({ loan }: { loan: PipelineLoan }): ReactElement {
    const { id, decisionDue, incompleteNoticeAt, today, needs } = loan;
    const mark = useApiMutation("POST /loans/:id/incomplete-notice", { onError: toastError });
    const unmark = useApiMutation("DELETE /loans/:id/incomplete-notice", { onError: toastError });
    usePageChange(incompleteNoticeAt);
    async function markIfSure(): Promise<void> {
        const sure = await confirm({
            title: "Was an incomplete notice sent?",
            message:
                "Use this once the borrower has been told in writing what is missing, and by when to send it. The decision is then due 30 days after they have answered every condition.",
            action: "Record it",
            icon: Send,
        });
        if (sure) await mark.run({ params: { id } });
    }
    return (
        <>
            <Divider />
            {decisionDue ? (
                <DueRow what="Decision" due={decisionDue} today={today} />
            ) : (
                <ValueRow
                    label="Incomplete notice sent"
                    value={formatDay(dayOf(incompleteNoticeAt!))}
                    note="The decision is due 30 days after every condition is answered."
                />
            )}
            {needs.includes("decision") && (
                <Button
                    kind="outline"
                    size="small"
                    label="Record an incomplete notice"
                    busy={mark.pending}
                    disabled={!mark.online}
                    onPress={markIfSure}
                />
            )}
            {!decisionDue && (
                <Button
                    kind="outline"
                    size="small"
                    label="Take the notice back"
                    busy={unmark.pending}
                    disabled={!unmark.online}
                    onPress={() => unmark.run({ params: { id } })}
                />
            )}
        </>
    );
}

const SHOWN_ABOVE: DateName[] = ["estimateDue", "decisionDue", "closingDate"];

export function AllDates({
    loan,
    timeline,
}: Pick<LoanOverview, "loan" | "timeline">): ReactElement {
    const next =
        timeline &&
        dateListOf(timeline, loan.rights).find(
            ({ name, day }) => day >= loan.today && !SHOWN_ABOVE.includes(name),
        );
    return (
        <LinkRow
            icon={CalendarDays}
            label="All dates"
            detail={next ? `${next.title}: ${formatDay(next.day)}` : undefined}
            to={["Dates", { loanId: loan.id }]}
        />
    );
}

export function DueDates({ loan, timeline, closing }: LoanOverview): ReactElement {
    const loanId = loan.id;
    const arrange = (): void => navigate("ArrangeClosing", { loanId });
    const when = closing?.closingDate && formatDayAt(closing.closingDate, closing.time);
    return (
        <Section quiet title="Due dates">
            <ClashBanner
                timeline={timeline}
                action={{ label: "Move the closing", onPress: arrange }}
            />
            <Card>
                <Estimate loan={loan} />
                {isUndecided(loan.status) && (loan.decisionDue ?? loan.incompleteNoticeAt) && (
                    <Decision loan={loan} />
                )}
            </Card>
            <MenuGroup>
                <MenuRow
                    icon={KeyRound}
                    label="Closing"
                    detail={when || "Set its date, time and place"}
                    onPress={arrange}
                />
                <AllDates loan={loan} timeline={timeline} />
            </MenuGroup>
        </Section>
    );
}
