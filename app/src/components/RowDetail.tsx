import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FONT } from "@/theme/typography";
import type { Mark } from "./Badge";
import { Txt } from "./Txt";

export interface RowDetailProps {
    /** What needs attention, in colour, before the detail. */
    marks?: Mark[];
    detail?: string;
    /** Cuts it to one line, for words that the row's own screen gives in full. */
    excerpt?: boolean;
}

/** The second line of a row. */
export function RowDetail({ marks = [], detail, excerpt }: RowDetailProps): ReactElement | null {
    if (marks.length === 0 && !detail) return null;
    return (
        <Txt
            variant="caption"
            tone="secondary"
            {...(excerpt && { numberOfLines: 1, testID: "excerpt" })}
        >
            {marks.map(({ label, tone }, index) => (
                <Fragment key={label}>
                    <Txt variant="caption" tone={tone} style={styles.mark}>
                        {label}
                    </Txt>
                    {(index < marks.length - 1 || Boolean(detail)) &&
                        (label.endsWith(".") ? " " : " · ")}
                </Fragment>
            ))}
            {detail}
        </Txt>
    );
}

const styles = StyleSheet.create({ mark: { fontFamily: FONT.semibold } });
