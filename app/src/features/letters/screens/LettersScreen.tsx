import type { Letter } from "@mortgage/core/api/letters";
import { whyNoLetters } from "@mortgage/core/loan/letters";
import FileBadge from "lucide-react-native/icons/file-badge";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { asOf, useLetterTerms } from "../hooks/useLetters";
import { useOnline } from "@/data/api/connection";
import { usePagedQuery } from "@/data/api/queries";
import { whoseLoan } from "@/features/loan/wording";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { DeclineSheet } from "../components/DeclineSheet";
import { LetterCard } from "../components/LetterCard";
import { LimitsCard } from "../components/LimitsCard";
import { RequestSheet } from "../components/RequestSheet";

export default function LettersScreen({ loanId, request }: ScreenProps<"Letters">): ReactElement {
    const online = useOnline();
    const query = useLetterTerms(loanId);
    const letters = usePagedQuery("GET /loans/:id/letters", { params: { id: loanId } });
    const [asking, setAsking] = useState(false);
    const [declining, setDeclining] = useState<Letter>();
    const open = query.data !== undefined && !whyNoLetters(query.data.loan.status);

    function stopAsking(): void {
        setAsking(false);
        if (request) setScreenParams({ request: undefined });
    }

    const footer = open && (
        <Button
            icon={Plus}
            label={query.data?.approves ? "New letter" : "Request letter"}
            disabled={!online}
            onPress={() => setAsking(true)}
        />
    );
    return (
        <QueryScreen title="Letters" query={query}>
            {(terms) => (
                <StackScreen
                    title="Letters"
                    subtitle={whoseLoan(terms.loan)}
                    scroll={false}
                    footer={footer}
                >
                    <PagedList
                        query={letters}
                        header={<LimitsCard {...terms} />}
                        renderItem={(letter) => (
                            <LetterCard
                                letter={asOf(letter, terms.today)}
                                renewable={open}
                                approves={terms.approves}
                                onDecline={setDeclining}
                            />
                        )}
                        empty={
                            <EmptyState
                                icon={FileBadge}
                                title="No letters yet"
                                message="A pre-approval letter goes with an offer, and tells the seller that the lender stands behind it."
                            />
                        }
                    />
                    {(asking || (request && open)) && (
                        <RequestSheet terms={terms} onClose={stopAsking} />
                    )}
                    {declining && (
                        <DeclineSheet letter={declining} onClose={() => setDeclining(undefined)} />
                    )}
                </StackScreen>
            )}
        </QueryScreen>
    );
}
