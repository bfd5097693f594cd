import type { LoanDocument } from "@mortgage/core/api/documents";
import type { CheckedDocument } from "@mortgage/core/api/reading";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { countOf } from "@mortgage/core/finance/money/format";
import { PAPER_NAMES } from "@mortgage/core/reading/kinds";
import { type ReactElement, useState } from "react";
import type { Mark } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { QueryState } from "@/components/QueryView";
import type { RowDetailProps } from "@/components/RowDetail";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import type { LoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { canManage } from "@/features/loan/wording";
import { useMove } from "../hooks/useMove";
import { useReading } from "../hooks/useReadings";
import { Deposits } from "./Deposits";
import { MoveButton } from "./MoveSheet";
import { Panel, type PanelProps } from "./Panel";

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
    const movable = canManage(loan) && document.status === "uploaded";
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
            {movable && to && (
                <Button
                    kind="outline"
                    size="small"
                    label={`Move to ${to.title}`}
                    busy={move.pending}
                    disabled={!move.online}
                    onPress={() => move.run([{ document, to }])}
                />
            )}
            {deposits.length > 0 && (
                <Deposits {...paperwork} documentId={document.id} deposits={deposits} />
            )}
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
            {movable && <MoveButton small document={document} />}
            {reading.kind && (
                <Txt variant="caption" tone="secondary">
                    Read by machine. The page itself is what counts.
                </Txt>
            )}
        </>
    );
}

function headOf(reading?: CheckedDocument): RowDetailProps & { title: string } {
    if (reading?.state !== "done" && !reading?.kind)
        return { title: "Being read", detail: "No need to wait for it" };
    if (!reading.kind) return { title: "Not read", detail: "Its text could not be made out" };
    const marks = marksOf(reading);
    const gist = reading.facts.map(({ read }) => read).join(" · ") || "Nothing stands out";
    const isBlurred = reading.findings.some(({ code }) => code === "blurred");
    const title = isBlurred ? "Hard to read" : `Read as: ${PAPER_NAMES[reading.kind].title}`;
    return { title, marks, detail: marks.length > 0 ? undefined : gist };
}

/** It opens unfolded if there is something to see. What is found later only marks its row. */
export function StaffReading({
    room,
    lead,
    ...props
}: StaffReadingProps & Pick<PanelProps, "room" | "lead">): ReactElement {
    const query = useReading(props.document);
    const { data: reading, error } = query;
    const [first, setFirst] = useState(reading);
    if (reading && !first) setFirst(reading);
    const unloaded = { title: "What was read", detail: "It could not be loaded" };
    return (
        <Panel
            room={room}
            lead={lead}
            head={!reading && error ? unloaded : headOf(reading)}
            startOpen={first && marksOf(first).length > 0}
        >
            {reading ? <Details {...props} reading={reading} /> : <QueryState query={query} />}
        </Panel>
    );
}
