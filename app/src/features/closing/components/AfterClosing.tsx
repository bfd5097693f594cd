import type { LoanTimeline } from "@mortgage/core/api/closing";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatDay } from "@mortgage/core/time/days";
import Download from "lucide-react-native/icons/download";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { layout } from "@/styles/layout";

interface AfterClosingProps {
    loanId: string;
    timeline: LoanTimeline;
    payment?: number;
}

/** For the borrowers of a loan that has closed. */
export function AfterClosing({ loanId, timeline, payment }: AfterClosingProps): ReactElement {
    const { today, firstPayment, rescissionEnds, fundingDate } = timeline;
    const papers = useSaveFile(
        "Loan papers.zip",
        "application/zip",
        "GET /loans/:id/documents/zip",
    );
    return (
        <Card testID="after-closing">
            <Row>
                <IconCircle icon={KeyRound} tone="good" />
                <Txt variant="strong" level={2} style={layout.grow}>
                    The loan has closed
                </Txt>
            </Row>
            {rescissionEnds && rescissionEnds >= today && (
                <ValueRow
                    label="You can cancel until"
                    value={formatDay(rescissionEnds)}
                    note={`In writing, until midnight, as the notice from your closing says. Otherwise the loan is funded on ${formatDay(fundingDate!)}.`}
                />
            )}
            <ValueRow label="First payment due" value={formatDay(firstPayment!)} />
            {payment !== undefined && (
                <ValueRow strong label="Amount" value={formatToTheCent(payment)} />
            )}
            <Txt variant="caption" tone="secondary">
                The first payment letter among your closing papers says where to send it.
            </Txt>
            <Button
                kind="tinted"
                size="small"
                icon={Download}
                label={papers.progress ?? "Download your papers"}
                busy={papers.pending}
                disabled={!papers.online}
                onPress={() => papers.run({ params: { id: loanId } })}
            />
        </Card>
    );
}
