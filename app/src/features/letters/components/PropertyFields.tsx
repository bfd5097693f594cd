import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { Columns } from "@/components/Columns";
import { TextField, type TypedForm } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { letterAddress, type LetterRequest, propertyOf } from "@mortgage/core/api/letters";

/** Autofill would offer the asker's own home, so it is off. */
const PART = { autoCapitalize: "words", autoComplete: "off", autoCorrect: false } as const;

interface PropertyFieldsProps<Values extends LetterRequest> {
    form: TypedForm<Values, Values>;
    onDone?: () => unknown;
}

export function PropertyFields<Values extends LetterRequest>(
    props: PropertyFieldsProps<Values>,
): ReactElement {
    const { form, onDone } = props as unknown as PropertyFieldsProps<LetterRequest>;
    // An address that is whole already takes one row, which keeps the sheet's button in view.
    const [whole, setWhole] = useState(
        () => letterAddress.safeParse(form.getValues("address")).data,
    );
    if (whole) {
        const title = propertyOf({ address: whole })!;
        return <ListCard icon={MapPin} title={title} onPress={() => setWhole(undefined)} />;
    }
    const part = { ...PART, form };
    return (
        <>
            <TextField {...part} autoFocus name="address.street" label="Street address" />
            <TextField {...part} optional name="address.unit" label="Apartment or unit" />
            <TextField {...part} name="address.city" label="City" />
            <Columns>
                <TextField
                    {...part}
                    name="address.state"
                    label="State"
                    autoCapitalize="characters"
                />
                <TextField
                    {...part}
                    name="address.zip"
                    label="ZIP code"
                    inputMode="numeric"
                    onDone={onDone}
                />
            </Columns>
        </>
    );
}
