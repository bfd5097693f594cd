import { figuresFrom, type OwnFigures } from "@mortgage/core/finance/afford/affordAnswers";
import { draftFrom } from "@mortgage/core/loan/application/steps";
import { accountMay } from "@mortgage/core/loan/rights";
import { useShallow } from "zustand/react/shallow";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { drafts, stepsOf } from "../storage/drafts";
import { useSetting } from "./useSetting";

/** What the borrower's draft or latest application says. Null until it has some income. */
export function useOwnFigures(): OwnFigures | null {
    const setting = useSetting();
    const isBorrower = accountMay(useUser(), "apply");
    const latest = useApiQuery("GET /loans", { enabled: isBorrower }).data?.items[0];
    const saved = useApiQuery("GET /loans/:id/application", {
        params: { id: latest?.id ?? "" },
        enabled: isBorrower && latest !== undefined,
    }).data;

    return drafts.useStore(
        useShallow(({ value }) =>
            figuresFrom(draftFrom(value.steps[3] ? stepsOf(value) : (saved?.items ?? [])), setting),
        ),
    );
}
