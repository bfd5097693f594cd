import type { LoanDocument } from "@mortgage/core/api/documents";
import type { CheckedDocument } from "@mortgage/core/api/reading";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { countOf } from "@mortgage/core/finance/money/format";
import { PAPER_NAMES } from "@mortgage/core/reading/kinds";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactElement, useState } from "react";
import type { Mark } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import type { LoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { canManage } from "@/features/loan/wording";
import { useMove } from "../hooks/useMove";
import { useReading } from "../hooks/useReadings";
import { Deposits } from "./Deposits";
import { MoveButton } from "./MoveSheet";

interface StaffReadingProps extends LoanConditions {
    document: LoanDocument;
}

function marksOf({ findings, facts, deposits }: CheckedDocument): Mark[] {
    const differing = facts.filter(({ agrees }) => agrees === false);
    const labels = [
        findings.length > 0 && countOf(findings.length, "finding"),
        deposits.length > 0 && countOf(deposits.length, "large deposit"),
        ...differing.map(({ label }) => `${label} differs`),
    ];
    return labels.flatMap((label) => (label ? { label, tone: "warn" } : []));
}

function Details({
    document,
    reading,
    ...paperwork
}: StaffReadingProps & { reading: CheckedDocument }): ReactElement {
    const { loan, conditions } = paperwork;
    const { findings, facts, deposits, suggestedConditionId } = reading;
    const move = useMove();
    const to = conditions.find(
        (each) =>
            each.id === suggestedConditionId &&
            each.id !== document.conditionId &&
            takesFiles(loan, each),
    );
    return (
        <>
            {findings.map(({ message, sentAnyway }) => (
                <Banner
                    key={message}
                    tone="warn"
                    title={message}
                    message={sentAnyway ? "The borrower saw this and sent it anyway." : undefined}
                />
            ))}
            {facts.length > 0 && (
                <Card>
                    {facts.map(({ label, read, stated, agrees }) => (
                        <ValueRow
                            key={label + read}
                            label={label}
                            value={read}
                            tone={agrees === false ? "warn" : undefined}
                            note={
                                stated === null
                                    ? undefined
                                    : `${agrees === false ? "Differs from the application" : "Application"}: ${stated}`
                            }
                        />
                    ))}
                </Card>
            )}
            {deposits.length > 0 && (
                <Deposits {...paperwork} documentId={document.id} deposits={deposits} />
            )}
            {canManage(loan) && document.status === "uploaded" && (
                <Row gap="sm" wrap>
                    <MoveButton small document={document} />
                    {to && (
                        <Button
                            kind="outline"
                            size="small"
                            label={`Move to ${to.title}`}
                            busy={move.pending}
                            disabled={!move.online}
                            onPress={() => move.run([{ document, to }])}
                        />
                    )}
                </Row>
            )}
            {reading.kind && (
                <Txt variant="caption" tone="secondary">
                    Read by machine. The page itself is what counts.
                </Txt>
            )}
        </>
    );
}

/** One row of a steady height, which unfolds by itself when there is something to see. */
export function StaffReading({
    roomy,
    ...props
}: StaffReadingProps & { roomy: boolean }): ReactElement {
    const { data: reading, error, refetch } = useReading(props.document);
    const [chosen, setChosen] = useState<boolean>();
    const row = { icon: ScanText, testID: "reading", excerpt: true };
    if (!reading && error)
        return (
            <ListCard {...row} title="No reading to show" detail="Try again" onPress={refetch} />
        );
    const marks = reading ? marksOf(reading) : [];
    const open = chosen ?? (roomy || marks.length > 0);
    const isRead = reading?.state === "done";
    const title = reading?.kind ? `Read as: ${PAPER_NAMES[reading.kind].title}` : "Not read";
    const gist = reading?.facts.map(({ read }) => read).join(" · ");
    const plain = reading?.kind ? "Nothing stands out" : "Its text could not be made out";
    return (
        <>
            <ListCard
                {...row}
                tone={marks.length > 0 ? "warn" : "neutral"}
                title={isRead ? title : "Being read"}
                marks={marks}
                detail={!isRead ? "No need to wait for it" : marks.length > 0 ? "" : gist || plain}
                trailing={<Glyph icon={open ? ChevronUp : ChevronDown} size={16} />}
                aria-expanded={open}
                onPress={() => setChosen(!open)}
            />
            {open && reading && <Details {...props} reading={reading} />}
        </>
    );
}
