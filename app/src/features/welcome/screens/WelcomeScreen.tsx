import { type ReactElement, useState } from "react";
import { useSession } from "@/data/session/session";
import { CodeStep } from "../components/CodeStep";
import { EmailStep } from "../components/EmailStep";
import { ProfileStep } from "../components/ProfileStep";

type Step =
    | { name: "email"; email: string }
    | { name: "code"; email: string; sendsMail: boolean }
    | { name: "profile"; email: string; code: string };

export function WelcomeScreen({ linkedCode }: { linkedCode?: string }): ReactElement {
    const expiredEmail = useSession((session) => session.expiredEmail);
    const [step, setStep] = useState<Step>({ name: "email", email: expiredEmail ?? "" });
    const startOver = (): void => setStep({ name: "email", email: step.email });

    if (step.name === "profile") {
        return <ProfileStep {...step} linkedCode={linkedCode} onBack={startOver} />;
    }
    if (step.name === "code") {
        return (
            <CodeStep
                email={step.email}
                sendsMail={step.sendsMail}
                onBack={startOver}
                onNewAccount={(code) => setStep({ name: "profile", email: step.email, code })}
            />
        );
    }
    return (
        <EmailStep
            initialEmail={step.email}
            expired={expiredEmail !== null}
            linkedCode={linkedCode}
            onCodeSent={(email, sendsMail) => setStep({ name: "code", email, sendsMail })}
        />
    );
}
