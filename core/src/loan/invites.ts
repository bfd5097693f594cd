import type { Role } from "./kinds";
import { isProcessor } from "./rights";

export const INVITE_KINDS = ["client", "agent", "app", "coBorrower"] as const;
export type InviteKind = (typeof INVITE_KINDS)[number];

export const INVITE_DAYS = 14;
export const INVITE_CODE_LENGTH = 8;
/** Without 0, O, 1, I and L, which people mix up. */
export const INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Who may make each kind, and who may use it. An `app` invite is for anyone and links nobody. */
export const INVITE_RULES: Record<InviteKind, { from: Role[]; to: "borrower" | "agent" | null }> = {
    client: { from: ["agent", "officer"], to: "borrower" },
    agent: { from: ["officer"], to: "agent" },
    app: { from: ["borrower", "agent", "officer"], to: null },
    // A loan makes these, for one address.
    coBorrower: { from: [], to: "borrower" },
};

/** A processor has no clients or partners. */
export function mayInvite(user: { role: Role; nmls: string | null }, kind: InviteKind): boolean {
    const { from, to } = INVITE_RULES[kind];
    return from.includes(user.role) && (!to || !isProcessor(user));
}

export function inviteCodeIn(link: string | null): string | undefined {
    return /\/invite\/([\w-]+)/.exec(link ?? "")?.[1];
}

/** The key of an agent's or officer's lasting link, which makes an invite for whoever opens it. */
export function inviteKeyIn(link: string | null): string | undefined {
    return /\/meet\/([\w-]+)/.exec(link ?? "")?.[1];
}

export function leadsToInvite(link: string | null): boolean {
    return Boolean(inviteCodeIn(link) ?? inviteKeyIn(link));
}

/** The code in what was typed or pasted, which may be the whole link or the whole invitation. */
export function readInviteCode(typed: string): string {
    return (inviteCodeIn(typed) ?? typed).replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
}

export function formatInviteCode(code: string): string {
    return code.replace(/.{4}(?=.)/g, "$&-");
}
