import type { LetterLimitChanges, LoanLetterLimits } from "@mortgage/core/api/letters";
import { toCents, toDollars } from "@mortgage/core/finance/money/cents";
import {
    brokenLimit,
    DEFAULT_LETTER_DAYS,
    type LetterLimits,
    type LetterRules,
    offerWords,
    whyNoLetters,
    whyNotInstant,
} from "@mortgage/core/loan/letters";
import type { Deal } from "@mortgage/core/loan/qualifying/deal";
import { letterBands, unmetPercent } from "@mortgage/core/loan/qualifying/letterBands";
import { dealOf } from "@mortgage/core/loan/qualifying/qualify";
import { formatPercent } from "@mortgage/core/text/amounts";
import { shiftDay, type Day } from "@mortgage/core/time/days";
import { type SelectQueryBuilder, sql } from "kysely";
import { lenderToday } from "../accounts/lender";
import { loadLenderSetting } from "../application/qualifying";
import { currentApplication } from "../application/store";
import type { UserTx } from "../http/call";
import { checkDecides } from "../loan/access";
import { lastVersionOf, recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { conflict, invalidField } from "../platform/errors";
import type { Services, Tx } from "../platform/services";
import { offerOf, type LetterTerms } from "./store";
import { revokeLetter } from "./voiding";

export interface RecordedLimits extends LetterLimits {
    minDownPercent: number | null;
    setById: string | null;
    setByName: string | null;
    setAt: string | null;
}

const NEVER_SET = {
    minDownBasisPoints: null,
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
        .select([
            "days",
            "expiresOn",
            "setById",
            "users.name as setByName",
            "setAt",
            "minDownBasisPoints",
        ])
        .where("loanId", "=", loan.id)
        .executeTakeFirst();
    const { letterMaxPriceCents: most, letterMinDownCents: least } = loan;
    const { minDownBasisPoints: points, ...recorded } = row ?? NEVER_SET;
    return {
        maxPrice: most && toDollars(most),
        minDown: least && toDollars(least),
        lapsed: loan.limitsLapsed === 1,
        minDownPercent: points && points / 100,
        ...recorded,
    };
}

async function loadDeal(services: Services, loan: LoanRecord): Promise<Deal> {
    const application = await currentApplication(services, loan);
    return dealOf(application, await loadLenderSetting(services, loan.id, application));
}

export async function loadRules(
    services: Services,
    loan: LoanRecord,
): Promise<RecordedLimits & LetterRules> {
    const limits = await loadLimits(services, loan);
    const inForce = limits.maxPrice !== null && !limits.lapsed;
    return { ...limits, bands: inForce ? letterBands(await loadDeal(services, loan), limits) : [] };
}

/** The loan's version when the limits, or what they rest on, last changed. */
export function revisionOfLimits(services: Services, loan: LoanRecord): Promise<number> {
    return lastVersionOf(services, loan, ["limitsSet", "amended", "verified", "handedOver"]);
}

export async function letterTerms(services: Services, loan: LoanRecord): Promise<LetterTerms> {
    return {
        status: loan.status,
        finishedAt: loan.finishedAt,
        purpose: loan.purpose,
        limits: await loadRules(services, loan),
        today: await lenderToday(services),
    };
}

export async function preApprovedPrice(
    services: Services,
    loan: LoanRecord,
): Promise<number | null> {
    if (loan.letterMaxPriceCents === null || whyNoLetters(loan.status)) return null;
    const limits = await loadLimits(services, loan);
    return whyNotInstant(loan.status, limits, await lenderToday(services)) ? null : limits.maxPrice;
}

/** Limits belong to the officer who set them, and to the program and finances that they were set for. */
export async function lapseLimits(
    tx: Tx,
    loan: LoanRecord,
    only?: (userId: string) => boolean,
): Promise<void> {
    if (loan.letterMaxPriceCents === null || loan.limitsLapsed) return;
    await updateLoan(tx, loan, { limitsLapsed: 1 });
    await recordEvent(tx, loan, "limitsLapsed", {}, { only });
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

export async function widestOffers(
    services: Services,
    loanId: string,
    today: Day,
): Promise<Pick<LoanLetterLimits, "widest" | "leanest">> {
    const valid = validLetters(services, loanId, today);
    const leanest = await valid
        .select(["priceCents", "downPaymentCents"])
        .orderBy(({ ref }) => sql`1.0 * ${ref("downPaymentCents")} / ${ref("priceCents")}`)
        .orderBy("id")
        .limit(1)
        .executeTakeFirst();
    if (!leanest) return { widest: null, leanest: null };
    const widest = await valid
        .select(({ fn }) => [
            fn.max("priceCents").as("priceCents"),
            fn.min("downPaymentCents").as("downPaymentCents"),
        ])
        .executeTakeFirstOrThrow();
    return {
        widest: widest.priceCents === null ? null : offerOf(widest),
        leanest: offerOf(leanest),
    };
}

/** Applies whichever changes are given to a locked loan. Any of them starts the period afresh. */
export async function setLetterLimits(
    tx: UserTx,
    loan: LoanRecord,
    { revokeAbove, limitsRevision, ...changes }: LetterLimitChanges,
): Promise<void> {
    if (Object.values(changes).every((value) => value === undefined)) return;
    checkDecides(tx, loan);
    if (limitsRevision !== undefined && limitsRevision !== (await revisionOfLimits(tx, loan)))
        throw conflict("changed", "The limits or the loan have changed since you opened them.");
    const before = await loadLimits(tx, loan);
    const today = await lenderToday(tx);
    const {
        letterMaxPrice: maxPrice = before.maxPrice,
        letterMinDown: minDown = before.minDown,
        letterMinDownPercent: minDownPercent = before.minDownPercent,
        letterDays: days = before.days,
    } = changes;
    const approved = { maxPrice, minDown, minDownPercent };
    const { price, downPayment, down } = offerWords(loan.purpose);
    if (maxPrice !== null && minDown !== null && minDown >= maxPrice) {
        const message = `The least ${downPayment} must be under the highest ${price}.`;
        throw invalidField("letterMinDown", message);
    }
    const needed = unmetPercent(await loadDeal(tx, loan), approved);
    if (needed) {
        const message = `This loan needs at least ${formatPercent(needed)} ${down}. Ask for that or more.`;
        throw invalidField("letterMinDownPercent", message);
    }
    const row = {
        minDownBasisPoints: minDownPercent && Math.round(minDownPercent * 100),
        days,
        expiresOn: shiftDay(today, days),
        setById: tx.user.id,
        setAt: tx.now(),
    };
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
    const limits = { ...approved, days, expiresOn: row.expiresOn, lapsed: false };
    await recordEvent(tx, loan, "limitsSet", { ...limits, purpose: loan.purpose });
    if (!revokeAbove) return;
    for (const letter of await validLetters(tx, loan.id, today).selectAll().execute()) {
        if (brokenLimit(offerOf(letter), limits)) await revokeLetter(tx, loan, letter);
    }
}
