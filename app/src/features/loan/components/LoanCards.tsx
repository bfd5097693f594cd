import type { LoanHome } from "@mortgage/core/api/home";
import { nextStepOf } from "@mortgage/core/loan/nextStep";
import { isFinal } from "@mortgage/core/loan/status";
import type { ReactElement } from "react";
import { AfterClosing } from "@/features/closing/components/AfterClosing";
import { ClosingCard } from "@/features/closing/components/ClosingCard";
import { ComingDates } from "@/features/closing/components/ComingDates";
import { ContractRow } from "@/features/contract/components/ContractRow";
import { FilesToFinish } from "@/features/reading/components/FilesToFinish";
import { TermsCard } from "@/features/terms/components/TermsCard";
import { LoanStanding } from "./LoanStanding";
import { NextStepCard } from "./NextStepCard";

function closingCardOf({ loan, timeline, closing, terms }: LoanHome): ReactElement | null {
    if (isFinal(loan.status) || !timeline || !closing?.closingDate) return null;
    const isNear = closing.time || loan.status === "clear_to_close";
    if (!isNear || closing.closingDate < timeline.today) return null;
    return (
        <ClosingCard
            loan={loan}
            closing={closing}
            today={timeline.today}
            paidOn={timeline.fundingDate}
            cashToClose={terms?.cashToClose}
        />
    );
}

/** Loan home for a borrower or an agent, down to its links. The next thing to do leads. */
export function LoanCards({ home }: { home: LoanHome }): ReactElement {
    const { loan, timeline, terms } = home;
    const own = loan.rights.includes("own");
    const closing = closingCardOf(home);
    const closingLeads = nextStepOf(home).action === "close";
    const hasFilesIn = own && loan.waitingFiles > 0 && !isFinal(loan.status);
    const next =
        loan.status === "closed" && own && timeline ? (
            <AfterClosing loanId={loan.id} timeline={timeline} payment={terms?.payment} />
        ) : (
            <NextStepCard home={home} own={own} />
        );
    return (
        <>
            <LoanStanding
                {...home}
                lead={
                    <>
                        {closingLeads ? closing : next}
                        {hasFilesIn && <FilesToFinish loanId={loan.id} />}
                    </>
                }
                hasClosingCard={closing !== null}
            />
            {!closingLeads && closing}
            <TermsCard {...home} />
            <ContractRow {...home} />
            {!isFinal(loan.status) && (
                <ComingDates loan={loan} timeline={timeline} hasClosingCard={closing !== null} />
            )}
        </>
    );
}
