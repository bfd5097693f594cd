import type { InviteOutlook } from "@mortgage/core/api/partners";
import Handshake from "lucide-react-native/icons/handshake";
import TicketX from "lucide-react-native/icons/ticket-x";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { QueryState } from "@/components/QueryView";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { acceptInvite, askAboutOfficer } from "../acceptInvite";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { goHome } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import JoinScreen from "@/features/coBorrower/screens/JoinScreen";
import { StackScreen } from "@/features/shell/StackScreen";
import { isMeantFor, wordingOf } from "../inviteWording";
import { useScannedInvite } from "../hooks/useScannedInvite";

const CONTINUE = { label: "Continue", onPress: goHome };

const DEAD = /^invite_(used|expired|cancelled)$/;

function DeadInvite({ message }: { message: string }): ReactElement {
    return (
        <EmptyState
            icon={TicketX}
            tone="warn"
            title="This invite can't be used"
            message={message}
            action={CONTINUE}
        />
    );
}

function Offer({ code, invite }: { code: string; invite: InviteOutlook }): ReactElement {
    const user = useUser();
    const [hadAgent] = useState(user.agentId !== null);
    const { effect, action } = wordingOf(invite, hadAgent);
    const whenInFront = useWhenInFront();
    const accepting = useAction(acceptInvite, {
        onError: (error) => DEAD.test(error.code) || toastError(error),
        onSuccess: () => whenInFront(goHome),
    });
    if (accepting.error && DEAD.test(accepting.error.code))
        return <DeadInvite message={accepting.error.message} />;
    if (invite.isOwn) {
        const message = "It works. Opening it yourself has used nothing up.";
        return (
            <EmptyState
                icon={Handshake}
                title="This is your own invite"
                message={message}
                action={CONTINUE}
            />
        );
    }
    const heading = { icon: Handshake, title: `${invite.fromName} invited you` };
    if (!isMeantFor(invite, user)) {
        const other = invite.kind === "agent" ? "an agent" : "a borrower";
        const message = invite.role
            ? `This invite is for ${other}, and your account is not one. It has not been used up.`
            : "You already have the app, so there is nothing more to do.";
        return <EmptyState {...heading} message={message} action={CONTINUE} />;
    }
    const accept = {
        label: action,
        busy: accepting.pending,
        disabled: !accepting.online,
        async onPress() {
            const acceptance = await askAboutOfficer(code, invite);
            if (acceptance) await accepting.run(acceptance);
        },
    };
    return (
        <EmptyState {...heading} message={effect} action={accept}>
            <Button kind="text" label="Not now" onPress={goHome} />
        </EmptyState>
    );
}

export default function InviteScreen({ code }: ScreenProps<"Invite">): ReactElement {
    const query = useApiQuery("GET /me/invites/:code", { params: { code }, persist: false });
    const { data, error } = query;
    // As it was first found. After a lost reply it is used, and the next tap must still go through.
    const [invite, setInvite] = useState(data);
    if (data && !invite) setInvite(data);
    const whenInFront = useWhenInFront();
    const joined = invite?.joined;
    useEffect(() => {
        if (joined) whenInFront(goHome);
    }, [joined, whenInFront]);
    if (invite?.loanId && !joined) return <JoinScreen loanId={invite.loanId} />;
    return (
        <StackScreen title="Invite">
            {error?.code.startsWith("invite_") ? (
                <DeadInvite message={error.message} />
            ) : invite && !joined ? (
                <Offer code={code} invite={invite} />
            ) : (
                <QueryState query={query} />
            )}
        </StackScreen>
    );
}

export function ScannedInviteScreen({ linkKey }: ScreenProps<"ScannedInvite">): ReactElement {
    const query = useScannedInvite(linkKey);
    if (query.data) return <InviteScreen key={query.data} code={query.data} />;
    return (
        <StackScreen title="Invite">
            {query.error?.code === "invite_unknown" ? (
                <DeadInvite message={query.error.message} />
            ) : (
                <QueryState query={query} />
            )}
        </StackScreen>
    );
}
