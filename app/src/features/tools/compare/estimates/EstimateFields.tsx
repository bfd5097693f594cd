import { MAX_OPTIONS } from "@mortgage/core/finance/calculators/inputs";
import { loanNames } from "@mortgage/core/finance/compare/compare";
import { NOT_WORKED_OUT } from "@mortgage/core/finance/compare/printedRows";
import { formatDollars, less } from "@mortgage/core/finance/money/cents";
import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import { Fold } from "@/components/Fold";
import {
    asNumber,
    CheckField,
    ChipsField,
    MoneyField,
    PercentField,
    RadioField,
    SignedMoneyField,
    TextField,
} from "@/components/form";
import { MenuGroup } from "@/components/MenuGroup";
import { useFaultsInside } from "../../hooks/useFaultsInside";
import type { Comparison } from "../compareForm";
import { PURPOSES } from "../HomeFields";
import { PROGRAM_OPTIONS, VA_OPTIONS } from "../loanForm";
import { baseOf, type EstimateForm, type EstimateValues } from "./estimateForm";

const KINDS = [...PROGRAM_OPTIONS, { value: "other", label: "Another kind" }] as const;

export function PrintedFields({
    form,
    wasRead,
}: {
    form: EstimateForm;
    wasRead: boolean;
}): ReactElement {
    const values = useWatch({ control: form.control });
    const { program, product } = values;
    const held = useFaultsInside(form, [
        "apr",
        "closingCosts",
        "cashToClose",
        "highestPayment",
        "paidInFiveYears",
    ]);
    const from = (name: keyof EstimateValues, place: string) =>
        ({
            form,
            name,
            hint: wasRead && (values[name] ?? "") === "" ? `Not read. See ${place}` : undefined,
        }) as const;
    return (
        <>
            <TextField {...from("name", "the top of page 1")} label="Lender" />
            <ChipsField
                {...from("program", "the term, product and loan type on page 1")}
                label="Kind of loan"
                options={KINDS}
            />
            {program === "other" && <Banner title={product} message={NOT_WORKED_OUT} />}
            {program === "va" && (
                <ChipsField form={form} name="vaUse" label="VA funding fee" options={VA_OPTIONS} />
            )}
            <Columns least={130}>
                <MoneyField {...from("loanAmount", "page 1")} label="Loan amount" />
                <PercentField {...from("rate", "page 1")} label="Interest rate" />
            </Columns>
            <MoneyField
                {...from("principalAndInterest", "page 1")}
                label="Principal and interest"
            />
            <MoneyField
                {...from("mortgageInsurance", "page 1")}
                label="Mortgage insurance a month"
            />
            <MoneyField
                {...from("originationCharges", "page 2, section A")}
                label="Origination charges"
            />
            <Columns least={130}>
                <MoneyField {...from("points", "section A")} label="Of that, points" />
                <MoneyField {...from("lenderCredits", "section J")} label="Lender credits" />
            </Columns>
            <MenuGroup>
                <Fold
                    {...held}
                    title="More of its figures"
                    detail="APR, closing costs and cash to close"
                >
                    <PercentField {...from("apr", "the last page")} label="APR" />
                    <SignedMoneyField
                        {...from("closingCosts", "page 1")}
                        label="Its closing costs"
                    />
                    <SignedMoneyField
                        form={form}
                        name="cashToClose"
                        label="Cash to close"
                        hint="Below zero if you receive it"
                    />
                    <MoneyField
                        optional
                        form={form}
                        name="paidInFiveYears"
                        label="Paid in 5 years"
                    />
                    <MoneyField
                        optional
                        form={form}
                        name="highestPayment"
                        label="Highest payment or balloon"
                    />
                    <CheckField
                        form={form}
                        name="hasPrepaymentPenalty"
                        label="It has a prepayment penalty"
                    />
                </Fold>
            </MenuGroup>
        </>
    );
}

interface PlaceProps {
    form: EstimateForm;
    /** Undefined while the home is not yet described. */
    comparison?: Comparison;
    isNew: boolean;
}

/** Loans can be ranked only at one size. */
export function SizeFields({ form, comparison }: PlaceProps): ReactElement {
    const {
        loanAmount,
        program = "other",
        vaUse,
        price,
        purpose,
        size,
    } = useWatch({ control: form.control });
    const amount = asNumber(loanAmount);
    const inputs = comparison?.inputs;
    const mine = comparison && less(comparison.inputs.price, comparison.downPayment);
    const its =
        amount &&
        baseOf({
            loanAmount: amount,
            program,
            vaUse,
            price: asNumber(price) ?? inputs?.price,
            purpose: purpose!,
        });
    const isSame =
        mine !== undefined &&
        (!its ||
            (Math.abs(its - mine) < 2 &&
                (price ?? inputs!.price) === inputs!.price &&
                purpose === inputs!.purpose));
    // A loan's own terms hold only at its own price.
    const mayChoose =
        mine !== undefined && !isSame && !inputs!.options.some(({ recorded }) => recorded);
    return (
        <>
            {mayChoose && (
                <RadioField
                    form={form}
                    name="size"
                    label="Compare every loan at"
                    options={[
                        {
                            value: "its",
                            label: `This estimate's ${formatDollars(its!)} loan and its price`,
                        },
                        { value: "mine", label: `My ${formatDollars(mine)} loan and my price` },
                    ]}
                />
            )}
            {size === "its" && (mayChoose || !comparison) && (
                <>
                    <ChipsField form={form} name="purpose" label="It is for" options={PURPOSES} />
                    <MoneyField
                        form={form}
                        name="price"
                        label={purpose === "refinance" ? "Its property value" : "Its sale price"}
                    />
                </>
            )}
        </>
    );
}

/** With every column taken, one makes room. */
export function RoomField({ form, comparison, isNew }: PlaceProps): ReactElement | null {
    const { options = [], estimates = [] } = comparison?.inputs ?? {};
    const names = [...loanNames(options), ...estimates.map(({ name }) => name)];
    const isFull = isNew && names.length >= MAX_OPTIONS;
    const usual = options.findLastIndex(({ printed, recorded }) => !printed && !recorded);
    useEffect(() => {
        if (isFull) form.setValue("replaces", usual < 0 ? MAX_OPTIONS - 1 : usual);
    }, [form, isFull, usual]);
    return isFull ? (
        <ChipsField
            form={form}
            name="replaces"
            label="In place of"
            hint={`${MAX_OPTIONS} loans is the most`}
            options={names.map((label, value) => ({ label, value }))}
        />
    ) : null;
}
