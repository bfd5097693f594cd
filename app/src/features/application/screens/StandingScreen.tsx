import type { StandingReply } from "@mortgage/core/api/qualifying";
import type { Program } from "@mortgage/core/loan/kinds";
import { asToldAfterSubmit } from "@mortgage/core/loan/qualifying/standing";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useApiQuery } from "@/data/api/queries";
import { StandingView } from "@/features/qualifying/components/StandingView";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { linkTo } from "@/navigation/linkTo";
import type { ScreenProps } from "@/navigation/params";
import { compareFromApplication } from "../compareFromApplication";

const TITLE = "Where you stand";

/** A comparison would spell out why the loan applied for does not fit, so others that do stand in for it. */
function comparable({ verdict, programs }: StandingReply, [own, other]: Program[]): Program[] {
    if (verdict === "fits") return [own, other];
    const fitting = programs.flatMap((each) => (each.verdict === "fits" ? each.program : []));
    return [...new Set([other, ...fitting])].slice(0, 2);
}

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
                        onCompare={(programs) =>
                            compareFromApplication(comparable(standing, programs))
                        }
                    />
                    <Button
                        kind="tinted"
                        label="Ask your loan officer"
                        {...linkTo("Thread", { loanId })}
                    />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
