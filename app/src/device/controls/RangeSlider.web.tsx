import type { ReactElement } from "react";
import { TOUCH_TARGET } from "@/theme/tokens";
import type { RangeSliderProps } from "./RangeSlider";

/** The browser's own slider, since the library's web one cannot be worked by keyboard. */
export function RangeSlider({
    label,
    valueText,
    color,
    onChange,
    ...range
}: RangeSliderProps): ReactElement {
    return (
        <input
            {...range}
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            onChange={(event) => onChange(event.currentTarget.valueAsNumber)}
            style={{ height: TOUCH_TARGET, margin: 0, accentColor: color }}
        />
    );
}
