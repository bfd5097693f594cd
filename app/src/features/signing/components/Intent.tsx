import { intentRecord, type Signing } from "@mortgage/core/api/signing";
import { INTENT_WORDS } from "@mortgage/core/loan/events/signing";
import { formatDay } from "@mortgage/core/time/days";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ChipsField, DateField, FormError, useTypedForm } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { Sheet } from "@/components/Sheet";
import { toast, toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { borrowerOptions } from "../wording";

interface IntentProps {
    loanId: string;
    signing: Signing;
}

const WAYS = [
    { value: "phone", label: "By phone" },
    { value: "paper", label: "On paper" },
] as const;

/** A borrower who has the estimate may give it, and the officer may record it for any who has. */
export function asksIntent({ isOpen, intent, borrowers, you }: Signing): boolean {
    return (
        isOpen &&
        !intent &&
        borrowers.some(({ who, hasEstimate }) => hasEstimate && (!you || who === you))
    );
}

export function IntentButton({ loanId }: { loanId: string }): ReactElement {
    const give = useApiMutation("POST /loans/:id/intent", {
        onSuccess: () => toast("Your loan officer has been told"),
        onError: toastError,
    });
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Go ahead with this loan?",
            message:
                "The lender may then charge fees such as the appraisal. You can still withdraw at any time before closing.",
            action: "I intend to proceed",
            cancel: "Not yet",
            icon: ThumbsUp,
        });
        if (sure) await give.run({ params: { id: loanId } });
    }
    return (
        <Button
            label="Go ahead with this loan"
            busy={give.pending}
            disabled={!give.online}
            onPress={ask}
        />
    );
}

function RecordForm({
    loanId,
    signing,
    onDone,
}: IntentProps & { onDone: () => void }): ReactElement {
    const who = signing.borrowers.find(({ hasEstimate }) => hasEstimate)?.who;
    const form = useTypedForm(intentRecord, { who, by: "phone", givenOn: signing.today });
    const record = useApiMutation("POST /loans/:id/intent/record", {
        onError: form.showError,
        onSuccess: onDone,
    });
    return (
        <>
            {signing.borrowers.length > 1 && (
                <ChipsField
                    form={form}
                    name="who"
                    label="Given by"
                    options={borrowerOptions(signing)}
                />
            )}
            <ChipsField form={form} name="by" label="How" options={WAYS} />
            <DateField calendar form={form} name="givenOn" label="Day" />
            <FormError form={form} />
            <Button
                size="large"
                label="Record it"
                busy={record.pending}
                disabled={!record.online}
                onPress={form.submit((body) => record.run({ params: { id: loanId }, body }))}
            />
        </>
    );
}

function RecordButton(props: IntentProps): ReactElement {
    const [open, setOpen] = useState(false);
    const close = (): void => setOpen(false);
    return (
        <>
            <Button
                kind="tinted"
                size="small"
                label="Record intent"
                onPress={() => setOpen(true)}
            />
            <Sheet
                open={open}
                onClose={close}
                title="Record intent to proceed"
                detail="Only if the borrower said so. Silence is not intent."
            >
                <RecordForm {...props} onDone={close} />
            </Sheet>
        </>
    );
}

function TakeBackButton({ loanId }: { loanId: string }): ReactElement {
    const remove = useApiMutation("DELETE /loans/:id/intent/record", { onError: toastError });
    async function ask(): Promise<void> {
        const question = {
            title: "Take this record back?",
            message: "The borrower is told, and is asked again.",
        };
        if (await confirm({ ...question, action: "Take back", danger: true }))
            await remove.run({ params: { id: loanId } });
    }
    return (
        <Button
            kind="outline"
            size="small"
            label="Take the record back"
            busy={remove.pending}
            disabled={!remove.online}
            onPress={ask}
        />
    );
}

export function IntentCard({ loanId, signing }: IntentProps): ReactElement | null {
    const { intent, you, isOpen } = signing;
    const card = { icon: ThumbsUp, title: "Intent to proceed" };
    if (intent) {
        const detail = `${intent.name} gave it ${INTENT_WORDS[intent.by]} on ${formatDay(intent.givenOn)}`;
        return (
            <ListCard {...card} tone="good" detail={detail}>
                {isOpen && !you && intent.by !== "app" ? (
                    <TakeBackButton loanId={loanId} />
                ) : undefined}
            </ListCard>
        );
    }
    if (!asksIntent(signing)) return null;
    const detail = you
        ? "Compare your Loan Estimate first. Until you say so, the lender charges nothing but the credit report."
        : "Not given. Until it is, charge no fee but the credit report.";
    return (
        <ListCard {...card} tone="warn" detail={detail}>
            {you ? (
                <IntentButton loanId={loanId} />
            ) : (
                <RecordButton loanId={loanId} signing={signing} />
            )}
        </ListCard>
    );
}
