import { type Cents, toCents } from "../money/cents";
import { familyOf, FIGURES, programYears } from "./programs";
import {
    exceedsShare,
    monthlyPercentOf,
    scale,
    tidyRate,
    toRateUnits,
    twelfthOf,
    WHOLE,
} from "../money/rounding";
import { highestPassing } from "../money/search";
import { amortize, type Note, type Schedule, sumOf } from "../schedules/schedule";
import { baseLoanOf, type Terms } from "./terms";

const { pmi, fha, usda } = FIGURES;

/** Private mortgage insurance for a month: nothing up to 80% loan-to-value. */
export function monthlyPmi(loan: Cents, value: Cents, rate: number = pmi.defaultRate): Cents {
    return exceedsShare(loan, value, pmi.aboveLtv) ? monthlyPercentOf(loan, rate) : 0;
}

/** The typical yearly PMI rate at a credit score, or the default without one. */
export function typicalPmiRate(terms: Omit<Terms, "rate">): number {
    const { creditScore, price, program } = terms;
    const band = pmi.bands.find(({ aboveLtv }) => exceedsShare(baseLoanOf(terms), price, aboveLtv));
    if (creditScore === undefined || !band) return pmi.defaultRate;
    const rates = programYears(program) > pmi.shortTermYears ? band.long : band.short;
    const column = pmi.scores.findIndex((score) => creditScore >= score);
    return rates[column === -1 ? rates.length - 1 : column];
}

function pmiOf(terms: Terms): Cents {
    const rate = terms.mortgageInsuranceRate ?? typicalPmiRate(terms);
    return monthlyPmi(baseLoanOf(terms), terms.price, rate);
}

/**
 * HUD's method: the mean of a loan year's opening balances times the rate, without the financed
 * upfront premium, in twelfths, rounded at each step. USDA's is the same with no such premium.
 */
export function premiumOnAverageBalance(openingSum: Cents, rate: number, upfront = 0): Cents {
    const yearly = monthlyPercentOf(openingSum, rate);
    return twelfthOf(scale(yearly, WHOLE, WHOLE + toRateUnits(upfront)));
}

function fhaYearlyRate(terms: Terms): number {
    const { rate, highLtv, highLtvRate, largeLoan, largeExtra } = fha.yearly;
    const baseLoan = baseLoanOf(terms);
    const byLtv = exceedsShare(baseLoan, terms.price, highLtv) ? highLtvRate : rate;
    return tidyRate(byLtv + (baseLoan > toCents(largeLoan) ? largeExtra : 0));
}

/** Gives the monthly premium of a loan year, counted from 0. */
function governmentPremium(
    terms: Terms,
    note: Note,
    { balances }: Schedule,
): (year: number) => Cents {
    const [rate, upfront] =
        terms.program === "fha" ? [fhaYearlyRate(terms), fha.upfront] : [usda.yearly, 0];
    return (year) => {
        const start = year * 12;
        const opening = year === 0 ? note.principal : balances[start - 1];
        return premiumOnAverageBalance(opening + sumOf(balances, start, start + 11), rate, upfront);
    };
}

/** How many payments it takes for the balance to fall to a share of the price. */
export function paymentsToLtv({ balances }: Schedule, price: Cents, ltv: number): number {
    return (
        highestPassing(1, balances.length, (paid) => exceedsShare(balances[paid - 1], price, ltv)) +
        1
    );
}

/** The mortgage insurance of each month, for as long as it lasts. */
export function premiumsOf(terms: Terms, note: Note, schedule: Schedule): Cents[] {
    const family = familyOf(terms.program);
    if (family === "va") return [];
    if (family === "conventional") {
        const premium = pmiOf(terms);
        if (premium === 0) return [];
        const months = paymentsToLtv(schedule, terms.price, pmi.endsAtLtv);
        return new Array<Cents>(Math.min(months, note.months / 2)).fill(premium);
    }

    const endsEarly =
        family === "fha" && !exceedsShare(baseLoanOf(terms), terms.price, fha.shortPremium.upToLtv);
    const premiums = new Array<Cents>(endsEarly ? fha.shortPremium.years * 12 : note.months);
    const premiumIn = governmentPremium(terms, note, schedule);
    for (let month = 0; month < premiums.length; month += 12) {
        premiums.fill(premiumIn(month / 12), month, month + 12);
    }
    return premiums;
}

/** The first month's mortgage insurance, without the cost of a whole schedule. */
export function firstPremium(terms: Terms, note: Note): Cents {
    const family = familyOf(terms.program);
    if (family === "va") return 0;
    if (family === "conventional") return pmiOf(terms);
    return governmentPremium(terms, note, amortize(note, 12))(0);
}
