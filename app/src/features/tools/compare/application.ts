import type { TermsReply } from "@mortgage/core/api/terms";
import {
    type CompareInputs,
    MAX_OPTIONS,
    MAX_PAYOFFS,
    type Payoff,
    payoff,
} from "@mortgage/core/finance/calculators/inputs";
import { suggestPrograms } from "@mortgage/core/finance/compare/compare";
import { rateOf } from "@mortgage/core/finance/compare/refinancing";
import { less } from "@mortgage/core/finance/money/cents";
import type { Home } from "@mortgage/core/finance/programs/quote";
import { cashOutOf } from "@mortgage/core/finance/programs/rules";
import { asCompared, comparedCosts } from "@mortgage/core/finance/terms/figures";
import { loanFigures, placeOf } from "@mortgage/core/loan/application/figures";
import { figure } from "@mortgage/core/loan/application/income";
import { STATES } from "@mortgage/core/loan/application/places/states";
import { applicantKeys, type ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { type Program, PROGRAMS } from "@mortgage/core/loan/kinds";
import { debtPayment } from "@mortgage/core/loan/qualifying/debts";
import { worstOf } from "@mortgage/core/loan/qualifying/findings";
import { judge } from "@mortgage/core/loan/qualifying/judge";
import { dealOf, type Setting, taxRateOf } from "@mortgage/core/loan/qualifying/qualify";
import { asNumber } from "@/components/form";
import type { Prefill } from "@/features/application/storage/drafts";
import type { CalculatorDraft } from "../storage/calculatorDrafts";
import { onEqualTerms } from "./changeLoans";
import { type Choice, type CompareValues, owedOn, usualTaxRate } from "./compareForm";
import { BLANK_VALUES } from "./startingValues";

function payoffsOf({ debts }: ApplicationDraft): Payoff[] {
    const marked = (debts?.debts ?? []).filter(({ paidOffAtClosing }) => paidOffAtClosing);
    return marked.slice(0, MAX_PAYOFFS).flatMap((debt) => {
        const owed = {
            name: debt.creditor,
            balance: figure(debt.balance),
            payment: debtPayment(debt),
        };
        const rate = rateOf(owed, figure(debt.paymentsLeft));
        return payoff.safeParse({ ...owed, rate }).data ?? payoff.safeParse(owed).data ?? [];
    });
}

type Known = Pick<Setting, "sheet" | "countyLimits"> & { isSubmitted?: boolean };

/** A comparison names each broken rule, which for a submitted loan would be a denial with no notice. */
function comparablePrograms(answers: ApplicationDraft, known: Known): readonly Program[] {
    if (!known.isSubmitted) return PROGRAMS;
    return PROGRAMS.filter(
        (program) => worstOf(judge(dealOf(answers, known, program))) !== "does_not_fit",
    );
}

/** A comparison of the loan that an application asks for: in these programs, or else its own and those suggested. */
export function valuesForApplication(
    answers: ApplicationDraft,
    setting: Known,
    programs: Program[] = [],
): CompareValues & CalculatorDraft {
    const { property = {} } = answers;
    const { price, downPayment, amount } = loanFigures(answers);
    const { program, vaUse, occupancy, type, creditScore, ...deal } = dealOf(answers, setting);
    const { purpose = "purchase" } = property;
    const isRefinance = purpose === "refinance";
    const home = {
        purpose,
        price,
        occupancy,
        type,
        creditScore,
        ...placeOf(answers),
        countyLimits: setting.countyLimits ?? undefined,
        // The smaller down payment of a first home is only for those who will all live in it.
        firstTimeBuyer: deal.firstTimeBuyer && !deal.nonOccupant,
        ...(isRefinance && {
            currentLoan: {
                balance: figure(property.currentLoan?.balance),
                payment: figure(property.currentLoan?.payment) || undefined,
            },
            payoffs: payoffsOf(answers),
        }),
    };
    if (!Object.hasOwn(STATES, home.state ?? "")) home.state = undefined;
    const served = applicantKeys(answers).map((who) => answers.people?.[who]?.military ?? "none");
    const buyer = {
        veteran: program === "va" || served.some((service) => service !== "none"),
        rural: program === "usda",
    };
    const open = comparablePrograms(answers, setting);
    const among = (some: Program[]): Program[] => some.filter((each) => open.includes(each));
    const asked = among(programs);
    const offered = (): Program[] => among([program, ...suggestPrograms(home, downPayment, buyer)]);
    const chosen = price === 0 || amount === 0 ? [] : asked.length > 0 ? asked : offered();
    // Where the application pays part of the debts from savings, its loan is less than all that is owed.
    const cashOut = isRefinance ? less(amount, owedOn(home)) : 0;
    const taxRate = taxRateOf(answers, setting.sheet);
    const insurancePerYear = asNumber(property.insurancePerYear);
    return {
        ...BLANK_VALUES,
        ...home,
        ...buyer,
        price: price || undefined,
        ...(isRefinance ? { cashOut: Math.max(cashOut, 0) || undefined } : { downPayment }),
        taxRate: taxRate === usualTaxRate(home.state, setting.sheet) ? undefined : taxRate,
        taxPerYear: asNumber(property.taxPerYear),
        hoaPerMonth: asNumber(property.hoaPerMonth),
        insurancePerYear,
        typed: insurancePerYear === undefined ? [] : ["insurancePerYear"],
        choices: [...new Set(chosen)].slice(0, MAX_OPTIONS).map((each) => ({
            program: each,
            ...(each === "va" && { vaUse }),
            ...(cashOut < 0 && { loanAmount: amount }),
        })),
    };
}

/** Puts the loan's own terms first, and gives the other loans the same home, lender fees, other costs and credits. */
export function withOwnLoan(
    values: CompareValues & CalculatorDraft,
    { basis, recorded }: TermsReply,
): CompareValues & CalculatorDraft {
    if (!recorded) return values;
    const { home, option } = asCompared(recorded.terms, basis);
    const owed = basis.purpose === "refinance" ? owedOn(values as Home) : 0;
    const { closingCosts, credits } = comparedCosts(recorded.terms, basis, owed);
    const own = {
        ...{ ...option, name: "Your loan", recorded: true },
        ...(basis.purpose === "refinance" && { downPayment: undefined, loanAmount: basis.amount }),
    };
    const others = (values.choices as Choice[]).filter(({ program }) => program !== basis.program);
    return {
        ...{ ...values, ...home, closingCosts },
        credits: credits || undefined,
        typed: ["insurancePerYear"],
        choices: onEqualTerms([own, ...others]).slice(0, MAX_OPTIONS),
    } as CompareValues & CalculatorDraft;
}

/** The answers that a comparison's first loan gives an application. What was not chosen is left out. */
export function prefillOf(inputs: CompareInputs): Prefill {
    const { purpose = "purchase", price, occupancy, type, state, county } = inputs;
    const [{ program, downPayment = 0, vaUse }] = inputs.options;
    const cashOut = Math.max(cashOutOf(inputs, less(price, downPayment)), 0);
    const debts = (inputs.payoffs ?? []).map(({ name, balance, payment }) => ({
        creditor: name || undefined,
        balance,
        payment,
        paidOffAtClosing: true,
    }));
    return {
        ...(debts.length > 0 && { answers: { debts: { debts } } }),
        purpose,
        program,
        price,
        downPayment,
        occupancy,
        type,
        vaUse,
        state,
        county,
        ...(purpose === "refinance" && { cashOut, mortgagePayment: inputs.currentLoan?.payment }),
    };
}
