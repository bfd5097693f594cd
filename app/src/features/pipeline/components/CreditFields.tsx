import type { Loan } from "@mortgage/core/api/loans";
import type { Who } from "@mortgage/core/loan/application/steps";
import { MAX_SCORE_FACTORS, NATIONAL_BUREAUS } from "@mortgage/core/loan/denial";
import { formatPhone } from "@mortgage/core/text/phone";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import {
    CheckField,
    ChipsField,
    DateField,
    IntegerField,
    PhoneField,
    TextField,
} from "@/components/form";
import { Section } from "@/components/Section";
import { SPACE } from "@/theme/tokens";
import type { DenialForm } from "../denialForm";

const YES_NO = [
    { value: true, label: "Yes" },
    { value: false, label: "No" },
];

function Bureaus({ form }: { form: DenialForm }): ReactElement {
    const isAnother = useWatch({ control: form.control, name: "report.another.used" });
    const part = { form, autoComplete: "off" } as const;
    return (
        <Section quiet title="Whose report">
            <Card style={{ gap: SPACE.sm }}>
                {NATIONAL_BUREAUS.map(({ name, address, phone }, index) => (
                    <CheckField
                        key={name}
                        form={form}
                        name={`report.national.${index}`}
                        label={name}
                        hint={`${address}\n${formatPhone(phone)}`}
                    />
                ))}
                <CheckField form={form} name="report.another.used" label="Another agency" />
                {isAnother && (
                    <>
                        <TextField {...part} name="report.another.name" label="Agency's name" />
                        <TextField {...part} name="report.another.address" label="Its address" />
                        <PhoneField {...part} name="report.another.phone" label="Its phone" />
                    </>
                )}
            </Card>
        </Section>
    );
}

function Score({ form, who, name }: { form: DenialForm; who: Who; name: string }): ReactElement {
    const at = `report.scores.${who}` as const;
    const isUsed = useWatch({ control: form.control, name: `${at}.used` });
    return (
        <Card>
            <CheckField
                form={form}
                name={`${at}.used`}
                label={`A score of ${name} was used`}
                hint="It goes only into their own notice."
            />
            {isUsed && (
                <>
                    <Columns>
                        <IntegerField form={form} name={`${at}.score`} label="Score" />
                        <DateField form={form} name={`${at}.date`} label="Its date" calendar />
                    </Columns>
                    <Columns>
                        <IntegerField form={form} name={`${at}.lowest`} label="Lowest possible" />
                        <IntegerField form={form} name={`${at}.highest`} label="Highest possible" />
                    </Columns>
                    <TextField
                        form={form}
                        name={`${at}.provider`}
                        label="Provided by"
                        hint="The agency that gave this score"
                    />
                    {Array.from({ length: MAX_SCORE_FACTORS }, (_, index) => (
                        <TextField
                            key={index}
                            optional
                            form={form}
                            name={`${at}.factors.${index}`}
                            label={`Factor ${index + 1}`}
                            hint={
                                index === 0
                                    ? "What hurt the score, as the report has it"
                                    : undefined
                            }
                        />
                    ))}
                    <CheckField
                        form={form}
                        name={`${at}.inquiries`}
                        label="The number of inquiries also hurt it"
                    />
                </>
            )}
        </Card>
    );
}

export function CreditFields({ form, loan }: { form: DenialForm; loan: Loan }): ReactElement {
    const isUsed = useWatch({ control: form.control, name: "report.used" });
    return (
        <>
            <ChipsField
                form={form}
                name="report.used"
                label="Did a credit report play any part?"
                options={YES_NO}
            />
            {isUsed && (
                <>
                    <Bureaus form={form} />
                    <Section quiet title="Scores">
                        <Score form={form} who="borrower" name={loan.borrowerName} />
                        {loan.coBorrowerName && (
                            <Score form={form} who="coBorrower" name={loan.coBorrowerName} />
                        )}
                    </Section>
                </>
            )}
            <CheckField
                form={form}
                name="otherSource"
                label="Other outside information played a part"
                hint="Such as word from an employer, a bank or a landlord"
            />
        </>
    );
}
