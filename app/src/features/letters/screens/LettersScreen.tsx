import type { Letter } from "@mortgage/core/api/letters";
import { whyNoLetters } from "@mortgage/core/loan/letters";
import FileBadge from "lucide-react-native/icons/file-badge";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { asOf, useLetterTerms } from "../hooks/useLetters";
import { useOnline } from "@/data/api/connection";
import { usePagedQuery } from "@/data/api/queries";
import { whoseLoan } from "@/features/loan/wording";
import { setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { AnswerSheet } from "../components/AnswerSheet";
import { viewLetter } from "../components/letterButtons";
import { LetterCard } from "../components/LetterCard";
import { LimitsCard } from "../components/LimitsCard";
import { RequestSheet } from "../components/RequestSheet";

function noteOn({ standing, message, requestedByName }: Letter): string | undefined {
    if (standing === "requested") return `by ${requestedByName}`;
    return standing === "declined" ? (message ?? undefined) : undefined;
}

export default function LettersScreen({
    loanId,
    request,
    ...home
}: ScreenProps<"Letters">): ReactElement {
    const online = useOnline();
    const query = useLetterTerms(loanId);
    const letters = usePagedQuery("GET /loans/:id/letters", { params: { id: loanId } });
    const [asking, setAsking] = useState(false);
    const [openId, setOpenId] = useState<string>();
    const opened = letters.items.find(({ id, status }) => id === openId && status !== "issued");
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
                        header={
                            <>
                                <LimitsCard {...terms} />
                                {letters.items.length > 0 && (
                                    <Section quiet title="Letters and requests" />
                                )}
                            </>
                        }
                        renderItem={(letter) => (
                            <LetterCard
                                letter={asOf(letter, terms.today)}
                                detail={noteOn(letter)}
                                onPress={
                                    letter.status === "issued"
                                        ? viewLetter
                                        : ({ id }) => setOpenId(id)
                                }
                            />
                        )}
                        empty={
                            <EmptyState
                                icon={FileBadge}
                                title={open ? "No letters yet" : "No letters"}
                                message="A pre-approval letter goes with an offer, and tells the seller that the lender stands behind it."
                            />
                        }
                    />
                    {(asking || (request && open)) && (
                        <RequestSheet
                            terms={terms}
                            home={request ? home : {}}
                            onClose={stopAsking}
                        />
                    )}
                    {opened && (
                        <AnswerSheet
                            key={opened.id}
                            letter={opened}
                            terms={terms}
                            onClose={() => setOpenId(undefined)}
                        />
                    )}
                </StackScreen>
            )}
        </QueryScreen>
    );
}
