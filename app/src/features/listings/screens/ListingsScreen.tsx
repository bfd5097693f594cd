import type { Listing } from "@mortgage/core/api/listings";
import {
    type Criteria,
    describeFilters,
    describeSearch,
    isSameSearch,
} from "@mortgage/core/listings/search";
import BellPlus from "lucide-react-native/icons/bell-plus";
import Bookmark from "lucide-react-native/icons/bookmark";
import Clock from "lucide-react-native/icons/clock";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Row } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { searchFor, useCriteria, useListings } from "../hooks/useListings";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { formatMoment } from "@/utils/moments";
import { TabScreen } from "@/features/shell/TabScreen";
import { ListingCard } from "../components/ListingCard";
import { SearchBar } from "../components/SearchBar";

function SearchSummary({ criteria }: { criteria: Criteria }): ReactElement {
    const saved = useApiQuery("GET /saved-searches");
    const save = useApiMutation("POST /saved-searches", {
        onSuccess: () => toast("Search saved, with alerts on"),
        onError: toastError,
    });
    const isSaved = saved.data?.items.some((search) => isSameSearch(search, criteria));
    return (
        <Row spread wrap>
            <Txt variant="label" style={styles.filters}>
                {describeFilters(criteria).join(" · ") || "Any price or type"}
            </Txt>
            {isSaved ? (
                <Button
                    kind="outline"
                    size="small"
                    icon={Bookmark}
                    label="Saved"
                    {...linkTo("SavedSearches")}
                />
            ) : (
                <Button
                    kind="outline"
                    size="small"
                    icon={BellPlus}
                    label="Save search"
                    busy={save.pending}
                    disabled={!save.online}
                    onPress={() => save.run({ body: criteria })}
                />
            )}
        </Row>
    );
}

function NoHomes({ narrowed }: { narrowed: boolean }): ReactElement {
    return narrowed ? (
        <EmptyState
            icon={SearchX}
            title="No homes match"
            message="Widen the search, or save it to hear when one is listed."
            action={{ kind: "tinted", label: "Show all homes", onPress: () => searchFor({}) }}
        />
    ) : (
        <EmptyState
            icon={SearchX}
            title="No homes are listed yet"
            message="Save a search to hear when one is."
            action={{
                kind: "tinted",
                label: "Set up a search",
                ...linkTo("SavedSearches"),
            }}
        />
    );
}

function openListing({ id }: Listing): void {
    navigate("Listing", { listingId: id });
}

export default function ListingsScreen({ searchId }: ScreenProps<"Listings">): ReactElement {
    const criteria = useCriteria();
    const { query, found } = useListings();
    const saved = useApiQuery("GET /saved-searches", { enabled: !!searchId });
    const whenInFront = useWhenInFront();
    const opened = saved.data?.items.find(({ id }) => id === searchId);
    useEffect(() => {
        if (!opened) return;
        searchFor(opened);
        whenInFront(() => navigate("Listings", { searchId: undefined }));
    }, [opened, whenInFront]);

    const narrowed = Object.keys(criteria).length > 0;
    const header = (
        <>
            {narrowed && <SearchSummary criteria={criteria} />}
            {found?.isOld && (
                <Banner
                    tone="warn"
                    icon={Clock}
                    title="Showing your last results"
                    message={`${describeSearch(found.criteria)}. Updated: ${formatMoment(found.at)}.`}
                    action={{ label: "Try again", onPress: () => query.refetch() }}
                />
            )}
            {found && !found.isOld && (
                <Txt variant="caption" tone="secondary">{`Updated: ${formatMoment(found.at)}`}</Txt>
            )}
        </>
    );
    return (
        <TabScreen
            eyebrow="Homes for sale"
            title="Listings"
            scroll={false}
            action={
                <IconButton
                    kind="quiet"
                    icon={Bookmark}
                    label="Saved searches"
                    {...linkTo("SavedSearches")}
                />
            }
            pinned={<SearchBar criteria={criteria} />}
        >
            <PagedList
                cards
                key={describeSearch(criteria)}
                query={query}
                initialNumToRender={4}
                header={narrowed || found ? header : undefined}
                renderItem={(listing) => <ListingCard listing={listing} onPress={openListing} />}
                empty={<NoHomes narrowed={narrowed} />}
            />
        </TabScreen>
    );
}

const styles = StyleSheet.create({ filters: { flexGrow: 1, flexShrink: 1 } });
