import type { GivenFrom } from "@mortgage/core/loan/application/consents";
import type { Ctx } from "../http/call";
import { holderOf, type LoanRecord } from "../loan/store";

/** The account that sent a signature, and a digest of its device's id that holds for one loan only. */
export interface Signer {
    userId: string;
    device?: string;
}

export function signerOf({ user, cipher }: Ctx, loanId: string, deviceId?: string): Signer {
    return { userId: user.id, device: deviceId && cipher.digest("device", loanId, deviceId) };
}

/** A signature with no signer is from before co-borrowers had a sign-in. */
export function givenFrom(
    loan: LoanRecord,
    coBorrower: Signer | undefined,
    ...borrower: (Signer | undefined)[]
): GivenFrom | undefined {
    if (!coBorrower || coBorrower.userId === holderOf(loan, "borrower")) return "borrowers_sign_in";
    const { device } = coBorrower;
    return device && borrower.some((each) => each?.device === device)
        ? "borrowers_device"
        : undefined;
}
