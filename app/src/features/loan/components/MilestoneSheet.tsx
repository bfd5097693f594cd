import { day } from "@mortgage/core/api/fields";
import { type Milestone, milestoneForm } from "@mortgage/core/api/milestones";
import { dayOf } from "@mortgage/core/time/days";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ChipsField, DateField, FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { useRemoval } from "@/features/shell/useRemoval";
import { milestoneAdder } from "../addMilestone";

const schema = milestoneForm.extend({ doneOn: day.nullish() });

interface MilestoneSheetProps {
    open: boolean;
    loanId: string;
    milestones: Milestone[];
    /** Left out for a new one. */
    milestone?: Milestone;
    onClose: () => void;
}

export function MilestoneSheet({
    open,
    loanId: id,
    milestones,
    milestone,
    onClose,
}: MilestoneSheetProps): ReactElement {
    const start = {
        name: milestone?.name ?? "",
        order: milestone?.order ?? milestones.length,
        doneOn: milestone?.doneAt ? dayOf(milestone.doneAt) : null,
    };
    const form = useTypedForm(schema, start);
    const effects = { onSuccess: onClose, onError: form.showError };
    const [addOnce] = useState(() => milestoneAdder(id));
    const add = useAction(addOnce, { ...effects, onSuccess: () => catchUp().then(onClose) });
    const change = useApiMutation("PATCH /loans/:id/milestones/:milestoneId", effects);
    const remove = useRemoval(
        "DELETE /loans/:id/milestones/:milestoneId",
        "Milestone removed",
        onClose,
    );
    const params = milestone && { id, milestoneId: milestone.id };
    const others = milestones.filter((other) => other.id !== milestone?.id);
    const before = others[(useWatch({ control: form.control, name: "order" }) ?? 1) - 2];
    const save = form.submit(({ name, order, doneOn = null }) => {
        if (!params) return add.run({ name, order });
        const body = {
            ...(name !== start.name && { name }),
            ...(order !== start.order && { order }),
            ...(doneOn !== start.doneOn && (doneOn ? { doneOn } : { done: false })),
        };
        return change.run({ params, body });
    });

    async function removeIfSure(): Promise<void> {
        const question = {
            title: `Remove “${milestone?.name}”?`,
            action: "Remove",
            danger: true,
            icon: Trash,
        };
        if (params && (await confirm(question))) await remove.run({ params });
    }

    return (
        <Sheet
            open={open}
            onClose={onClose}
            title={milestone ? "Edit milestone" : "Add milestone"}
            dirty={useFormState({ control: form.control }).isDirty}
        >
            <TextField
                form={form}
                name="name"
                label="Name"
                hint="The borrower and their agent see it."
            />
            <ChipsField
                form={form}
                name="order"
                label="Place in the list"
                hint={before ? `After ${before.name}` : "First"}
                options={Array.from({ length: others.length + 1 }, (_, index) => ({
                    value: index + 1,
                    label: String(index + 1),
                }))}
            />
            {milestone && (
                <DateField
                    calendar
                    optional
                    form={form}
                    name="doneOn"
                    label="Done on"
                    hint="Leave it blank while it is not done."
                />
            )}
            <FormError form={form} />
            <Button
                size="large"
                label="Save"
                busy={add.pending || change.pending}
                disabled={!add.online}
                onPress={save}
            />
            {milestone && others.length > 0 && (
                <Button
                    danger
                    kind="text"
                    label="Remove milestone"
                    busy={remove.pending}
                    disabled={!add.online}
                    onPress={removeIfSure}
                />
            )}
        </Sheet>
    );
}
