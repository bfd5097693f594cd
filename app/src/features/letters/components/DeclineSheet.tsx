import { type Letter, letterDecline } from "@mortgage/core/api/letters";
import { describeOffer } from "@mortgage/core/loan/letters";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";

export function DeclineSheet({
    letter,
    onClose,
}: {
    letter: Letter;
    onClose: () => void;
}): ReactElement {
    const form = useTypedForm(letterDecline, { message: "" });
    const { isDirty } = useFormState({ control: form.control });
    const declining = useApiMutation("POST /letters/:id/decline", {
        onError: form.showError,
        onSuccess() {
            toast("Request declined");
            onClose();
        },
    });
    return (
        <Sheet
            open
            title="Decline the request"
            detail={describeOffer(letter)}
            dirty={isDirty}
            onClose={onClose}
        >
            <TextField
                multiline
                autoFocus
                form={form}
                name="message"
                label="Message"
                hint="The borrower and their agent both read this, so leave out income and debts."
            />
            <FormError form={form} />
            <Button
                danger
                size="large"
                label="Decline request"
                busy={declining.pending}
                disabled={!declining.online}
                onPress={form.submit((body) => declining.run({ params: { id: letter.id }, body }))}
            />
        </Sheet>
    );
}
