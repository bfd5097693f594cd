import type { Contact, Lender } from "@mortgage/core/api/accounts";
import type { Program, Purpose } from "@mortgage/core/loan/kinds";
import type { Offer } from "@mortgage/core/loan/letters";
import type { Day } from "@mortgage/core/time/days";

/** All that a letter says, fixed when it is issued. The PDF and the seller's page have no other source. */
export interface LetterContent extends Offer {
    lender: Pick<Lender, "name" | "address" | "nmls">;
    officer: Pick<Contact, "name" | "email" | "phone" | "nmls">;
    borrowers: string[];
    purpose: Purpose;
    program: Program;
    address: string | null;
    issuedOn: Day;
    expiresOn: Day;
    verifyUrl: string;
}
