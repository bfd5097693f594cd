import type { LoanOverview } from "@mortgage/core/api/pipeline";
import { isFinal } from "@mortgage/core/loan/status";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { AdditionRow } from "@/features/coBorrower/added/AdditionRow";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { linkTo } from "@/navigation/linkTo";
import { firstName } from "@/utils/names";

export function People({
    loan,
    borrower,
    coBorrower,
    addition,
    agent,
}: LoanOverview): ReactElement {
    return (
        <Section quiet title="People">
            <MenuGroup>
                <ContactCard contact={borrower} />
                {coBorrower && <ContactCard contact={coBorrower} title="Co-borrower" />}
                {coBorrower && (
                    <MenuRow
                        icon={UserPlus}
                        label={`${firstName(coBorrower.name)} has ${loan.coBorrowerId ? "signed in" : "not signed in"}`}
                        detail={
                            loan.coBorrowerId
                                ? "See their account, or remove them"
                                : "Invite or remove them"
                        }
                        {...linkTo("CoBorrower", { loanId: loan.id })}
                    />
                )}
                {!coBorrower && !isFinal(loan.status) && (
                    <AdditionRow loanId={loan.id} addition={addition} />
                )}
                {agent && <ContactCard contact={agent} />}
                <MenuRow
                    icon={Users}
                    label="Loan team"
                    detail={
                        loan.rights.includes("assign")
                            ? "Put colleagues on this loan"
                            : "You are a teammate on this loan"
                    }
                    {...linkTo("LoanTeam", { loanId: loan.id })}
                />
            </MenuGroup>
        </Section>
    );
}
