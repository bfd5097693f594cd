import { RECOVERY_CODE_LENGTH } from "@mortgage/core/api/secondStep";
import { useQuery } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TimerOff from "lucide-react-native/icons/timer-off";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { QueryState } from "@/components/QueryView";
import { EmptyState } from "@/components/States";
import { toast } from "@/components/toast";
import { keyOf } from "@/data/api/cache";
import { request } from "@/data/api/client";
import type { ApiError } from "@/data/api/errors";
import { forgetAwaitedCode, useSecondStep } from "@/data/session/awaitedCode";
import { signIn } from "@/data/session/signIn";
import { StepScreen } from "@/features/welcome/components/StepScreen";
import { CodeField, type SendCode, useCodeForm } from "../components/CodeField";
import { Enrolling } from "../components/Enrolling";

const TITLE = "Two-step sign-in";
const ENROLMENT = "POST /auth/second-step/enrolment";
const EXPIRED = "second_step_expired";

function leave(): void {
    void forgetAwaitedCode();
    useSecondStep.setState({ ticket: null });
}

function AskForCode({ finish }: { finish: SendCode }): ReactElement {
    const code = useCodeForm(finish);
    return (
        <StepScreen
            title={TITLE}
            onBack={leave}
            footer={<Button label="Sign in" busy={code.pending} onPress={code.submit} />}
        >
            <ListCard
                icon={ShieldCheck}
                title={code.isRecovery ? "Find your recovery codes" : "Open your authenticator app"}
                detail={
                    code.isRecovery
                        ? "You saved them when you set up the app"
                        : "Then come back with the code that it shows"
                }
            />
            <CodeField of={code} autoFocus orRecovery />
        </StepScreen>
    );
}

export default function SecondStepScreen(): ReactElement {
    const [ticket] = useState(() => useSecondStep.getState().ticket!);
    const [expired, setExpired] = useState(false);
    const query = useQuery({
        queryKey: keyOf(ENROLMENT, { query: { ticket } }),
        queryFn: () => request(ENROLMENT, { body: { ticket } }),
        gcTime: 0,
        meta: { persist: false },
    });

    async function finish(code: string, idempotencyKey: string): Promise<void> {
        try {
            await signIn(
                await request("POST /auth/second-step", { body: { ticket, code }, idempotencyKey }),
            );
        } catch (error) {
            setExpired((error as ApiError).code === EXPIRED);
            throw error;
        }
        leave();
        if (code.length === RECOVERY_CODE_LENGTH)
            toast("That code is used up. Set up a new phone under More, Two-step sign-in.");
    }

    // After a lost reply the ticket is spent, and the same code must still be able to go again.
    if (expired || (!query.data && query.error?.code === EXPIRED)) {
        return (
            <StepScreen title={TITLE} onBack={leave}>
                <EmptyState
                    icon={TimerOff}
                    tone="warn"
                    title="That sign-in has ended"
                    message="Start again. You will be asked for whatever is still needed."
                    action={{ label: "Sign in again", onPress: leave }}
                />
            </StepScreen>
        );
    }
    if (!query.data) {
        return (
            <StepScreen title={TITLE} onBack={leave}>
                <QueryState query={query} />
            </StepScreen>
        );
    }
    const { enrolment } = query.data;
    if (!enrolment) return <AskForCode finish={finish} />;
    return (
        <Enrolling
            enrolment={enrolment}
            Frame={StepScreen}
            reason="Your account opens borrowers' records, so signing in also takes a code from an authenticator app."
            finish={finish}
            onGiveUp={leave}
        />
    );
}
