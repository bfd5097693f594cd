import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { typicalPmiRate } from "@mortgage/core/finance/programs/insurance";
import { type Home, optionTerms } from "@mortgage/core/finance/programs/quote";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { Fold } from "@/components/Fold";
import {
    CheckField,
    ChipsField,
    MoneyField,
    PercentField,
    useCheckedValues,
} from "@/components/form";
import { MenuGroup } from "@/components/MenuGroup";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { NO_FIGURE } from "../calculators";
import { PmiField } from "../components/fields";
import { useFaultsInside } from "../hooks/useFaultsInside";
import { type LoanForm, ownFields, VA_OPTIONS } from "./loanForm";

interface LoanFieldsProps {
    form: LoanForm;
    home: Home;
}

export function LoanSummary({ form, home }: LoanFieldsProps): ReactElement {
    const option = useCheckedValues(form);
    const loan = option && compareLoans({ ...home, options: [option] }).options[0];
    return (
        <Card tone={loan?.problems.length ? "warn" : "accent"} testID="loan-summary">
            <ValueRow
                strong
                label="Monthly payment"
                value={loan ? formatToTheCent(loan.total) : NO_FIGURE}
                note={
                    loan
                        ? `${formatToTheCent(loan.loanAmount)} loan, ${loan.apr.toFixed(3)}% APR`
                        : "Check the figures below"
                }
            />
            {loan?.problems.map(({ message, fix }) => (
                <Txt key={message} variant="detail" tone="warn">{`${message} ${fix}.`}</Txt>
            ))}
        </Card>
    );
}

function ProgramFields({ form, home }: LoanFieldsProps): ReactElement {
    const own = ownFields(useWatch({ control: form.control, name: "program" }), home);
    const option = useCheckedValues(form);
    return (
        <>
            {own.mortgageInsuranceRate && (
                <PmiField form={form} usual={option && typicalPmiRate(optionTerms(home, option))} />
            )}
            {own.vaUse && (
                <ChipsField form={form} name="vaUse" label="VA funding fee" options={VA_OPTIONS} />
            )}
            {own.vaStreamline && (
                <CheckField
                    form={form}
                    name="vaStreamline"
                    label="Streamline"
                    hint="Replaces a VA loan, with no cash out"
                />
            )}
            {own.armIndex && (
                <Columns>
                    <PercentField form={form} name="armIndex" label="Index" hint="30-day SOFR" />
                    <PercentField form={form} name="armMargin" label="Margin" />
                </Columns>
            )}
        </>
    );
}

export function PointsAndFees({ form, home }: LoanFieldsProps): ReactElement {
    const held = useFaultsInside(form, [
        "points",
        "lenderFees",
        "lenderCredits",
        "mortgageInsuranceRate",
        "armIndex",
        "armMargin",
    ]);
    return (
        <MenuGroup>
            <Fold {...held} title="Points and fees" detail="And this program's own settings">
                <Columns>
                    <PercentField form={form} name="points" label="Points" hint="Of the loan" />
                    <MoneyField form={form} name="lenderFees" label="Lender fees" />
                    <MoneyField form={form} name="lenderCredits" label="Lender credits" />
                </Columns>
                <ProgramFields form={form} home={home} />
            </Fold>
        </MenuGroup>
    );
}
