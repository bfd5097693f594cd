import { email } from "@mortgage/core/api/fields";
import { type ReactElement, useState } from "react";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmailField, FormError, PasswordField, useTypedForm } from "@/components/form";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { APP_NAME } from "@/utils/appName";
import { finishFirstStep } from "../finishFirstStep";
import { openPrivacyNotice } from "../privacyNotice";
import { InviteNote } from "./InviteNote";
import { WelcomeHero } from "./WelcomeHero";

const byCode = z.object({ email, password: z.string().optional() });
const byPassword = z.object({ email, password: z.string().min(1, "Enter your password") });

interface EmailStepProps {
    initialEmail: string;
    expired: boolean;
    linkedCode?: string;
    /** Why a lasting link gave no invite. */
    linkProblem?: string;
    onCodeSent: (email: string, sendsMail: boolean) => Promise<void>;
}

export function EmailStep({
    initialEmail,
    expired,
    linkedCode,
    linkProblem,
    onCodeSent,
}: EmailStepProps): ReactElement {
    const [withPassword, setWithPassword] = useState(false);
    const lender = useApiQuery("GET /lender").data?.lender;
    const form = useTypedForm(withPassword ? byPassword : byCode, {
        email: initialEmail,
        password: "",
    });
    const proceed = useAction(
        async (body: z.output<typeof byCode>) => {
            if (withPassword) return finishFirstStep(request("POST /auth/verify", { body }));
            const { sendsMail } = await request("POST /auth/code", { body: { email: body.email } });
            await onCodeSent(body.email, sendsMail);
        },
        { onError: form.showError },
    );
    const submit = form.submit(proceed.run);

    return (
        <Screen
            footer={
                <>
                    <Button
                        label={withPassword ? "Sign in" : "Send me a code"}
                        busy={proceed.pending}
                        onPress={submit}
                    />
                    <Button
                        kind="text"
                        size="small"
                        label={withPassword ? "Use a code instead" : "Use a password instead"}
                        onPress={() => {
                            form.clearErrors();
                            setWithPassword(!withPassword);
                        }}
                    />
                </>
            }
        >
            <WelcomeHero lenderName={lender?.name ?? APP_NAME} nmls={lender?.nmls} />
            {expired && (
                <Banner
                    tone="warn"
                    title="Please sign in again"
                    message="The last sign-in has ended. Its drafts and unsent work are kept on this phone for that account."
                />
            )}
            {lender === null && (
                <Banner
                    tone="warn"
                    title="This lender is not set up yet"
                    message="If you run the server, open the set-up link that it printed, or sign in as the officer whom you added."
                />
            )}
            {linkedCode ? <InviteNote code={linkedCode} /> : null}
            {linkProblem ? (
                <Banner
                    tone="warn"
                    title={linkProblem}
                    message="You can still sign in without it."
                />
            ) : null}
            <Stack gap="xs">
                <Txt variant="heading" level={1}>
                    {withPassword ? "Sign in" : "Sign in or get started"}
                </Txt>
                {!withPassword && (
                    <Txt tone="secondary">{"We'll e-mail you a code. No password needed."}</Txt>
                )}
            </Stack>
            <EmailField
                form={form}
                name="email"
                label="E-mail address"
                placeholder="name@example.com"
                onDone={withPassword ? undefined : submit}
            />
            {withPassword && (
                <PasswordField form={form} name="password" label="Password" onDone={submit} />
            )}
            <FormError form={form} />
            <Button kind="text" size="small" label="Privacy notice" onPress={openPrivacyNotice} />
        </Screen>
    );
}
