import { HOME_STATES } from "@mortgage/core/loan/application/places/states";
import type { ReactElement } from "react";
import { type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { type FieldProps, SelectField } from "@/components/form";
import { useCounties } from "../hooks/useCounties";

const STATE_OPTIONS = Object.entries(HOME_STATES).map(([value, label]) => ({ value, label }));

type Named<Values extends FieldValues> = NoInfer<FieldPath<Values>>;

interface CountyFieldProps<Values extends FieldValues> extends Pick<
    FieldProps<Values>,
    "form" | "name"
> {
    state?: string | null;
    /** Called with the name of the county chosen. */
    onName?: (name: string | undefined) => void;
}

/**
 * Draws nothing unless the state's counties are loaded. A county's code means another county in
 * another state, so whatever changes the state must clear it.
 */
export function CountyField<Values extends FieldValues>({
    state,
    onName,
    ...field
}: CountyFieldProps<Values>): ReactElement | null {
    const counties = useCounties(state);
    if (counties.length === 0) return null;
    const options = counties.map(({ code, name }) => ({ value: code, label: name }));
    return (
        <SelectField<Values, string | null>
            {...field}
            optional
            label="County"
            hint="Loan limits are higher in some counties."
            options={[{ value: null, label: "Not sure yet" }, ...options]}
            onChange={(chosen) => onName?.(counties.find(({ code }) => code === chosen)?.name)}
        />
    );
}

interface PlaceFieldsProps<Values extends FieldValues> extends Pick<
    FieldProps<Values>,
    "form" | "hint" | "optional"
> {
    stateName: Named<Values>;
    countyName: Named<Values>;
    /** Called when another state is chosen, with the one before it. */
    onState?: (state: string, before: string | undefined) => void;
}

/** A state, and then its county. */
export function PlaceFields<Values extends FieldValues>({
    form,
    stateName,
    countyName,
    onState,
    ...stateField
}: PlaceFieldsProps<Values>): ReactElement {
    const state: string | undefined =
        useWatch({ control: form.control, name: stateName }) || undefined;
    function changeState(next: string): void {
        if (next === state) return;
        form.setValue(countyName, null as never, { shouldDirty: true });
        onState?.(next, state);
    }
    return (
        <>
            <SelectField
                {...stateField}
                form={form}
                name={stateName}
                label="State"
                options={STATE_OPTIONS}
                onChange={changeState}
            />
            <CountyField form={form} name={countyName} state={state} />
        </>
    );
}
