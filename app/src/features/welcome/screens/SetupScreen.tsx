import { accountRoutes } from "@mortgage/core/api/accounts";
import type { ReactElement } from "react";
import type { z } from "zod";
import { Button } from "@/components/Button";
import { EmailField, FormError, PhoneField, TextField, useTypedForm } from "@/components/form";
import { HeroCard } from "@/components/HeroCard";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { toast } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { forgetOpenedLink } from "@/device/sharing/links";
import { blankLender, LenderFields } from "../components/LenderFields";
import { finishFirstStep } from "../finishFirstStep";

const schema = accountRoutes["POST /setup"].body;

export function SetupScreen({ token }: { token: string }): ReactElement {
    const form = useTypedForm(schema, {
        token,
        officer: { name: "", email: "", nmls: "" },
        lender: blankLender(),
    });
    const finish = useAction(
        async (body: z.output<typeof schema>, idempotencyKey) => {
            await finishFirstStep(
                request("POST /setup", { body, idempotencyKey }),
                forgetOpenedLink,
            );
            toast(`${body.lender.name} is ready`);
        },
        { onError: form.showError },
    );

    return (
        <Screen
            footer={
                <>
                    <FormError form={form} />
                    {finish.error?.code === "setup_closed" ? (
                        <Button label="Go to sign-in" onPress={() => forgetOpenedLink()} />
                    ) : (
                        <Button
                            label="Finish set-up"
                            busy={finish.pending}
                            onPress={form.submit(finish.run)}
                        />
                    )}
                </>
            }
        >
            <HeroCard
                badge="First start"
                title="Set up your lender"
                detail="This makes the first loan officer's account. The link works once."
            />
            <Section title="You" detail="Borrowers and agents see these on your card and letters.">
                <Stack gap="lg">
                    <TextField
                        form={form}
                        name="officer.name"
                        label="Full name"
                        autoComplete="name"
                        autoCapitalize="words"
                    />
                    <EmailField form={form} name="officer.email" label="E-mail address" />
                    <PhoneField form={form} name="officer.phone" label="Phone" optional />
                    <TextField
                        form={form}
                        name="officer.nmls"
                        label="Your NMLS id"
                        inputMode="numeric"
                    />
                </Stack>
            </Section>
            <Section title="The lender" detail="You can change these later, under More.">
                <Stack gap="lg">
                    <LenderFields form={form} />
                </Stack>
            </Section>
        </Screen>
    );
}
