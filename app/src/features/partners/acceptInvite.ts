import type { InviteOutlook } from "@mortgage/core/api/partners";
import { CONSENT_TEXTS, CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { accountMay } from "@mortgage/core/loan/rights";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Users from "lucide-react-native/icons/users";
import { confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { request } from "@/data/api/client";
import { catchUp } from "@/data/changes/channel";
import { setUser } from "@/data/session/signIn";
import { wordingOf } from "./inviteWording";

/** An invite that the user has said yes to, with their answer about another loan officer. */
export interface Acceptance {
    code: string;
    invite: InviteOutlook;
    moveTo?: string;
}

/** Gives nothing if they keep their officer, and that was all that the invite offered. */
export async function askAboutOfficer(
    code: string,
    invite: InviteOutlook,
): Promise<Acceptance | undefined> {
    if (!invite.officerChange) return { code, invite };
    const { fromName, toId, toName } = invite.officerChange;
    const fromAgent = accountMay({ role: invite.fromRole }, "refer");
    const reason = fromAgent
        ? `${invite.fromName} works with ${toName}, and can be your agent either way. `
        : "";
    const moves = await confirm({
        title: "Change your loan officer?",
        message: `${reason}If you move, ${toName} gets any application that you have begun, and can read its messages with ${fromName}, who is told.`,
        action: `Move to ${toName}`,
        cancel: `Keep ${fromName}`,
        icon: ArrowRightLeft,
    });
    if (moves) return { code, invite, moveTo: toId };
    return fromAgent ? { code, invite } : undefined;
}

async function askToShare(id: string, agentId: string, agentName: string): Promise<void> {
    const agreed = await confirm({
        title: `Share your loan with ${agentName}?`,
        message: CONSENT_TEXTS[CONSENT_VERSION].shareWithAgent,
        action: "Share my loan",
        cancel: "Not now",
        icon: Users,
        outlivesScreen: true,
    });
    if (!agreed) return;
    const body = { consent: true, agentId };
    const { agentConsent } = await request("PUT /loans/:id/consent", { params: { id }, body });
    void catchUp();
    toast(`${agentName} sees your loan ${agentConsent ? "now" : "once you submit it"}`);
}

export async function acceptInvite(
    { code, invite, moveTo }: Acceptance,
    idempotencyKey: string,
): Promise<void> {
    const { user, loanToShare } = await request("POST /invites/:code/redeem", {
        params: { code },
        body: { moveTo },
        idempotencyKey,
    });
    setUser(user);
    void catchUp();
    toast(wordingOf(invite, false).done);
    if (!loanToShare) return;
    askToShare(loanToShare, user.agentId!, invite.fromName).catch(({ message }) =>
        toastError({ message: `${message} Your loan is not shared yet: see More, Your agent.` }),
    );
}
