import { authenticatorCode, recoveryCode } from "@mortgage/core/api/secondStep";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormError, TextField, useTypedForm } from "@/components/form";
import type { TypedForm } from "@/components/form/useTypedForm";
import type { ApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";

const FROM_APP = z.object({ code: authenticatorCode });
const RECOVERY = z.object({ code: recoveryCode });

export type SendCode = (code: string, idempotencyKey: string) => Promise<unknown>;

interface CodeForm {
    form: TypedForm<{ code: string }>;
    isRecovery: boolean;
    switchKind: () => void;
    submit: () => Promise<void>;
    pending: boolean;
    error: ApiError | null;
}

export function useCodeForm(send: SendCode): CodeForm {
    const [isRecovery, setIsRecovery] = useState(false);
    const form = useTypedForm(isRecovery ? RECOVERY : FROM_APP, { code: "" });
    const { run, pending, error } = useAction(send, { onError: form.showError });
    function switchKind(): void {
        form.reset();
        setIsRecovery(!isRecovery);
    }
    const submit = form.submit(({ code }) => run(code));
    return { form, isRecovery, switchKind, submit, pending, error };
}

interface CodeFieldProps {
    of: CodeForm;
    autoFocus?: boolean;
    /** Offers a recovery code in place of the app's. */
    orRecovery?: boolean;
}

export function CodeField({ of, autoFocus, orRecovery }: CodeFieldProps): ReactElement {
    const { form, isRecovery, switchKind, submit } = of;
    const shared = { form, name: "code", autoFocus, onDone: submit } as const;
    return (
        <>
            {isRecovery ? (
                <TextField
                    {...shared}
                    key="recovery"
                    label="Recovery code"
                    hint="Each works once. With none left, ask whoever runs the server to reset your second step."
                    autoCapitalize="characters"
                    autoCorrect={false}
                    autoComplete="off"
                />
            ) : (
                <TextField
                    {...shared}
                    key="app"
                    big
                    label="Code from the app"
                    hint="Six digits, which change every 30 seconds."
                    inputMode="numeric"
                    autoComplete="one-time-code"
                />
            )}
            <FormError form={form} />
            {orRecovery && (
                <Button
                    kind="text"
                    label={isRecovery ? "Use the app instead" : "Use a recovery code"}
                    onPress={switchKind}
                />
            )}
        </>
    );
}
