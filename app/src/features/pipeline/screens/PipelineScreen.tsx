import { PIPELINE_VIEWS, type PipelineView } from "@mortgage/core/loan/needs";
import { isLicensed } from "@mortgage/core/loan/rights";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PagedList } from "@/components/PagedList";
import { SearchField } from "@/components/SearchField";
import { EmptyState } from "@/components/States";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate, setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { DeskLinks } from "@/features/review/components/DeskLinks";
import { TabScreen, useGreeting } from "@/features/shell/TabScreen";
import { useIsWide } from "@/features/shell/useIsWide";
import { SPACE } from "@/theme/tokens";
import { LenderPrompt, useLenderUnset } from "../components/LenderPrompt";
import { PipelineRow } from "../components/PipelineRow";
import { PipelineTable } from "../components/PipelineTable";
import { ViewChips } from "../components/ViewChips";
import { useSearch } from "../hooks/useSearch";

const NOTHING_IN: Partial<Record<PipelineView, string>> = {
    needs_me: "Nothing is waiting for you",
    closing_this_week: "Nothing closes in the next seven days",
};

function show(view: PipelineView): void {
    setScreenParams({ view });
}

function Nothing({
    view,
    search,
    total,
}: {
    view: PipelineView;
    search: string;
    total?: number;
}): ReactElement {
    const hasClients = isLicensed(useUser());
    if (search) {
        return (
            <EmptyState
                icon={SearchX}
                title="No loan matches"
                message="Try part of a borrower's or the agent's name, or the start of the street's."
            />
        );
    }
    if (total === 0) {
        return (
            <EmptyState
                icon={Inbox}
                title="No applications yet"
                message={`A loan appears here when ${hasClients ? "its borrower submits" : "a loan officer puts you on it"}.`}
                action={
                    hasClients
                        ? { label: "Invite someone", onPress: () => navigate("Partners") }
                        : undefined
                }
            />
        );
    }
    const caughtUp = view === "needs_me";
    return (
        <EmptyState
            icon={caughtUp ? CircleCheckBig : Inbox}
            tone={caughtUp ? "good" : "accent"}
            title={NOTHING_IN[view] ?? "No loans in this status"}
            action={{ label: "See all loans", kind: "tinted", onPress: () => show("all") }}
        />
    );
}

export default function PipelineScreen(props: ScreenProps<"Pipeline">): ReactElement {
    const view = PIPELINE_VIEWS.find((known) => known === props.view) ?? "needs_me";
    const isWide = useIsWide();
    const { typed, setTyped, search } = useSearch();
    const counts = useApiQuery("GET /pipeline/counts").data;
    const query = usePagedQuery(
        "GET /pipeline",
        search ? { query: { search }, keepPrevious: true, persist: false } : { query: { view } },
    );
    const prompt = useLenderUnset() && <LenderPrompt />;
    const empty = <Nothing view={view} search={search} total={counts?.all} />;
    const list = search ? "search" : view;
    return (
        <TabScreen
            eyebrow={useGreeting()}
            title="Pipeline"
            scroll={false}
            action={isWide && <DeskLinks />}
            wide={isWide}
            aside={Boolean(props.loanId)}
            pinned={
                <>
                    {isWide && prompt}
                    <View style={[styles.filters, isWide && styles.inLine]}>
                        <View style={isWide && styles.search}>
                            <SearchField
                                label="Borrower, address or agent"
                                value={typed}
                                onChange={setTyped}
                            />
                        </View>
                        {!search && (
                            <ViewChips
                                view={view}
                                counts={counts}
                                folded={isWide}
                                onChange={show}
                            />
                        )}
                    </View>
                </>
            }
        >
            {isWide ? (
                <PipelineTable
                    key={list}
                    list={list}
                    query={query}
                    chosenId={props.loanId}
                    onChoose={(loanId) =>
                        navigate("LoanDetail", props.view ? { loanId, view } : { loanId })
                    }
                    empty={empty}
                />
            ) : (
                <PagedList
                    key={view}
                    query={query}
                    initialNumToRender={10}
                    header={
                        <>
                            {prompt}
                            {!search && <DeskLinks />}
                        </>
                    }
                    renderItem={(loan) => (
                        <PipelineRow
                            loan={loan}
                            withAddress={search !== ""}
                            needsFirst={list === "needs_me"}
                        />
                    )}
                    empty={empty}
                />
            )}
        </TabScreen>
    );
}

const styles = StyleSheet.create({
    filters: { gap: SPACE.md },
    inLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
    search: { flexGrow: 1, flexBasis: 250, maxWidth: 420 },
});
