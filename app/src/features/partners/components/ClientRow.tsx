import type { Client } from "@mortgage/core/api/partners";
import { countOf, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { closingHold } from "@mortgage/core/loan/needs";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { formatDay } from "@mortgage/core/time/days";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { FeedRow } from "@/components/FeedRow";
import { Money } from "@/components/Money";
import { linkTo } from "@/navigation/linkTo";
import { borrowerNames } from "@/features/coBorrower/wording";
import { unbroken } from "@/utils/unbroken";

function standingOf(loan: NonNullable<Client["loan"]>): string {
    const { status, currentMilestone, openConditions, requestedLetters } = loan;
    if (isFinal(status)) return STATUS_NAMES[status];
    const stage = currentMilestone ?? STATUS_NAMES[status];
    const open =
        openConditions > 0 ? countOf(openConditions, "open condition") : "No open conditions";
    const progress = closingHold(loan) ?? `${stage} · ${open}`;
    return requestedLetters > 0
        ? `${progress} · ${countOf(requestedLetters, "letter")} waiting`
        : progress;
}

function linesOf(loan: NonNullable<Client["loan"]>, address: string | null): string {
    const closing =
        loan.closingDate &&
        !isFinal(loan.status) &&
        `Closes ${unbroken(formatDay(loan.closingDate))}`;
    return [address, standingOf(loan), closing].filter(Boolean).join("\n");
}

export function ClientRow({ name, loan, address }: Client): ReactElement {
    const person = {
        leading: <Avatar name={name} />,
        title: loan?.coBorrowerName ? borrowerNames(loan) : name,
    };
    if (!loan) return <FeedRow {...person} detail="Hasn't applied or shared their loan yet" />;
    return (
        <FeedRow
            {...person}
            aside={<Money variant="label">{formatWholeDollars(loan.amount ?? 0)}</Money>}
            detail={linesOf(loan, address)}
            tone={closingHold(loan) ? "warn" : undefined}
            {...linkTo("LoanHome", { loanId: loan.id })}
        />
    );
}
