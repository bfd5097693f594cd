import type { TermsReply } from "@mortgage/core/api/terms";
import { total } from "@mortgage/core/finance/money/cents";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { checksOf, REFUND_DAYS } from "@mortgage/core/finance/terms/disclosed";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";

interface ChecksProps {
    reply: TermsReply;
    /** A Closing Disclosure. Left out, the terms as one would go out today. */
    sendingId?: string;
}

/** For the officer: the fees beyond their tolerance, and whether the wait starts again. */
export function DisclosureChecks({ reply, sendingId }: ChecksProps): ReactElement {
    const { excesses, restarts } = checksOf(reply, sendingId);
    const lines = (excesses ?? []).map(
        ({ label, allowed, charged }) =>
            `${label}: ${formatToTheCent(charged)}, against ${formatToTheCent(allowed)}.`,
    );
    return (
        <>
            {restarts?.length ? (
                <Banner
                    tone="warn"
                    title="A corrected Closing Disclosure restarts the three days"
                    message={restarts.join(" ")}
                />
            ) : restarts ? (
                <Banner
                    tone="good"
                    title="A corrected Closing Disclosure need not restart the wait"
                    message="The product is the same, and the APR is within 1/8 of a point."
                />
            ) : null}
            {excesses?.length ? (
                <Banner
                    tone="warn"
                    title={`${formatToTheCent(total(excesses.map(({ excess }) => excess)))} beyond tolerance`}
                    message={`${lines.join("\n")}\nWithout a valid change, credit it at closing or refund it within ${REFUND_DAYS} days.`}
                />
            ) : excesses ? (
                <Banner tone="good" title="Every fee is within its tolerance" />
            ) : null}
        </>
    );
}
