import { asToldAfterSubmit } from "@mortgage/core/loan/qualifying/standing";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useApiQuery } from "@/data/api/queries";
import { StandingView } from "@/features/qualifying/components/StandingView";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { compareFromApplication } from "../compareFromApplication";

const TITLE = "Where you stand";

/** For a submitted loan. It softens the reply again, since a cached one may date from the draft. */
export default function StandingScreen({ loanId }: ScreenProps<"Standing">): ReactNode {
    const query = useApiQuery("GET /loans/:id/qualification", { params: { id: loanId } });
    return (
        <QueryScreen title={TITLE} query={query}>
            {(standing) => (
                <StackScreen title={TITLE} onRefresh={query.refetch}>
                    <StandingView
                        standing={asToldAfterSubmit(standing)}
                        detail="An estimate, not a decision. That comes from your loan officer."
                        onCompare={compareFromApplication}
                    />
                    <Button
                        kind="tinted"
                        label="Ask your loan officer"
                        onPress={() => navigate("Thread", { loanId })}
                    />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
