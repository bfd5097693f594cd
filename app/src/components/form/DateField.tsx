import { day as daySchema } from "@mortgage/core/api/fields";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { DayPicker, HAS_DAY_PICKER } from "@/device/controls/DayPicker";
import { IconButton } from "../IconButton";
import { DATE } from "./notations";
import { type InputFieldProps, TypedField } from "./TypedField";

/** The digits, with a slash among them. */
const DATE_KEYS = Platform.select({
    ios: { keyboardType: "numbers-and-punctuation" },
    android: { keyboardType: "phone-pad" },
    default: { inputMode: "numeric" },
} as const);

interface DateFieldProps<Values extends FieldValues> extends InputFieldProps<Values> {
    /** Offers the phone's calendar too, for a day that is near. A birthday is quicker typed. */
    calendar?: boolean;
}

/** Its value is `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
    calendar,
    ...props
}: DateFieldProps<Values>): ReactElement {
    const { form, name, label } = props;
    const [picking, setPicking] = useState(false);

    function pick(day: string): void {
        setPicking(false);
        form.setValue(name, day as never, { shouldDirty: true });
        form.recheck(name, "change");
    }

    return (
        <>
            <TypedField
                {...DATE_KEYS}
                autoCorrect={false}
                autoComplete="off"
                placeholder="MM/DD/YYYY"
                notation={DATE}
                accessory={
                    calendar &&
                    HAS_DAY_PICKER && (
                        <IconButton
                            icon={Calendar}
                            tone="neutral"
                            label="Open the calendar"
                            onPress={() => setPicking(true)}
                        />
                    )
                }
                {...props}
            />
            {picking && (
                <DayPicker
                    title={label}
                    day={daySchema.safeParse(form.getValues(name)).data}
                    onPick={pick}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
