import { formatDollars } from "@mortgage/core/finance/money/cents";
import { sumOfLines } from "@mortgage/core/finance/terms/figures";
import { type Fee, MAX_FEES } from "@mortgage/core/finance/terms/schema";
import {
    FEE_SECTIONS,
    type FeeSection,
    isCost,
    SECTION_TITLES,
} from "@mortgage/core/finance/terms/sections";
import { USUAL_FEES } from "@mortgage/core/finance/terms/starting";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Fold } from "@/components/Fold";
import {
    asNumber,
    CheckField,
    IntegerField,
    MoneyField,
    SignedMoneyField,
    TextField,
} from "@/components/form";
import { MenuGroup } from "@/components/MenuGroup";
import { Txt } from "@/components/Txt";
import { useFaultsInside } from "@/features/tools/hooks/useFaultsInside";
import type { TermsForm } from "../termsForm";

const OPEN_AT_FIRST: FeeSection[] = ["origination", "required", "shoppable"];

type MonthsName = `${"prepaid" | "escrow"}${"Insurance" | "Tax"}Months`;

function monthFields(section: FeeSection): { name: MonthsName; label: string }[] {
    if (section !== "prepaid" && section !== "escrow") return [];
    return [
        { name: `${section}InsuranceMonths`, label: "Months of insurance" },
        { name: `${section}TaxMonths`, label: "Months of tax" },
    ];
}

interface RowProps {
    form: TermsForm;
    fee: Fee;
    index: number;
}

function FeeRow({ form, fee, index }: RowProps): ReactElement {
    const Amount = fee.section === "escrow" ? SignedMoneyField : MoneyField;
    const name = `fees.${index}.amount` as const;
    if (USUAL_FEES[fee.section].includes(fee.name))
        return <Amount form={form} name={name} label={fee.name} />;
    return (
        <Columns least={120}>
            <TextField form={form} name={`fees.${index}.name`} label="Name" />
            <Amount form={form} name={name} label="Amount" />
        </Columns>
    );
}

interface SectionProps {
    form: TermsForm;
    section: FeeSection;
    indexes: number[];
    children: ReactNode;
}

function SectionFold({ form, section, indexes, children }: SectionProps): ReactElement {
    const months = monthFields(section);
    const detail = useWatch({
        control: form.control,
        compute(values) {
            const amountAt = (index: number): number => asNumber(values.fees[index]?.amount) ?? 0;
            const sum = sumOfLines(indexes.map((index) => ({ amount: amountAt(index) })));
            const ahead = months.map(
                ({ name, label }) => `${asNumber(values[name]) ?? 0} ${label.toLowerCase()}`,
            );
            return [...ahead, ...(sum ? [formatDollars(sum)] : [])].join(", ") || "None";
        },
    });
    const inside = [
        ...months.map(({ name }) => name),
        ...indexes.flatMap((at) => [`fees.${at}.name`, `fees.${at}.amount`] as const),
    ];
    return (
        <Fold
            title={SECTION_TITLES[section]}
            detail={detail}
            startOpen={OPEN_AT_FIRST.includes(section)}
            {...useFaultsInside(form, inside)}
        >
            {months.length > 0 && (
                <Columns least={120}>
                    {months.map((field) => (
                        <IntegerField key={field.name} form={form} {...field} />
                    ))}
                </Columns>
            )}
            {children}
        </Fold>
    );
}

function Marks({ form }: { form: TermsForm }): ReactNode {
    const ticks = useWatch({ control: form.control, name: "fees" }).flatMap((fee, index) => {
        if (!fee.amount || !isCost(fee.section)) return [];
        const marks = [
            { name: `fees.${index}.paidBefore`, label: `${fee.name} is already paid` },
            { name: `fees.${index}.ownProvider`, label: `${fee.name} is by their own provider` },
        ] as const;
        return fee.section === "shoppable" ? marks : marks[0];
    });
    if (ticks.length === 0) return <Txt tone="secondary">Enter the fees first.</Txt>;
    return ticks.map((tick) => <CheckField key={tick.name} form={form} {...tick} />);
}

export function FeeFields({ form }: { form: TermsForm }): ReactElement {
    const { fields, append } = useFieldArray({
        control: form.control,
        name: "fees",
        keyName: "key",
    });
    function add(section: FeeSection): void {
        append({ id: randomUUID(), section, name: "", amount: null as never });
    }
    return (
        <MenuGroup>
            {FEE_SECTIONS.map((section) => {
                const indexes = fields.flatMap((fee, at) => (fee.section === section ? at : []));
                return (
                    <SectionFold key={section} form={form} section={section} indexes={indexes}>
                        {indexes.map((at) => (
                            <FeeRow key={fields[at].id} form={form} fee={fields[at]} index={at} />
                        ))}
                        {fields.length < MAX_FEES && (
                            <Button
                                kind="text"
                                size="small"
                                icon={Plus}
                                label="Add a line"
                                aria-label={`Add a line to ${SECTION_TITLES[section]}`}
                                onPress={() => add(section)}
                            />
                        )}
                    </SectionFold>
                );
            })}
            <Fold title="Paid early, or shopped for" detail="These change the cash and tolerances">
                <Marks form={form} />
            </Fold>
        </MenuGroup>
    );
}
