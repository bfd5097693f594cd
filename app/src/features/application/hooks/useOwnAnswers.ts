import { type ApplicationDraft, draftFrom } from "@mortgage/core/loan/application/steps";
import { accountMay } from "@mortgage/core/loan/rights";
import { useMemo } from "react";
import type { Loadable } from "@/components/QueryView";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { answersOf, drafts, stepsOf } from "../storage/drafts";

interface OwnAnswers {
    /** Undefined while they load, and empty for someone who has no application. */
    answers?: ApplicationDraft;
    /** The lender has them, so nothing may say that their loan does not fit. */
    isSubmitted?: boolean;
    /** The request that they wait for. */
    awaited?: Loadable<unknown>;
}

const NONE: ApplicationDraft = {};

/** The draft on this phone, or else the borrower's latest application. */
export function useOwnAnswers(): OwnAnswers {
    const isBorrower = accountMay(useUser(), "apply");
    const loans = useApiQuery("GET /loans", { enabled: isBorrower });
    const latest = loans.data?.items[0];
    const isLoading = drafts.useStore(({ status }) => status === "loading");
    const wentIn = (loanId: string | null): boolean =>
        loans.data?.items.some(({ id, submittedAt }) => id === loanId && submittedAt) ?? false;
    // One that another device submitted stays on this phone until the wizard opens, and misses every amendment.
    const local = drafts.useStore(({ value }) =>
        stepsOf(value).length > 0 && !value.overtaken && !wentIn(value.loanId) ? value : undefined,
    );
    const saved = useApiQuery("GET /loans/:id/application", {
        params: { id: latest?.id ?? "" },
        enabled: isBorrower && latest !== undefined && !local,
    });
    const steps = saved.data?.items;
    const answers = useMemo(
        () => (local ? answersOf(local) : steps && draftFrom(steps)),
        [local, steps],
    );
    if (!isBorrower) return { answers: NONE };
    if (isLoading) return {};
    if (answers) return { answers, isSubmitted: !local && latest?.status !== "draft" };
    if (!loans.data) return { awaited: loans };
    return latest ? { awaited: saved } : { answers: NONE };
}
