import { accountRoutes } from "@mortgage/core/api/accounts";
import { personName } from "@mortgage/core/api/fields";
import type { InviteKind } from "@mortgage/core/loan/invites";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import House from "lucide-react-native/icons/house";
import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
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

/** Nothing for a code that does not work, which signing up then refuses in the server's words. */
async function kindOf(code: string, known?: { kind: InviteKind }): Promise<InviteKind | undefined> {
    return (known ?? (await request("GET /invites/:code", { params: { code } }).catch(() => null)))
        ?.kind;
}

interface ProfileStepProps {
    email: string;
    code: string;
    linkedCode?: string;
    onBack: () => void;
}

export function ProfileStep({ email, code, linkedCode, onBack }: ProfileStepProps): ReactElement {
    const form = useTypedForm(schema, { name: "", inviteCode: linkedCode ?? "" });
    const typedCode = inviteCode.safeParse(
        useWatch({ control: form.control, name: "inviteCode" }),
    ).data;
    const invite = useInvitePreview(typedCode).data;
    const invitedAs = invite?.role;
    const isCoBorrower = invite?.kind === "coBorrower";
    useEffect(() => {
        if (invitedAs && (isCoBorrower || !form.getValues("role")))
            form.setValue("role", invitedAs, { shouldValidate: true });
    }, [form, invitedAs, isCoBorrower]);
    const create = useAction(
        async (profile: z.output<typeof schema>, idempotencyKey) => {
            const given = profile.inviteCode || undefined;
            // A co-borrower is told what joining shares, and asked, on the invite's own screen.
            const isAsked = given && (await kindOf(given, invite)) === "coBorrower";
            const body = { ...profile, email, code, inviteCode: isAsked ? undefined : given };
            const session = await request("POST /auth/verify", { body, idempotencyKey });
            // Any other has been taken or turned down here, so its screen must not open next.
            if (linkedCode && !isAsked) forgetOpenedLink();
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
            {!isCoBorrower && <RadioField form={form} name="role" label="I am a" options={ROLES} />}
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
                hint="If your agent, loan officer or co-borrower sent you one."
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
