import type { Role } from "@mortgage/core/loan/kinds";
import { type ReactElement, useEffect } from "react";
import { answerQuestion } from "@/components/confirm";
import { useSession } from "@/data/session/session";
import { forgetOpenedLink } from "@/device/sharing/links";
import { useEventToasts } from "@/features/notifications/hooks/useEventToasts";
import { LazyScreen } from "./LazyScreen";
import { SignedInNavigator } from "./SignedInNavigator";

const SIGNED_OUT = { load: () => import("@/features/welcome/screens/SignedOutScreen") };

function SignedIn({ role }: { role: Role }): ReactElement {
    useEventToasts();
    useEffect(
        () =>
            useSession.subscribe(({ status, user, expiredEmail }) => {
                if (user) return;
                answerQuestion(false);
                // Whoever signs in next starts at home, unless the sign-in merely ran out or moved.
                forgetOpenedLink({ keepAddress: expiredEmail !== null || status === "elsewhere" });
            }),
        [],
    );
    return <SignedInNavigator role={role} />;
}

export function Root(): ReactElement | null {
    const { status, user } = useSession();
    if (status === "starting") return null;
    return user ? <SignedIn key={user.id} role={user.role} /> : <LazyScreen source={SIGNED_OUT} />;
}
