import type { StandingReply } from "@mortgage/core/api/qualifying";
import type { ReactElement } from "react";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Changes, type ChangesProps } from "./Changes";
import { Findings, type FindingsProps } from "./Findings";
import { Measures } from "./Measures";
import { OtherPrograms, type OtherProgramsProps } from "./OtherPrograms";
import { VerdictCard } from "./VerdictCard";
import { Worksheet } from "./Worksheet";

interface StandingViewProps
    extends
        Pick<FindingsProps, "onFinding">,
        Pick<ChangesProps, "onChange">,
        Pick<OtherProgramsProps, "onCompare"> {
    standing: StandingReply;
    /** Under the verdict. */
    detail?: string;
}

/** All of "Where you stand". A row is a button only where its callback is given. */
export function StandingView({
    standing,
    detail,
    onFinding,
    onChange,
    onCompare,
}: StandingViewProps): ReactElement {
    return (
        <Stack>
            <VerdictCard standing={standing} detail={detail} />
            <Findings findings={standing.findings} onFinding={onFinding} />
            <Measures standing={standing} />
            <Changes changes={standing.changes} onChange={onChange} />
            <Section quiet title="What counts, and why">
                <Worksheet standing={standing} />
            </Section>
            <OtherPrograms standing={standing} onCompare={onCompare} />
        </Stack>
    );
}
