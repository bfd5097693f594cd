import type { LoanHome } from "@mortgage/core/api/home";
import { describeDays, staffTitle } from "@mortgage/core/loan/team";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { LinkRow } from "@/features/shell/LinkRow";

/** For a borrower or an agent, on a loan that has teammates. */
export function TeammatesRow({ loan, teammates }: LoanHome): ReactElement {
    const cover = teammates.find(({ endsOn }) => endsOn);
    const shown = cover ?? teammates[0];
    const others = teammates.filter((each) => each !== shown).map(({ name }) => name);
    const about = `${staffTitle(shown)} ${describeDays(shown)}`.trim();
    return (
        <LinkRow
            icon={UserCheck}
            label={`${shown.name} is ${cover ? "covering" : "on the loan's team"}`}
            detail={others.length > 0 ? `${about}, with ${others.join(" and ")}` : about}
            to={["LoanTeam", { loanId: loan.id }]}
        />
    );
}
