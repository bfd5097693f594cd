import type { Lender } from "@mortgage/core/api/accounts";
import type { ReactElement } from "react";
import { FieldFrame, SwitchField, type TypedForm, useField } from "@/components/form";
import { CheckRow } from "@/components/ToggleRows";

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

export function OpenDaysFields({ form }: { form: TypedForm<{ lender: Lender }> }): ReactElement {
    const { value, error, change, viewRef } = useField({ form, name: "lender.openDays.weekdays" });
    const open = value as number[];
    return (
        <>
            <FieldFrame
                label="Open days"
                hint="The days on which you do nearly all your business. A Loan Estimate's deadline counts these."
                error={error}
                ref={viewRef}
            >
                {[1, 2, 3, 4, 5, 6, 0].map((day) => (
                    <CheckRow
                        key={day}
                        label={WEEKDAYS[day]}
                        value={open.includes(day)}
                        onChange={(on) =>
                            change(on ? [...open, day].sort() : open.filter((each) => each !== day))
                        }
                    />
                ))}
            </FieldFrame>
            <SwitchField
                form={form}
                name="lender.openDays.onHolidays"
                label="Open on federal holidays"
            />
        </>
    );
}
