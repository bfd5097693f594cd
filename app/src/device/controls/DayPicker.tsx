import DateTimePicker from "@react-native-community/datetimepicker";
import { type Day, dayOf } from "@mortgage/core/time/days";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import { Sheet } from "@/components/Sheet";
import { usePalette } from "@/theme/ThemeScope";
import { useScreenInFront } from "../system/screenInFront";

export const HAS_DAY_PICKER: boolean = true;

export interface DayPickerProps {
    title: string;
    day: Day | undefined;
    onPick: (day: Day) => void;
    onClose: () => void;
}

/** The phone's own calendar, open for as long as it is mounted. On Android it is a dialog. */
export function DayPicker({ title, day, onPick, onClose }: DayPickerProps): ReactElement {
    const { tones } = usePalette();
    useScreenInFront(() => Platform.OS === "android" && onClose());
    // Made once, because Android's dialog starts over whenever one of these changes.
    const [common] = useState(() => ({
        // parseISO gives local midnight. `new Date(day)` is the day before, west of Greenwich.
        value: day ? parseISO(day) : new Date(),
        onValueChange: (_: unknown, date: Date) => onPick(dayOf(date)),
        onDismiss: onClose,
    }));
    if (Platform.OS === "android") return <DateTimePicker {...common} />;
    return (
        <Sheet open title={title} onClose={onClose}>
            <DateTimePicker {...common} display="inline" accentColor={tones.accent.ink} />
        </Sheet>
    );
}
