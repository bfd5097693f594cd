import { takesFiles } from "@mortgage/core/conditions/rules";
import { isFinal } from "@mortgage/core/loan/status";
import { type ReactElement, useState } from "react";
import { Txt } from "@/components/Txt";
import type { Job } from "@/data/outbox/kinds";
import { otherWayFor } from "@/data/outbox/outbox";
import { PurposeRows } from "@/features/conditions/components/PurposeRows";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { JobActions } from "@/features/unsent/components/JobActions";
import { redirectUpload, type Upload, usePagesLeft } from "../storage/uploads";

/** What can be done with a queued file, given where its condition stands now. */
export function UploadActions({ job, wide }: { job: Job<Upload>; wide?: boolean }): ReactElement {
    const { loanId, conditionId, file, corners } = job.payload;
    const { loan, conditions = [] } = useLoanConditions(loanId).data ?? {};
    const left = usePagesLeft(loanId, conditionId);
    const [choosing, setChoosing] = useState(false);
    const condition = conditions.find(({ id }) => id === conditionId);
    const stillStands: Record<string, boolean | undefined> = {
        not_found: conditionId !== undefined && !condition,
        condition_cleared: !condition || condition.status === "cleared",
        too_many_pages: left === 0 || file.mime === "application/pdf",
    };
    const refused = job.state === "refused";
    const blocked = refused && stillStands[job.problem?.code ?? ""];
    const movable = blocked && !otherWayFor(job) && loan && !isFinal(loan.status);
    const move = { label: "Send for another item", take: () => setChoosing(!choosing) };
    return (
        <>
            <JobActions
                job={job}
                name={file.name}
                wide={wide}
                blocked={blocked}
                retryLabel="Retry"
                more={movable ? [move] : []}
                dropLabel={corners ? undefined : refused ? "Remove" : "Cancel"}
            />
            {movable && choosing && (
                <>
                    <Txt variant="label">What is it for?</Txt>
                    <PurposeRows
                        conditions={conditions.filter(
                            (other) => other !== condition && takesFiles(loan, other),
                        )}
                        onChoose={(id) => {
                            setChoosing(false);
                            redirectUpload(job, id);
                        }}
                    />
                </>
            )}
        </>
    );
}
