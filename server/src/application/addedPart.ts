import type { AdditionSummary } from "@mortgage/core/api/addedPart";
import type { ConsentRecord } from "@mortgage/core/api/application";
import { type ApplicationDraft, upgradedAnswers } from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { hasRight } from "@mortgage/core/loan/rights";
import type { Ctx } from "../http/call";
import type { Invitee } from "../loan/invite";
import { holderOf, isBeingAdded, type LoanRecord } from "../loan/store";
import type { Services, Tx } from "../platform/services";
import type { Signer } from "./signers";

declare module "../platform/database/types" {
    interface Tables {
        addedParts: { id: string; loanId: string; sealed: string };
    }
}

/** The part of a co-borrower who is added after Submit, with their real SSN. The loan's row has its state. */
export interface HeldPart {
    id: string;
    invitee: Invitee;
    answers: ApplicationDraft;
    revision: number;
    signedAt?: string;
    signer?: Signer;
    /** The first borrower's. */
    jointConsent?: ConsentRecord;
    jointSigner?: Signer;
    /** The officer's, until it is sent again. */
    note?: string;
}

export async function readHeldPart(
    { db, cipher }: Services,
    loan: LoanRecord,
): Promise<HeldPart | undefined> {
    const row =
        loan.addedPart &&
        (await db
            .selectFrom("addedParts")
            .selectAll()
            .where("loanId", "=", loan.id)
            .executeTakeFirst());
    if (!row) return undefined;
    const { version, ...held } = cipher.open<HeldPart & { version: number }>(row.sealed, row.id);
    return { ...held, answers: upgradedAnswers(held.answers, version) };
}

export async function writeHeldPart(tx: Tx, loan: LoanRecord, held: HeldPart): Promise<void> {
    const { id } = held;
    const row = { id, sealed: tx.cipher.seal({ ...held, version: ANSWERS_VERSION }, id) };
    await tx.db
        .insertInto("addedParts")
        .values({ ...row, loanId: loan.id })
        .onConflict((clash) => clash.column("loanId").doUpdateSet(row))
        .execute();
}

export function summaryOfHeld({ user }: Ctx, loan: LoanRecord, held: HeldPart): AdditionSummary {
    return {
        name: held.invitee.name,
        state: loan.addedPart!,
        joined: holderOf(loan, "coBorrower") !== null,
        agreed: held.jointConsent !== undefined,
        isYours: isBeingAdded(user.id, loan),
    };
}

export async function additionOn(ctx: Ctx, loan: LoanRecord): Promise<AdditionSummary | null> {
    const held = hasRight(ctx.user.id, loan, "finances") && (await readHeldPart(ctx, loan));
    return held ? summaryOfHeld(ctx, loan, held) : null;
}
