import { day } from "@mortgage/core/api/fields";
import { looksLikeWrongYear } from "@mortgage/core/loan/closing";
import { formatDay } from "@mortgage/core/time/days";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";
import { ClashBanner } from "./ClashBanner";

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
