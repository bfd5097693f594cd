import { newStaff } from "@mortgage/core/api/team";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { EmailField, FormError, RadioField, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";

const KINDS = [
    { value: false, label: "Loan officer", detail: "Has loans and clients, and decides on them" },
    {
        value: true,
        label: "Processor",
        detail: "Can't set limits, sign letters, lock, approve or deny",
    },
];

export function NewStaffSheet({ onClose }: { onClose: () => void }): ReactElement {
    const form = useTypedForm(newStaff, { name: "", email: "", nmls: "", processor: false });
    const { isDirty } = useFormState({ control: form.control });
    const isProcessor = useWatch({ control: form.control, name: "processor" });
    const adding = useApiMutation("POST /officers", {
        onError: form.showError,
        onSuccess({ name }) {
            toast(`${name} can now sign in`);
            onClose();
        },
    });
    return (
        <Sheet
            open
            title="Add to the staff"
            detail="They get an e-mail, and sign in with that address."
            dirty={isDirty}
            onClose={onClose}
        >
            <RadioField
                form={form}
                name="processor"
                label="Job"
                options={KINDS}
                onChange={() => form.setValue("nmls", "")}
            />
            <TextField
                form={form}
                name="name"
                label="Full name"
                autoCapitalize="words"
                autoComplete="off"
            />
            <EmailField form={form} name="email" label="E-mail" autoComplete="off" />
            {!isProcessor && (
                <TextField form={form} name="nmls" label="NMLS id" inputMode="numeric" />
            )}
            <FormError form={form} />
            <Button
                size="large"
                label="Add"
                busy={adding.pending}
                disabled={!adding.online}
                onPress={form.submit((body) => adding.run({ body }))}
            />
        </Sheet>
    );
}
