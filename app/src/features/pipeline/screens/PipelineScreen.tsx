import { PIPELINE_VIEWS, type PipelineView } from "@mortgage/core/loan/needs";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useDebounce } from "use-debounce";
import { Chips } from "@/components/Chips";
import { PagedList } from "@/components/PagedList";
import { SearchField } from "@/components/SearchField";
import { Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { navigate, setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { TabScreen, useGreeting } from "@/features/shell/TabScreen";
import { LenderPrompt, useLenderUnset } from "../components/LenderPrompt";
import { PipelineRow } from "../components/PipelineRow";
import { viewLabel } from "../wording";

const TYPING_PAUSE_MS = 200;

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
    if (search) {
        return (
            <EmptyState
                icon={SearchX}
                title="No borrower by that name"
                message="Try part of the first or last name."
            />
        );
    }
    if (total === 0) {
        return (
            <EmptyState
                icon={Inbox}
                title="No applications yet"
                message="A loan appears here when its borrower submits."
                action={{ label: "Invite someone", onPress: () => navigate("Partners") }}
            />
        );
    }
    const caughtUp = view === "needs_me";
    return (
        <EmptyState
            icon={caughtUp ? CircleCheckBig : Inbox}
            tone={caughtUp ? "good" : "accent"}
            title={caughtUp ? "Nothing is waiting for you" : "No loans in this status"}
            action={{ label: "See all loans", kind: "tinted", onPress: () => show("all") }}
        />
    );
}

export default function PipelineScreen(props: ScreenProps<"Pipeline">): ReactElement {
    const view = PIPELINE_VIEWS.find((known) => known === props.view) ?? "needs_me";
    const [typed, setTyped] = useState("");
    const [paused] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const search = typed && paused;
    const counts = useApiQuery("GET /pipeline/counts").data;
    const query = usePagedQuery(
        "GET /pipeline",
        search ? { query: { search }, keepPrevious: true, persist: false } : { query: { view } },
    );
    const options = PIPELINE_VIEWS.map((value) => ({
        value,
        label: viewLabel(value, counts?.[value]),
    }));
    return (
        <TabScreen
            eyebrow={useGreeting()}
            title="Pipeline"
            scroll={false}
            pinned={
                <Stack>
                    <SearchField label="Search by borrower" value={typed} onChange={setTyped} />
                    {!search && (
                        <Chips scroll label="Show" options={options} value={view} onChange={show} />
                    )}
                </Stack>
            }
        >
            <PagedList
                key={view}
                query={query}
                initialNumToRender={10}
                header={useLenderUnset() && <LenderPrompt />}
                renderItem={(loan) => <PipelineRow loan={loan} />}
                empty={<Nothing view={view} search={search} total={counts?.all} />}
            />
        </TabScreen>
    );
}
