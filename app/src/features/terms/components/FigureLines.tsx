import { formatMonths, formatToTheCent } from "@mortgage/core/finance/money/format";
import { creditLines } from "@mortgage/core/finance/terms/disclosed";
import { cashBackLines } from "@mortgage/core/finance/terms/figures";
import type { Figures, Line } from "@mortgage/core/finance/terms/schema";
import { FEE_SECTIONS, SECTION_TITLES } from "@mortgage/core/finance/terms/sections";
import { Fragment, type ReactElement } from "react";
import { Card } from "@/components/Card";
import { Fold } from "@/components/Fold";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { cashWords } from "../wording";

function Lines({ lines }: { lines: Line[] }): ReactElement[] {
    return lines.map(({ id, label, amount, detail }) => (
        <ValueRow key={id} label={label} value={formatToTheCent(amount)} note={detail} />
    ));
}

function paymentLines({ paymentLines, mortgageInsuranceMonths, worstPayment }: Figures): Line[] {
    const details: Record<string, string | undefined> = {
        mortgageInsurance: `For ${formatMonths(mortgageInsuranceMonths)}`,
        hoa: "Paid to the association",
        principalAndInterest: worstPayment
            ? `Fixed for 5 years. It can then rise to ${formatToTheCent(worstPayment)}.`
            : undefined,
    };
    return paymentLines.map((line) => ({ ...line, detail: details[line.id] }));
}

export function FigureLines({ figures }: { figures: Figures }): ReactElement {
    const costsIn = (section: string): Line[] =>
        figures.costs.filter((cost) => cost.section === section);
    const closingCosts = formatToTheCent(figures.closingCosts);
    return (
        <>
            <Section quiet title="Each month">
                <Card testID="payment-lines">
                    <Lines lines={paymentLines(figures)} />
                    <ValueRow
                        strong
                        label="Monthly payment"
                        value={formatToTheCent(figures.payment)}
                    />
                </Card>
            </Section>
            <Section quiet title="At closing">
                <Card testID="cash-lines">
                    <Lines
                        lines={figures.cashToClose < 0 ? cashBackLines(figures) : figures.cashLines}
                    />
                    <ValueRow strong {...cashWords(figures.cashToClose)} />
                </Card>
                <Fold title="Closing costs, line by line" detail={closingCosts}>
                    <Card testID="cost-lines">
                        {FEE_SECTIONS.filter((each) => costsIn(each).length > 0).map((section) => (
                            <Fragment key={section}>
                                <Txt variant="label" level={3}>
                                    {SECTION_TITLES[section]}
                                </Txt>
                                <Lines lines={costsIn(section)} />
                            </Fragment>
                        ))}
                        <Lines lines={creditLines(figures)} />
                        <ValueRow strong label="Closing costs" value={closingCosts} />
                    </Card>
                </Fold>
            </Section>
        </>
    );
}
