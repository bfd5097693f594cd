import type { ReactElement } from "react";
import { useSession } from "@/data/session/session";
import { useOpenedLink } from "@/device/sharing/links";
import { ElsewhereScreen } from "./ElsewhereScreen";
import { SetupScreen } from "./SetupScreen";
import { UnreadableScreen } from "./UnreadableScreen";
import { WelcomeScreen } from "./WelcomeScreen";

export default function SignedOutScreen(): ReactElement {
    const status = useSession((session) => session.status);
    const url = useOpenedLink((link) => link.url) ?? "";
    const setupToken = /\/setup\/?\?(?:.*&)?token=([\w-]+)/.exec(url)?.[1];

    if (status === "unreadable") return <UnreadableScreen />;
    if (status === "elsewhere") return <ElsewhereScreen />;
    if (setupToken) return <SetupScreen token={setupToken} />;
    return <WelcomeScreen />;
}
