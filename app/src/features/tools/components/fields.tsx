import { FIGURES, TERMS } from "@mortgage/core/finance/programs/programs";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { Columns } from "@/components/Columns";
import {
    type FieldProps,
    IntegerField,
    MoneyField,
    PercentField,
    SelectField,
} from "@/components/form";

type FormProps<Values extends FieldValues> = Pick<FieldProps<Values>, "form">;

export const TERM_OPTIONS = TERMS.map((years) => ({ value: years, label: `${years} years` }));

export function rateHint({ rates, ...sheet }: RateSheet): string {
    const [long, short] = [rates.conventional30, rates.conventional15].map((rate) =>
        formatPercent(rate),
    );
    return `${rateSource({ rates, ...sheet })}: ${long} for 30 years, ${short} for 15`;
}

/** The form must have `rate` and `years`. */
export function RateAndTermFields<Values extends FieldValues>({
    form,
    sheet,
}: FormProps<Values> & { sheet: RateSheet }): ReactElement {
    return (
        <Columns>
            <PercentField
                form={form}
                name={"rate" as FieldPath<Values>}
                label="Interest rate"
                hint={rateHint(sheet)}
            />
            <SelectField
                form={form}
                name={"years" as FieldPath<Values>}
                label="Term"
                options={TERM_OPTIONS}
            />
        </Columns>
    );
}

/** The form must have `insurancePerYear` and `hoaPerMonth`. */
export function UpkeepFields<Values extends FieldValues>({
    form,
}: FormProps<Values>): ReactElement {
    return (
        <Columns>
            <MoneyField
                form={form}
                name={"insurancePerYear" as FieldPath<Values>}
                label="Insurance a year"
            />
            <MoneyField
                form={form}
                name={"hoaPerMonth" as FieldPath<Values>}
                label="HOA dues a month"
            />
        </Columns>
    );
}

export function PmiField<Values extends FieldValues>({
    form,
    usual = FIGURES.pmi.defaultRate,
}: FormProps<Values> & { usual?: number }): ReactElement {
    return (
        <PercentField
            form={form}
            name={"mortgageInsuranceRate" as FieldPath<Values>}
            label="Mortgage insurance rate"
            placeholder={String(usual)}
            hint={`Charged when the loan is over ${FIGURES.pmi.aboveLtv}% of the home's value. ${formatPercent(usual)} a year if left blank.`}
        />
    );
}

export function CreditScoreField<Values extends FieldValues>({
    form,
}: FormProps<Values>): ReactElement {
    return (
        <IntegerField
            optional
            form={form}
            name={"creditScore" as FieldPath<Values>}
            label="Credit score"
            hint="Sets each program's mortgage insurance and least down payment"
        />
    );
}

/** The form must have `taxRate` and `closingCostRate`. */
export function PriceShareFields<Values extends FieldValues>({
    form,
}: FormProps<Values>): ReactElement {
    return (
        <Columns>
            <PercentField
                form={form}
                name={"taxRate" as FieldPath<Values>}
                label="Property tax"
                hint="Of the price, a year"
            />
            <PercentField
                form={form}
                name={"closingCostRate" as FieldPath<Values>}
                label="Closing costs"
                hint="Of the price"
            />
        </Columns>
    );
}
