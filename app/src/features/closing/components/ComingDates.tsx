import type { LoanTimeline } from "@mortgage/core/api/closing";
import type { Loan } from "@mortgage/core/api/loans";
import { dateListOf } from "@mortgage/core/loan/clocks/dateList";
import { formatDay } from "@mortgage/core/time/days";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { navigate } from "@/navigation/navigate";
import { ClashOnLoan } from "./ClashBanner";

const SHOWN = 3;

/** The reader's next few dates, which lead to all of them. */
export function ComingDates({
    loan,
    timeline,
    hasClosingCard,
}: {
    loan: Loan;
    timeline: LoanTimeline | null;
    hasClosingCard: boolean;
}): ReactElement | null {
    if (!timeline) return null;
    const coming = dateListOf(timeline, loan.rights).filter(({ day }) => day >= timeline.today);
    if (coming.length === 0) return null;
    const lines = coming
        .filter(({ name }) => !(hasClosingCard && name === "closingDate"))
        .slice(0, SHOWN)
        .map(({ title, day }) => `${title}: ${formatDay(day)}`);
    return (
        <>
            <ClashOnLoan loanId={loan.id} timeline={timeline} />
            <ListCard
                testID="dates"
                icon={CalendarDays}
                title="Coming dates"
                detail={lines.join("\n") || "Add the closing to your calendar"}
                onPress={() => navigate("Dates", { loanId: loan.id })}
            />
        </>
    );
}
