import {
    MIN_PASSWORD_LENGTH,
    newPassword,
    signInCode,
    type User,
} from "@mortgage/core/api/accounts";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { PasswordField, TextField, useTypedForm } from "@/components/form";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { setUser } from "@/data/session/signIn";
import { type Reply, request } from "@/data/api/client";
import type { ApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useSignOut } from "../hooks/useSignOut";

type Proof = Reply<"GET /me/password">["needs"];

type Values = { password: string; currentPassword?: string; code?: string };

const CURRENT = "Enter your current password";
const SCHEMAS: Record<Proof, z.ZodType<Values, Values>> = {
    nothing: z.object({ password: newPassword }),
    currentPassword: z.object({
        currentPassword: z.string(CURRENT).min(1, CURRENT),
        password: newPassword,
    }),
    code: z.object({ password: newPassword, code: signInCode }),
};

const ASK_FOR_CODE = { currentPassword: "Forgot it? Use a code instead", code: "Send me a code" };

function titleFor({ hasPassword }: User): string {
    return hasPassword ? "Change password" : "Set a password";
}

function PasswordForm({ needs, recheck }: { needs: Proof; recheck: () => unknown }): ReactElement {
    const user = useUser();
    const { email } = user;
    const [codeSent, setCodeSent] = useState(false);
    const proof = codeSent ? "code" : needs;
    const signOut = useSignOut();
    const form = useTypedForm(SCHEMAS[proof], { password: "", currentPassword: "", code: "" });
    const sendCode = useAction(() => request("POST /auth/code", { body: { email } }), {
        onSuccess() {
            form.clearErrors("code");
            setCodeSent(true);
        },
        onError: form.showError,
    });

    async function save(body: Values, idempotencyKey: string): Promise<void> {
        try {
            setUser(await request("PUT /me/password", { body, idempotencyKey }));
        } catch (error) {
            // The sign-in by code has grown too old since the form opened.
            if ((error as ApiError).code === "proof_required") await recheck();
            throw error;
        }
    }

    return (
        <FormScreen title={titleFor(user)} form={form} save={save} done="Password saved">
            <Txt tone="secondary">
                You can always sign in with a code too. Saving a password signs you out on your
                other devices.
            </Txt>
            {proof === "currentPassword" && (
                <PasswordField form={form} name="currentPassword" label="Current password" />
            )}
            <PasswordField
                form={form}
                name="password"
                label="New password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
                autoComplete="new-password"
            />
            {proof === "code" && (
                <TextField
                    form={form}
                    name="code"
                    label="Six-digit code"
                    hint={
                        codeSent
                            ? `We sent it to ${email}.`
                            : `Ask for one below. It goes to ${email}.`
                    }
                    inputMode="numeric"
                    autoComplete="one-time-code"
                />
            )}
            {proof !== "nothing" && (
                <Button
                    kind="text"
                    label={codeSent ? "Send a new code" : ASK_FOR_CODE[proof]}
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

export default function PasswordScreen(): ReactElement {
    const query = useApiQuery("GET /me/password", { persist: false });
    return (
        <QueryScreen title={titleFor(useUser())} query={query}>
            {({ needs }) => <PasswordForm needs={needs} recheck={query.refetch} />}
        </QueryScreen>
    );
}
