import type { LoanHome } from "@mortgage/core/api/home";
import { isFinal } from "@mortgage/core/loan/status";
import type { ReactElement } from "react";
import { AfterClosing } from "./AfterClosing";
import { ClosingCard } from "./ClosingCard";
import { ComingDates } from "./ComingDates";

/** The closing and the dates that lead to it, as a borrower or an agent follows them. */
export function RoadToClosing({ home }: { home: LoanHome }): ReactElement | null {
    const { loan, timeline, closing, terms } = home;
    if (loan.status === "closed" && loan.rights.includes("own") && timeline)
        return <AfterClosing loanId={loan.id} timeline={timeline} payment={terms?.payment} />;
    if (isFinal(loan.status)) return null;
    const isAhead = closing?.closingDate && timeline && closing.closingDate >= timeline.today;
    const isNear = isAhead && (closing.time || loan.status === "clear_to_close");
    return (
        <>
            {isNear && (
                <ClosingCard
                    loan={loan}
                    closing={closing}
                    cashToClose={terms?.cashToClose}
                    paidOn={timeline.fundingDate}
                />
            )}
            <ComingDates loan={loan} timeline={timeline} />
        </>
    );
}
