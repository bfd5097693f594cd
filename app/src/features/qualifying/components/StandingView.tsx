import type { StandingReply } from "@mortgage/core/api/qualifying";
import { formatPercent } from "@mortgage/core/text/amounts";
import type { ReactElement } from "react";
import { Fold } from "@/components/Fold";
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
    /** Only the verdict, its reasons and the ways out show at first, on a screen that is about more. */
    folded?: boolean;
}

function gistOf({ debtRatio, ltv }: StandingReply): string {
    const ratios = [
        debtRatio !== null && `Debt ratio ${formatPercent(debtRatio, 2)}`,
        ltv !== null && `Loan-to-value ${formatPercent(ltv, 2)}`,
    ];
    return ratios.filter(Boolean).join(" · ");
}

/** All of "Where you stand". A row is a button only where its callback is given. */
export function StandingView({
    standing,
    detail,
    folded,
    onFinding,
    onChange,
    onCompare,
}: StandingViewProps): ReactElement {
    const fits = standing.verdict === "fits";
    const others = <OtherPrograms standing={standing} onCompare={onCompare} />;
    const working = (
        <>
            <Measures standing={standing} />
            <Section quiet title="What counts, and why">
                <Worksheet standing={standing} />
            </Section>
            {fits && others}
        </>
    );
    return (
        <Stack>
            <VerdictCard standing={standing} detail={detail} />
            <Findings findings={standing.findings} onFinding={onFinding} />
            <Changes changes={standing.changes} onChange={onChange} />
            {!fits && others}
            {folded ? (
                <Fold title="The figures behind it" detail={gistOf(standing)}>
                    {working}
                </Fold>
            ) : (
                working
            )}
        </Stack>
    );
}
