import type { Home, LoanHome } from "@mortgage/core/api/home";
import { countOf } from "@mortgage/core/finance/money/format";
import { isFinal } from "@mortgage/core/loan/status";
import Archive from "lucide-react-native/icons/archive";
import FileBadge from "lucide-react-native/icons/file-badge";
import type { ReactElement } from "react";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { type Loadable, QueryState } from "@/components/QueryView";
import { JointDraft } from "@/features/application/components/JointDraft";
import { type DraftProgress, useDraftProgress } from "@/features/application/storage/drafts";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { LatestNews } from "@/features/news/components/LatestNews";
import { TabScreen, useGreeting } from "@/features/shell/TabScreen";
import { Invitations } from "@/features/coBorrower/components/Invitations";
import { BorrowerLinks } from "../components/BorrowerLinks";
import { LoanCards } from "../components/LoanCards";
import { Draft, NoLoan } from "../components/StartCards";
import { LinkRow } from "@/features/shell/LinkRow";

function StartButton({ label }: { label: string }): ReactElement {
    return <Button kind="tinted" label={label} onPress={() => navigate("Application")} />;
}

function Submitted({ home }: { home: LoanHome }): ReactElement {
    const { id: loanId, status, purpose } = home.loan;
    const isShopping =
        !isFinal(status) && purpose === "purchase" && home.contract?.status !== "accepted";
    return (
        <>
            <LoanCards home={home} />
            {isFinal(status) && <StartButton label="Start a new application" />}
            <AfterFirstPaint>
                <BorrowerLinks home={home}>
                    {isShopping && (
                        <LinkRow
                            icon={FileBadge}
                            label="Request letter"
                            to={["Letters", { loanId, request: true }]}
                        />
                    )}
                </BorrowerLinks>
            </AfterFirstPaint>
        </>
    );
}

/** The submitted loan to show, unless a newer application is under way on this phone. */
function shownLoan(
    latest: Home["latest"] | undefined,
    progress: DraftProgress | null,
): LoanHome | null {
    if (!latest || latest.loan.status === "draft") return null;
    const startedAgain = progress && progress.loanId !== latest.loan.id;
    return isFinal(latest.loan.status) && startedAgain ? null : latest;
}

function NotSubmitted({
    query,
    progress,
}: {
    query: Loadable<Home>;
    progress: DraftProgress | null;
}): ReactElement {
    const loan = query.data?.latest?.loan;
    const draftId = loan?.status === "draft" ? loan.id : null;
    if (progress || draftId)
        return <Draft loanId={draftId ?? progress?.loanId ?? null} progress={progress} />;
    if (query.data)
        return query.data.invitations.length > 0 ? (
            <StartButton label="Start my own application" />
        ) : (
            <NoLoan />
        );
    return (
        <>
            <QueryState query={query} />
            {query.error?.code === "offline" && <StartButton label="Start application" />}
        </>
    );
}

export default function LoanScreen(): ReactElement {
    const query = useApiQuery("GET /home");
    const progress = useDraftProgress();
    const { latest, earlierLoans = 0, invitations = [], news } = query.data ?? {};
    const shown = shownLoan(latest, progress);
    const past = earlierLoans + (latest && !shown && isFinal(latest.loan.status) ? 1 : 0);
    return (
        <TabScreen eyebrow={useGreeting()} title="Your loan" onRefresh={query.refetch}>
            <JointDraft loan={latest?.loan} />
            <Invitations invitations={invitations} leads={!latest && !progress} />
            {shown ? (
                <Submitted home={shown} />
            ) : (
                <NotSubmitted query={query} progress={progress} />
            )}
            <AfterFirstPaint>{news && <LatestNews post={news} />}</AfterFirstPaint>
            {past > 0 && (
                <ListCard
                    icon={Archive}
                    tone="neutral"
                    title="Past loans"
                    detail={countOf(past, "earlier loan")}
                    {...linkTo("PastLoans")}
                />
            )}
        </TabScreen>
    );
}
