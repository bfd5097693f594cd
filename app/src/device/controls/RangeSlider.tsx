import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { TOUCH_TARGET } from "@/theme/tokens";

export interface RangeSliderProps {
    label: string;
    value: number;
    /** The value as a screen reader says it. */
    valueText: string;
    min: number;
    max: number;
    step: number;
    color: string;
    onChange: (value: number) => void;
}

export function RangeSlider(props: RangeSliderProps): ReactElement {
    return (
        <Slider
            accessibilityLabel={props.label}
            accessibilityValue={{ text: props.valueText }}
            value={props.value}
            minimumValue={props.min}
            maximumValue={props.max}
            step={props.step}
            minimumTrackTintColor={props.color}
            thumbTintColor={props.color}
            // The native sliders work in floats, and can report 349999.97.
            onValueChange={(value) => props.onChange(Math.round(value / props.step) * props.step)}
            tapToSeek
            style={{ height: TOUCH_TARGET }}
        />
    );
}
