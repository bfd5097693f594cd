import { type LoanDocument, rejectionFields } from "@mortgage/core/api/documents";
import { REJECT_REASONS } from "@mortgage/core/documents/kinds";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { useApiMutation } from "@/data/api/mutations";
import { ReadyReason } from "@/features/reading/components/ReadyReason";

const PRESETS = REJECT_REASONS.map((reason): { value: string; label: string } => ({
    value: reason,
    label: reason,
}));

interface RejectSheetProps {
    document: LoanDocument;
    open: boolean;
    onClose: () => void;
    onRejected: () => unknown;
}

export function RejectSheet({
    document,
    open,
    onClose,
    onRejected,
}: RejectSheetProps): ReactElement {
    const form = useTypedForm(rejectionFields, { reason: "", note: "" });
    const reason = useWatch({ control: form.control, name: "reason" });
    const reject = useApiMutation("POST /documents/:id/review", {
        onError: form.showError,
        onSuccess() {
            onClose();
            return onRejected();
        },
    });
    const state = { busy: reject.pending, disabled: !reject.online };
    const send = (fields: z.infer<typeof rejectionFields>): unknown =>
        reject.run({
            params: { id: document.id },
            body: { ...fields, decision: "reject", conditionId: document.conditionId },
        });
    return (
        <Sheet open={open} onClose={onClose} title="Reject this file">
            <ReadyReason {...state} document={document} onSend={send} />
            <Chips
                label="Common reasons"
                options={PRESETS}
                value={reason}
                onChange={(preset) => form.reset({ ...form.getValues(), reason: preset })}
            />
            <TextField
                form={form}
                name="reason"
                label="Reason"
                hint="The borrower and the agent see this."
            />
            <TextField
                form={form}
                name="note"
                label="Note to the borrower"
                hint="The agent does not see this."
                optional
            />
            <FormError form={form} />
            <Button
                size="large"
                danger
                label="Reject file"
                {...state}
                onPress={form.submit(send)}
            />
        </Sheet>
    );
}
