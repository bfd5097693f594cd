import { accountRoutes } from "@mortgage/core/api/accounts";
import { personName } from "@mortgage/core/api/fields";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import House from "lucide-react-native/icons/house";
import { type ReactElement, useEffect } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormError, RadioField, TextField, useTypedForm } from "@/components/form";
import { signIn } from "@/data/session/signIn";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { forgetOpenedLink } from "@/device/sharing/links";
import { InviteNote, useInvitePreview } from "./InviteNote";
import { StepScreen } from "./StepScreen";

const { role, inviteCode } = accountRoutes["POST /auth/verify"].body.shape;
const schema = z.object({ role: role.unwrap(), name: personName, inviteCode });

const ROLES = [
    {
        value: "borrower",
        label: "Borrower",
        detail: "I'm buying or refinancing a home",
        icon: House,
    },
    {
        value: "agent",
        label: "Real-estate agent",
        detail: "I help clients buy homes",
        icon: BriefcaseBusiness,
    },
];

const CODE_EXPIRED = "Your sign-in code has expired. Go back and ask for a new one.";

interface ProfileStepProps {
    email: string;
    code: string;
    linkedCode?: string;
    onBack: () => void;
}

export function ProfileStep({ email, code, linkedCode, onBack }: ProfileStepProps): ReactElement {
    const form = useTypedForm(schema, { name: "", inviteCode: linkedCode ?? "" });
    const invitedAs = useInvitePreview(linkedCode).data?.role;
    useEffect(() => {
        if (invitedAs && !form.getValues("role")) form.setValue("role", invitedAs);
    }, [form, invitedAs]);
    const create = useAction(
        async (profile: z.output<typeof schema>, idempotencyKey) => {
            const body = { ...profile, email, code, inviteCode: profile.inviteCode || undefined };
            const session = await request("POST /auth/verify", { body, idempotencyKey });
            // The invite has been taken or turned down here, so its screen must not open next.
            if (linkedCode) forgetOpenedLink();
            await signIn(session);
        },
        {
            onError(error) {
                const { code: reason, message } = error;
                if (reason === "wrong_code") form.showError({ message: CODE_EXPIRED });
                else if (reason.startsWith("invite_"))
                    form.showError({ message, fields: { inviteCode: message } });
                else form.showError(error);
            },
        },
    );
    const submit = form.submit(create.run);
    const inviteRefused = create.error?.code.startsWith("invite_");

    return (
        <StepScreen
            title="Tell us about you"
            onBack={onBack}
            footer={
                <>
                    <Button label="Create account" busy={create.pending} onPress={submit} />
                    {inviteRefused && (
                        <Button
                            kind="text"
                            size="small"
                            label="Continue without the invite"
                            onPress={() => {
                                form.setValue("inviteCode", "");
                                return submit();
                            }}
                        />
                    )}
                </>
            }
        >
            {linkedCode ? <InviteNote code={linkedCode} /> : null}
            <RadioField form={form} name="role" label="I am a" options={ROLES} />
            <TextField
                form={form}
                name="name"
                label="Full name"
                autoComplete="name"
                autoCapitalize="words"
            />
            <TextField
                form={form}
                name="inviteCode"
                label="Invite code"
                hint="From your agent or loan officer, if they sent you one."
                optional
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                onDone={submit}
            />
            <FormError form={form} />
        </StepScreen>
    );
}
