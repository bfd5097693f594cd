import type { Lender } from "@mortgage/core/api/accounts";
import type { ReactElement } from "react";
import { SelectField, TextField, type TypedForm } from "@/components/form";

const ZONES = Object.entries({
    "America/New_York": "Eastern",
    "America/Chicago": "Central",
    "America/Denver": "Mountain",
    "America/Phoenix": "Arizona",
    "America/Los_Angeles": "Pacific",
    "America/Anchorage": "Alaska",
    "Pacific/Honolulu": "Hawaii",
    "America/Puerto_Rico": "Atlantic",
    "Pacific/Guam": "Guam",
}).map(([value, label]) => ({ value, label }));

/** It starts in this phone's zone, if that is one of those offered. */
export function blankLender(): Lender {
    const local = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const timeZone = ZONES.some(({ value }) => value === local) ? local : "";
    return { name: "", address: "", nmls: "", regulator: "", timeZone };
}

/** For any form that holds the lender's details under `lender`. */
export function LenderFields<Values extends { lender: Lender }, Output>(props: {
    form: TypedForm<Values, Output>;
}): ReactElement {
    const form = props.form as unknown as TypedForm<{ lender: Lender }>;
    const kept = form.formState.defaultValues?.lender?.timeZone;
    const unlisted = kept && !ZONES.some(({ value }) => value === kept);
    return (
        <>
            <TextField
                form={form}
                name="lender.name"
                label="Lender's name"
                autoCapitalize="words"
            />
            <TextField
                form={form}
                name="lender.address"
                label="Lender's address"
                autoComplete="street-address"
            />
            <TextField
                form={form}
                name="lender.nmls"
                label="Lender's NMLS id"
                inputMode="numeric"
            />
            <SelectField
                form={form}
                name="lender.timeZone"
                label="Time zone"
                hint="Dates on letters and deadlines follow it."
                options={unlisted ? [{ value: kept, label: kept }, ...ZONES] : ZONES}
            />
            <TextField
                form={form}
                name="lender.regulator"
                label="Federal regulator"
                hint="Its name and address. Every denial notice must give them."
                multiline
            />
        </>
    );
}
