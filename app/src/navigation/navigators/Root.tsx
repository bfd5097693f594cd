import { type ReactElement, useEffect } from "react";
import { answerQuestion } from "@/components/confirm";
import { useSecondStep } from "@/data/session/awaitedCode";
import { useSession } from "@/data/session/session";
import { useIncomingShares } from "@/features/documents/hooks/useIncomingShares";
import { useEventToasts } from "@/features/notifications/hooks/useEventToasts";
import { LazyScreen } from "./LazyScreen";
import { SignedInNavigator } from "./SignedInNavigator";
import { type Persona, personaOf } from "../tabs";

const SIGNED_OUT = { load: () => import("@/features/welcome/screens/SignedOutScreen") };
const SECOND_STEP = {
    load: async () => ({ default: (await import("@/features/secondStep")).SecondStep }),
};

function SignedIn({ role }: { role: Persona }): ReactElement {
    useEventToasts();
    useEffect(() => useSession.subscribe(({ user }) => user || answerQuestion(false)), []);
    return <SignedInNavigator role={role} />;
}

export function Root(): ReactElement | null {
    const { status, user } = useSession();
    const { ticket } = useSecondStep();
    useIncomingShares();
    if (status === "starting") return null;
    if (user) return <SignedIn key={user.id} role={personaOf(user)} />;
    if (ticket && status === "signedOut") return <LazyScreen key={ticket} source={SECOND_STEP} />;
    return <LazyScreen source={SIGNED_OUT} />;
}
