import { MIN_PASSWORD_LENGTH, newPassword, signInCode } from "@mortgage/core/api/accounts";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { PasswordField, TextField, useTypedForm } from "@/components/form";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { setUser } from "@/data/session/signIn";
import { request } from "@/data/api/client";
import type { ApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { FormScreen } from "@/features/shell/FormScreen";
import { useSignOut } from "../hooks/useSignOut";

const schema = z.object({
    password: newPassword,
    currentPassword: z.string().min(1).optional(),
    code: signInCode.optional(),
});

export default function PasswordScreen(): ReactElement {
    const { email, hasPassword } = useUser();
    const [codeSent, setCodeSent] = useState(false);
    const signOut = useSignOut();
    const form = useTypedForm(schema, { password: "", currentPassword: "", code: "" });
    const sendCode = useAction(() => request("POST /auth/code", { body: { email } }), {
        onSuccess: () => setCodeSent(true),
        onError: form.showError,
    });

    async function save(body: z.output<typeof schema>, idempotencyKey: string): Promise<void> {
        try {
            setUser(await request("PUT /me/password", { body, idempotencyKey }));
        } catch (error) {
            if ((error as ApiError).code === "proof_required" && !codeSent) await sendCode.run();
            throw error;
        }
    }

    return (
        <FormScreen
            title={hasPassword ? "Change password" : "Set a password"}
            form={form}
            save={save}
            done="Password saved"
        >
            <Txt tone="secondary">
                You can always sign in with a code too. Saving a password signs you out on your
                other devices.
            </Txt>
            {hasPassword && !codeSent && (
                <PasswordField form={form} name="currentPassword" label="Current password" />
            )}
            <PasswordField
                form={form}
                name="password"
                label="New password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
                autoComplete="new-password"
            />
            {codeSent && (
                <TextField
                    form={form}
                    name="code"
                    label="Six-digit code"
                    hint={`We sent it to ${email}.`}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                />
            )}
            {(hasPassword || codeSent) && (
                <Button
                    kind="text"
                    label={codeSent ? "Send a new code" : "Forgot it? Use a code instead"}
                    busy={sendCode.pending}
                    onPress={() => sendCode.run()}
                />
            )}
            <Section quiet title="Lost a phone?">
                <MenuGroup>
                    <MenuRow
                        icon={LogOut}
                        label="Sign out on every device"
                        onPress={() => signOut({ everywhere: true })}
                    />
                </MenuGroup>
            </Section>
        </FormScreen>
    );
}
