import { denialReason, denialReasons } from "@mortgage/core/api/loans";
import { COMMON_DENIAL_REASONS, MAX_DENIAL_REASONS } from "@mortgage/core/loan/denial";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useRef } from "react";
import { useFormState } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { CheckField, FormError, TextField, useTypedForm } from "@/components/form";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { replaceScreen } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { SPACE } from "@/theme/tokens";
import { StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { LenderPrompt, useLenderUnset } from "../components/LenderPrompt";

const schema = z
    .object({ ticked: z.array(z.boolean()), other: denialReason.optional() })
    .transform(({ ticked, other }) => [
        ...COMMON_DENIAL_REASONS.filter((_, index) => ticked[index]),
        ...(other ? [other] : []),
    ])
    .pipe(denialReasons);

export default function DenyScreen({ loanId }: ScreenProps<"DenyLoan">): ReactElement {
    const params = { id: loanId };
    const name = useApiQuery("GET /loans/:id/overview", { params }).data?.loan.borrowerName;
    const form = useTypedForm(schema, {
        ticked: COMMON_DENIAL_REASONS.map(() => false),
        other: "",
    });
    const saved = useRef(false);
    const deny = useApiMutation("PATCH /loans/:id", {
        onError: form.showError,
        onSuccess() {
            saved.current = true;
            replaceScreen("DenialNotice", { loanId });
        },
    });
    useLeaveGuard(useFormState({ control: form.control }).isDirty, () => saved.current);

    async function denyIfSure(reasons: string[]): Promise<void> {
        const sure = await confirm({
            title: "Deny this loan?",
            message:
                "This is final. The borrower gets the written notice now, and the loan's letters become void.",
            action: "Deny loan",
            danger: true,
            icon: Ban,
        });
        if (sure) await deny.run({ params, body: { status: "denied", reasons } });
    }

    return (
        <StackScreen
            title="Deny loan"
            subtitle={name}
            footer={
                <>
                    <FormError form={form} />
                    <Button
                        danger
                        label="Deny and send notice"
                        busy={deny.pending}
                        disabled={!deny.online}
                        onPress={form.submit(denyIfSure)}
                    />
                </>
            }
        >
            {useLenderUnset() && <LenderPrompt />}
            <Txt tone="secondary">
                Give up to {MAX_DENIAL_REASONS} principal reasons. They go into the borrower’s
                written notice. The agent never sees them.
            </Txt>
            <Card style={{ gap: SPACE.sm }}>
                {COMMON_DENIAL_REASONS.map((reason, index) => (
                    <CheckField key={reason} form={form} name={`ticked.${index}`} label={reason} />
                ))}
            </Card>
            <TextField form={form} name="other" label="Another reason" optional />
        </StackScreen>
    );
}
