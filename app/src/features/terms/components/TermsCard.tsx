import type { Loan } from "@mortgage/core/api/loans";
import type { TermsSummary } from "@mortgage/core/api/terms";
import { WRITTEN_ESTIMATE_WARNING } from "@mortgage/core/finance/calculators/disclaimer";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { describeLock } from "@mortgage/core/finance/terms/lock";
import { isFinal } from "@mortgage/core/loan/status";
import { formatPercent } from "@mortgage/core/text/amounts";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Percent from "lucide-react-native/icons/percent";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { Glyph } from "@/components/Glyph";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { Stat } from "@/components/Story";
import { Txt } from "@/components/Txt";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { cashWords, LOCK_TONES } from "../wording";

export function EstimateWarning(): ReactElement {
    return <Txt style={styles.twelvePoints}>{WRITTEN_ESTIMATE_WARNING}</Txt>;
}

export function Totals(figures: Pick<TermsSummary, "payment" | "cashToClose">): ReactElement {
    return (
        <Columns least={110}>
            <Stat label="Monthly payment" value={formatToTheCent(figures.payment)} />
            <Stat {...cashWords(figures.cashToClose)} />
        </Columns>
    );
}

/** On Loan home and Loan detail. With no terms only their officer has a row, and a finished loan has just a row. */
export function TermsCard({
    loan,
    terms,
}: {
    loan: Loan;
    terms: TermsSummary | null;
}): ReactElement | null {
    const loanId = loan.id;
    const isOpen = !isFinal(loan.status);
    const manages = loan.rights.includes("manage");
    if (!terms)
        return loan.rights.includes("decide") && isOpen ? (
            <ListCard
                icon={Percent}
                title="Record the terms"
                detail="Rate, points, fees and credits"
                onPress={() => navigate("TermsEditor", { loanId })}
            />
        ) : null;
    if (!isOpen)
        return (
            <ListCard
                icon={Percent}
                title="The loan's terms"
                detail={`${formatPercent(terms.rate)} rate`}
                {...linkTo("Terms", { loanId })}
            />
        );
    const { lockState, lockEndsOn, lockTooShort, isAmended } = terms;
    const cautions = [
        lockTooShort && "The lock ends before the loan can close.",
        isAmended && "The application changed, so the rate and fees may too.",
    ].filter(Boolean);
    return (
        <Card testID="terms" {...linkTo("Terms", { loanId })}>
            {!manages && !loan.estimateSentAt && <EstimateWarning />}
            <Row>
                <Row wrap gap="sm" style={layout.grow}>
                    <Txt variant="strong">{formatPercent(terms.rate)} rate</Txt>
                    <Badge
                        label={describeLock(lockState, lockEndsOn)}
                        tone={lockTooShort ? "warn" : LOCK_TONES[lockState]}
                    />
                </Row>
                <Glyph icon={ChevronRight} size={18} />
            </Row>
            <Totals {...terms} />
            {!manages && cautions.length > 0 && (
                <Txt variant="detail" tone="warn">
                    {cautions.join(" ")}
                </Txt>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ twelvePoints: { fontSize: 16, lineHeight: 22 } });
