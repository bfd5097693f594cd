import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useTextScale } from "@/device/accessibility/textSize";
import { Button, type ButtonProps } from "./Button";
import { Row } from "./Stack";

interface ColumnsProps {
    /** Below this width for each child but a Button, at normal text size, they go one under another. */
    least?: number;
    children: ReactNode;
}

/** A guess at a letter's width, and what a button's sides and its icon take. */
const [LETTER, SMALL_LETTER, SIDES, ICON] = [8.4, 7.8, 34, 26];
/** No card or dialog has less room, so a `minWidth` up to this never overflows. */
const NARROWEST_ROOM = 200;

/** Buttons are of equal width, unless one needs more to keep its label on one line. */
function widthOf(child: ReactNode, least: number, scale: number): ViewStyle {
    if (!isValidElement<ButtonProps>(child) || child.type !== Button)
        return { flexBasis: least * scale };
    const { label, icon, size } = child.props;
    const letter = (size === "small" ? SMALL_LETTER : LETTER) * scale;
    const needed = (label.length + 0.5) * letter + SIDES + (icon ? ICON : 0);
    return needed > NARROWEST_ROOM ? { flexBasis: needed } : { flexBasis: 0, minWidth: needed };
}

/** Children that share a line: a pair of tiles, fields or buttons. */
export function Columns({ least = 130, children }: ColumnsProps): ReactElement {
    const scale = useTextScale();
    return (
        <Row wrap align="stretch">
            {Children.map(children, (child) =>
                child ? (
                    <View style={{ flexGrow: 1, flexShrink: 1, ...widthOf(child, least, scale) }}>
                        {child}
                    </View>
                ) : null,
            )}
        </Row>
    );
}
