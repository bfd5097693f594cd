import type { Letter } from "@mortgage/core/api/letters";
import { toDollars } from "@mortgage/core/finance/money/cents";
import {
    letterOutcome,
    letterStanding,
    type LetterRules,
    type Offer,
} from "@mortgage/core/loan/letters";
import type { Purpose } from "@mortgage/core/loan/kinds";
import { isAddressLine } from "@mortgage/core/loan/propertyAddress";
import type { Right } from "@mortgage/core/loan/rights";
import type { LoanStatus } from "@mortgage/core/loan/status";
import type { Day } from "@mortgage/core/time/days";
import type { Ctx } from "../http/call";
import { openLoan } from "../loan/access";
import type { LoanRecord } from "../loan/store";
import { notFound } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import type { LetterContent } from "./content";
import type { LetterRow } from "./tables";

export interface LetterDetails extends Pick<
    Letter,
    "address" | "message" | "requestedByName" | "approvedByName"
> {
    content: LetterContent | null;
}

export function tokenHash({ cipher }: Services, token: string): string {
    return cipher.digest("letter", token);
}

/** A letter with its loan. Whoever cannot follow the loan is told that there is no such letter. */
export async function openLetter(
    ctx: Ctx,
    id: string,
    right: Right,
): Promise<{ loan: LoanRecord; row: LetterRow }> {
    const letter = ctx.db.selectFrom("letters").selectAll().where("id", "=", id);
    const found = await letter.executeTakeFirst();
    if (!found) throw notFound("letter");
    const loan = await openLoan(ctx, found.loanId, right, "letter");
    // Read again, now that the loan is locked.
    return { loan, row: ctx.db.isTransaction ? await letter.executeTakeFirstOrThrow() : found };
}

export function waitingRequests({ db }: Services, loan: LoanRecord): Promise<LetterRow[]> {
    return db
        .selectFrom("letters")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where("status", "=", "requested")
        .orderBy("id")
        .execute();
}

export function detailsOf({ cipher }: Services, row: LetterRow): LetterDetails {
    return cipher.open(row.sealed, row.id);
}

export function offerOf(
    row: Pick<LetterRow, "priceCents" | "downPaymentCents">,
    { purpose }: Pick<Offer, "purpose"> = {},
): Offer {
    const [price, downPayment] = [row.priceCents, row.downPaymentCents].map(toDollars);
    return { price, downPayment, purpose };
}

/** What a letter is asked for, with its property as it will be printed. */
export type Asked = Pick<Letter, "price" | "downPayment" | "address">;

/** Release 0.1.0 stored any text as the property, and only an address is printed again. */
export function requestOf(services: Services, row: LetterRow): Asked {
    const { price, downPayment } = offerOf(row);
    const { address } = detailsOf(services, row);
    return { price, downPayment, address: address && isAddressLine(address) ? address : null };
}

/** What a loan's letters are judged by today. */
export interface LetterTerms {
    status: LoanStatus;
    finishedAt: string | null;
    purpose: Purpose;
    limits: LetterRules;
    today: Day;
}

export function presentLetter(
    services: Services,
    row: LetterRow,
    { status, finishedAt, purpose, limits, today }: LetterTerms,
): Letter {
    const outcome =
        row.status === "requested" &&
        letterOutcome(status, limits, offerOf(row, { purpose }), today);
    const standing = letterStanding(row, today);
    // Release 0.1.0 noted the end of a loan a moment after it voided the letters.
    const endedWithLoan =
        standing === "void" &&
        finishedAt &&
        Date.parse(finishedAt) - Date.parse(row.voidedAt!) < 1000;
    const { content, ...details } = detailsOf(services, row);
    return {
        ...row,
        ...details,
        ...offerOf(row),
        purpose: content?.purpose ?? purpose,
        ...(outcome && requestOf(services, row)),
        ...(outcome && { message: outcome.kind === "instant" ? null : outcome.reason }),
        standing,
        endedWith: endedWithLoan ? status : undefined,
        verifyUrl: content?.verifyUrl ?? null,
    };
}

/** Stores the changes and applies them to `row` too. */
export async function updateLetter(
    tx: Tx,
    row: LetterRow,
    changes: Partial<LetterRow>,
    details: Partial<LetterDetails> = {},
): Promise<void> {
    const sealed = tx.cipher.seal({ ...detailsOf(tx, row), ...details }, row.id);
    await tx.db
        .updateTable("letters")
        .set({ ...changes, sealed })
        .where("id", "=", row.id)
        .execute();
    Object.assign(row, changes, { sealed });
}
