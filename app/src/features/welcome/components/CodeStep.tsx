import { signInCode } from "@mortgage/core/api/accounts";
import MailCheck from "lucide-react-native/icons/mail-check";
import type { ReactElement } from "react";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { toast } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { finishFirstStep } from "../finishFirstStep";
import { StepScreen } from "./StepScreen";

const schema = z.object({ code: signInCode });

interface CodeStepProps {
    email: string;
    sendsMail: boolean;
    onBack: () => void;
    onCodeSent: (email: string, sendsMail: boolean) => Promise<void>;
    /** The code is right, and the address has no account yet. */
    onNewAccount: (code: string) => void;
}

export function CodeStep({
    email,
    sendsMail,
    onBack,
    onCodeSent,
    onNewAccount,
}: CodeStepProps): ReactElement {
    const form = useTypedForm(schema, { code: "" });
    const verify = useAction(
        (code: string, idempotencyKey) =>
            finishFirstStep(
                request("POST /auth/verify", { body: { email, code }, idempotencyKey }),
            ),
        {
            onError(error, code) {
                if (error.code === "profile_required") onNewAccount(code);
                else form.showError(error);
            },
        },
    );
    const resend = useAction(() => request("POST /auth/code", { body: { email } }), {
        onError: form.showError,
        async onSuccess(sent) {
            await onCodeSent(email, sent.sendsMail);
            form.reset();
            toast(sendsMail ? "A new code is on its way" : "A new code is in the outbox");
        },
    });
    const submit = form.submit(({ code }) => verify.run(code));

    return (
        <StepScreen
            title={sendsMail ? "Check your e-mail" : "Enter your code"}
            onBack={onBack}
            footer={<Button label="Continue" busy={verify.pending} onPress={submit} />}
        >
            {sendsMail ? (
                <ListCard icon={MailCheck} title="We sent a code to" detail={email} />
            ) : (
                <Banner
                    tone="warn"
                    title="This server sends no e-mail yet"
                    message={`The code for ${email} is in the newest file of the outbox folder. The server printed where that is when it started: usually data/outbox.`}
                />
            )}
            <TextField
                form={form}
                name="code"
                label="Six-digit code"
                hint={`It works for ten minutes.${sendsMail ? " If it hasn't come, look in your junk folder." : ""}`}
                big
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                onDone={submit}
            />
            <FormError form={form} />
            <Button
                kind="text"
                label="Send a new code"
                busy={resend.pending}
                onPress={() => resend.run()}
            />
        </StepScreen>
    );
}
