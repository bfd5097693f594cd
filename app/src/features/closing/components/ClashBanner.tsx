import type { LoanTimeline } from "@mortgage/core/api/closing";
import { describeClash } from "@mortgage/core/loan/clocks/dateList";
import { onlyWaitsRemain } from "@mortgage/core/loan/clocks/waits";
import type { ComponentProps, ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { navigate } from "@/navigation/navigate";

export function ClashBanner({
    timeline,
    action,
}: {
    timeline: LoanTimeline | null;
    action?: ComponentProps<typeof Banner>["action"];
}): ReactElement | null {
    if (!timeline?.clash) return null;
    return (
        <Banner tone="warn" {...describeClash(timeline.clash, timeline.today)} action={action} />
    );
}

/** With the way to a waiver, once the disclosures are in and only the waits are left. */
export function ClashOnLoan({
    loanId,
    timeline,
}: {
    loanId: string;
    timeline: LoanTimeline;
}): ReactElement {
    const onPress = (): void => navigate("Waiver", { loanId });
    return (
        <ClashBanner
            timeline={timeline}
            action={
                onlyWaitsRemain(timeline) ? { label: "If it's an emergency", onPress } : undefined
            }
        />
    );
}
