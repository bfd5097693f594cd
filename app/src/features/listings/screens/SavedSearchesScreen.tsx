import type { SavedSearch } from "@mortgage/core/api/listings";
import { type Criteria, describeFilters, describeSearch } from "@mortgage/core/listings/search";
import Bookmark from "lucide-react-native/icons/bookmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import Plus from "lucide-react-native/icons/plus";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { Sheet } from "@/components/Sheet";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { SwitchRow } from "@/components/ToggleRows";
import { catchUp } from "@/data/changes/channel";
import { request } from "@/data/api/client";
import { unlessGone } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";
import { StackScreen } from "@/features/shell/StackScreen";
import { SearchForm } from "../components/SearchForm";

function filtersOf(search: SavedSearch): string {
    return describeFilters(search).join(" · ") || "Any price or type";
}

function SearchActions({
    search,
    onDone,
}: {
    search: SavedSearch;
    onDone: () => void;
}): ReactElement {
    const params = { id: search.id };
    const change = useAction(
        async (alerts: boolean) => {
            await request("PATCH /saved-searches/:id", { params, body: { alerts } });
            await catchUp();
        },
        { onError: toastError },
    );
    const remove = useAction(
        async () => {
            await request("DELETE /saved-searches/:id", { params }).catch(unlessGone);
            await catchUp();
        },
        { onError: toastError },
    );

    async function askToRemove(): Promise<void> {
        const question = {
            title: "Delete this search?",
            message: describeSearch(search),
            action: "Delete search",
            danger: true,
            icon: Trash,
        };
        if (await confirm(question)) await remove.run();
    }

    return (
        <>
            <SwitchRow
                label="Alerts for new matches"
                value={change.pending ? !search.alerts : search.alerts}
                disabled={!change.online}
                onChange={change.run}
            />
            <Button
                size="large"
                label="Show homes"
                onPress={() => {
                    onDone();
                    navigate("Listings", { searchId: search.id });
                }}
            />
            <Button
                danger
                kind="text"
                icon={Trash}
                label="Delete"
                busy={remove.pending}
                disabled={!remove.online}
                onPress={askToRemove}
            />
        </>
    );
}

export default function SavedSearchesScreen(): ReactElement {
    const searches = useApiQuery("GET /saved-searches");
    const [adding, setAdding] = useState(false);
    const [dirty, setDirty] = useState(false);
    const [openId, setOpenId] = useState<string>();
    const items = searches.data?.items ?? [];
    const opened = items.find(({ id }) => id === openId);
    const close = (): void => setOpenId(undefined);

    async function save(body: Criteria): Promise<void> {
        await request("POST /saved-searches", { body });
        await catchUp();
        setAdding(false);
    }

    return (
        <StackScreen
            title="Saved searches"
            scroll={false}
            action={
                items.length > 0 && (
                    <IconButton
                        kind="quiet"
                        icon={Plus}
                        label="New search"
                        onPress={() => setAdding(true)}
                    />
                )
            }
        >
            <PagedList
                query={searches}
                items={items}
                renderItem={(search) => (
                    <ListCard
                        icon={MapPin}
                        title={search.location || "Anywhere"}
                        detail={filtersOf(search)}
                        trailing={
                            <Badge
                                tone={search.alerts ? "good" : "neutral"}
                                label={search.alerts ? "Alerts on" : "Alerts off"}
                            />
                        }
                        onPress={() => setOpenId(search.id)}
                    />
                )}
                empty={
                    <EmptyState
                        icon={Bookmark}
                        title="No saved searches"
                        message="Say what you are looking for, and hear when a home like it is listed."
                        action={{ label: "New search", onPress: () => setAdding(true) }}
                    />
                }
            />
            <Sheet
                open={Boolean(opened)}
                title={opened?.location || "Anywhere"}
                detail={opened && filtersOf(opened)}
                onClose={close}
            >
                {opened && <SearchActions search={opened} onDone={close} />}
            </Sheet>
            <Sheet open={adding} title="New search" dirty={dirty} onClose={() => setAdding(false)}>
                <SearchForm
                    withAlerts
                    initial={{}}
                    action="Save search"
                    onSubmit={save}
                    onDirty={setDirty}
                />
            </Sheet>
        </StackScreen>
    );
}
