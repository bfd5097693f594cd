import type { LetterLimitChanges } from "@mortgage/core/api/letters";
import { toCents, toDollars } from "@mortgage/core/finance/money/cents";
import {
    brokenLimit,
    DEFAULT_LETTER_DAYS,
    type LetterLimits,
    type Offer,
    offerWords,
    whyNoLetters,
    whyNotInstant,
} from "@mortgage/core/loan/letters";
import { shiftDay, type Day } from "@mortgage/core/time/days";
import type { SelectQueryBuilder } from "kysely";
import { lenderToday } from "../accounts/lender";
import type { UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { conflict, invalidField } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import { offerOf, type LetterTerms } from "./store";
import { revokeLetter } from "./voiding";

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

export async function loadLimits({ db }: Services, loan: LoanRecord): Promise<RecordedLimits> {
    const row = await db
        .selectFrom("letterLimits")
        .innerJoin("users", "users.id", "setById")
        .select(["days", "expiresOn", "setById", "users.name as setByName", "setAt"])
        .where("loanId", "=", loan.id)
        .executeTakeFirst();
    const { letterMaxPriceCents: most, letterMinDownCents: least } = loan;
    return {
        maxPrice: most && toDollars(most),
        minDown: least && toDollars(least),
        lapsed: loan.limitsLapsed === 1,
        ...(row ?? NEVER_SET),
    };
}

/** The loan's version when the limits, or what they rest on, last changed. */
export async function revisionOfLimits({ db }: Services, loan: LoanRecord): Promise<number> {
    const last = await db
        .selectFrom("events")
        .select("position")
        .where("loanId", "=", loan.id)
        .where("type", "in", ["limitsSet", "amended", "handedOver"])
        .orderBy("position", "desc")
        .limit(1)
        .executeTakeFirst();
    return last?.position ?? 0;
}

export async function letterTerms(services: Services, loan: LoanRecord): Promise<LetterTerms> {
    return {
        status: loan.status,
        purpose: loan.purpose,
        limits: await loadLimits(services, loan),
        today: await lenderToday(services),
    };
}

export async function preApprovedPrice(
    services: Services,
    loan: LoanRecord,
): Promise<number | null> {
    if (loan.letterMaxPriceCents === null || whyNoLetters(loan.status)) return null;
    const { status, limits, today } = await letterTerms(services, loan);
    return whyNotInstant(status, limits, today) ? null : limits.maxPrice;
}

/** Limits belong to the officer who set them, and to the program and finances that they were set for. */
export async function lapseLimits(tx: Tx, loan: LoanRecord): Promise<void> {
    if (loan.letterMaxPriceCents === null || loan.limitsLapsed) return;
    await updateLoan(tx, loan, { limitsLapsed: 1 });
    await recordEvent(tx, loan, "limitsLapsed", {});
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

/** Applies whichever changes are given to a locked loan. Any of them starts the period afresh. */
export async function setLetterLimits(
    tx: UserTx,
    loan: LoanRecord,
    { letterMaxPrice, letterMinDown, letterDays, revokeAbove, limitsRevision }: LetterLimitChanges,
): Promise<void> {
    if ([letterMaxPrice, letterMinDown, letterDays].every((value) => value === undefined)) return;
    if (limitsRevision !== undefined && limitsRevision !== (await revisionOfLimits(tx, loan)))
        throw conflict("changed", "The limits or the loan have changed since you opened them.");
    const before = await loadLimits(tx, loan);
    const today = await lenderToday(tx);
    const maxPrice = letterMaxPrice === undefined ? before.maxPrice : letterMaxPrice;
    const minDown = letterMinDown === undefined ? before.minDown : letterMinDown;
    if (maxPrice !== null && minDown !== null && minDown >= maxPrice) {
        const { price, downPayment } = offerWords(loan.purpose);
        const message = `The least ${downPayment} must be under the highest ${price}.`;
        throw invalidField("letterMinDown", message);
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
        limitsLapsed: 0,
    });
    const limits = { maxPrice, minDown, days, expiresOn: row.expiresOn, lapsed: false };
    await recordEvent(tx, loan, "limitsSet", { ...limits, purpose: loan.purpose });
    if (!revokeAbove) return;
    for (const letter of await validLetters(tx, loan.id, today).selectAll().execute()) {
        if (brokenLimit(offerOf(letter), limits)) await revokeLetter(tx, loan, letter);
    }
}
