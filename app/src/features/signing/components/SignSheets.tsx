import { declineFields, type Sending, signFields } from "@mortgage/core/api/signing";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useKeptUntilSigned } from "../storage/unsigned";
import { SignatureField } from "./SignatureField";
import { SignButton } from "./SignButton";

interface SheetProps {
    loanId: string;
    sending: Sending;
    open: boolean;
    onClose: () => void;
}

export function SignSheet({ loanId, sending, open, onClose }: SheetProps): ReactElement {
    const subject = { loanId, key: sending.sendingId };
    const form = useTypedForm(signFields, { signature: "" });
    useKeptUntilSigned(form, subject);
    const sign = useApiMutation("POST /documents/:id/sign", {
        onError: form.showError,
        onSuccess() {
            onClose();
            toast("Signed");
        },
    });
    return (
        <Sheet open={open} onClose={onClose} title="Sign" detail={sending.title}>
            <SignatureField form={form} name="signature" />
            <FormError form={form} />
            <SignButton
                label="Sign the document"
                action={sign}
                onPress={form.submit((body) => sign.run({ params: { id: subject.key }, body }))}
            />
        </Sheet>
    );
}

export function DeclineSheet({ sending, open, onClose }: SheetProps): ReactElement {
    const form = useTypedForm(declineFields, { note: "" });
    const decline = useApiMutation("POST /documents/:id/decline", {
        onError: form.showError,
        onSuccess() {
            onClose();
            toast("Your loan officer has your note");
        },
    });
    return (
        <Sheet
            open={open}
            onClose={onClose}
            title="Decline to sign"
            detail="You can still sign it later."
        >
            <TextField
                multiline
                form={form}
                name="note"
                label="What is wrong?"
                hint="Only the lender's staff on your loan read this."
            />
            <FormError form={form} />
            <Button
                size="large"
                label="Decline and send the note"
                busy={decline.pending}
                disabled={!decline.online}
                onPress={form.submit((body) =>
                    decline.run({ params: { id: sending.sendingId }, body }),
                )}
            />
        </Sheet>
    );
}
