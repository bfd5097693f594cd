import { valueAt } from "@mortgage/core/text/typed";
import { useApiQuery } from "@/data/api/queries";
import { drafts } from "../storage/drafts";

/** Whether the address that the draft lists for its co-borrower has been sent an invite, whatever became of it. */
export function useIsInvited(): boolean {
    const id = drafts.useStore(({ value }) =>
        value.steps[2]?.payload.coBorrower && !value.yours ? value.loanId : null,
    );
    const { data } = useApiQuery("GET /loans/:id/co-borrower", {
        params: { id: id ?? "" },
        enabled: id !== null,
    });
    const invited = id !== null && data?.state !== "none" && data?.email;
    return drafts.useStore(({ value }) => {
        const listed = valueAt(value.steps[2]?.payload, ["coBorrower", "email"]);
        return `${listed}`.trim().toLowerCase() === invited;
    });
}
