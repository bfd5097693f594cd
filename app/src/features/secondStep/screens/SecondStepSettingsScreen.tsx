import { countOf } from "@mortgage/core/finance/money/format";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Sheet } from "@/components/Sheet";
import { EmptyState } from "@/components/States";
import { toast, toastError } from "@/components/toast";
import { type Reply, request } from "@/data/api/client";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { CodeField, type SendCode, useCodeForm } from "../components/CodeField";
import { Enrolling } from "../components/Enrolling";
import { RecoveryCodes } from "../components/RecoveryCodes";

const TITLE = "Two-step sign-in";
const FEW_CODES = 3;

function Proof({ send, orRecovery }: { send: SendCode; orRecovery?: boolean }): ReactElement {
    const code = useCodeForm(send);
    return (
        <>
            <CodeField of={code} autoFocus orRecovery={orRecovery} />
            <Button size="large" label="Continue" busy={code.pending} onPress={code.submit} />
        </>
    );
}

function Settings({
    enrolled,
    recoveryCodesLeft,
    needsCode,
    enrolment,
}: Reply<"GET /me/second-step">): ReactElement {
    const [proving, setProving] = useState<"phone" | "codes">();
    const [newCodes, setNewCodes] = useState<string[]>();
    const close = (): void => setProving(undefined);

    async function start(code: string | undefined, idempotencyKey: string): Promise<void> {
        await request("POST /me/second-step/enrolment", { body: { code }, idempotencyKey });
        await catchUp();
        close();
    }
    async function finish(code: string, idempotencyKey: string): Promise<void> {
        await request("PUT /me/second-step", { body: { code }, idempotencyKey });
        await catchUp();
        toast("Your authenticator app is set up");
    }
    async function renew(code: string): Promise<void> {
        setNewCodes((await request("POST /me/recovery-codes", { body: { code } })).recoveryCodes);
        void catchUp();
        close();
    }
    const starting = useAction((_: void, key) => start(undefined, key), {
        // The sign-in has grown too old to stand in for a code since the screen opened.
        onError: (error) =>
            error.code === "proof_required" ? setProving("phone") : toastError(error),
    });
    const givingUp = useApiMutation("DELETE /me/second-step/enrolment", { onError: toastError });

    if (enrolment) {
        return (
            <Enrolling
                enrolment={enrolment}
                Frame={StackScreen}
                finish={finish}
                onGiveUp={() => void givingUp.run({})}
            />
        );
    }
    if (newCodes) {
        const done = (): void => setNewCodes(undefined);
        return (
            <StackScreen
                title="New recovery codes"
                scrollKey="codes"
                onBack={done}
                footer={<Button label="I have saved them" onPress={done} />}
            >
                <RecoveryCodes codes={newCodes} />
            </StackScreen>
        );
    }
    if (!enrolled) {
        return (
            <StackScreen title={TITLE}>
                <EmptyState
                    icon={ShieldCheck}
                    title="Add a second step"
                    message="You will also sign in with a code from an authenticator app. Then someone who gets into your e-mail still can't open borrowers' records."
                    action={{
                        label: "Set it up",
                        busy: starting.pending,
                        disabled: !starting.online,
                        onPress: () => starting.run(),
                    }}
                />
            </StackScreen>
        );
    }
    return (
        <StackScreen title={TITLE}>
            <Banner
                tone="good"
                icon={ShieldCheck}
                title="It is on"
                message="Each sign-in takes a code from your authenticator app."
            />
            <MenuGroup>
                <MenuRow
                    icon={Smartphone}
                    label="Move to a new phone"
                    detail="The old one works until you finish"
                    onPress={() => (needsCode ? setProving("phone") : starting.run())}
                />
                <MenuRow
                    icon={LifeBuoy}
                    tone={recoveryCodesLeft > FEW_CODES ? "neutral" : "warn"}
                    label="New recovery codes"
                    detail={`${countOf(recoveryCodesLeft, "code")} left`}
                    onPress={() => setProving("codes")}
                />
            </MenuGroup>
            <Sheet
                open={proving === "phone"}
                title="Confirm that it's you"
                detail="Use the app that you have now, or a recovery code."
                onClose={close}
            >
                <Proof send={start} orRecovery />
            </Sheet>
            <Sheet
                open={proving === "codes"}
                title="Replace your recovery codes"
                detail="The ones that you have now stop working."
                onClose={close}
            >
                <Proof send={renew} />
            </Sheet>
        </StackScreen>
    );
}

export default function SecondStepSettingsScreen(): ReactElement {
    const query = useApiQuery("GET /me/second-step", { persist: false });
    return (
        <QueryScreen title={TITLE} query={query}>
            {(standing) => <Settings {...standing} />}
        </QueryScreen>
    );
}
