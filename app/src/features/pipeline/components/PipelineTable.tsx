import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { statusLabel } from "@mortgage/core/loan/needs";
import { formatDay } from "@mortgage/core/time/days";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { type FlatList, Pressable, View } from "react-native";
import type { Mark } from "@/components/Badge";
import { CELL_PADDING } from "@/components/GroupCell";
import { PagedList } from "@/components/PagedList";
import { RowDetail } from "@/components/RowDetail";
import { Txt } from "@/components/Txt";
import type { PagedQuery } from "@/data/api/queries";
import { onArrowKeys } from "@/device/accessibility/arrowKeys";
import { useTextScale } from "@/device/accessibility/textSize";
import { borrowerNames } from "@/features/coBorrower/wording";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { needLinesOf, openConditionsOf, SHORT_PROGRAM_NAMES } from "../wording";

const ROWS_IN_VIEW = 20;

interface Column {
    name: string;
    flex: number;
    isFigure?: boolean;
    lines: (loan: PipelineLoan) => [first: string | Mark, second?: string | Mark[] | null];
}

const COLUMNS: Column[] = [
    {
        name: "Borrower",
        flex: 24,
        lines: (loan) => [borrowerNames(loan), loan.address ?? "Still looking for a home"],
    },
    {
        name: "Needs",
        flex: 36,
        lines(loan) {
            const { pressing, more } = needLinesOf(loan);
            const [first = "", ...red] = pressing;
            return [first, red.length > 0 ? red : more];
        },
    },
    { name: "Status", flex: 16, lines: (loan) => [statusLabel(loan), openConditionsOf(loan)] },
    {
        name: "Closing",
        flex: 13,
        lines: ({ closingDate }) => [closingDate ? formatDay(closingDate) : ""],
    },
    {
        name: "Amount",
        flex: 11,
        isFigure: true,
        lines: (loan) => [formatDollars(loan.amount ?? 0), SHORT_PROGRAM_NAMES[loan.program]],
    },
];

function placeOf({ flex, isFigure }: Column): object {
    return { flex, minWidth: 0, alignItems: isFigure ? "flex-end" : "stretch" };
}

function Cell({ column, loan }: { column: Column; loan: PipelineLoan }): ReactElement {
    const [first, second] = column.lines(loan);
    const { label, tone } = typeof first === "string" ? { label: first, tone: undefined } : first;
    const variant = tone || column === COLUMNS[0] ? "label" : "detail";
    return (
        <View role="cell" style={placeOf(column)}>
            <Txt
                variant={variant}
                tone={tone}
                tabular={column.isFigure}
                numberOfLines={1}
                testID="excerpt"
            >
                {label}
            </Txt>
            <RowDetail
                excerpt
                {...(Array.isArray(second) ? { marks: second } : { detail: second ?? undefined })}
            />
        </View>
    );
}

/** The table on the tab and the one beside a loan are two, and the second opens where the first stood. */
const left = { list: "", offset: 0, pressedId: "" };

function leave(changes: Partial<typeof left>): void {
    Object.assign(left, changes);
}

interface PipelineTableProps {
    /** Tells one view or search from another. */
    list: string;
    query: PagedQuery<"GET /pipeline">;
    chosenId?: string;
    onChoose: (loanId: string) => void;
    empty: ReactNode;
}

/** Tab stops at one row, the arrow keys move on from it, and Enter opens it. */
export function PipelineTable({
    list,
    query,
    chosenId,
    onChoose,
    empty,
}: PipelineTableProps): ReactElement {
    const styles = useStyles();
    const height = Math.round(TOUCH_TARGET * Math.max(1, useTextScale()));
    const scroller = useRef<FlatList<PipelineLoan>>(null);
    const rows = useRef(new Map<string, View>());
    const [{ startAt, startOn }] = useState({
        startAt: left.list === list ? left.offset : 0,
        startOn: left.pressedId === chosenId ? chosenId : undefined,
    });
    const [focusedId, setFocusedId] = useState(chosenId);
    const { items } = query;
    const stop = items.find(({ id }) => id === focusedId) ?? items[0];

    useEffect(() => {
        scroller.current?.scrollToOffset({ offset: startAt, animated: false });
        if (startOn) rows.current.get(startOn)?.focus();
        leave({ pressedId: "" });
    }, [startAt, startOn]);

    function renderRow(loan: PipelineLoan, index: number): ReactElement {
        const { id } = loan;
        return (
            <Pressable
                ref={(row) => void (row ? rows.current.set(id, row) : rows.current.delete(id))}
                role="row"
                aria-selected={id === chosenId}
                tabIndex={loan === stop ? 0 : -1}
                onFocus={() => setFocusedId(id)}
                onPress={() => {
                    if (!chosenId) leave({ pressedId: id });
                    onChoose(id);
                }}
                {...onArrowKeys((by) => rows.current.get(items[index + by]?.id)?.focus())}
                style={({ pressed }) => [
                    styles.line,
                    styles.row,
                    { height, outlineOffset: -2 },
                    id === chosenId && styles.chosen,
                    pressed && layout.pressed,
                ]}
            >
                {COLUMNS.map((column) => (
                    <Cell key={column.name} column={column} loan={loan} />
                ))}
            </Pressable>
        );
    }

    const rowsAbove = Math.max(
        Math.ceil(startAt / height),
        items.findIndex(({ id }) => id === startOn),
    );
    const hasRows = items.length > 0;
    return (
        <View {...(hasRows && { role: "grid", "aria-label": "Loans" })} style={layout.fill}>
            {hasRows && (
                <View role="row" style={[styles.line, styles.heads]}>
                    {COLUMNS.map((column) => (
                        <View key={column.name} role="columnheader" style={placeOf(column)}>
                            <Txt variant="eyebrow" tone="secondary">
                                {column.name}
                            </Txt>
                        </View>
                    ))}
                </View>
            )}
            <PagedList
                wide
                ref={scroller}
                query={query}
                role={hasRows ? "rowgroup" : undefined}
                tabIndex={-1}
                initialNumToRender={ROWS_IN_VIEW + rowsAbove}
                getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
                onScroll={({ nativeEvent }) => leave({ list, offset: nativeEvent.contentOffset.y })}
                renderItem={renderRow}
                empty={empty}
            />
        </View>
    );
}

const useStyles = themedStyles(({ tones }) => ({
    line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
    heads: { paddingHorizontal: SPACE.gutter + CELL_PADDING.horizontal + 1 },
    row: {
        marginHorizontal: -CELL_PADDING.horizontal,
        marginVertical: -CELL_PADDING.vertical,
        paddingHorizontal: CELL_PADDING.horizontal,
    },
    chosen: { backgroundColor: tones.accent.tint },
}));
