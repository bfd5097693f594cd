import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Money } from "@/components/Money";
import { RowDetail } from "@/components/RowDetail";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { linkTo } from "@/navigation/linkTo";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { borrowerNames } from "@/features/coBorrower/wording";
import { notesOf, SHORT_PROGRAM_NAMES, standingOf, unansweredLine } from "../wording";

/** Unlike a ListCard's, its second line runs on under the amount: it has more to say. */
export const PipelineRow = memo(function PipelineRow({
    loan,
    withAddress,
}: {
    loan: PipelineLoan;
    withAddress?: boolean;
}): ReactElement {
    return (
        <Card {...linkTo("LoanDetail", { loanId: loan.id })}>
            <Row>
                <Avatar name={loan.borrowerName} />
                <View style={layout.grow}>
                    <View style={styles.top}>
                        <Txt variant="label" style={styles.name}>
                            {borrowerNames(loan)}
                        </Txt>
                        <Txt variant="caption" tone="secondary">
                            {SHORT_PROGRAM_NAMES[loan.program]}
                        </Txt>
                        <Money variant="label">{formatDollars(loan.amount ?? 0)}</Money>
                    </View>
                    {withAddress && <RowDetail detail={loan.address ?? undefined} />}
                    <RowDetail marks={notesOf(loan)} detail={standingOf(loan)} />
                    <RowDetail excerpt detail={unansweredLine(loan) ?? undefined} />
                </View>
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    top: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
    // A long name wraps beside the amount, which moves down only where the text is large.
    name: { flexGrow: 1, flexShrink: 1, flexBasis: "40%" },
});
