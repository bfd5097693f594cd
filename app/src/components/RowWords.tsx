import type { ReactElement } from "react";
import { View } from "react-native";
import { layout } from "@/styles/layout";
import { Txt } from "./Txt";

interface RowWordsProps {
    label: string;
    detail?: string;
    danger?: boolean;
}

/** The label of a menu or toggle row, over its detail. */
export function RowWords({ label, detail, danger }: RowWordsProps): ReactElement {
    return (
        <View style={layout.grow}>
            <Txt variant="label" tone={danger ? "bad" : undefined}>
                {label}
            </Txt>
            {detail ? (
                <Txt variant="detail" tone="secondary" tabular={/\d\.\d/.test(detail)}>
                    {detail}
                </Txt>
            ) : null}
        </View>
    );
}
