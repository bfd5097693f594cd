import type { User } from "@mortgage/core/api/accounts";
import type { InviteOutlook } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";

export interface InviteWording {
    /** What accepting does. */
    effect: string;
    action: string;
    done: string;
}

export function isMeantFor({ kind }: InviteOutlook, user: User): boolean {
    return kind !== "app" && accountMay(user, kind === "agent" ? "refer" : "apply");
}

export function wordingOf(
    { kind, fromName, fromRole }: InviteOutlook,
    hasAgent: boolean,
): InviteWording {
    if (kind === "agent") {
        return {
            effect: `Ask to be their partner. Once ${fromName} accepts, the clients you invite apply with them, in place of any partner you have now.`,
            action: "Send request",
            done: `Request sent to ${fromName}`,
        };
    }
    if (accountMay({ role: fromRole }, "lend")) {
        return {
            effect: `${fromName} will be your loan officer.`,
            action: "Accept invite",
            done: `${fromName} is now your loan officer`,
        };
    }
    const change = hasAgent ? " Any other agent loses access to your loan." : "";
    return {
        effect: `${fromName} will be your real-estate agent, and sees nothing of your loan until you agree to share it.${change}`,
        action: "Accept invite",
        done: `${fromName} is now your agent`,
    };
}
