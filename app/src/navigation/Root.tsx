import type { ReactElement } from "react";
import { useSession } from "@/data/session";
import { LazyScreen } from "./LazyScreen";
import { SignedInNavigator } from "./SignedInNavigator";

const SIGNED_OUT = { load: () => import("@/screens/welcome/SignedOutScreen") };

export function Root(): ReactElement | null {
    const { status, user } = useSession();
    if (status === "starting") return null;
    if (!user) return <LazyScreen source={SIGNED_OUT} />;
    return <SignedInNavigator key={user.id} role={user.role} />;
}
