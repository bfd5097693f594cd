import type { Letter } from "@mortgage/core/api/letters";
import { whyNoContract } from "@mortgage/core/loan/status";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { linkTo } from "@/navigation/linkTo";
import { useContracts } from "../hooks/useContracts";

export function useTakesOffer(loanId: string): boolean {
    const { data } = useContracts(loanId);
    return !!data && !whyNoContract(data.loan) && !data.current && !data.waiting;
}

export function OfferAcceptedButton({ letter }: { letter: Letter }): ReactElement {
    const { loanId, id: letterId } = letter;
    return (
        <Button
            kind="tinted"
            label="Offer accepted"
            {...linkTo("ContractForm", { loanId, letterId })}
        />
    );
}
