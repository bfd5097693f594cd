import type { Joining } from "@mortgage/core/api/coBorrower";
import type { InviteOutlook } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";
import type { UserRow } from "../../accounts/tables";
import { lockUser, presentUser } from "../../accounts/users";
import type { Api, Ctx } from "../../http/call";
import {
    checkInvite,
    findInvite,
    previewOf,
    spendInvite,
    type SentInvite,
} from "../../partners/invites";
import { requestPartnership } from "../../partners/partnerships";
import type { Tx } from "../../platform/services";
import { checkAddress, joinByInvite } from "../coBorrower/join";
import { linkClient, officerOffer } from "./linkClient";
import { loanToShare } from "./sharing";

/** Uses up an invite and links the user to its sender. Gives the user as they now are. */
export async function redeemInvite(
    tx: Tx,
    userId: string,
    invite: SentInvite,
    { moveTo, ...joining }: Joining & { moveTo?: string } = {},
): Promise<UserRow> {
    const user = await lockUser(tx, userId);
    if (invite.kind === "coBorrower") return joinByInvite(tx, user, invite, joining);
    await spendInvite(tx, user, invite);
    if (invite.kind === "client") return linkClient(tx, user, invite.sender, moveTo);
    if (invite.kind === "agent") await requestPartnership(tx, user, invite.sender);
    return user;
}

async function outlookOf(ctx: Ctx, invite: SentInvite): Promise<InviteOutlook> {
    const { id, agentId, officerId } = ctx.user;
    const isTheirs =
        accountMay(ctx.user, "apply") && [agentId, officerId].includes(invite.fromUserId);
    const joined = invite.usedBy === id || (invite.scannedAt !== null && isTheirs);
    if (!joined) await checkInvite(ctx, invite);
    if (!joined && invite.kind === "coBorrower") checkAddress(ctx, ctx.user, invite);
    const links = !joined && invite.kind === "client" && accountMay(ctx.user, "apply");
    const offer = links ? await officerOffer(ctx, ctx.user, invite.sender) : undefined;
    const officerChange = offer?.from
        ? { fromName: offer.from.name, toId: offer.to.id, toName: offer.to.name }
        : null;
    const isOwn = invite.fromUserId === id;
    return { ...previewOf(invite), joined, isOwn, loanId: invite.loanId, officerChange };
}

export function redeemRoutes(api: Api): void {
    api.on("GET /me/invites/:code", async (ctx, { params }) =>
        outlookOf(ctx, await findInvite(ctx, params.code, ctx.user.email)),
    );

    api.staged("POST /invites/:code/redeem", async (ctx, { params, body, commit }) => {
        const invite = await findInvite(ctx, params.code, ctx.user.email);
        return commit(async (tx) => {
            const user = await redeemInvite(tx, tx.user.id, invite, body);
            const isFromAgent = invite.kind === "client" && user.agentId === invite.sender.id;
            return {
                ...previewOf(invite),
                user: presentUser(user),
                loanToShare: isFromAgent ? await loanToShare(tx, user) : null,
            };
        });
    });
}
