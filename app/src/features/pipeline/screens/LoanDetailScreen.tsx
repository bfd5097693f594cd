import type { LoanOverview, PipelineLoan } from "@mortgage/core/api/pipeline";

import { formatDollars } from "@mortgage/core/finance/money/cents";
import { describeLeastDown } from "@mortgage/core/loan/letters";
import { blockersOf } from "@mortgage/core/loan/needs";
import { isClerical, isFinal, type LoanStatus, officerMoves } from "@mortgage/core/loan/status";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ban from "lucide-react-native/icons/ban";
import FilePen from "lucide-react-native/icons/file-pen";
import FileText from "lucide-react-native/icons/file-text";
import FileX from "lucide-react-native/icons/file-x";
import FolderOpen from "lucide-react-native/icons/folder-open";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Undo2 from "lucide-react-native/icons/undo-2";
import { lazy, type ReactElement, Suspense, useState } from "react";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { SharedSigning } from "@/features/coBorrower/components/SharedSigning";
import { borrowerNames } from "@/features/coBorrower/wording";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { LinkRow } from "@/features/shell/LinkRow";
import { LoanStanding } from "@/features/loan/components/LoanStanding";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { TermsCard } from "@/features/terms/components/TermsCard";
import { AllDates, DueDates } from "../components/DueDates";
import { Exports } from "../components/Exports";
import { People } from "../components/People";
import { Prompts } from "../components/Prompts";
import { Qualifying } from "../components/Qualifying";
import { type Move, MOVES, type StatusMove, useStatusMove } from "../hooks/useStatusMove";

const HandoverSheet = lazy(async () => ({
    default: (await import("@/features/team")).HandoverSheet,
}));

interface MoveProps {
    loan: PipelineLoan;
    move: StatusMove;
}

function mayMove({ rights, withdrawalAskedAt }: PipelineLoan, move: LoanStatus): boolean {
    return rights.includes("decide") || isClerical(move, withdrawalAskedAt);
}

function NextStatus({ loan, move }: MoveProps): ReactElement {
    const next = officerMoves(loan.status)[0] as Move;
    const { data: checks } = useApiQuery("GET /loans/:id/closing/checks", {
        params: { id: loan.id },
        enabled: next === "closed",
        staleTime: 0,
    });
    const blockers = next === "clear_to_close" && blockersOf(loan);
    const inTheWay = blockers
        ? `It still has ${blockers}.`
        : next === "closed" && checks?.blockers.join(" ");
    return (
        <>
            {Boolean(inTheWay) && (
                <Txt center variant="detail" tone="secondary">
                    {inTheWay}
                </Txt>
            )}
            <Button
                label={MOVES[next].action}
                busy={move.pending}
                disabled={Boolean(inTheWay) || !move.online}
                onPress={() => move.to(next)}
            />
        </>
    );
}

function useLimitsLine({ id, letterMaxPrice, purpose, needs }: PipelineLoan): string {
    const { data: limits } = useApiQuery("GET /loans/:id/letter-limits", { params: { id } });
    if (needs.includes("limits")) return "Paused until you confirm them";
    if (letterMaxPrice === null) return "Not set, so every request comes to you";
    const least = limits && describeLeastDown(limits, purpose);
    const down = least ? `, ${least} or more` : "";
    return `Up to ${formatDollars(letterMaxPrice)}${down}`;
}

function Links({ loan, timeline }: LoanOverview): ReactElement {
    const loanId = loan.id;
    const limitsLine = useLimitsLine(loan);
    const [note] = usePagedQuery("GET /loans/:id/notes", { params: { id: loanId } }).items;
    return (
        <Section quiet title="This loan">
            <MenuGroup>
                {loan.status === "closed" && <AllDates loan={loan} timeline={timeline} />}
                {loan.status === "denied" && (
                    <LinkRow icon={FileX} label="Denial notice" to={["DenialNotice", { loanId }]} />
                )}
                <ListCard
                    excerpt
                    icon={NotebookPen}
                    title="Staff notes"
                    detail={
                        note ? `${note.authorName}: ${note.body}` : "No borrower or agent sees them"
                    }
                    {...linkTo("Notes", { loanId })}
                />
                <LinkRow
                    icon={FileText}
                    label="Application"
                    detail={isFinal(loan.status) ? undefined : "Read, amend, reveal the SSN"}
                    to={["ApplicationCopy", { loanId }]}
                />
                {!isFinal(loan.status) && loan.rights.includes("decide") && (
                    <LinkRow
                        icon={SlidersHorizontal}
                        label="Letter limits"
                        detail={limitsLine}
                        to={["LetterLimits", { loanId }]}
                    />
                )}
                {loan.purpose === "purchase" && (
                    <LinkRow icon={House} label="Contract" to={["Contract", { loanId }]} />
                )}
                <LinkRow
                    icon={FilePen}
                    label="Disclosures"
                    detail="Send, record paper, see who signed"
                    to={["Disclosures", { loanId }]}
                />
                <LinkRow icon={FolderOpen} label="Documents" to={["Documents", { loanId }]} />
                <LinkRow icon={History} label="History" to={["LoanHistory", { loanId }]} />
            </MenuGroup>
        </Section>
    );
}

function WaysOut({ loan, move }: MoveProps): ReactElement {
    const [handing, setHanding] = useState(false);
    return (
        <Section quiet title="Pass on or end">
            <MenuGroup>
                {loan.rights.includes("assign") && (
                    <MenuRow
                        icon={ArrowRightLeft}
                        label="Hand to another officer"
                        onPress={() => setHanding(true)}
                    />
                )}
                <MenuRow
                    icon={Undo2}
                    tone="bad"
                    label="Withdraw loan"
                    onPress={() => move.to("withdrawn")}
                />
                <MenuRow
                    icon={Ban}
                    tone="bad"
                    label="Deny loan"
                    onPress={() => navigate("DenyLoan", { loanId: loan.id })}
                />
            </MenuGroup>
            {handing && (
                <Suspense>
                    <HandoverSheet
                        loanIds={[loan.id]}
                        borrowerName={loan.borrowerName}
                        onClose={() => setHanding(false)}
                    />
                </Suspense>
            )}
        </Section>
    );
}

function LoanDetail({
    overview,
    onRefresh,
}: {
    overview: LoanOverview;
    onRefresh: () => unknown;
}): ReactElement {
    const { loan } = overview;
    const move = useStatusMove(overview);
    const open = !isFinal(loan.status);
    return (
        <StackScreen
            title={borrowerNames(loan)}
            subtitle={overview.address ?? "Still looking for a home"}
            action={
                <IconButton
                    kind="quiet"
                    icon={MessageCircle}
                    label="Messages"
                    {...linkTo("Thread", { loanId: loan.id })}
                />
            }
            onRefresh={onRefresh}
            scrollKey={loan.status}
            footer={
                open &&
                mayMove(loan, officerMoves(loan.status)[0]) && (
                    <NextStatus loan={loan} move={move} />
                )
            }
        >
            <LoanStanding {...overview} lead={<Prompts loan={loan} move={move} />} />
            {loan.status === "submitted" && loan.coBorrowerName && (
                <SharedSigning loanId={loan.id} name={loan.coBorrowerName} />
            )}
            {open && <DueDates {...overview} />}
            <TermsCard {...overview} />
            <AfterFirstPaint>
                <Links {...overview} />
                <Qualifying loan={loan} />
                <People {...overview} />
                <Exports loan={loan} />
                {open && loan.rights.includes("decide") && <WaysOut loan={loan} move={move} />}
            </AfterFirstPaint>
        </StackScreen>
    );
}

export default function LoanDetailScreen({ loanId }: ScreenProps<"LoanDetail">): ReactElement {
    const query = useApiQuery("GET /loans/:id/overview", { params: { id: loanId } });
    return (
        <QueryScreen key={loanId} title="Loan" query={query}>
            {(overview) => <LoanDetail overview={overview} onRefresh={query.refetch} />}
        </QueryScreen>
    );
}
