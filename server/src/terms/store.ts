import { basisOf, type PricedFor } from "@mortgage/core/finance/terms/basis";
import { figuresOf } from "@mortgage/core/finance/terms/figures";
import type { Pricing } from "@mortgage/core/finance/terms/lock";
import type { Basis, Figures, LoanTerms, OwnCosts } from "@mortgage/core/finance/terms/schema";
import type { Application } from "@mortgage/core/loan/application/schema";
import { dealOf, type Setting } from "@mortgage/core/loan/qualifying/qualify";
import type { Day } from "@mortgage/core/time/days";
import { loadLenderSetting } from "../application/qualifying";
import { currentApplication } from "../application/store";
import { lastVersionOf } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import type { Services, Tx } from "../platform/services";

export interface StoredTerms {
    terms: LoanTerms;
    setAt: string;
    pricedFor: PricedFor;
    /** The day, and the loan's version, at which the present rate was locked. */
    locked?: { on: Day; version: number };
    request?: Pricing & { name: string; askedAt: string };
    declinedFor?: string;
    /** The last disclosure whose figures the officer confirmed. */
    confirmedFrom?: string;
    /** A copy for qualifying, which is a floor below. Only `followTerms` writes it. */
    own?: OwnCosts;
    /** The figures as they ended each day on which they changed. Only `followTerms` writes it. */
    daily?: { on: Day; figures: Figures }[];
    /** As the loan ended. */
    final?: Figures;
}

export async function readTerms(ctx: Services, loan: LoanRecord): Promise<StoredTerms | null> {
    if (!loan.hasTerms) return null;
    const { sealed } = await ctx.db
        .selectFrom("loanTerms")
        .select("sealed")
        .where("id", "=", loan.id)
        .executeTakeFirstOrThrow();
    return ctx.cipher.open(sealed, loan.id);
}

export async function writeTerms(tx: Tx, { id }: LoanRecord, stored: StoredTerms): Promise<void> {
    const sealed = tx.cipher.seal(stored, id);
    await tx.db
        .insertInto("loanTerms")
        .values({ id, sealed })
        .onConflict((clash) => clash.column("id").doUpdateSet({ sealed }))
        .execute();
}

export function termsRevisionOf(ctx: Services, loan: LoanRecord): Promise<number> {
    return lastVersionOf(ctx, loan, [
        ...(["termsSet", "amended", "rateLocked"] as const),
        ...(["lockExtended", "lockChanged", "lockReleased"] as const),
    ]);
}

export async function checkRevision(tx: Tx, loan: LoanRecord, base?: number): Promise<void> {
    if (base !== undefined && base !== (await termsRevisionOf(tx, loan)))
        throw conflict("changed", "The terms or the application changed after you opened them.");
}

export async function loadBasis(
    ctx: Services,
    loan: LoanRecord,
    fundingDate: Day | null,
): Promise<{ basis: Basis; application: Application; setting: Setting }> {
    const application = await currentApplication(ctx, loan);
    const setting = await loadLenderSetting(ctx, loan.id, application);
    const basis = basisOf(application, dealOf(application, setting), fundingDate);
    return { basis, application, setting };
}

export function figuresOn({ final, terms }: StoredTerms, basis: Basis): Figures {
    return final ?? figuresOf(terms, basis);
}

/** The figures as that day ended. A day before there were any gets the first. */
export function figuresOfDay({ daily = [] }: StoredTerms, day: Day): Figures | undefined {
    return (daily.findLast(({ on }) => on <= day) ?? daily.at(0))?.figures;
}

/** A loan's present figures, or null with no terms. `fundingDate` is the timeline's. */
export async function loadFigures(
    ctx: Services,
    loan: LoanRecord,
    fundingDate: Day | null,
): Promise<Figures | null> {
    const stored = await readTerms(ctx, loan);
    return stored && figuresOn(stored, (await loadBasis(ctx, loan, fundingDate)).basis);
}
