import { CREDIT_RANGES } from "../../loan/application/choices";
import { placeOf } from "../../loan/application/figures";
import { figure } from "../../loan/application/income";
import { STATES } from "../../loan/application/places/states";
import { applicantKeys, type ApplicationDraft } from "../../loan/application/steps";
import type { Deal } from "../../loan/qualifying/deal";
import { dealOf, qualify, type Setting } from "../../loan/qualifying/qualify";
import type { AffordInputs } from "../calculators/inputs";
import { toCents, toDollars } from "../money/cents";
import { monthlyPercentOf } from "../money/rounding";
import { typicalTaxRate } from "../programs/propertyTax";
import type { RateSheet } from "../programs/rateSheet";

const DEBT_KINDS = {
    car: "installment",
    student: "student",
    cards: "revolving",
    other: undefined,
} as const;

function rangeOf(score: number): keyof typeof CREDIT_RANGES | undefined {
    const ranges = Object.keys(CREDIT_RANGES) as (keyof typeof CREDIT_RANGES)[];
    return ranges.find((range) => score >= Number(range.replace("from_", "")));
}

/**
 * What the calculator's figures answer in an application, beside the loan itself. A cost that the
 * application would assume anyway is left out, so that it goes on following the price and the sheet.
 */
export function answersFrom(
    inputs: AffordInputs,
    { program, price }: Pick<Deal, "program" | "price">,
    sheet: RateSheet,
    countyName?: string,
): ApplicationDraft {
    const { state, county, creditScore, incomePerYear, taxRate = 0, insurancePerYear = 0 } = inputs;
    const usualTaxRate = typicalTaxRate(state ?? "") ?? sheet.taxRate;
    const payments = inputs.debtItems ?? { other: inputs.debtsPerMonth };
    const debts = (Object.keys(DEBT_KINDS) as (keyof typeof DEBT_KINDS)[]).flatMap((item) =>
        payments[item] ? { kind: DEBT_KINDS[item], payment: payments[item] } : [],
    );
    const job = {
        kind: "employed",
        until: null,
        pay: incomePerYear ?? inputs.incomePerMonth,
        payPeriod: incomePerYear ? "year" : "month",
    } as const;
    return {
        property: {
            area: state ? { state, county, countyName } : undefined,
            taxPerYear:
                taxRate === usualTaxRate
                    ? undefined
                    : toDollars(12 * monthlyPercentOf(toCents(price), taxRate)),
            insurancePerYear:
                insurancePerYear === sheet.insurancePerYear ? undefined : insurancePerYear,
            hoaPerMonth: inputs.hoaPerMonth || undefined,
            householdSize: program === "va" ? inputs.householdSize : undefined,
        },
        people: creditScore ? { borrower: { creditRange: rangeOf(creditScore) } } : undefined,
        income: { borrower: { jobs: [job] } },
        debts: debts.length > 0 ? { debts } : undefined,
    };
}

export type OwnFigures = Pick<AffordInputs, "incomePerMonth"> & Partial<AffordInputs>;

/** The other way: income and debts as qualifying counts them. Null until some income counts. */
export function figuresFrom(draft: ApplicationDraft, setting: Setting): OwnFigures | null {
    const { incomePerMonth, debtsPerMonth, downPayment } = qualify(draft, setting);
    if (incomePerMonth <= 0) return null;
    const { creditScore, firstTimeBuyer } = dealOf(draft, setting);
    const { purpose, price, hoaPerMonth, householdSize } = draft.property ?? {};
    const service = applicantKeys(draft).flatMap((who) => draft.people?.[who]?.military ?? []);
    const { state, county } = placeOf(draft);
    const isPurchase = purpose === "purchase";
    return {
        incomePerMonth,
        debtsPerMonth,
        creditScore,
        firstTimeBuyer: isPurchase && firstTimeBuyer,
        veteran: service.length > 0 ? service.some((each) => each !== "none") : undefined,
        householdSize: figure(householdSize) || undefined,
        ...(isPurchase && {
            downPayment: figure(price) ? downPayment : undefined,
            hoaPerMonth: figure(hoaPerMonth) || undefined,
            ...(state && Object.hasOwn(STATES, state) && { state, county }),
        }),
    };
}
