import type { LetterLimitChanges } from "@mortgage/core/api/letters";
import { formatDollars, toCents } from "@mortgage/core/finance/money/cents";
import {
    brokenLimit,
    DEFAULT_LETTER_DAYS,
    type LetterLimits,
    type Offer,
} from "@mortgage/core/loan/letters";
import { formatDay, shiftDay, type Day } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { lenderToday } from "../accounts/lender";
import type { UserTx } from "../http/call";
import { presentLoan, recordChange, updateLoan } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import type { Tables } from "../platform/database/types";
import { invalidField } from "../platform/errors";
import type { Services } from "../platform/services";
import { offerOf } from "./store";
import { revokeLetter, tellOfLetter } from "./voiding";

export interface RecordedLimits extends LetterLimits {
    setById: string | null;
    setByName: string | null;
    setAt: string | null;
}

const NEVER_SET = {
    days: DEFAULT_LETTER_DAYS,
    expiresOn: null,
    setById: null,
    setByName: null,
    setAt: null,
};

export async function loadLimits({ db }: Services, loan: LoanRow): Promise<RecordedLimits> {
    const row = await db
        .selectFrom("letterLimits")
        .innerJoin("users", "users.id", "setById")
        .select(["days", "expiresOn", "setById", "users.name as setByName", "setAt"])
        .where("loanId", "=", loan.id)
        .executeTakeFirst();
    const { letterMaxPrice, letterMinDown } = presentLoan(loan);
    return { maxPrice: letterMaxPrice, minDown: letterMinDown, ...(row ?? NEVER_SET) };
}

function validLetters(
    { db }: Services,
    loanId: string,
    today: Day,
): SelectQueryBuilder<Tables, "letters", object> {
    return db
        .selectFrom("letters")
        .where("loanId", "=", loanId)
        .where("voidedAt", "is", null)
        .where("expiresOn", ">=", today);
}

export async function countValidLetters(services: Services, loanId: string): Promise<number> {
    const { count } = await validLetters(services, loanId, await lenderToday(services))
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .executeTakeFirstOrThrow();
    return count;
}

export async function widestOffer(
    services: Services,
    loanId: string,
    today: Day,
): Promise<Offer | null> {
    const cents = await validLetters(services, loanId, today)
        .select(({ fn }) => [
            fn.max("priceCents").as("priceCents"),
            fn.min("downPaymentCents").as("downPaymentCents"),
        ])
        .executeTakeFirstOrThrow();
    return cents.priceCents === null ? null : offerOf(cents);
}

function describeLimits({ maxPrice, minDown, expiresOn }: LetterLimits): string {
    if (maxPrice === null) return "Every letter now goes to the loan officer.";
    const down = minDown ? ` with at least ${formatDollars(minDown)} down` : "";
    return `Letters are instant up to ${formatDollars(maxPrice)}${down}, through ${formatDay(expiresOn!)}.`;
}

/** Applies whichever changes are given to a locked loan. Any of them starts the period afresh. */
export async function setLetterLimits(
    tx: UserTx,
    loan: LoanRow,
    { letterMaxPrice, letterMinDown, letterDays, revokeAbove }: LetterLimitChanges,
): Promise<void> {
    if ([letterMaxPrice, letterMinDown, letterDays].every((value) => value === undefined)) return;
    const before = await loadLimits(tx, loan);
    const today = await lenderToday(tx);
    const maxPrice = letterMaxPrice === undefined ? before.maxPrice : letterMaxPrice;
    const minDown = letterMinDown === undefined ? before.minDown : letterMinDown;
    if (maxPrice !== null && minDown !== null && minDown >= maxPrice) {
        throw invalidField(
            "letterMinDown",
            "The least down payment must be under the highest price.",
        );
    }
    const days = letterDays ?? before.days;
    const row = { days, expiresOn: shiftDay(today, days), setById: tx.user.id, setAt: tx.now() };
    await tx.db
        .insertInto("letterLimits")
        .values({ loanId: loan.id, ...row })
        .onConflict((clash) => clash.column("loanId").doUpdateSet(row))
        .execute();
    await updateLoan(tx, loan, {
        letterMaxPriceCents: maxPrice && toCents(maxPrice),
        letterMinDownCents: minDown && toCents(minDown),
    });
    const limits = { maxPrice, minDown, ...row };
    await recordChange(tx, loan.id, `Set the letter limits. ${describeLimits(limits)}`);
    tellOfLetter(tx, loan, loan.id, "Letter limits set", describeLimits(limits));
    if (!revokeAbove) return;
    for (const letter of await validLetters(tx, loan.id, today).selectAll().execute()) {
        if (brokenLimit(offerOf(letter), limits)) await revokeLetter(tx, loan, letter);
    }
}
