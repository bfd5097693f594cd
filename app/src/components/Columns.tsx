import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { Row } from "./Stack";

interface ColumnsProps {
    /** Below this width for each child, at normal text size, they go one under another. */
    least?: number;
    children: ReactNode;
}

/** Children of equal width: a pair of tiles, fields or buttons. */
export function Columns({ least = 130, children }: ColumnsProps): ReactElement {
    const flexBasis = least * useTextScale();
    return (
        <Row wrap align="stretch">
            {Children.map(children, (child) =>
                child ? (
                    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>
                ) : null,
            )}
        </Row>
    );
}
