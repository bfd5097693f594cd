import { memo, type ReactElement, type ReactNode, type Ref, useContext } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { BottomRoom, scrollClearOf } from "./bottomRoom";
import { Button } from "./Button";
import { GroupCell } from "./GroupCell";
import { type Loadable, QueryState } from "./QueryView";
import { Stack } from "./Stack";
import { LoadingState } from "./States";
import { usePullToRefresh } from "./usePullToRefresh";

interface PagedListProps<Item> extends Omit<
    FlatListProps<Item>,
    "data" | "renderItem" | "children"
> {
    /** A paged query, or any query together with `items`. */
    query: Loadable<unknown> & {
        items?: readonly Item[];
        loadMore?: () => void;
        isFetchingNextPage?: boolean;
        isFetchNextPageError?: boolean;
    };
    items?: readonly Item[];
    renderItem: (item: Item, index: number) => ReactElement | null;
    /** An EmptyState. */
    empty: ReactNode;
    /** Above and below the rows, scrolling with them. */
    header?: ReactNode;
    footer?: ReactNode;
    /** Separate cards in place of grouped rows, for items with pictures or paragraphs. */
    cards?: boolean;
    /** For a `wide` screen. */
    wide?: boolean;
    ref?: Ref<FlatList<Item>>;
    /** Picks out the items that stand between groups, such as a quiet Section. */
    isHeading?: (item: Item) => boolean;
}

interface ItemViewProps<Item> {
    item: Item;
    index: number;
    render: PagedListProps<Item>["renderItem"];
}

function drawItem<Item>({ item, index, render }: ItemViewProps<Item>): ReactElement | null {
    return render(item, index);
}

/** The list draws its cells again whenever it measures or scrolls, which their content is spared. */
const ItemView = memo(drawItem) as typeof drawItem;

/** A virtualised list of grouped rows with all its states, for a screen with `scroll={false}`. Rows are keyed by `id`. */
export function PagedList<Item>({
    query,
    items = query.items,
    renderItem,
    empty,
    header,
    footer,
    cards,
    wide,
    isHeading,
    ...rest
}: PagedListProps<Item>): ReactElement {
    const refreshControl = usePullToRefresh(() => query.refetch());
    const room = useContext(BottomRoom);
    const paddingBottom = room + SPACE.xl;

    function isRow(index: number): boolean {
        const item = items?.[index];
        return item !== undefined && !isHeading?.(item);
    }

    function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
        const content = <ItemView item={item} index={index} render={renderItem} />;
        if (cards) return <View style={index > 0 && styles.card}>{content}</View>;
        if (!isRow(index))
            return <View style={[styles.heading, index > 0 && styles.card]}>{content}</View>;
        return (
            <GroupCell first={!isRow(index - 1)} last={!isRow(index + 1)}>
                {content}
            </GroupCell>
        );
    }

    const more = query.isFetchingNextPage ? (
        <LoadingState label="Loading more" />
    ) : query.isFetchNextPageError ? (
        <Button kind="tinted" label="Load more" onPress={() => query.loadMore?.()} />
    ) : null;
    return (
        <FlatList
            data={items}
            renderItem={renderCell}
            ListHeaderComponent={
                header ? (
                    <Stack gap="lg" style={styles.header}>
                        {header}
                    </Stack>
                ) : null
            }
            ListEmptyComponent={
                query.data === undefined ? <QueryState query={query} /> : <>{empty}</>
            }
            ListFooterComponent={
                more || footer ? (
                    <Stack style={styles.card}>
                        {more}
                        {footer}
                    </Stack>
                ) : null
            }
            onEndReached={() => query.isFetchNextPageError || query.loadMore?.()}
            onEndReachedThreshold={1}
            windowSize={7}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            style={scrollClearOf(room)}
            contentContainerStyle={[layout.page, wide && layout.wide, { paddingBottom }]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: SPACE.md },
    heading: { marginBottom: SPACE.sm },
    card: { marginTop: SPACE.md },
});
