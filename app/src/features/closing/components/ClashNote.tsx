import type { LoanTimeline } from "@mortgage/core/api/closing";
import { day } from "@mortgage/core/api/fields";
import { describeClash } from "@mortgage/core/loan/clocks/dateList";
import { looksLikeWrongYear } from "@mortgage/core/loan/closing";
import { onlyWaitsRemain } from "@mortgage/core/loan/clocks/waits";
import { formatDay } from "@mortgage/core/time/days";
import type { ComponentProps, ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";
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

/** Goes under a closing date as it is typed, and says whether the clocks can meet it. */
export function ClashNote({
    loanId,
    closingDate: typed,
}: {
    loanId: string;
    closingDate: unknown;
}): ReactElement | null {
    const closingDate = day.safeParse(typed).data;
    const { data } = useApiQuery("GET /loans/:id/timeline", {
        params: { id: loanId },
        query: { closingDate },
        enabled: closingDate !== undefined,
        persist: false,
    });
    if (!closingDate || !data || closingDate < data.today) return null;
    if (looksLikeWrongYear(closingDate, data.today))
        return (
            <Banner tone="warn" message="That closing is over two years away. Check the year." />
        );
    if (data.clash) return <ClashBanner timeline={data} />;
    if (!data.lockTooShort || !data.lockEndsOn) return null;
    return (
        <Banner
            tone="warn"
            message={`The rate lock ends before then, on ${formatDay(data.lockEndsOn)}.`}
        />
    );
}
