import { describeHome } from "@mortgage/core/finance/compare/describeHome";
import { OCCUPANCIES, PROPERTY_TYPES } from "@mortgage/core/loan/application/choices";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Chip, Chips } from "@/components/Chips";
import { Fold } from "@/components/Fold";
import { FieldFrame } from "@/components/form";
import { Select } from "@/components/Select";
import { Row } from "@/components/Stack";
import { PlaceFields } from "@/features/places/components/PlaceFields";
import type { CompareForm } from "./compareForm";

const TRAITS = [
    { name: "firstTimeBuyer", label: "First home" },
    { name: "veteran", label: "Veteran" },
    { name: "rural", label: "Rural home" },
] as const;

function optionsOf<Value extends string>(
    names: Record<Value, string>,
): { value: Value; label: string }[] {
    return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}

const USES = optionsOf(OCCUPANCIES);
const KINDS = optionsOf(PROPERTY_TYPES);

interface AboutHomeProps {
    form: CompareForm;
    isPurchase: boolean;
}

/** What decides which programs are open, and how much each lends. */
export function AboutHome({ form, isPurchase }: AboutHomeProps): ReactElement {
    const [occupancy, type, state, ...ticks] = useWatch({
        control: form.control,
        name: ["occupancy", "type", "state", "firstTimeBuyer", "veteran", "rural"],
    });
    const traits = TRAITS.map((trait, at) => ({ ...trait, chosen: ticks[at] === true })).filter(
        ({ name }) => isPurchase || name !== "firstTimeBuyer",
    );
    const said = [
        ...describeHome({ occupancy, type, state }),
        ...traits.filter(({ chosen }) => chosen).map(({ label }) => label),
    ];
    const asked = `State, kind of home, ${isPurchase ? "first home, " : ""}veteran`;
    return (
        <Fold title="The home and you" detail={said.join(", ") || asked}>
            <Row wrap gap="sm">
                {traits.map(({ name, label, chosen }) => (
                    <Chip
                        key={name}
                        label={label}
                        chosen={chosen}
                        onPress={() => form.setValue(name, !chosen)}
                    />
                ))}
            </Row>
            <FieldFrame label="How it will be used">
                <Chips
                    label="How it will be used"
                    options={USES}
                    value={occupancy ?? "primary"}
                    onChange={(next) => form.setValue("occupancy", next)}
                />
            </FieldFrame>
            <FieldFrame label="Kind of home">
                <Select
                    label="Kind of home"
                    options={KINDS}
                    value={type ?? "single_family"}
                    onChange={(next) => form.setValue("type", next)}
                />
            </FieldFrame>
            <PlaceFields
                optional
                form={form}
                stateName="state"
                countyName="county"
                hint="Fills in its typical property tax."
                onState={() => form.setValue("taxRate", undefined)}
            />
        </Fold>
    );
}
