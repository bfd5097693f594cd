import { type CoBorrower, inviteeFields } from "@mortgage/core/api/coBorrower";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";

interface InviteFormProps {
    loanId: string;
    invitee: Pick<CoBorrower, "name" | "email">;
    onSent: () => unknown;
}

export function InviteForm({ loanId, invitee, onSent }: InviteFormProps): ReactElement {
    const form = useTypedForm(inviteeFields, {
        name: invitee.name ?? "",
        email: invitee.email ?? "",
    });
    const inviting = useApiMutation("POST /loans/:id/co-borrower", {
        onError: form.showError,
        onSuccess({ email }) {
            toast(`Invite sent to ${email}`);
            return onSent();
        },
    });
    const submit = form.submit((body) => inviting.run({ params: { id: loanId }, body }));
    return (
        <>
            <TextField form={form} name="name" label="Their name" autoCapitalize="words" />
            <TextField
                form={form}
                name="email"
                label="Their e-mail"
                hint="Whoever has this address can then read the application, its documents and its messages."
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                onDone={submit}
            />
            <FormError form={form} />
            <Button
                label={inviting.online ? "Send invite" : "Connect to send the invite"}
                busy={inviting.pending}
                disabled={!inviting.online}
                onPress={submit}
            />
        </>
    );
}
