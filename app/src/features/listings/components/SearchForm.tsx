import { savedSearchInput } from "@mortgage/core/api/listings";
import { type Criteria, SEARCH_TYPES, TYPE_NAMES } from "@mortgage/core/listings/search";
import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import {
    ChipsField,
    FormError,
    MoneyField,
    SwitchField,
    TextField,
    useTypedForm,
} from "@/components/form";

const BEDS = [0, 1, 2, 3, 4].map((value) => ({ value, label: value ? `${value}+` : "Any" }));
const TYPES = SEARCH_TYPES.map((value) => ({
    value,
    label: value === "any" ? "Any" : TYPE_NAMES[value],
}));

interface SearchFormProps {
    initial: Criteria;
    /** Has the alert switch. */
    withAlerts?: boolean;
    action: string;
    /** A refusal that it throws is shown on the form. */
    onSubmit: (criteria: Criteria & { alerts: boolean }) => unknown;
    onDirty: (dirty: boolean) => void;
}

export function SearchForm({
    initial,
    withAlerts,
    action,
    onSubmit,
    onDirty,
}: SearchFormProps): ReactElement {
    const form = useTypedForm(savedSearchInput, {
        location: "",
        minPrice: null,
        maxPrice: null,
        minBeds: 0,
        type: "any",
        alerts: true,
        ...initial,
    });
    const { isDirty, isSubmitting } = form.formState;
    useEffect(() => onDirty(isDirty), [isDirty, onDirty]);
    return (
        <>
            <TextField
                form={form}
                name="location"
                label="Location"
                placeholder="City, ZIP code or street"
            />
            <Columns>
                <MoneyField form={form} name="minPrice" label="Lowest price" placeholder="Any" />
                <MoneyField form={form} name="maxPrice" label="Highest price" placeholder="Any" />
            </Columns>
            <ChipsField form={form} name="minBeds" label="Bedrooms" options={BEDS} />
            <ChipsField form={form} name="type" label="Type" options={TYPES} />
            {withAlerts && <SwitchField form={form} name="alerts" label="Tell me of new matches" />}
            <FormError form={form} />
            <Button
                size="large"
                label={action}
                busy={isSubmitting}
                onPress={form.submit(onSubmit)}
            />
        </>
    );
}
