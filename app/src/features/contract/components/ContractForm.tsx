import { type ContractFields, contractFields } from "@mortgage/core/api/contracts";
import {
    BLANK_TERMS,
    contractProblems,
    type ContractTerms,
    TERM_NAMES,
    TERMS,
} from "@mortgage/core/loan/contracts";
import { type ReactElement, useEffect, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import {
    DateField,
    DownPaymentField,
    FormError,
    MoneyField,
    PhoneField,
    TextField,
    type TypedForm,
    type Unfinished,
    useTypedForm,
} from "@/components/form";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import type { Action } from "@/data/api/mutations";
import { ClashNote } from "@/features/closing/components/ClashNote";
import { PropertyFields } from "@/features/letters/components/PropertyFields";
import { whoseLoan } from "@/features/loan/wording";
import { StackScreen } from "@/features/shell/StackScreen";
import type { LoanWithContracts } from "../hooks/useContracts";
import { keepTyping, typingOf } from "../storage/typing";
import { FileChooser } from "./ContractFiles";

type Form = TypedForm<ContractFields, ContractFields>;

export interface Submitted {
    terms: ContractFields;
    showError: Form["showError"];
}

/** The rules across fields speak while other fields are still blank. */
function schemaFor(today: string, current: ContractTerms | null): typeof contractFields {
    return contractFields.superRefine(
        (values, context) => {
            const readable = TERMS.map((name) => [
                name,
                contractFields.shape[name].safeParse(values[name]).data,
            ]);
            const problems = contractProblems(Object.fromEntries(readable), today, current);
            for (const [name, message] of Object.entries(problems))
                context.addIssue({ code: "custom", path: [name], message });
        },
        { when: () => true },
    );
}

function TypedClash({ form, loanId }: { form: Form; loanId: string }): ReactElement {
    const typed = useWatch({ control: form.control, name: "closingDate" });
    return <ClashNote loanId={loanId} closingDate={typed} />;
}

interface ContractFormProps {
    contracts: LoanWithContracts;
    start: Unfinished<ContractFields>;
    notice?: string;
    /** It outlives this form, which starts again when the contract changes under it. */
    sending: Action<Submitted, unknown>;
}

export function ContractForm({
    contracts,
    start,
    notice,
    sending,
}: ContractFormProps): ReactElement {
    const { loan, current, waiting, today } = contracts;
    const decides = loan.rights.includes("manage");
    const schema = useMemo(() => schemaFor(today, current), [today, current]);
    const form = useTypedForm(schema, { ...start, ...typingOf(loan.id).typed });
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback({ values }) {
                    const changed = TERMS.filter(
                        (name) => JSON.stringify(values[name]) !== JSON.stringify(start[name]),
                    ).map((name) => [
                        name,
                        name === "address" ? { ...values.address } : values[name],
                    ]);
                    void keepTyping(loan.id, { typed: Object.fromEntries(changed) });
                },
            }),
        [form, start, loan.id],
    );
    const field = <Name extends keyof ContractTerms>(
        name: Name,
    ): { form: Form; name: Name; label: string } => ({
        form,
        name,
        label: TERM_NAMES[name],
    });
    return (
        <StackScreen
            title={current && waiting?.kind !== "offer" ? "Change the contract" : "Offer accepted"}
            subtitle={whoseLoan(loan)}
            footer={
                <>
                    <FormError form={form} />
                    {!sending.online && (
                        <Txt center variant="label" tone="warn">
                            Offline. Sending it needs a connection.
                        </Txt>
                    )}
                    <Button
                        label={decides ? "Save to the loan" : "Send to loan officer"}
                        busy={sending.pending}
                        disabled={!sending.online}
                        onPress={form.submit((terms) =>
                            sending.run({
                                terms: { ...BLANK_TERMS, ...terms },
                                showError: form.showError,
                            }),
                        )}
                    />
                </>
            }
        >
            {notice && <Banner message={notice} />}
            <Section title="The home" detail="Check these against the signed contract." />
            <PropertyFields form={form} />
            <MoneyField {...field("price")} />
            <DownPaymentField {...field("downPayment")} priceName="price" />
            <Section title="Dates" />
            <DateField {...field("closingDate")} calendar />
            <TypedClash form={form} loanId={loan.id} />
            <DateField
                {...field("financingDate")}
                calendar
                optional
                hint="The last day to have the loan approved, if the contract names one"
            />
            <Section title="Deposit and credit" />
            <MoneyField
                {...field("earnestMoney")}
                optional
                hint="The deposit that went with the offer"
            />
            <MoneyField
                {...field("sellerCredit")}
                optional
                hint="What the seller pays toward closing costs"
            />
            <Section title="Who handles the closing" />
            <TextField
                {...field("titleCompany")}
                optional
                autoCapitalize="words"
                autoComplete="off"
                hint="Or the escrow company or attorney"
            />
            <PhoneField {...field("titlePhone")} optional autoComplete="off" />
            <Section
                title={current ? "Addendum" : "The signed contract"}
                detail="A PDF of any length, or photos. It can also follow later."
            >
                <FileChooser
                    loanId={loan.id}
                    sentIds={waiting?.documentIds ?? []}
                    disabled={sending.pending}
                />
            </Section>
        </StackScreen>
    );
}
