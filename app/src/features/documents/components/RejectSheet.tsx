import { type LoanDocument, rejectionFields } from "@mortgage/core/api/documents";
import { REJECT_REASONS } from "@mortgage/core/documents/kinds";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { useApiMutation } from "@/data/api/mutations";
import { HAS_SHORTCUTS, useShortcuts } from "@/device/controls/shortcuts";
import { useIsWide } from "@/features/shell/useIsWide";
import { ReadyReason } from "@/features/reading/components/ReadyReason";

interface RejectSheetProps {
    document: LoanDocument;
    /** Says that someone has accepted it, perhaps while the sheet was open. */
    accepted?: string;
    open: boolean;
    onClose: () => void;
    onRejected: (judged: LoanDocument) => void;
}

export function RejectSheet({
    document,
    accepted,
    open,
    onClose,
    onRejected,
}: RejectSheetProps): ReactElement {
    const form = useTypedForm(rejectionFields, { reason: "", note: "" });
    const reason = useWatch({ control: form.control, name: "reason" });
    const reject = useApiMutation("POST /documents/:id/review", {
        onError: form.showError,
        onSuccess(judged) {
            onClose();
            onRejected(judged);
        },
    });
    // A reason is for the condition that the sheet opened on, so the server refuses it after a move.
    const [conditionId, setConditionId] = useState(document.conditionId);
    if (!open && conditionId !== document.conditionId) setConditionId(document.conditionId);
    const state = { busy: reject.pending, disabled: !reject.online };
    const send = (fields: z.infer<typeof rejectionFields>): unknown =>
        reject.run({
            params: { id: document.id },
            body: {
                ...fields,
                decision: "reject",
                conditionId,
                seenAs: document.status,
            },
        });
    const byNumber = REJECT_REASONS.map((preset, index) => [
        index + 1,
        open && reject.online && (() => send({ ...form.getValues(), reason: preset })),
    ]);
    useShortcuts(Object.fromEntries(byNumber), "sheet");
    const showsKeys = useIsWide() && HAS_SHORTCUTS;
    return (
        <Sheet
            open={open}
            onClose={onClose}
            title="Reject this file"
            detail={showsKeys ? "A number key rejects it for that reason." : undefined}
        >
            {accepted && <Banner tone="warn" message={`${accepted}. You can still reject it.`} />}
            <ReadyReason {...state} document={document} onSend={send} />
            <Chips
                label="Common reasons"
                options={REJECT_REASONS.map((value: string, index) => ({
                    value,
                    label: showsKeys ? `${index + 1}. ${value}` : value,
                }))}
                value={reason}
                onChange={(preset) => form.reset({ ...form.getValues(), reason: preset })}
            />
            <TextField
                form={form}
                name="reason"
                label="Reason"
                hint="The borrower and the agent see this."
                onDone={form.submit(send)}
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
