import type { LoanHome } from "@mortgage/core/api/home";
import type { LoanTimeline } from "@mortgage/core/api/closing";
import { dateListOf, type LoanDate } from "@mortgage/core/loan/clocks/dateList";
import { formatDayAt } from "@mortgage/core/loan/closing";
import { isFinal } from "@mortgage/core/loan/status";
import { formatDay } from "@mortgage/core/time/days";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { Fragment, type ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider, Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { whoseLoan } from "@/features/loan/wording";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";
import type { ScreenProps } from "@/navigation/params";
import { ClashOnLoan } from "../components/ClashBanner";
import { fromToday } from "../wording";

const TITLE = "Dates";

function DateRow({
    date,
    today,
    time,
}: {
    date: LoanDate;
    today: string;
    time: string | null;
}): ReactElement {
    const isClosing = date.name === "closingDate";
    const tone = date.day < today ? "secondary" : isClosing ? "good" : "accent";
    return (
        <Stack accessible gap="xs" testID="date">
            <Txt variant="eyebrow" tone={tone}>
                {formatDayAt(date.day, isClosing ? time : null)} · {fromToday(date.day, today)}
            </Txt>
            <Txt variant="strong">{date.title}</Txt>
            <Txt variant="detail" tone="secondary">
                {date.detail}
            </Txt>
        </Stack>
    );
}

function Warnings({ loanId, timeline }: { loanId: string; timeline: LoanTimeline }): ReactElement {
    const { lockTooShort, lockEndsOn } = timeline;
    return (
        <>
            <ClashOnLoan loanId={loanId} timeline={timeline} />
            {lockTooShort && (
                <Banner
                    tone="warn"
                    title="The rate lock ends too soon"
                    message={`It lasts until ${formatDay(lockEndsOn!)}, before the loan can be funded.`}
                />
            )}
        </>
    );
}

function Dates({ home, onRefresh }: { home: LoanHome; onRefresh: () => unknown }): ReactElement {
    const { loan, timeline, closing } = home;
    const dates = timeline ? dateListOf(timeline, loan.rights) : [];
    const calendar = useSaveFile(
        "Loan dates.ics",
        "text/calendar",
        "GET /loans/:id/timeline/calendar",
    );
    return (
        <StackScreen
            title={TITLE}
            subtitle={whoseLoan(loan)}
            onRefresh={onRefresh}
            footer={
                dates.some(({ day }) => day >= timeline!.today) && (
                    <Button
                        icon={CalendarPlus}
                        label="Add to calendar"
                        busy={calendar.pending}
                        disabled={!calendar.online}
                        onPress={() => calendar.run({ params: { id: loan.id } })}
                    />
                )
            }
        >
            {timeline && <Warnings loanId={loan.id} timeline={timeline} />}
            {dates.length > 0 ? (
                <Card>
                    {dates.map((date, index) => (
                        <Fragment key={date.name}>
                            {index > 0 && <Divider />}
                            <DateRow
                                date={date}
                                today={timeline!.today}
                                time={closing?.time ?? null}
                            />
                        </Fragment>
                    ))}
                </Card>
            ) : (
                <EmptyState
                    icon={CalendarDays}
                    title="No dates"
                    message={
                        isFinal(loan.status)
                            ? "This loan has ended."
                            : "They appear once there is a home and a closing date."
                    }
                />
            )}
        </StackScreen>
    );
}

export default function DatesScreen({ loanId }: ScreenProps<"Dates">): ReactElement {
    const query = useApiQuery("GET /loans/:id/home", { params: { id: loanId } });
    return (
        <QueryScreen title={TITLE} query={query}>
            {(home) => <Dates home={home} onRefresh={query.refetch} />}
        </QueryScreen>
    );
}
