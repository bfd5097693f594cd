import { contractReason } from "@mortgage/core/api/contracts";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useSeen } from "@/data/api/useSeen";

interface ReasonSheetProps {
    route: "POST /loans/:id/contract/decline" | "POST /loans/:id/contract/end";
    loanId: string;
    /** What was on screen. */
    shown: { offerId?: string; revision?: string };
    words: Record<"title" | "detail" | "action" | "done", string>;
    onClose: () => void;
}

export function ReasonSheet(props: ReasonSheetProps): ReactElement {
    const { route, loanId, shown, words, onClose } = props;
    const form = useTypedForm(contractReason, { reason: "" });
    const { isDirty } = useFormState({ control: form.control });
    const [seen, seeAgain] = useSeen(shown);
    const sending = useApiMutation(route, {
        onError(error) {
            form.showError(error);
            seeAgain(error);
        },
        onSuccess() {
            toast(words.done);
            onClose();
        },
    });
    return (
        <Sheet open title={words.title} detail={words.detail} dirty={isDirty} onClose={onClose}>
            <TextField
                multiline
                autoFocus
                form={form}
                name="reason"
                label="Reason"
                hint="Everyone on the loan reads this, the agent too, so leave out income and debts."
            />
            <FormError form={form} />
            <Button
                danger
                size="large"
                label={words.action}
                busy={sending.pending}
                disabled={!sending.online}
                onPress={form.submit((body) =>
                    sending.run({ params: { id: loanId }, body: { ...body, ...seen } }),
                )}
            />
        </Sheet>
    );
}
