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
import { useLargeText } from "@/device/accessibility/largeText";
import { linkTo } from "@/navigation/linkTo";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { unbroken } from "@/utils/unbroken";
import { borrowerNames } from "@/features/coBorrower/wording";
import { needLinesOf, standingOf } from "../wording";

/** Who, the most pressing need, and one quiet line. */
export const PipelineRow = memo(function PipelineRow({
    loan,
    withAddress,
    needsFirst,
}: {
    loan: PipelineLoan;
    withAddress?: boolean;
    /** The quiet line says what else the loan needs, if anything, in place of where it stands. */
    needsFirst?: boolean;
}): ReactElement {
    const isLarge = useLargeText();
    const { pressing, more, unnamed } = needLinesOf(loan);
    const saysMore = needsFirst && more !== undefined;
    const left = saysMore ? unnamed : loan.due.length - pressing.length;
    return (
        <Card {...linkTo("LoanDetail", { loanId: loan.id })}>
            <Row>
                <Avatar name={loan.borrowerName} />
                <View style={[layout.grow, styles.lines]}>
                    <View style={styles.top}>
                        <Txt variant="label" style={[styles.name, isLarge && styles.wholeLine]}>
                            {borrowerNames(loan)}
                        </Txt>
                        <Money variant="label">{formatDollars(loan.amount ?? 0)}</Money>
                    </View>
                    {withAddress && <RowDetail detail={loan.address ?? undefined} />}
                    <RowDetail
                        marks={pressing}
                        detail={left > 0 ? unbroken(`${left} more`) : undefined}
                    />
                    <RowDetail excerpt={saysMore} detail={saysMore ? more : standingOf(loan)} />
                </View>
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    lines: { gap: 2 },
    top: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
    // A long name wraps beside the amount, which moves down only where the text is large.
    wholeLine: { flexBasis: "100%" },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: "40%" },
});
