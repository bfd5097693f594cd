import type { LoanHome } from "@mortgage/core/api/home";
import { isFinal, whyNoContract } from "@mortgage/core/loan/status";
import House from "lucide-react-native/icons/house";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { linkTo } from "@/navigation/linkTo";
import { isLive, standingOf } from "../wording";

/** On Loan home: the contract, or the way to report one. */
export function ContractRow({ loan, contract }: LoanHome): ReactElement | null {
    const loanId = loan.id;
    const isOpen = !whyNoContract(loan);
    if (contract && (isLive(contract) || !isOpen || contract.status === "declined")) {
        return (
            <ListCard
                icon={House}
                tone={contract.status === "declined" ? "warn" : "accent"}
                title={contract.street}
                detail={isFinal(loan.status) ? "The purchase contract" : standingOf(contract)}
                {...linkTo("Contract", { loanId })}
            />
        );
    }
    if (!isOpen || (loan.status === "clear_to_close" && !contract)) return null;
    const fell = contract?.status === "fell_through";
    return (
        <ListCard
            icon={House}
            title="Offer accepted?"
            detail={fell ? `${contract.street} fell through` : "Send the contract and its dates"}
            {...linkTo(contract ? "Contract" : "ContractForm", { loanId })}
        />
    );
}
