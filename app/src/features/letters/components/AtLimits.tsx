import { describeOffer, type OfferLimits } from "@mortgage/core/loan/letters";
import { qualifyAtLimits } from "@mortgage/core/loan/qualifying/atLimits";
import type { ReactElement } from "react";
import { Section } from "@/components/Section";
import { Findings } from "@/features/qualifying/components/Findings";
import { Measures } from "@/features/qualifying/components/Measures";
import { VerdictCard } from "@/features/qualifying/components/VerdictCard";
import type { LoanFile } from "@/features/qualifying/hooks/useLoanFile";

interface AtLimitsProps {
    file: LoanFile;
    limits: OfferLimits;
}

/** Where the borrowers would stand with the largest loan that the limits allow. */
export function AtLimits({ file, limits }: AtLimitsProps): ReactElement | null {
    const { maxPrice, minDown, minDownPercent } = limits;
    if (!maxPrice || (minDown ?? 0) >= maxPrice || (minDownPercent ?? 0) >= 100) return null;
    const { application, setting } = file;
    const standing = qualifyAtLimits(application, setting, { ...limits, maxPrice });
    const offer = describeOffer({ ...standing, purpose: application.property.purpose });
    return (
        <Section quiet title="At these limits">
            <VerdictCard standing={standing} detail={`For ${offer}.`} />
            <Findings findings={standing.findings} />
            <Measures standing={standing} />
        </Section>
    );
}
