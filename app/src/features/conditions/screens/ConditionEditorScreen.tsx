import {
    type Condition,
    conditionFields,
    type ConditionFields,
} from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import { NEUTRAL_TITLE } from "@mortgage/core/conditions/rules";
import { TEMPLATE_NAMES, type TemplateName, TEMPLATES } from "@mortgage/core/conditions/templates";
import { WHO } from "@mortgage/core/loan/application/steps";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { confirm } from "@/components/confirm";
import { DateField, FieldFrame, SwitchField, TextField, useTypedForm } from "@/components/form";
import { Select } from "@/components/Select";
import { cancelledError } from "@/data/api/errors";
import { catchUp } from "@/data/changes/channel";

import { useLoanConditions } from "../hooks/useLoanConditions";
import type { ScreenProps } from "@/navigation/params";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { nameOf } from "@/features/coBorrower/wording";
import { conditionAdder, editCondition } from "../saveCondition";
import { ConditionGone } from "../components/ConditionGone";

const TEMPLATE_OPTIONS = TEMPLATE_NAMES.map((value) => ({
    value,
    label: TEMPLATES[value].title,
}));

function confirmDueDate(dueDate: ConditionFields["dueDate"]): Promise<boolean> | true {
    if (!dueDate || dueDate >= dayOf(new Date())) return true;
    return confirm({
        title: `${formatDay(dueDate)} has passed`,
        message: "The borrower would see this condition as late from the start.",
        action: "Use this date",
        cancel: "Change it",
        icon: CalendarClock,
    });
}

const BOTH = "both";

function Editor({ loan, condition }: { loan: Loan; condition?: Condition }): ReactElement {
    const [template, setTemplate] = useState<TemplateName>();
    const [opened] = useState(condition);
    const [add] = useState(() => conditionAdder(loan.id));
    const form = useTypedForm(conditionFields, {
        title: opened?.title ?? "",
        detail: opened?.detail ?? "",
        note: opened?.note ?? "",
        personal: opened?.personal ?? false,
        who: opened?.who ?? null,
        dueDate: opened?.dueDate ?? null,
    });
    const personal = useWatch({ control: form.control, name: "personal" });
    const who = useWatch({ control: form.control, name: "who" });
    const readers = personal ? "Hidden from the agent." : "The agent sees this.";

    function startFrom(name: TemplateName): void {
        setTemplate(name);
        form.reset({ ...form.getValues(), ...TEMPLATES[name] }, { keepDefaultValues: true });
    }

    async function save(fields: ConditionFields): Promise<void> {
        if (fields.dueDate !== opened?.dueDate && !(await confirmDueDate(fields.dueDate)))
            throw cancelledError();
        await (opened ? editCondition(opened, fields) : add({ ...fields, template }));
        await catchUp();
    }

    return (
        <FormScreen
            title={condition ? "Edit condition" : "New condition"}
            form={form}
            save={save}
            done={condition ? "Saved" : "Condition added"}
        >
            {!condition && (
                <FieldFrame label="Template" optional>
                    <Select
                        label="Template"
                        options={TEMPLATE_OPTIONS}
                        value={template}
                        onChange={startFrom}
                    />
                </FieldFrame>
            )}
            <TextField form={form} name="title" label="Title" hint={readers} />
            <TextField
                form={form}
                name="detail"
                label="What is wanted, and why"
                hint={readers}
                optional
                multiline
            />
            {loan.coBorrowerName && (
                <FieldFrame label="For">
                    <Select
                        label="For"
                        options={[
                            { value: BOTH, label: "Both borrowers" },
                            ...WHO.map((value) => ({ value, label: nameOf(loan, value) })),
                        ]}
                        value={who ?? BOTH}
                        onChange={(chosen) =>
                            form.setValue("who", WHO.find((each) => each === chosen) ?? null, {
                                shouldDirty: true,
                            })
                        }
                    />
                </FieldFrame>
            )}
            <SwitchField
                form={form}
                name="personal"
                label="Personal to the borrower"
                hint={`The agent then sees only “${NEUTRAL_TITLE}”.`}
            />
            <DateField
                calendar
                form={form}
                name="dueDate"
                label="Due date"
                hint="One reminder goes out the day before."
                optional
            />
            <TextField
                form={form}
                name="note"
                label="Note to the borrower"
                hint="The agent does not see this."
                optional
                multiline
            />
        </FormScreen>
    );
}

export default function ConditionEditorScreen({
    loanId,
    conditionId,
}: ScreenProps<"ConditionEditor">): ReactElement {
    const query = useLoanConditions(loanId);
    return (
        <QueryScreen title="Condition" query={query}>
            {({ loan, conditions }) => {
                const condition = conditions.find(({ id }) => id === conditionId);
                if (conditionId && !condition) return <ConditionGone loanId={loanId} />;
                return <Editor loan={loan} condition={condition} />;
            }}
        </QueryScreen>
    );
}
