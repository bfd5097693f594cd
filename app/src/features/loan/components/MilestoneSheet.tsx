import { type Milestone, milestoneForm } from "@mortgage/core/api/milestones";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ChipsField, FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { useApiMutation } from "@/data/api/mutations";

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
    const form = useTypedForm(milestoneForm, {
        name: milestone?.name ?? "",
        order: milestone?.order ?? milestones.length,
    });
    const effects = { onSuccess: onClose, onError: form.showError };
    const add = useApiMutation("POST /loans/:id/milestones", effects);
    const change = useApiMutation("PATCH /loans/:id/milestones/:milestoneId", effects);
    const remove = useApiMutation("DELETE /loans/:id/milestones/:milestoneId", effects);
    const params = milestone && { id, milestoneId: milestone.id };
    const others = milestones.filter((other) => other.id !== milestone?.id);
    const before = others[(useWatch({ control: form.control, name: "order" }) ?? 1) - 2];
    const save = form.submit((body) =>
        params ? change.run({ params, body }) : add.run({ params: { id }, body }),
    );

    async function removeIfSure(): Promise<void> {
        const question = { title: `Remove “${milestone?.name}”?`, action: "Remove", danger: true };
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
