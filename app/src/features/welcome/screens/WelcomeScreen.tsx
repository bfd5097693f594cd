import { inviteCodeIn, inviteKeyIn, leadsToInvite } from "@mortgage/core/loan/invites";
import { type ReactElement, useEffect, useState } from "react";
import {
    forgetAwaitedCode,
    keepAwaitedCode,
    loadAwaitedCode,
    useSecondStep,
} from "@/data/session/awaitedCode";
import { useSession } from "@/data/session/session";
import { setOpenedLink, useOpenedLink } from "@/device/sharing/links";
import { useScannedInvite } from "@/features/partners/hooks/useScannedInvite";
import { CodeStep } from "../components/CodeStep";
import { EmailStep } from "../components/EmailStep";
import { ProfileStep } from "../components/ProfileStep";

type Step =
    | { name: "email"; email: string }
    | { name: "code"; email: string; sendsMail: boolean }
    | { name: "profile"; email: string; code: string };

async function firstStep(): Promise<Step | undefined> {
    const awaited = await loadAwaitedCode();
    if (!awaited) return { name: "email", email: "" };
    if ("ticket" in awaited) return void useSecondStep.setState({ ticket: awaited.ticket });
    const { link, email, sendsMail } = awaited;
    if (link && !leadsToInvite(useOpenedLink.getState().url)) setOpenedLink(link);
    return { name: "code", email, sendsMail };
}

export function WelcomeScreen(): ReactElement | null {
    const expired = useSession((session) => session.expired);
    const link = useOpenedLink(({ url }) => url);
    const scanned = useScannedInvite(inviteKeyIn(link));
    const linkedCode = inviteCodeIn(link) ?? scanned.data;
    const [step, setStep] = useState<Step>();
    useEffect(() => void firstStep().then(setStep), []);
    if (!step) return null;

    async function awaitCode(email: string, sendsMail: boolean): Promise<void> {
        await keepAwaitedCode({ email, sendsMail, link: leadsToInvite(link) ? link : null });
        setStep({ name: "code", email, sendsMail });
    }

    const startOver = (): void => {
        void forgetAwaitedCode();
        setStep({ name: "email", email: step.email });
    };

    if (step.name === "profile") {
        return (
            <ProfileStep key={scanned.data} {...step} linkedCode={linkedCode} onBack={startOver} />
        );
    }
    if (step.name === "code") {
        return (
            <CodeStep
                email={step.email}
                sendsMail={step.sendsMail}
                onBack={startOver}
                onCodeSent={awaitCode}
                onNewAccount={(code) => setStep({ name: "profile", email: step.email, code })}
            />
        );
    }
    return (
        <EmailStep
            initialEmail={step.email}
            expired={expired}
            linkedCode={linkedCode}
            linkProblem={scanned.error?.message}
            onCodeSent={awaitCode}
        />
    );
}
