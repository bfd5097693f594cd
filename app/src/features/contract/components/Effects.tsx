import type { Contract } from "@mortgage/core/api/contracts";
import { effectsOf } from "@mortgage/core/loan/contractEffects";
import { undoesApproval } from "@mortgage/core/loan/qualifying/approvalBasis";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { QueryState } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";
import { useApiQuery } from "@/data/api/queries";
import { AmendmentPreview } from "@/features/qualifying/components/AmendmentPreview";
import { useLoanFile } from "@/features/qualifying/hooks/useLoanFile";

const PAUSES = "It goes beyond the letter limits, so instant letters pause until you confirm them.";

interface EffectsProps {
    proposal: Contract;
    hasContract: boolean;
}

function Lines({ label, lines }: { label: string; lines: string[] }): ReactElement | null {
    if (lines.length === 0) return null;
    return (
        <Stack gap="xs">
            <Txt variant="label">{label}</Txt>
            {lines.map((line) => (
                <Txt key={line} variant="detail" tone="secondary">
                    {line}
                </Txt>
            ))}
        </Stack>
    );
}

/** For the officer: what accepting would change. */
export function Effects({ proposal, hasContract }: EffectsProps): ReactElement {
    const { loanId } = proposal;
    const query = useLoanFile(loanId);
    const { data: limits } = useApiQuery("GET /loans/:id/letter-limits", {
        params: { id: loanId },
    });
    const { data: timeline } = useApiQuery("GET /loans/:id/timeline", { params: { id: loanId } });
    if (!query.data) return <QueryState query={query} />;
    const { application, setting } = query.data;
    const { after, changes, brings, drops, notes } = effectsOf(application, proposal, {
        hasContract,
        isLocked: Boolean(timeline?.lockEndsOn),
    });
    if (changes.length === 0)
        return <Banner tone="neutral" message="No answer in the application changes." />;
    const pauses =
        limits?.maxPrice &&
        !limits.lapsed &&
        undoesApproval(application, after, { ...setting, limits });
    return (
        <>
            <Section quiet title="What would change">
                <Card>
                    {changes.map((change) => (
                        <ValueRow
                            key={change.label}
                            label={change.label.split(": ").at(-1)!}
                            value={change.after ?? "None"}
                            note={`Was: ${change.before ?? "none"}`}
                        />
                    ))}
                    <Lines label="New conditions" lines={brings} />
                    <Lines label="The last home’s, which go unless they have files" lines={drops} />
                    <Lines label="Before you accept" lines={pauses ? [...notes, PAUSES] : notes} />
                </Card>
            </Section>
            {proposal.kind !== "end" && <AmendmentPreview loanId={loanId} answers={after} />}
        </>
    );
}
