import type { ReactElement, ReactNode } from "react";
import { FlatList, type FlatListProps, StyleSheet } from "react-native";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { Button } from "./Button";
import { ADD_BUTTON_ROOM } from "./IconButton";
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
    clearAddButton?: boolean;
}

/** A virtualised list with all its states, for a screen with `scroll={false}`. Rows are keyed by `id`. */
export function PagedList<Item>({
    query,
    items = query.items,
    renderItem,
    empty,
    header,
    footer,
    clearAddButton,
    ...rest
}: PagedListProps<Item>): ReactElement {
    const refreshControl = usePullToRefresh(() => query.refetch());
    const more = query.isFetchingNextPage ? (
        <LoadingState label="Loading more" />
    ) : query.isFetchNextPageError ? (
        <Button kind="tinted" label="Load more" onPress={() => query.loadMore?.()} />
    ) : null;
    return (
        <FlatList
            data={items}
            renderItem={({ item, index }) => renderItem(item, index)}
            ListHeaderComponent={header ? <Stack gap="lg">{header}</Stack> : null}
            ListEmptyComponent={
                query.data === undefined ? <QueryState query={query} /> : <>{empty}</>
            }
            ListFooterComponent={
                more || footer ? (
                    <Stack>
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
            contentContainerStyle={[layout.page, styles.rows, clearAddButton && styles.clear]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    rows: { gap: SPACE.md },
    clear: { paddingBottom: ADD_BUTTON_ROOM },
});
