import { placeOf } from "@mortgage/core/loan/application/figures";
import type { Program } from "@mortgage/core/loan/kinds";
import { isFinal } from "@mortgage/core/loan/status";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { Button } from "@/components/Button";
import { type Loadable, QueryState } from "@/components/QueryView";
import { LoadingState } from "@/components/States";
import { toast } from "@/components/toast";
import { useApiQuery } from "@/data/api/queries";
import { useOwnAnswers } from "@/features/application/hooks/useOwnAnswers";
import { useCountyLimits } from "@/features/places/hooks/useCounties";
import { StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { navigate, setScreenParams } from "@/navigation/navigate";
import { CALCULATORS } from "../calculators";
import { useRateSheet } from "../hooks/useRateSheet";
import { keepCalculatorDraft, LINKED_COMPARISON } from "../storage/calculatorDrafts";
import { valuesForApplication, withOwnLoan } from "./application";

const STARTED = { fromApplication: undefined, programs: undefined };

/** Undefined while the answers load, and null where they give no comparison. */
function useApplicationValues(programs?: Program[]): {
    values?: ReturnType<typeof valuesForApplication> | null;
    awaited?: Loadable<unknown>;
    isRefreshing: boolean;
} {
    const { answers, awaited, isSubmitted } = useOwnAnswers();
    const { state, county } = placeOf(answers ?? {});
    const countyLimits = useCountyLimits(state, county);
    const sheet = useRateSheet();
    const loan = useApiQuery("GET /loans", { enabled: Boolean(isSubmitted) }).data?.items[0];
    const mayHaveTerms = Boolean(isSubmitted && loan && !isFinal(loan.status));
    const terms = useApiQuery("GET /loans/:id/terms", {
        params: { id: loan?.id ?? "" },
        enabled: mayHaveTerms,
    });
    const own = mayHaveTerms ? terms.data : undefined;
    const values = useMemo(() => {
        if (!answers?.property) return answers && null;
        const asked = valuesForApplication(answers, { sheet, countyLimits, isSubmitted }, programs);
        const found = own ? withOwnLoan(asked, own) : asked;
        return isSubmitted && !found.choices?.length ? null : found;
    }, [answers, sheet, countyLimits, isSubmitted, programs, own]);
    return { values, awaited, isRefreshing: terms.isFetching && terms.failureCount === 0 };
}

/** Leaves the application's figures as the linked comparison, and then opens that in its own place. */
export function FromApplication({ programs }: { programs?: Program[] }): ReactElement {
    const { values, awaited, isRefreshing } = useApplicationValues(programs);
    const whenInFront = useWhenInFront();
    const hasBegun = useRef(false);
    useEffect(() => {
        if (values === undefined || isRefreshing || hasBegun.current) return;
        hasBegun.current = true;
        if (!values) return whenInFront(() => setScreenParams(STARTED));
        void keepCalculatorDraft(LINKED_COMPARISON, values).then(() =>
            whenInFront(() => setScreenParams({ ...STARTED, linked: "yes" })),
        );
    }, [values, isRefreshing, whenInFront]);
    return (
        <StackScreen title={CALCULATORS.compare.title}>
            {awaited ? <QueryState query={awaited} /> : <LoadingState />}
        </StackScreen>
    );
}

/** Only for a borrower whose application has a price. */
export function StartFromApplication({ hasLoans }: { hasLoans: boolean }): ReactElement | null {
    if (!useApplicationValues().values?.price) return null;
    function start(): void {
        if (hasLoans) toast("Your other comparison is kept under Tools");
        navigate("Compare", { fromApplication: true });
    }
    return (
        <Button
            kind="text"
            size="small"
            icon={FileText}
            label="Start from my application"
            onPress={start}
        />
    );
}
