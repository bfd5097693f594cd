import type { ContractFields } from "@mortgage/core/api/contracts";
import type { Letter } from "@mortgage/core/api/letters";
import { BLANK_TERMS, isSameHome, pickTerms, TERMS } from "@mortgage/core/loan/contracts";
import { addressParts } from "@mortgage/core/loan/propertyAddress";
import type { Unfinished } from "@/components/form";
import type { LoanWithContracts } from "./hooks/useContracts";

/** From what waits or stands, or else the letter, an offer that was sent back, or the application. */
export function startingTerms(
    { loan, waiting, current, earlier: [last], applied }: LoanWithContracts,
    letter?: Letter,
): Unfinished<ContractFields> {
    const sentBack = !letter && last?.kind === "offer" && last.status === "declined" ? last : null;
    const known = waiting ?? current ?? sentBack;
    const named = letter?.address ? addressParts(letter.address) : undefined;
    const { price, downPayment } = letter ?? loan;
    const fresh = {
        ...BLANK_TERMS,
        ...(!named || isSameHome(applied?.address, named) ? applied : { address: named }),
        price,
        downPayment,
        closingDate: null,
    };
    const terms: Unfinished<ContractFields> = known ? pickTerms(known, TERMS) : fresh;
    return {
        ...terms,
        address: { ...addressParts(""), ...terms.address },
        titleCompany: terms.titleCompany ?? "",
        titlePhone: terms.titlePhone ?? "",
    };
}
