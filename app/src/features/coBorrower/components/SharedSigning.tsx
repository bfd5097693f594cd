import { GIVEN_FROM, type GivenFrom } from "@mortgage/core/loan/application/consents";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";

export function SharedSigningBanner({
    name,
    from,
}: {
    name: string;
    from: GivenFrom;
}): ReactElement {
    return (
        <Banner
            tone="warn"
            title={`Confirm with ${name} before you pull credit`}
            message={`Their signature came from ${GIVEN_FROM[from]}. That is common for a couple, but does not show who typed it.`}
        />
    );
}

/** For staff: says so if the present co-borrower's signature could have been the first borrower's. */
export function SharedSigning({
    loanId,
    name,
}: {
    loanId: string;
    name: string;
}): ReactElement | null {
    const { data } = useApiQuery("GET /loans/:id/application", { params: { id: loanId } });
    const consents = [data ?? [], data?.amendments ?? []].flat().flatMap((each) => each.consents);
    const from = consents.findLast(({ who }) => who === "coBorrower")?.givenFrom;
    return from ? <SharedSigningBanner name={name} from={from} /> : null;
}
