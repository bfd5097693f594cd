import { isDeepStrictEqual } from "node:util";
import { withAddedPart } from "@mortgage/core/loan/application/joint/addedPart";
import { hasLapsed } from "@mortgage/core/loan/application/signatures";
import type { EventType } from "@mortgage/core/loan/events/table";
import { hasRight } from "@mortgage/core/loan/rights";
import { readHeldPart, writeHeldPart } from "../../application/addedPart";
import { currentApplication } from "../../application/store";
import type { UserTx } from "../../http/call";
import { openLoanToChange } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import type { Invitee } from "../../loan/invite";
import { updateLoan, type LoanRecord } from "../../loan/store";
import { forbidden } from "../../platform/errors";
import { newId } from "../../platform/ids";
import type { Tx } from "../../platform/services";
import { unseat } from "./seat";

/** Nothing of whoever had the place before stays, nor the borrower's consent to apply with them. */
async function holdPlace(tx: Tx, loan: LoanRecord, invitee: Invitee): Promise<void> {
    await writeHeldPart(tx, loan, { id: newId(), invitee, answers: {}, revision: 0 });
    await updateLoan(tx, loan, { addedPart: "open" });
}

/** For an invite to a submitted loan that has no co-borrower. The borrower may only correct an address. */
export async function beginAddition(tx: UserTx, loan: LoanRecord, invitee: Invitee): Promise<void> {
    await openLoanToChange(tx, loan.id, "finances");
    const held = await readHeldPart(tx, loan);
    if (isDeepStrictEqual(held?.invitee, invitee)) return;
    if (!hasRight(tx.user.id, loan, "manage") && held?.invitee.name !== invitee.name)
        throw forbidden("Your application is submitted, so ask your loan officer to add someone.");
    await holdPlace(tx, loan, invitee);
    await recordEvent(tx, loan, "additionBegun", {});
}

/** An event must follow. */
export async function dropHeldPart(tx: Tx, loan: LoanRecord): Promise<void> {
    await tx.db.deleteFrom("addedParts").where("loanId", "=", loan.id).execute();
    await updateLoan(tx, loan, { addedPart: null });
}

/** Someone who has not been accepted loses the loan, and their answers are deleted. */
export async function endAddition(tx: Tx, loan: LoanRecord): Promise<void> {
    if (!loan.addedPart) return;
    await dropHeldPart(tx, loan);
    await unseat(tx, loan);
    await recordEvent(tx, loan, "additionEnded", {});
}

/** A held part follows the application's amendments, and goes with an account that is taken off. */
export async function followAddition(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    if (type !== "amended" && type !== "coBorrowerSignedOff") return;
    const held = await readHeldPart(tx, loan);
    if (!held) return;
    if (type === "coBorrowerSignedOff") {
        await holdPlace(tx, loan, held.invitee);
        return recordEvent(tx, loan, "addedPartReopened", {});
    }
    const whole = withAddedPart(await currentApplication(tx, loan), held.answers);
    if (loan.addedPart === "lapsed" || !hasLapsed(whole, "coBorrower")) return;
    await updateLoan(tx, loan, { addedPart: "lapsed" });
    await recordEvent(tx, loan, "addedPartLapsed", {});
}
