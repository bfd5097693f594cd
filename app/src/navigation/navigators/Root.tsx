import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { answerQuestion } from "@/components/confirm";
import { useSecondStep } from "@/data/session/awaitedCode";
import { useSession } from "@/data/session/session";
import { useIncomingShares } from "@/features/documents/hooks/useIncomingShares";
import { useEventToasts } from "@/features/notifications/hooks/useEventToasts";
import { LazyScreen } from "./LazyScreen";
import { SignedInNavigator } from "./SignedInNavigator";
import { prefetch } from "../linkTo";
import { type Persona, personaOf, TABS_OF } from "../tabs";

const SIGNED_OUT = { load: () => import("@/features/welcome/screens/SignedOutScreen") };
const SECOND_STEP = {
    load: async () => ({ default: (await import("@/features/secondStep")).SecondStep }),
};

function SignedIn({ role }: { role: Persona }): ReactNode {
    useEventToasts();
    useEffect(() => useSession.subscribe(({ user }) => user || answerQuestion(false)), []);
    const [asked, setAsked] = useState(false);
    // The first tab's reply travels while the navigator is drawn.
    useEffect(() => {
        prefetch(TABS_OF[role][0]);
        // oxlint-disable-next-line react/set-state-in-effect -- the request leaves between the two draws
        setAsked(true);
    }, [role]);
    return asked && <SignedInNavigator role={role} />;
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
